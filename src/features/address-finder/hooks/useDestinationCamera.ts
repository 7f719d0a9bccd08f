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

type Options = {
  destinations: Destination[];
  /** The height that the panel and the sheet cover. The camera is fitted again when it changes. */
  coveredHeight: number;
  onMove(): void;
};

/** Keeps the destinations, and the user when nearby, inside the uncovered part of the map. */
export function useDestinationCamera(
  map: RefObject<MapHandle | null>,
  { destinations, coveredHeight, onMove }: Options,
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
  }, [coveredHeight, destinations, location, map, onMoveRef]);
}
