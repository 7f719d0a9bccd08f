import { useMemo, useState } from 'react';

import { i18n } from '../../../i18n';
import { colors } from '../../../shared/constants/theme';
import type { MapCamera, MapMarker } from '../../../shared/services/map';
import type { LatLon } from '../../../shared/types/geo';
import { computeDistanceM } from '../../../shared/utils/geodesy';
import type { GpxPoint } from '../gpx/gpxDocument';
import type { TrackView } from '../library/loadTrackView';

/** Each marker is a native view on the street map. */
const MAX_MARKER_COUNT = 200;
const MAX_CAPTIONED_COUNT = 8;

export function getWaypointName({ name }: GpxPoint, index: number): string {
  return name ?? i18n.t('tracks.detail.unnamedWaypoint', { number: index + 1 });
}

function selectNearest(waypoints: GpxPoint[], center: LatLon | undefined) {
  return waypoints
    .map((waypoint, index) => ({
      waypoint,
      index,
      distanceM: center ? computeDistanceM(center, waypoint) : 0,
    }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_MARKER_COUNT);
}

/** Markers for the waypoints nearest to the camera. A few show their names; of many, only the selected one does. */
export function useWaypointMarkers(view: TrackView | undefined) {
  const [center, setCenter] = useState<LatLon>();
  const [selected, select] = useState<GpxPoint>();
  const waypointCount = view?.waypoints.length ?? 0;

  const markers = useMemo(() => {
    const nearest = selectNearest(view?.waypoints ?? [], center);
    const hasLines = view !== undefined && view.segments.length + view.routes.length > 0;
    const meanLon = nearest.reduce((sum, { waypoint }) => sum + waypoint.lon, 0) / nearest.length;
    // Beside a line, a name points inwards, so that it stays on the screen and off the line.
    const chooseSide = ({ lon }: LatLon) => (lon > meanLon ? 'left' : 'right');
    return nearest.map(({ waypoint, index }): MapMarker => ({
      id: `waypoint-${index}`,
      kind: 'badge',
      icon: 'map-marker',
      color: colors.tintSky,
      position: waypoint,
      caption:
        nearest.length <= MAX_CAPTIONED_COUNT || waypoint === selected ? waypoint.name : undefined,
      captionSide: hasLines ? chooseSide(waypoint) : 'top',
      isGlowing: waypoint === selected,
      accessibilityLabel: getWaypointName(waypoint, index),
      onPress: () => select(waypoint === selected ? undefined : waypoint),
    }));
  }, [center, selected, view]);

  function handleCameraChange(camera: MapCamera): void {
    if (waypointCount > MAX_MARKER_COUNT) {
      setCenter(camera.center);
    }
  }

  return { markers, select, handleCameraChange };
}
