import { z } from 'zod';

import { definePerRuntime } from '../../core/runtime/appRuntime';
import { createPersistedStore } from '../../shared/storage/createPersistedStore';

const dishSchema = z.object({ satelliteLonDeg: z.number().min(-180).max(180).nullable() });

export const getDishStore = definePerRuntime(({ persistence }) =>
  createPersistedStore<z.infer<typeof dishSchema>>(persistence, {
    key: 'dish',
    version: 1,
    schema: dishSchema,
    initialState: { satelliteLonDeg: null },
  }),
);
