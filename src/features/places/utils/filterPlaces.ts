import { matchesQuery } from '../../../shared/utils/text';
import type { Place } from '../../../store/placesStore';

export function filterPlaces(places: Place[], query: string): Place[] {
  return query === ''
    ? places
    : places.filter(({ name, address, note }) =>
        matchesQuery(`${name} ${address ?? ''} ${note}`, query),
      );
}
