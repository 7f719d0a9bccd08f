import type { LatLon, NamedPosition } from '../../shared/types/geo';
import type { AddressDescription } from './useReverseGeocode';

/** A town-level address is left out, because "Near Helsinki" does not identify the position. */
export function createNamedPosition(
  { lat, lon, altitudeM = null }: LatLon & { altitudeM?: number | null },
  address: AddressDescription | null = null,
): NamedPosition {
  const streetAddress = address?.streetAddress ?? null;
  const name = address && streetAddress ? address.title : null;
  return { lat, lon, altitudeM, name, address: streetAddress };
}
