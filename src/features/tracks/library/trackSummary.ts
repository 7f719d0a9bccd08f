import { z } from 'zod';

import { latLonSchema } from '../../../shared/utils/schemas';

export const THUMBNAIL_SIZE = 80;

/** Everything that the library shows of a track, so that the list never loads points. */
export const trackSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  source: z.enum(['recorded', 'gpx']),
  createdAtMillis: z.number(),
  /** The time of the first track point that has one. */
  startMillis: z.number().nullable(),
  /** Where the map opens while the points load. */
  origin: latLonSchema,
  distanceM: z.number(),
  durationS: z.number().nullable(),
  averageSpeedMs: z.number().nullable(),
  gainM: z.number().nullable(),
  lossM: z.number().nullable(),
  highestM: z.number().nullable(),
  segmentCount: z.number(),
  routeCount: z.number(),
  waypointCount: z.number(),
  chunkCount: z.number(),
  /** SVG path data and its first point, in a square of `THUMBNAIL_SIZE`. */
  thumbnail: z.object({ path: z.string(), start: z.object({ x: z.number(), y: z.number() }) }),
});

export type TrackSummary = z.infer<typeof trackSummarySchema>;

export function hasLines({ segmentCount, routeCount }: TrackSummary): boolean {
  return segmentCount + routeCount > 0;
}
