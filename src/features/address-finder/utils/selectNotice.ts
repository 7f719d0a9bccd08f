import type { SearchFailure, SearchOutcome } from '../hooks/useAddressSearch';
import type { Query, QueryProblem } from './classifyQuery';

export type NoticeName =
  SearchFailure | QueryProblem | 'firstUse' | 'noMatches' | 'noTownMatches' | 'streetSearchDown';

/** The message that replaces the result list, or null when there is none. */
export function selectNotice(
  query: Query,
  outcome: SearchOutcome,
  hasSavedDestinations: boolean,
): NoticeName | null {
  if (query.kind === 'empty') {
    return hasSavedDestinations ? null : 'firstUse';
  }
  if (query.kind === 'invalid') {
    return query.problem;
  }
  if (outcome.status === 'failed') {
    return outcome.failure;
  }
  if (outcome.status !== 'answered' || outcome.response.results.length > 0) {
    return null;
  }
  // An empty list from the fallback source says nothing about the source that failed.
  if (outcome.response.isDegraded) {
    return 'streetSearchDown';
  }
  return outcome.response.precision === 'town' ? 'noTownMatches' : 'noMatches';
}
