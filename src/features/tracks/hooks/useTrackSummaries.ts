import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { getTrackSummaries } from '../library/trackLibrary';
import type { TrackSummary } from '../library/trackSummary';

export type LoadStatus = 'loading' | 'loaded' | 'failed';

export function useTrackSummaries(): { tracks: TrackSummary[]; status: LoadStatus; retry(): void } {
  const summaries = getTrackSummaries(useRuntime());
  const tracks = useStore(summaries, state => state.items);
  const [status, setStatus] = useState<LoadStatus>('loading');
  const load = useCallback(async () => {
    setStatus((await summaries.load()) ? 'loaded' : 'failed');
  }, [summaries]);
  useEffect(() => {
    load();
  }, [load]);
  return { tracks, status: tracks.length > 0 ? 'loaded' : status, retry: load };
}
