import { z } from 'zod';

import {
  createOdometer,
  odometerStateSchema,
  startOdometerSegment,
  updateOdometer,
} from '../../../shared/utils/odometer';
import { latLonSchema } from '../../../shared/utils/schemas';
import type { GpxPoint } from '../gpx/gpxDocument';
import { roundPoint } from '../library/pointColumns';
import type { Run } from '../library/trackChunks';
import {
  addToTotals,
  createTotals,
  endTotalsSegment,
  trackTotalsSchema,
} from '../utils/trackTotals';
import { smoothAltitude, smoothedAltitudeSchema, type TrekFix } from './smoothAltitude';

/** A segment that ends sooner than this after its last point gets no closing point. */
const MIN_CLOSING_MILLIS = 1000;

const trekPointSchema = latLonSchema.extend({
  ele: z.number().nullable(),
  timestampMillis: z.number(),
  speedMs: z.number().nullable(),
  segmentIndex: z.number(),
});

/** A recording in progress. Its size does not grow with its length. */
export const trekSchema = z.object({
  id: z.string(),
  status: z.enum(['recording', 'paused']),
  startedAtMillis: z.number(),
  resumedAtMillis: z.number(),
  /** The timestamp of the last fix, whether or not it was accepted. */
  lastFixMillis: z.number().nullable(),
  /** The phone's clock minus the fixes' clock. */
  clockOffsetMillis: z.number(),
  odometer: odometerStateSchema,
  altitude: smoothedAltitudeSchema.nullable(),
  totals: trackTotalsSchema,
  lastPoint: trekPointSchema.nullable(),
  chunkCount: z.number(),
  /** The points that are not in a chunk yet. */
  tail: z.array(trekPointSchema),
});

export type Trek = z.infer<typeof trekSchema>;

export type TrekPoint = z.infer<typeof trekPointSchema>;

export function createTrek(id: string, nowMillis: number): Trek {
  return {
    id,
    status: 'recording',
    startedAtMillis: nowMillis,
    resumedAtMillis: nowMillis,
    lastFixMillis: null,
    clockOffsetMillis: 0,
    odometer: createOdometer(),
    altitude: null,
    totals: createTotals(),
    lastPoint: null,
    chunkCount: 0,
    tail: [],
  };
}

/** The last point of the open segment. Null while paused, and until a usable fix follows Start or Resume. */
export function getOpenPoint({ totals, lastPoint }: Trek): TrekPoint | null {
  return totals.segment === null ? null : lastPoint;
}

function appendPoint(trek: Trek, exactPoint: GpxPoint & { timestampMillis: number }): Trek {
  const point = {
    ...roundPoint(exactPoint),
    timestampMillis: Math.round(exactPoint.timestampMillis),
    segmentIndex: getOpenPoint(trek)?.segmentIndex ?? (trek.lastPoint?.segmentIndex ?? -1) + 1,
  };
  return {
    ...trek,
    totals: addToTotals(trek.totals, point),
    lastPoint: point,
    tail: [...trek.tail, point],
  };
}

/** Repeats the last position at `endMillis`, so that time spent standing there is in the track, and in its export. */
function closeSegment(trek: Trek, endMillis: number): Trek {
  const openPoint = getOpenPoint(trek);
  const closedTrek =
    openPoint && endMillis - openPoint.timestampMillis >= MIN_CLOSING_MILLIS
      ? appendPoint(trek, { ...openPoint, timestampMillis: endMillis, speedMs: null })
      : trek;
  return { ...closedTrek, totals: endTotalsSegment(closedTrek.totals) };
}

/** Neither the distance nor the time from `endMillis` to the next accepted fix is counted. */
export function endTrekSegment(trek: Trek, endMillis: number): Trek {
  return {
    ...closeSegment(trek, endMillis),
    odometer: startOdometerSegment(trek.odometer),
    altitude: null,
  };
}

/** Appends a point when the odometer accepts `fix`. */
export function addFixToTrek(trek: Trek, fix: TrekFix): Trek {
  const odometer = updateOdometer(trek.odometer, fix);
  const isPlausible = odometer.latest !== trek.odometer.latest;
  const altitude = isPlausible ? smoothAltitude(trek.altitude, fix) : trek.altitude;
  const nextTrek = { ...trek, odometer, altitude, lastFixMillis: fix.timestampMillis };
  if (odometer.anchor === trek.odometer.anchor) {
    return nextTrek;
  }
  const { lat, lon, timestampMillis, speedMs } = fix;
  const startsSegment = odometer.distanceM === trek.odometer.distanceM;
  return appendPoint(startsSegment ? closeSegment(nextTrek, timestampMillis) : nextTrek, {
    lat,
    lon,
    ele: altitude?.altitudeM ?? null,
    timestampMillis,
    speedMs,
  });
}

export function groupIntoRuns(points: TrekPoint[]): Run[] {
  const runs: Run[] = [];
  for (const { segmentIndex, ...point } of points) {
    if (runs.at(-1)?.segmentIndex !== segmentIndex) {
      runs.push({ kind: 'track', index: 0, segmentIndex, name: null, points: [] });
    }
    runs.at(-1)?.points.push(point);
  }
  return runs;
}
