import { z } from 'zod';

import { weatherCacheSchema } from '../shared/services/weatherSource';
import { createPersistedStore, type PersistedStore } from '../shared/storage/createPersistedStore';
import type { Persistence } from '../shared/storage/persistence';

const weatherStateSchema = z.object({
  cache: weatherCacheSchema.nullable(),
  /** When the alerts in `cache` were received. They are refreshed more often than the forecast. */
  alertsCheckedAt: z.iso.datetime().nullable(),
});

export type WeatherState = z.infer<typeof weatherStateSchema>;

export function createWeatherStore(persistence: Persistence): PersistedStore<WeatherState> {
  return createPersistedStore<WeatherState>(persistence, {
    key: 'weather',
    version: 1,
    schema: weatherStateSchema,
    initialState: { cache: null, alertsCheckedAt: null },
  });
}
