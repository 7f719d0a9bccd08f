import { computeDistanceM } from '../../../shared/utils/geodesy';
import type { Observation } from '../store';
import type { AlarmZone } from './zones';

/** 360 km/h. The measured speed is not used, because a train that stands at a station will leave it. */
const TOP_SPEED_MS = 100;

/** Within this distance of a zone, GPS stays on even while the phone seems stationary. */
export const APPROACH_DISTANCE_M = 12_000;

export type UpdateRate = { intervalMillis: number; isContinuous: boolean };

const FASTEST_RATE: UpdateRate = { intervalMillis: 1000, isContinuous: true };

/** At `TOP_SPEED_MS`, each `minDistanceM` takes at least two intervals, so one missed fix does no harm. */
const SLOWER_RATES: { minDistanceM: number; rate: UpdateRate }[] = [
  { minDistanceM: 60_000, rate: { intervalMillis: 300_000, isContinuous: false } },
  { minDistanceM: 24_000, rate: { intervalMillis: 120_000, isContinuous: false } },
  { minDistanceM: APPROACH_DISTANCE_M, rate: { intervalMillis: 60_000, isContinuous: false } },
  { minDistanceM: 2000, rate: { intervalMillis: 10_000, isContinuous: true } },
];

/** The cheapest rate that is safe for the shortest distance that can remain to the edge of any zone. */
export function selectUpdateRate(
  zones: AlarmZone[],
  observation: Observation | null,
  nowMillis: number,
): UpdateRate {
  if (observation === null) {
    return FASTEST_RATE;
  }
  const { fix, seenMillis } = observation;
  const uncertaintyM = fix.accuracyM + (TOP_SPEED_MS * Math.abs(nowMillis - seenMillis)) / 1000;
  const edgeDistanceM = Math.min(
    ...zones.map(({ center, radiusM }) => computeDistanceM(fix, center) - radiusM),
  );
  return (
    SLOWER_RATES.find(({ minDistanceM }) => edgeDistanceM - uncertaintyM >= minDistanceM)?.rate ??
    FASTEST_RATE
  );
}
