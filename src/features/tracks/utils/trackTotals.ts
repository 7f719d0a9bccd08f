import { z } from 'zod';

import { computeDistanceM } from '../../../shared/utils/geodesy';
import { latLonSchema } from '../../../shared/utils/schemas';
import type { GpxPoint } from '../gpx/gpxDocument';

const HYSTERESIS_M = 3;

export const trackTotalsSchema = z.object({
  distanceM: z.number(),
  /** The distance within segments that have times, for the average speed. */
  timedDistanceM: z.number(),
  durationMillis: z.number(),
  gainM: z.number(),
  lossM: z.number(),
  highestM: z.number().nullable(),
  /** Null between segments, so that nothing is counted across a gap. */
  segment: z
    .object({
      lastPosition: latLonSchema,
      firstMillis: z.number().nullable(),
      spanMillis: z.number(),
      /** The elevation at which gain or loss was last counted. */
      referenceM: z.number().nullable(),
    })
    .nullable(),
});

export type TrackTotals = z.infer<typeof trackTotalsSchema>;

export function createTotals(): TrackTotals {
  return {
    distanceM: 0,
    timedDistanceM: 0,
    durationMillis: 0,
    gainM: 0,
    lossM: 0,
    highestM: null,
    segment: null,
  };
}

/** Devices that have no time yet write 1970 or earlier. */
export function getValidTimeMillis({ timestampMillis }: GpxPoint): number | null {
  return timestampMillis !== null && timestampMillis > 0 ? timestampMillis : null;
}

export function endTotalsSegment(totals: TrackTotals): TrackTotals {
  return { ...totals, segment: null };
}

/** A segment lasts from its first time to its last, so one wrong time inside it changes nothing. */
export function addToTotals(totals: TrackTotals, point: GpxPoint): TrackTotals {
  const { segment } = totals;
  const { lat, lon, ele } = point;
  const stepM = segment ? computeDistanceM(segment.lastPosition, point) : 0;

  const timeMillis = getValidTimeMillis(point);
  const firstMillis = segment?.firstMillis ?? timeMillis;
  const previousSpanMillis = segment?.spanMillis ?? 0;
  const spanMillis =
    timeMillis === null || firstMillis === null
      ? previousSpanMillis
      : Math.max(0, timeMillis - firstMillis);

  const referenceM = segment?.referenceM ?? ele;
  const changeM = ele === null || referenceM === null ? 0 : ele - referenceM;
  const climbM = Math.abs(changeM) > HYSTERESIS_M ? changeM : 0;

  return {
    distanceM: totals.distanceM + stepM,
    timedDistanceM: totals.timedDistanceM + (spanMillis > 0 ? stepM : 0),
    durationMillis: totals.durationMillis + spanMillis - previousSpanMillis,
    gainM: totals.gainM + Math.max(0, climbM),
    lossM: totals.lossM + Math.max(0, -climbM),
    highestM: ele === null ? totals.highestM : Math.max(ele, totals.highestM ?? ele),
    segment: {
      lastPosition: { lat, lon },
      firstMillis,
      spanMillis,
      referenceM: climbM === 0 ? referenceM : ele,
    },
  };
}
