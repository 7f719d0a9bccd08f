import { z } from 'zod';

import { createId } from '../../../shared/utils/createId';
import { addSpeedSample, EMPTY_PROFILE, speedProfileSchema } from './speedProfile';
import {
  addProgress,
  computeAverageSpeedMs,
  EMPTY_STATISTICS,
  type Progress,
  speedStatisticsSchema,
} from './speedStatistics';

const tripBaseSchema = z.object({
  id: z.string(),
  startedAt: z.iso.datetime(),
  /** The time for which the app was open. */
  durationS: z.number(),
  profile: speedProfileSchema,
});

export const activeTripSchema = tripBaseSchema.extend({
  state: z.literal('recording'),
  statistics: speedStatisticsSchema,
});

export const tripSchema = tripBaseSchema.extend({
  state: z.literal('finished'),
  endedAt: z.iso.datetime(),
  distanceM: z.number(),
  maxSpeedMs: z.number(),
  avgSpeedMs: z.number(),
});

export type ActiveTrip = z.infer<typeof activeTripSchema>;

export type Trip = z.infer<typeof tripSchema>;

export function createTrip(startDate: Date): ActiveTrip {
  return {
    id: createId(),
    state: 'recording',
    startedAt: startDate.toISOString(),
    durationS: 0,
    statistics: EMPTY_STATISTICS,
    profile: EMPTY_PROFILE,
  };
}

export function addTripProgress(trip: ActiveTrip, progress: Progress): ActiveTrip {
  const statistics = addProgress(trip.statistics, progress);
  const profile = addSpeedSample(trip.profile, statistics.measuredS, progress.speedMs);
  return { ...trip, statistics, profile };
}

export function finishTrip({ statistics, ...trip }: ActiveTrip, endDate: Date): Trip {
  return {
    ...trip,
    state: 'finished',
    endedAt: endDate.toISOString(),
    distanceM: statistics.distanceM,
    maxSpeedMs: statistics.maxSpeedMs,
    avgSpeedMs: computeAverageSpeedMs(statistics),
  };
}

export function sortNewestFirst(trips: Trip[]): Trip[] {
  return [...trips].sort((first, second) => (first.startedAt < second.startedAt ? 1 : -1));
}
