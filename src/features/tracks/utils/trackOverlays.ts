import { i18n } from '../../../i18n';
import { colors } from '../../../shared/constants/theme';
import type { MapLine, MapMarker } from '../../../shared/services/map';
import type { LatLon } from '../../../shared/types/geo';
import type { TrackView } from '../library/loadTrackView';

export function createStartMarkers(position: LatLon | undefined): MapMarker[] {
  const accessibilityLabel = i18n.t('tracks.start');
  return position
    ? [
        {
          id: 'start',
          kind: 'badge',
          icon: 'flag',
          color: colors.success,
          position,
          accessibilityLabel,
        },
      ]
    : [];
}

/** Routes are dashed beneath the track, unless they are all that the file has. */
export function createTrackLines({ segments, routes }: TrackView): MapLine[] {
  const routeStyle: Pick<MapLine, 'kind' | 'color'> =
    segments.length > 0 ? { kind: 'guide', color: colors.tintSky } : { kind: 'track' };
  return [
    ...segments.map((points, index): MapLine => ({
      id: `segment-${index}`,
      kind: 'track',
      points,
    })),
    ...routes.map((points, index) => ({ id: `route-${index}`, points, ...routeStyle })),
  ];
}

export function createGuideLines(view: TrackView): MapLine[] {
  return createTrackLines(view).map(line => ({ ...line, kind: 'guide', color: colors.tintSky }));
}

/** The positions that the camera must include to show the whole track. */
export function listExtent({ segments, routes, waypoints, profile }: TrackView): LatLon[] {
  return [...profile.points.slice(0, 1), ...segments.flat(), ...routes.flat(), ...waypoints];
}
