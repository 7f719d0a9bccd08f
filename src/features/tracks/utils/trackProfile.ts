import type { ChartPoint } from '../../../shared/components/LineChart';
import type { GpxDocument, GpxPoint } from '../gpx/gpxDocument';
import type { YieldIfDue } from './createTimeSlicer';
import { measureDocument } from './measureDocument';
import { reduceSeries } from './reduceSeries';
import { getValidTimeMillis } from './trackTotals';

const BUCKET_COUNT = 90;
/** Over a shorter time, position noise would show as speed. */
const MIN_SPEED_WINDOW_MILLIS = 10_000;

/** The measured points by distance. The three arrays have the same length. */
export type TrackProfile = {
  points: GpxPoint[];
  distancesM: number[];
  speedsMs: (number | null)[];
  /** Reduced for drawing, and null when there is nothing to chart. */
  elevationSeries: ChartPoint[] | null;
  speedSeries: ChartPoint[] | null;
  maxSpeedMs: number | null;
};

/** Returns a function that takes each point of a segment and gives the speed over the window that ends there. */
function createSpeedEstimator(): (timeMillis: number, distanceM: number) => number | null {
  const timesMillis: number[] = [];
  const distancesM: number[] = [];
  let startIndex = 0;
  return (timeMillis, distanceM) => {
    timesMillis.push(timeMillis);
    distancesM.push(distanceM);
    while ((timesMillis[startIndex + 1] ?? timeMillis) <= timeMillis - MIN_SPEED_WINDOW_MILLIS) {
      startIndex += 1;
    }
    const elapsedS = (timeMillis - (timesMillis[startIndex] ?? timeMillis)) / 1000;
    return elapsedS > 0 ? (distanceM - (distancesM[startIndex] ?? distanceM)) / elapsedS : null;
  };
}

function buildSeries(distancesM: number[], values: (number | null)[]): ChartPoint[] | null {
  const hasLength = (distancesM.at(-1) ?? 0) > 0;
  const series = hasLength ? reduceSeries(distancesM, values, BUCKET_COUNT) : [];
  return series.some(point => point.y !== null) ? series : null;
}

export async function buildProfile(
  gpx: GpxDocument,
  yieldIfDue: YieldIfDue,
): Promise<TrackProfile> {
  const points: GpxPoint[] = [];
  const distancesM: number[] = [];
  const elevationsM: (number | null)[] = [];
  const speedsMs: (number | null)[] = [];
  let estimateSpeedMs = createSpeedEstimator();

  await measureDocument(gpx, yieldIfDue, (point, { distanceM }, isSegmentStart) => {
    if (isSegmentStart) {
      estimateSpeedMs = createSpeedEstimator();
    }
    const timeMillis = getValidTimeMillis(point);
    const estimatedMs = timeMillis === null ? null : estimateSpeedMs(timeMillis, distanceM);
    points.push(point);
    distancesM.push(distanceM);
    elevationsM.push(point.ele);
    // Some exporters write a speed of 0 for "unknown". The estimate is 0 too when nothing moved.
    speedsMs.push(timeMillis === null ? null : point.speedMs || estimatedMs);
  });

  const elevationSeries = buildSeries(distancesM, elevationsM);
  await yieldIfDue();
  const speedSeries = buildSeries(distancesM, speedsMs);
  const maxSpeedMs = speedSeries && Math.max(...speedSeries.map(point => point.y ?? 0));
  return { points, distancesM, speedsMs, elevationSeries, speedSeries, maxSpeedMs };
}

export type ProfileSample = { point: GpxPoint; distanceM: number; speedMs: number | null };

/** The measured point nearest to `targetM` along the track, or null when there is none. */
export function findSample(profile: TrackProfile, targetM: number): ProfileSample | null {
  const getDistanceM = (index: number): number => profile.distancesM[index] ?? 0;
  let low = 0;
  let high = profile.points.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    [low, high] = getDistanceM(middle) < targetM ? [middle, high] : [low, middle];
  }
  const index = targetM - getDistanceM(low) <= getDistanceM(high) - targetM ? low : high;
  const point = profile.points[index];
  return point
    ? { point, distanceM: getDistanceM(index), speedMs: profile.speedsMs[index] ?? null }
    : null;
}

/** The distance to the highest point, or to the fastest one on a track without elevations. */
export function findPeakDistanceM({ elevationSeries, speedSeries }: TrackProfile): number {
  const series = elevationSeries ?? speedSeries ?? [];
  const peak = Math.max(...series.flatMap(point => point.y ?? []));
  return series.find(point => point.y === peak)?.x ?? 0;
}
