import { z } from 'zod';

import { definePerRuntime } from '../../core/runtime/appRuntime';
import { createPersistedStore } from '../../shared/storage/createPersistedStore';
import { calibrationSchema } from './utils/calibration';
import { pressureSampleSchema } from './utils/pressureHistory';

const altimeterSchema = z.object({
  calibration: calibrationSchema.nullable(),
  /** Oldest first. */
  samples: z.array(pressureSampleSchema),
});

export const getAltimeterStore = definePerRuntime(({ persistence }) =>
  createPersistedStore<z.infer<typeof altimeterSchema>>(persistence, {
    key: 'altimeter',
    version: 1,
    schema: altimeterSchema,
    initialState: { calibration: null, samples: [] },
  }),
);
