import { useEffect, useMemo, useRef } from 'react';

import { AppMap, type AppMapProps, STREET_ZOOM } from '../../../core/map/AppMap';
import type { DeviceFix } from '../../../shared/services/deviceLogApi';
import type { MapHandle, MapMarker } from '../../../shared/services/map';
import { computeDestination } from '../../../shared/utils/geodesy';
import { useTimeOrDateFormat } from '../hooks/useTimeOrDateFormat';
import { getFixMillis } from '../utils/deviceFixes';

/** Each marker is a native view. The line still passes through every fix. */
const MAX_MARKER_COUNT = 40;
const COMPASS_BEARINGS_DEG = [0, 90, 180, 270];

type Props = Pick<
  AppMapProps,
  'layer' | 'padding' | 'isInteractive' | 'showsPosition' | 'onGesture'
> & {
  /** Latest first. */
  fixes: DeviceFix[];
  highlightedFix: DeviceFix;
  /** The fixes that the camera frames, with the highlighted one's accuracy circle. Null leaves the camera alone. */
  framedFixes: DeviceFix[] | null;
};

export function FixMap({ fixes, highlightedFix, framedFixes, ...mapProps }: Props) {
  const map = useRef<MapHandle>(null);
  const formatTimeOrDate = useTimeOrDateFormat();
  const caption = formatTimeOrDate(getFixMillis(highlightedFix));

  useEffect(() => {
    if (framedFixes) {
      const circlePoints = COMPASS_BEARINGS_DEG.map(bearingDeg =>
        computeDestination(highlightedFix, bearingDeg, highlightedFix.accM),
      );
      map.current?.fitTo([...framedFixes, ...circlePoints]);
    }
  }, [framedFixes, highlightedFix]);

  const overlays = useMemo(() => {
    const earlierMarkers = fixes
      .slice(0, MAX_MARKER_COUNT)
      .filter(fix => fix.time !== highlightedFix.time)
      .map((fix): MapMarker => ({ id: fix.time, kind: 'vertex', position: fix }));
    return {
      markers: [
        ...earlierMarkers,
        { id: 'highlighted', kind: 'dot', position: highlightedFix, caption, isGlowing: true },
      ],
      lines: [{ id: 'log', kind: 'dotted', points: fixes }],
      circles: [{ id: 'accuracy', center: highlightedFix, radiusM: highlightedFix.accM }],
    } satisfies Partial<AppMapProps>;
  }, [caption, fixes, highlightedFix]);

  return (
    <AppMap
      ref={map}
      initialCamera={{ center: highlightedFix, zoom: STREET_ZOOM }}
      {...overlays}
      {...mapProps}
    />
  );
}
