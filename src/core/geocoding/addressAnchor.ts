import type { Fix, LatLon } from '../../shared/types/geo';
import { computeDistanceM } from '../../shared/utils/geodesy';

/** An address describes the positions within this distance of where it was looked up. */
const ADDRESS_RADIUS_M = 40;
/** While travelling, an address is shown as nearby within this distance. */
const VICINITY_RADIUS_M = 500;
/** A less accurate fix does not identify a building. */
export const MAX_STREET_ACCURACY_M = 100;
const MIN_LOOKUP_INTERVAL_MILLIS = 15_000;
/** From this speed on, an address would be out of date within seconds. */
const TRAVEL_SPEED_MS = 5;
/** With a distance filter, no fix reports the stop, so an older speed no longer counts. */
const MAX_SPEED_AGE_MILLIS = 15_000;

/** The position whose address is the current address. */
export type AddressAnchor = LatLon & { createdMillis: number };

export function isNearAnchor(anchor: AddressAnchor | null, position: LatLon): boolean {
  return anchor !== null && computeDistanceM(anchor, position) <= ADDRESS_RADIUS_M;
}

export function isInVicinity(anchor: AddressAnchor | null, position: LatLon): boolean {
  return anchor !== null && computeDistanceM(anchor, position) <= VICINITY_RADIUS_M;
}

export function isTravelling(fix: Fix): boolean {
  return (fix.speedMs ?? 0) >= TRAVEL_SPEED_MS;
}

/** Returns `anchor` itself unless `fix` calls for a new lookup. */
export function updateAnchor(
  anchor: AddressAnchor | null,
  fix: Fix,
  nowMillis: number,
): AddressAnchor {
  const isStillTravelling =
    isTravelling(fix) && nowMillis - fix.timestampMillis < MAX_SPEED_AGE_MILLIS;
  const isKept =
    anchor !== null &&
    (isNearAnchor(anchor, fix) ||
      Math.abs(nowMillis - anchor.createdMillis) < MIN_LOOKUP_INTERVAL_MILLIS ||
      (isStillTravelling && isInVicinity(anchor, fix)));
  return isKept ? anchor : { lat: fix.lat, lon: fix.lon, createdMillis: nowMillis };
}
