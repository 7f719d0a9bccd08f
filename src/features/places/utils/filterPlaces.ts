import { createQueryMatcher } from '../../../shared/utils/text';
import type { Place } from '../../../store/placesStore';

export function filterPlaces(places: Place[], query: string): Place[] {
  const matchesQuery = createQueryMatcher(query);
  return query === ''
    ? places
    : places.filter(({ name, address, note }) => matchesQuery(`${name} ${address ?? ''} ${note}`));
}
