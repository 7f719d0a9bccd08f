import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getGeocodeStaleMillis } from '../../../core/geocoding/useReverseGeocode';
import { useIsOnline, useRuntime } from '../../../core/runtime/RuntimeContext';
import { type ApiErrorKind, getApiErrorKind } from '../../../shared/api/apiError';
import { REQUEST_TIMEOUT_MILLIS } from '../../../shared/api/httpClient';
import { runWithTimeout } from '../../../shared/api/runWithTimeout';
import type { GeocodeResponse } from '../../../shared/services/geocoder';
import type { LatLon } from '../../../shared/types/geo';
import { coarsenPosition } from '../../../shared/utils/geodesy';

const DEBOUNCE_MILLIS = 400;

export type SearchFailure = 'timeout' | 'offline' | 'refused' | 'throttled' | 'unavailable';

export type SearchOutcome =
  | { status: 'idle' }
  /** `response` is the previous one, which stays on screen until the next arrives. */
  | { status: 'loading'; response: GeocodeResponse | null }
  | { status: 'answered'; response: GeocodeResponse }
  | { status: 'failed'; failure: SearchFailure };

type SearchRequest = { text: string | null; bias: LatLon | undefined; isDebounced: boolean };

function getFailure(kind: ApiErrorKind): SearchFailure {
  return kind === 'timeout' || kind === 'refused' || kind === 'throttled' ? kind : 'unavailable';
}

/** Fixes the bias when the text changes, so that moving does not repeat a search. */
function useSearchRequest(text: string | null): [SearchRequest, () => void] {
  const { location } = useRuntime().stores;
  const [request, setRequest] = useState<SearchRequest>({
    text: null,
    bias: undefined,
    isDebounced: false,
  });
  if (request.text !== text) {
    const { fix } = location.getState();
    setRequest({ text, bias: fix ? coarsenPosition(fix) : undefined, isDebounced: false });
  }
  useEffect(() => {
    const timer = setTimeout(
      () => setRequest(current => ({ ...current, isDebounced: true })),
      DEBOUNCE_MILLIS,
    );
    return () => clearTimeout(timer);
  }, [text]);
  return [request, () => setRequest(current => ({ ...current, isDebounced: true }))];
}

/**
 * Searches for `searchText`, or for nothing when it is null. `searchNow` skips the debounce, or retries.
 * The query key changes with every keystroke, which aborts the previous request and discards its outcome.
 */
export function useAddressSearch(searchText: string | null): {
  outcome: SearchOutcome;
  searchNow(): void;
} {
  const { services, stores } = useRuntime();
  const isOnline = useIsOnline();
  const [{ text, bias, isDebounced }, skipDebounce] = useSearchRequest(searchText);
  const [shownResponse, setShownResponse] = useState<GeocodeResponse | null>(null);

  const { data, error, isFetching, isStale, refetch } = useQuery({
    queryKey: ['geocodeSearch', text?.toLowerCase(), bias],
    queryFn: ({ signal }) => {
      const { countryCode } = stores.settings.getState();
      return runWithTimeout(
        timeoutSignal =>
          services.geocoder.search(text ?? '', { signal: timeoutSignal, bias, countryCode }),
        REQUEST_TIMEOUT_MILLIS,
        signal,
      );
    },
    enabled: text !== null && isDebounced && isOnline,
    staleTime: query => getGeocodeStaleMillis(query.state.data),
  });

  function computeOutcome(): SearchOutcome {
    if (text === null) {
      return { status: 'idle' };
    }
    if (data && !isFetching) {
      return { status: 'answered', response: data };
    }
    if (!isOnline) {
      return { status: 'failed', failure: 'offline' };
    }
    if (error && isDebounced && !isFetching) {
      return { status: 'failed', failure: getFailure(getApiErrorKind(error)) };
    }
    return { status: 'loading', response: shownResponse };
  }

  function searchNow(): void {
    if (!isDebounced) {
      skipDebounce();
    } else if (text !== null && isOnline && isStale && !isFetching) {
      refetch();
    }
  }

  const outcome = computeOutcome();
  const response =
    'response' in outcome && outcome.response?.results.length ? outcome.response : null;
  if (response !== shownResponse) {
    setShownResponse(response);
  }
  return { outcome, searchNow };
}
