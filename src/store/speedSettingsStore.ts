import { z } from 'zod';

import { createPersistedStore, type PersistedStore } from '../shared/storage/createPersistedStore';
import type { Persistence } from '../shared/storage/persistence';

const speedSettingsSchema = z.object({
  limitMs: z.number().positive().nullable(),
  soundOn: z.boolean(),
});

export type SpeedSettings = z.infer<typeof speedSettingsSchema>;

export function createSpeedSettingsStore(persistence: Persistence): PersistedStore<SpeedSettings> {
  return createPersistedStore<SpeedSettings>(persistence, {
    key: 'speedSettings',
    version: 1,
    schema: speedSettingsSchema,
    initialState: { limitMs: null, soundOn: true },
  });
}
