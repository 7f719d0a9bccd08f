import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useLocation } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { computeDistanceM } from '../../../shared/utils/geodesy';
import { type Destination, getRecentSearches } from '../store';
import { createPlaceDestination, filterDestinations } from '../utils/destinations';

const MAX_PLACE_COUNT = 5;

export type SavedDestinations = { recents: Destination[]; places: Destination[] };

/** The recent searches and the nearest places that match `text`. Empty text matches all of them. */
export function useSavedDestinations(text: string): SavedDestinations {
  const runtime = useRuntime();
  const recents = useStore(getRecentSearches(runtime), state => state.recents);
  const places = useStore(runtime.stores.places, state => state.items);
  const hasFix = useLocation(state => state.fix !== null);

  // Sorted once, so that rows do not move under the user's finger while they walk.
  const placesByDistance = useMemo(() => {
    const fix = hasFix ? runtime.stores.location.getState().fix : null;
    return places
      .map(place => ({
        place,
        rank: fix ? computeDistanceM(fix, place) : -Date.parse(place.createdAt),
      }))
      .sort((first, second) => first.rank - second.rank)
      .map(({ place }) => createPlaceDestination(place));
  }, [hasFix, places, runtime]);

  return useMemo(
    () => ({
      recents: filterDestinations(recents, text),
      places: filterDestinations(placesByDistance, text).slice(0, MAX_PLACE_COUNT),
    }),
    [placesByDistance, recents, text],
  );
}
