import { z } from 'zod';

import type { Fix } from '../types/geo';
import { computeDistanceM } from './geodesy';
import { fixSchema } from './schemas';

/** Fixes with a larger `accuracyM` are ignored. */
export const MAX_ACCURACY_M = 50;

const SPEED_SMOOTHING_S = 10;
const MIN_MOVING_SPEED_MS = 0.45;
const MOVEMENT_TIMEOUT_MILLIS = 30_000;

/** The smallest displacement that counts, by what the reported speed says. */
const MIN_STEP_M = { moving: 10, unknown: 15, stationary: 30 };
/** Unless the speed confirms movement, a displacement must also exceed this multiple of the accuracy. */
const DRIFT_ACCURACY_RATIO = 5;

/** Above the ground speed of an airliner in a jet stream. */
const MAX_SPEED_MS = 400;
const MAX_ACCELERATION_MS2 = 5;
const MIN_JUMP_TOLERANCE_M = 20;
/** This many consecutive outliers that agree with each other replace the anchor. */
const RECOVERY_FIX_COUNT = 3;

/** A fix and the larger of its reported speed and the speed implied by the fix before it. */
const motionSchema = z.object({ fix: fixSchema, speedMs: z.number().nullable() });

export const odometerStateSchema = z.object({
  distanceM: z.number().nonnegative(),
  /**
   * The last accepted fix. Its identity changes exactly when a fix is accepted. When it changes and `distanceM`
   * does not, the new anchor starts a segment.
   */
  anchor: fixSchema.nullable(),
  /** The last plausible fix, accepted or not. */
  latest: motionSchema.nullable(),
  /** The last of the consecutive fixes that were unreachable from `latest`. */
  outlier: motionSchema.extend({ count: z.number() }).nullable(),
  smoothedSpeedMs: z.number(),
  /** The time of the last fix that added distance. */
  lastStepMillis: z.number().nullable(),
});

export type OdometerState = z.infer<typeof odometerStateSchema>;

type Motion = z.infer<typeof motionSchema>;

export function createOdometer(): OdometerState {
  return {
    distanceM: 0,
    anchor: null,
    latest: null,
    outlier: null,
    smoothedSpeedMs: 0,
    lastStepMillis: null,
  };
}

/** Keeps the distance and forgets the position, so the way to the next fix is not counted. */
export function startOdometerSegment(state: OdometerState): OdometerState {
  return { ...createOdometer(), distanceM: state.distanceM };
}

/** True when the smoothed reported speed shows movement, or distance was added in the last 30 s of fixes. */
export function isOdometerMoving({
  latest,
  smoothedSpeedMs,
  lastStepMillis,
}: OdometerState): boolean {
  const hasRecentStep =
    latest !== null &&
    lastStepMillis !== null &&
    latest.fix.timestampMillis - lastStepMillis < MOVEMENT_TIMEOUT_MILLIS;
  return hasRecentStep || smoothedSpeedMs >= MIN_MOVING_SPEED_MS;
}

function computeElapsedS(from: Fix, to: Fix): number {
  return (to.timestampMillis - from.timestampMillis) / 1000;
}

/** The motion after moving on to `fix`, or null when no vehicle could have covered the distance. */
function advanceMotion(motion: Motion, fix: Fix): Motion | null {
  const elapsedS = computeElapsedS(motion.fix, fix);
  const distanceM = computeDistanceM(motion.fix, fix);
  const knownSpeedMs =
    motion.speedMs === null && fix.speedMs === null
      ? MAX_SPEED_MS
      : Math.max(motion.speedMs ?? 0, fix.speedMs ?? 0);
  const maxSpeedMs = Math.min(MAX_SPEED_MS, knownSpeedMs + (MAX_ACCELERATION_MS2 * elapsedS) / 2);
  const toleranceM = Math.max(MIN_JUMP_TOLERANCE_M, 2 * (motion.fix.accuracyM + fix.accuracyM));
  return elapsedS > 0 && distanceM <= maxSpeedMs * elapsedS + toleranceM
    ? { fix, speedMs: Math.max(fix.speedMs ?? 0, distanceM / elapsedS) }
    : null;
}

function startSegmentAt(state: OdometerState, latest: Motion): OdometerState {
  const { fix } = latest;
  return { ...startOdometerSegment(state), anchor: fix, latest, smoothedSpeedMs: fix.speedMs ?? 0 };
}

function recordOutlier(state: OdometerState, fix: Fix): OdometerState {
  const motion = state.outlier && advanceMotion(state.outlier, fix);
  if (state.outlier === null || motion === null) {
    return { ...state, outlier: { fix, speedMs: fix.speedMs, count: 1 } };
  }
  const count = state.outlier.count + 1;
  return count < RECOVERY_FIX_COUNT
    ? { ...state, outlier: { ...motion, count } }
    : startSegmentAt(state, motion);
}

function computeMinStepM(anchor: Fix, fix: Fix, smoothedSpeedMs: number): number {
  const accuracyM = Math.max(anchor.accuracyM, fix.accuracyM);
  if (smoothedSpeedMs >= MIN_MOVING_SPEED_MS) {
    return Math.max(MIN_STEP_M.moving, accuracyM);
  }
  const minStepM = fix.speedMs === null ? MIN_STEP_M.unknown : MIN_STEP_M.stationary;
  return Math.max(minStepM, DRIFT_ACCURACY_RATIO * accuracyM);
}

/**
 * Adds the distance to `fix` when it shows real movement. Pass the fix as reported: a speed computed from
 * positions contains their drift. An inaccurate, repeated or older fix returns `state` itself.
 */
export function updateOdometer(state: OdometerState, fix: Fix): OdometerState {
  const { anchor } = state;
  if (fix.accuracyM > MAX_ACCURACY_M) {
    return state;
  }
  if (anchor === null || state.latest === null) {
    return startSegmentAt(state, { fix, speedMs: fix.speedMs });
  }
  if (computeElapsedS((state.outlier ?? state.latest).fix, fix) <= 0) {
    return state;
  }
  const latest = advanceMotion(state.latest, fix);
  if (latest === null) {
    return recordOutlier(state, fix);
  }

  const weight = 1 - Math.exp(-computeElapsedS(state.latest.fix, fix) / SPEED_SMOOTHING_S);
  const smoothedSpeedMs =
    state.smoothedSpeedMs + weight * ((fix.speedMs ?? 0) - state.smoothedSpeedMs);
  const nextState = { ...state, latest, outlier: null, smoothedSpeedMs };
  const stepM = computeDistanceM(anchor, fix);
  if (stepM < computeMinStepM(anchor, fix, smoothedSpeedMs)) {
    return nextState;
  }
  return {
    ...nextState,
    distanceM: state.distanceM + stepM,
    anchor: fix,
    lastStepMillis: fix.timestampMillis,
  };
}
