import { z } from 'zod';

import { definePerRuntime } from '../../core/runtime/appRuntime';
import { createCollectionStore } from '../../shared/storage/createCollectionStore';
import { createMemoryStore } from '../../shared/storage/createMemoryStore';
import { createPersistedStore } from '../../shared/storage/createPersistedStore';
import { INITIAL_OVER_SPEED_STATE } from './utils/overSpeed';
import { EMPTY_STATISTICS } from './utils/speedStatistics';
import { activeTripSchema, tripSchema } from './utils/trip';

const meterSchema = z.object({ odometerM: z.number(), trip: activeTripSchema.nullable() });

/** The odometer and the trip being recorded. One key holds both, so that they are written together. */
export const getMeterStore = definePerRuntime(({ persistence }) =>
  createPersistedStore<z.infer<typeof meterSchema>>(persistence, {
    key: 'speedometer',
    version: 1,
    schema: meterSchema,
    initialState: { odometerM: 0, trip: null },
  }),
);

/** `statistics` cover the time since the launch, the last reset or the start of the last trip. */
export const getSessionStore = definePerRuntime(({ persistence }) =>
  createMemoryStore(persistence, {
    statistics: EMPTY_STATISTICS,
    overSpeed: INITIAL_OVER_SPEED_STATE,
  }),
);

/** Finished trips. They are read on first use, not at launch. */
export const getTripsStore = definePerRuntime(({ persistence }) =>
  createCollectionStore(persistence, { name: 'trips', version: 1, schema: tripSchema }),
);
