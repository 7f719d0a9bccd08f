import { z } from 'zod';

import {
  type CollectionStore,
  createCollectionStore,
} from '../shared/storage/createCollectionStore';
import type { Persistence } from '../shared/storage/persistence';
import type { NamedPosition } from '../shared/types/geo';
import { latLonSchema, nameSchema } from '../shared/utils/schemas';

export const placeSchema = latLonSchema.extend({
  id: z.string(),
  name: nameSchema,
  alt: z.number().nullable(),
  /** A street address. A town-level answer is stored as null. */
  address: z.string().nullable(),
  note: z.string(),
  createdAt: z.iso.datetime(),
});

export type Place = z.infer<typeof placeSchema>;

export function convertPlaceToPosition(place: Place): NamedPosition {
  const { name, lat, lon, alt } = place;
  return { name, lat, lon, address: getPlaceAddress(place), altitudeM: alt };
}

export function createPlacesStore(persistence: Persistence): CollectionStore<Place> {
  return createCollectionStore(persistence, { name: 'places', version: 1, schema: placeSchema });
}

/** The address to show under a place's name, without repeating that name. */
export function getPlaceAddress({ name, address }: Place): string | null {
  return address?.startsWith(`${name}, `) ? address.slice(name.length + 2) : address;
}
