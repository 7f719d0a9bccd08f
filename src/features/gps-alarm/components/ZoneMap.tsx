import { useEffect, useRef } from 'react';

import { AppMap, type AppMapProps } from '../../../core/map/AppMap';
import { useLatestRef } from '../../../shared/hooks/useLatestRef';
import type { MapHandle } from '../../../shared/services/map';
import type { LatLon } from '../../../shared/types/geo';
import { coarsenPosition } from '../../../shared/utils/geodesy';
import type { GpsAlarm } from '../store';
import { getZone, listZoneExtremes } from '../utils/zones';

type Props = Pick<AppMapProps, 'markers' | 'lines' | 'padding'> & {
  alarms: GpsAlarm[];
  /** Also kept in view. The camera follows it in steps of about 1 km. */
  includedPosition?: LatLon | null;
};

/** A still map that is fitted to the alarms' circles. */
export function ZoneMap({ alarms, includedPosition, ...mapProps }: Props) {
  const map = useRef<MapHandle>(null);
  const circles = alarms.map(alarm => ({ id: alarm.id, ...getZone(alarm) }));
  const pointsRef = useLatestRef(circles.flatMap(listZoneExtremes).concat(includedPosition ?? []));
  const fitKey = JSON.stringify([circles, includedPosition && coarsenPosition(includedPosition)]);
  useEffect(() => {
    map.current?.fitTo(pointsRef.current);
  }, [fitKey, pointsRef]);
  return (
    <AppMap ref={map} layer="standard" isInteractive={false} circles={circles} {...mapProps} />
  );
}
