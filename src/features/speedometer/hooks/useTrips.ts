import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { getTripsStore } from '../store';
import { sortNewestFirst, type Trip } from '../utils/trip';

type LoadStatus = 'loading' | 'loaded' | 'failed';

/** The finished trips, newest first. */
export function useTrips(): { trips: Trip[]; status: LoadStatus; reload(): Promise<void> } {
  const store = getTripsStore(useRuntime());
  const items = useStore(store, state => state.items);
  const [status, setStatus] = useState<LoadStatus>('loading');
  const reload = useCallback(
    async () => setStatus((await store.load()) ? 'loaded' : 'failed'),
    [store],
  );
  useEffect(() => {
    reload();
  }, [reload]);
  return { trips: useMemo(() => sortNewestFirst(items), [items]), status, reload };
}
