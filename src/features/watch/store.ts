import { z } from 'zod';

import {
  createPersistedStore,
  type PersistedStore,
} from '../../shared/storage/createPersistedStore';
import type { Persistence } from '../../shared/storage/persistence';
import { fixSchema } from '../../shared/utils/schemas';

const lastReadingsSchema = z.object({
  fix: fixSchema.nullable(),
  heading: z.object({ magneticDeg: z.number(), timestampMillis: z.number() }).nullable(),
});

export type LastReadings = z.infer<typeof lastReadingsSchema>;

/** A new process has measured nothing yet. Without this store, its first snapshot would blank the watch. */
export function createLastReadingsStore(persistence: Persistence): PersistedStore<LastReadings> {
  return createPersistedStore<LastReadings>(persistence, {
    key: 'watchReadings',
    version: 1,
    schema: lastReadingsSchema,
    initialState: { fix: null, heading: null },
  });
}
