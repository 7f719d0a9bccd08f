import { z } from 'zod';

import { definePerRuntime } from '../../core/runtime/appRuntime';
import { createPersistedStore } from '../../shared/storage/createPersistedStore';
import { POSES } from './utils/tilt';

const levelSchema = z.object({
  /** One zero per pose: a camera bump tilts the back, and buttons tilt each edge differently. */
  offsets: z.partialRecord(
    z.enum(POSES),
    z.object({ xDeg: z.number(), yDeg: z.number() }).nullable(),
  ),
});

export const getLevelStore = definePerRuntime(({ persistence }) =>
  createPersistedStore<z.infer<typeof levelSchema>>(persistence, {
    key: 'level',
    version: 1,
    schema: levelSchema,
    initialState: { offsets: {} },
  }),
);
