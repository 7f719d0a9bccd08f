import { z } from 'zod';

import {
  type AreaAlerts,
  areaAlertsSchema,
  weatherCacheSchema,
} from '../shared/services/weatherSource';
import { createPersistedStore, type PersistedStore } from '../shared/storage/createPersistedStore';
import type { Persistence } from '../shared/storage/persistence';

const weatherStateSchema = z.object({
  cache: weatherCacheSchema.nullable(),
  /** The alerts of the user's area while no forecast for it could be loaded. */
  alertsWithoutForecast: areaAlertsSchema.nullable(),
  /** When the latest alerts were received. They are refreshed more often than the forecast. */
  alertsCheckedAt: z.iso.datetime().nullable(),
});

export type WeatherState = z.infer<typeof weatherStateSchema>;

export function selectLatestAlerts(state: WeatherState): AreaAlerts | null {
  return state.alertsWithoutForecast ?? state.cache;
}

export function createWeatherStore(persistence: Persistence): PersistedStore<WeatherState> {
  return createPersistedStore<WeatherState>(persistence, {
    key: 'weather',
    version: 1,
    schema: weatherStateSchema,
    initialState: { cache: null, alertsWithoutForecast: null, alertsCheckedAt: null },
  });
}
