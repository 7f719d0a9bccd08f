import type { LatLon } from '../../../shared/types/geo';
import { computeDistanceM } from '../../../shared/utils/geodesy';
import { foldText } from '../../../shared/utils/text';
import type { Place } from '../../../store/placesStore';

export type PlaceOrder = 'distance' | 'name' | 'newest';

const NUMBER_WIDTH = 10;

/** Computes each key once. `Intl.Collator` is too slow on Hermes for thousands of comparisons. */
function sortByKey(places: Place[], getKey: (place: Place) => number | string): Place[] {
  return places
    .map(place => ({ place, key: getKey(place) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ place }) => place);
}

/** Pads numbers, so that "Camp 2" precedes "Camp 10". */
function getNameKey({ name }: Place): string {
  return foldText(name).replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));
}

/** Without an `origin`, the `distance` order falls back to `name`. */
export function sortPlaces(places: Place[], order: PlaceOrder, origin: LatLon | null): Place[] {
  if (order === 'newest') {
    return sortByKey(places, place => -Date.parse(place.createdAt));
  }
  return order === 'distance' && origin
    ? sortByKey(places, place => computeDistanceM(origin, place))
    : sortByKey(places, getNameKey);
}
