import { useCallback, useEffect, useState } from 'react';

export type LoadStatus = 'loading' | 'loaded' | 'failed';

/** Loads a store, so that a screen can tell an empty list from one that could not be read. */
export function useLoadStatus(store: { load(): Promise<boolean> }): {
  status: LoadStatus;
  reload(): Promise<void>;
} {
  const [status, setStatus] = useState<LoadStatus>('loading');
  const reload = useCallback(
    async () => setStatus((await store.load()) ? 'loaded' : 'failed'),
    [store],
  );
  useEffect(() => {
    reload();
  }, [reload]);
  return { status, reload };
}
