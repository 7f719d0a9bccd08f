import { runWithTimeout } from '../../shared/api/runWithTimeout';
import type { Fix } from '../../shared/types/geo';
import type { AppRuntime } from '../runtime/appRuntime';
import { MAX_STREET_ACCURACY_M } from './addressAnchor';
import { describeAddress } from './useReverseGeocode';

/** Short, because the user's action waits for the result. */
const LOOKUP_TIMEOUT_MILLIS = 3000;

/** The street address of exactly this fix. Null when offline, when the lookup fails, or when the fix is approximate. */
export async function lookUpStreetAddress(
  { services, stores }: AppRuntime,
  fix: Fix,
): Promise<string | null> {
  if (!stores.device.getState().isOnline || fix.accuracyM > MAX_STREET_ACCURACY_M) {
    return null;
  }
  const response = await runWithTimeout(
    signal => services.geocoder.reverse(fix.lat, fix.lon, { signal }),
    LOOKUP_TIMEOUT_MILLIS,
    new AbortController().signal,
  ).catch(() => null);
  return (response && describeAddress(response)?.streetAddress) ?? null;
}
