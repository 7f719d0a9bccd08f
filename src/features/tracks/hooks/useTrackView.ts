import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { loadTrackView, type TrackView } from '../library/loadTrackView';
import type { TrackSummary } from '../library/trackSummary';

/** Loads a track's points, and releases them when no screen shows the track. */
export function useTrackView(track: TrackSummary | undefined): UseQueryResult<TrackView> {
  const { persistence } = useRuntime();
  return useQuery({
    queryKey: ['trackView', track?.id],
    queryFn: track ? ({ signal }) => loadTrackView(persistence, track, signal) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}
