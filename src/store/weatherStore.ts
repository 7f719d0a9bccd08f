import { z } from 'zod';

import { createPersistedStore, type PersistedStore } from '../shared/storage/createPersistedStore';
import type { Persistence } from '../shared/storage/persistence';

const weatherStateSchema = z.object({
  cache: z
    .object({
      fetchedAt: z.iso.datetime({ offset: true }),
      current: z.object({
        tempC: z.number().nullable(),
        pressureHpa: z.number().nullable(),
        code: z.number().nullable(),
      }),
    })
    .nullable(),
});

export type WeatherState = z.infer<typeof weatherStateSchema>;

export function createWeatherStore(persistence: Persistence): PersistedStore<WeatherState> {
  return createPersistedStore<WeatherState>(persistence, {
    key: 'weather',
    version: 1,
    schema: weatherStateSchema,
    initialState: { cache: null },
  });
}
