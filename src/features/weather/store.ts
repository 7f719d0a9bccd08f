import { z } from 'zod';

import { definePerRuntime } from '../../core/runtime/appRuntime';
import { createPersistedStore } from '../../shared/storage/createPersistedStore';
import { latLonSchema } from '../../shared/utils/schemas';

export const WEATHER_TOOL_ID = 'weather';

const preferencesSchema = z.object({
  rainAlert: z.object({ enabled: z.boolean(), lastNotifiedAt: z.iso.datetime().nullable() }),
  severeAlert: z.object({
    enabled: z.boolean(),
    notified: z.array(
      z.object({ id: z.string(), isExtreme: z.boolean(), expiryMillis: z.number() }),
    ),
  }),
  /** Rounded, and kept only while an alert is on: the background check takes no fix of its own. */
  lastPosition: latLonSchema.nullable(),
  refusal: z.object({ countryCode: z.string().nullable(), refusedAt: z.iso.datetime() }).nullable(),
});

export type WeatherPreferences = z.infer<typeof preferencesSchema>;

export const getWeatherPreferences = definePerRuntime(runtime =>
  createPersistedStore<WeatherPreferences>(runtime.persistence, {
    key: 'weatherPreferences',
    version: 1,
    schema: preferencesSchema,
    initialState: {
      rainAlert: { enabled: false, lastNotifiedAt: null },
      severeAlert: { enabled: false, notified: [] },
      lastPosition: null,
      refusal: null,
    },
  }),
);

export function selectIsAnyAlertOn({ rainAlert, severeAlert }: WeatherPreferences): boolean {
  return rainAlert.enabled || severeAlert.enabled;
}
