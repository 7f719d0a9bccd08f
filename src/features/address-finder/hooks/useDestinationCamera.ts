import { type RefObject, useEffect } from 'react';

import { STREET_ZOOM } from '../../../core/map/AppMap';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useLatestRef } from '../../../shared/hooks/useLatestRef';
import type { MapHandle } from '../../../shared/services/map';
import { computeDistanceM } from '../../../shared/utils/geodesy';
import { selectLiveFix } from '../../../store/locationStore';
import type { Destination } from '../store';

const TOWN_ZOOM = 11;
/** Beyond this distance, showing the user's position too would hide the destination's street. */
const MAX_SHARED_VIEW_DISTANCE_M = 3000;

/** Fits the map to new destinations, and to the user when nearby. The map repeats the fit when its padding changes. */
export function useDestinationCamera(
  map: RefObject<MapHandle | null>,
  destinations: Destination[],
  onMove: () => void,
): void {
  const { location } = useRuntime().stores;
  const onMoveRef = useLatestRef(onMove);

  useEffect(() => {
    const [first] = destinations;
    if (!first) {
      return;
    }
    const fix = selectLiveFix(location.getState());
    const isNearby = fix !== null && computeDistanceM(fix, first) < MAX_SHARED_VIEW_DISTANCE_M;
    onMoveRef.current();
    map.current?.fitTo(isNearby ? [...destinations, fix] : destinations, {
      maxZoom: first.kind === 'town' ? TOWN_ZOOM : STREET_ZOOM + 1,
    });
  }, [destinations, location, map, onMoveRef]);
}
