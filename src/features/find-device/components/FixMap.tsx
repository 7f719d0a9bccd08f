import { useEffect, useMemo, useRef } from 'react';

import { AppMap, type AppMapProps, STREET_ZOOM } from '../../../core/map/AppMap';
import { colors } from '../../../shared/constants/theme';
import type { DeviceFix } from '../../../shared/services/deviceLogApi';
import type { MapHandle, MapMarker } from '../../../shared/services/map';
import { computeDestination } from '../../../shared/utils/geodesy';
import { useTimeOrDateFormat } from '../hooks/useTimeOrDateFormat';
import { getFixMillis } from '../utils/deviceFixes';

/** Each marker is a native view. The line still passes through every fix. */
const MAX_MARKER_COUNT = 40;
const COMPASS_BEARINGS_DEG = [0, 90, 180, 270];
const OWN_PHONE_MARKER = { kind: 'dot', color: colors.accent } as const;
const OTHER_PHONE_MARKER = { kind: 'pin', icon: 'cellphone', color: colors.tintSafety } as const;

type Props = Pick<AppMapProps, 'layer' | 'padding' | 'isInteractive' | 'onGesture'> & {
  /** Latest first. */
  fixes: DeviceFix[];
  highlightedFix: DeviceFix;
  /** Another phone is drawn as a pin, beside the user's own position. */
  isOwnPhone: boolean;
  /** The fixes that the camera frames, with the highlighted one's accuracy circle. Null leaves the camera alone. */
  framedFixes: DeviceFix[] | null;
};

export function FixMap({ fixes, highlightedFix, isOwnPhone, framedFixes, ...mapProps }: Props) {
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
    const appearance = isOwnPhone ? OWN_PHONE_MARKER : OTHER_PHONE_MARKER;
    const earlierMarkers = fixes
      .slice(0, MAX_MARKER_COUNT)
      .filter(fix => fix.time !== highlightedFix.time)
      .map((fix): MapMarker => ({
        id: fix.time,
        kind: 'vertex',
        position: fix,
        color: appearance.color,
      }));
    return {
      markers: [
        ...earlierMarkers,
        { id: 'highlighted', ...appearance, position: highlightedFix, caption, isGlowing: true },
      ],
      lines: [{ id: 'log', kind: 'dotted', points: fixes, color: appearance.color }],
      circles: [
        {
          id: 'accuracy',
          center: highlightedFix,
          radiusM: highlightedFix.accM,
          color: appearance.color,
        },
      ],
    } satisfies Partial<AppMapProps>;
  }, [caption, fixes, highlightedFix, isOwnPhone]);

  return (
    <AppMap
      ref={map}
      initialCamera={{ center: highlightedFix, zoom: STREET_ZOOM }}
      showsPosition={!isOwnPhone}
      {...overlays}
      {...mapProps}
    />
  );
}
