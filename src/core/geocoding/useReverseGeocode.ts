import { skipToken, useQuery } from '@tanstack/react-query';

import { i18n } from '../../i18n';
import { REQUEST_TIMEOUT_MILLIS } from '../../shared/api/httpClient';
import { runWithTimeout } from '../../shared/api/runWithTimeout';
import type { GeocodeResponse, ReverseGeocodeResponse } from '../../shared/services/geocoder';
import type { LatLon } from '../../shared/types/geo';
import { useIsOnline, useServices } from '../runtime/RuntimeContext';

const CACHE_MILLIS = 10 * 60_000;

export type AddressDescription = {
  /** "Mikonkatu 8", or "Near Helsinki" for a town-level answer. */
  title: string;
  subtitle: string;
  /** One line to store or share. Null for a town-level answer. */
  streetAddress: string | null;
  countryCode: string | null;
  attribution: string;
};

export type AddressLookup =
  | { status: 'found'; address: AddressDescription }
  | { status: 'idle' | 'loading' | 'notFound' | 'offline' | 'failed'; address: null };

/** A degraded answer is not reused, because the failed source may be back. */
export function getGeocodeStaleMillis(response: GeocodeResponse | undefined): number {
  return response?.isDegraded ? 0 : CACHE_MILLIS;
}

export function describeAddress(response: ReverseGeocodeResponse): AddressDescription | null {
  const { results, precision, countryCode, attribution } = response;
  const [result] = results;
  if (!result) {
    return null;
  }
  const isTown = precision === 'town';
  return {
    title: isTown ? i18n.t('common.near', { town: result.name }) : result.name,
    subtitle: result.address,
    streetAddress: isTown ? null : [result.name, result.address].filter(Boolean).join(', '),
    countryCode,
    attribution,
  };
}

/** Looks up the address of exactly this position. A failed lookup runs again when the connection returns. */
export function useReverseGeocode(position: LatLon | null): AddressLookup {
  const { geocoder } = useServices();
  const isOnline = useIsOnline();
  const { data, isError } = useQuery({
    queryKey: ['reverseGeocode', position?.lat, position?.lon],
    queryFn: position
      ? ({ signal }) =>
          runWithTimeout(
            timeoutSignal =>
              geocoder.reverse(position.lat, position.lon, { signal: timeoutSignal }),
            REQUEST_TIMEOUT_MILLIS,
            signal,
          )
      : skipToken,
    enabled: isOnline,
    staleTime: query => getGeocodeStaleMillis(query.state.data),
  });

  if (position === null) {
    return { status: 'idle', address: null };
  }
  if (data) {
    const address = describeAddress(data);
    return address ? { status: 'found', address } : { status: 'notFound', address };
  }
  if (!isOnline) {
    return { status: 'offline', address: null };
  }
  return { status: isError ? 'failed' : 'loading', address: null };
}
