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

export function convertPlaceToPosition({ name, lat, lon, address, alt }: Place): NamedPosition {
  return { name, lat, lon, address, altitudeM: alt };
}

export function createPlacesStore(persistence: Persistence): CollectionStore<Place> {
  return createCollectionStore(persistence, { name: 'places', version: 1, schema: placeSchema });
}
