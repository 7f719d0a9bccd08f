import { z } from 'zod';

import type { DeviceInfo } from '../shared/services/device';
import { createPersistedStore, type PersistedStore } from '../shared/storage/createPersistedStore';
import type { Persistence } from '../shared/storage/persistence';

const settingsSchema = z.object({
  isOnboarded: z.boolean(),
  units: z.enum(['metric', 'imperial']),
  northRef: z.enum(['magnetic', 'true']),
  coordinateFormat: z.enum(['decimal', 'dms', 'utm', 'mgrs']),
  batteryMode: z.enum(['high', 'balanced']),
  /** ISO 3166-1 alpha-2, from reverse geocoding the phone's position. */
  countryCode: z.string().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createSettingsStore(
  persistence: Persistence,
  deviceInfo: DeviceInfo,
): PersistedStore<Settings> {
  return createPersistedStore<Settings>(persistence, {
    key: 'settings',
    version: 1,
    schema: settingsSchema,
    initialState: {
      isOnboarded: false,
      units: deviceInfo.usesMetricSystem ? 'metric' : 'imperial',
      northRef: 'true',
      coordinateFormat: 'decimal',
      batteryMode: 'high',
      countryCode: null,
    },
  });
}
