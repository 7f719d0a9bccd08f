import { z } from 'zod';

import { definePerRuntime } from '../../core/runtime/appRuntime';
import { createPersistedStore } from '../../shared/storage/createPersistedStore';
import { latLonSchema } from '../../shared/utils/schemas';

const MAX_RECENT_COUNT = 5;

const destinationSchema = latLonSchema.extend({
  /** A `point` is bare coordinates, whose address is looked up when it is shown. */
  kind: z.enum(['address', 'town', 'place', 'point']),
  name: z.string().nullable(),
  address: z.string().nullable(),
});

/** Anything that the user can choose in Address Finder. */
export type Destination = z.infer<typeof destinationSchema>;

export const getRecentSearches = definePerRuntime(({ persistence }) =>
  createPersistedStore<{ recents: Destination[] }>(persistence, {
    key: 'recentSearches',
    version: 1,
    schema: z.object({ recents: z.array(destinationSchema) }),
    initialState: { recents: [] },
  }),
);

export function addRecent(recents: Destination[], destination: Destination): Destination[] {
  const others = recents.filter(
    ({ lat, lon }) => lat !== destination.lat || lon !== destination.lon,
  );
  return [destination, ...others].slice(0, MAX_RECENT_COUNT);
}
