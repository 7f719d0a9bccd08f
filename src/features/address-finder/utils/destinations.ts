import type { GeocodeResponse } from '../../../shared/services/geocoder';
import type { LatLon } from '../../../shared/types/geo';
import { createQueryMatcher } from '../../../shared/utils/text';
import { getPlaceAddress, type Place } from '../../../store/placesStore';
import type { Destination } from '../store';

export function createPointDestination({ lat, lon }: LatLon): Destination {
  return { kind: 'point', lat, lon, name: null, address: null };
}

export function createPlaceDestination(place: Place): Destination {
  return {
    kind: 'place',
    lat: place.lat,
    lon: place.lon,
    name: place.name,
    address: getPlaceAddress(place),
  };
}

export function listResultDestinations(response: GeocodeResponse | null): Destination[] {
  return response?.results.map(result => ({ ...result, kind: response.precision })) ?? [];
}

export function filterDestinations(destinations: Destination[], text: string): Destination[] {
  const matchesQuery = createQueryMatcher(text);
  return destinations.filter(({ name, address }) => matchesQuery(`${name ?? ''} ${address ?? ''}`));
}

export function getDestinationKey({ kind, lat, lon, name }: Destination): string {
  return `${kind}/${lat}/${lon}/${name}`;
}
