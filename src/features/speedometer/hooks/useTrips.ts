import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { type LoadStatus, useLoadStatus } from '../../../shared/hooks/useLoadStatus';
import { getTripsStore } from '../store';
import { sortNewestFirst, type Trip } from '../utils/trip';

/** The finished trips, newest first. */
export function useTrips(): { trips: Trip[]; status: LoadStatus; reload(): Promise<void> } {
  const store = getTripsStore(useRuntime());
  const items = useStore(store, state => state.items);
  const { status, reload } = useLoadStatus(store);
  return { trips: useMemo(() => sortNewestFirst(items), [items]), status, reload };
}
