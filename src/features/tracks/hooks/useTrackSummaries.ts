import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { type LoadStatus, useLoadStatus } from '../../../shared/hooks/useLoadStatus';
import { getTrackSummaries } from '../library/trackLibrary';
import type { TrackSummary } from '../library/trackSummary';

export function useTrackSummaries(): { tracks: TrackSummary[]; status: LoadStatus; retry(): void } {
  const summaries = getTrackSummaries(useRuntime());
  const tracks = useStore(summaries, state => state.items);
  const { status, reload } = useLoadStatus(summaries);
  return { tracks, status: tracks.length > 0 ? 'loaded' : status, retry: reload };
}
