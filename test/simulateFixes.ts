import type { Fix, LatLon } from '../src/shared/types/geo';
import { computeDestination, toDegrees, toRadians } from '../src/shared/utils/geodesy';

/** A stretch at constant speed, turn rate and climb rate. */
export type SimulatedLeg = {
  durationS: number;
  speedMs: number;
  /** A turn before the leg starts. */
  turnDeg?: number;
  turnRateDegPerS?: number;
  climbRateMs?: number;
};

export type SimulationOptions = {
  seed: number;
  /** The time constant of the position error. */
  correlationS?: number;
  /** The root mean square of the radial error, which each fix also reports as its accuracy. */
  horizontalErrorM?: number;
  verticalErrorM?: number;
  /** The standard deviation on each axis of the velocity. */
  dopplerNoiseMs?: number;
  startMillis?: number;
};

const START_POSITION: LatLon = { lat: 46, lon: 8 };
const START_ALTITUDE_M = 500;

export const STANDING_HOUR: SimulatedLeg[] = [{ durationS: 3600, speedMs: 0 }];

/** 5 km with a right-angle turn every 250 m. */
export const WALK_5_KM: SimulatedLeg[] = Array.from({ length: 20 }, (_, index) => ({
  durationS: 200,
  speedMs: 1.25,
  turnDeg: index % 2 === 0 ? 90 : -90,
}));

/** 20 km of bends, with a stop after every 2 km. */
export const DRIVE_20_KM: SimulatedLeg[] = Array.from({ length: 10 }, (_, index) => [
  { durationS: 5, speedMs: 10 },
  { durationS: 95, speedMs: 20, turnRateDegPerS: index % 2 === 0 ? 1 : -1 },
  { durationS: 5, speedMs: 10 },
  { durationS: 20, speedMs: 0 },
]).flat();

/** 900 m at a speed that Doppler noise hides. */
export const SLOW_CLIMB: SimulatedLeg[] = [{ durationS: 3600, speedMs: 0.25, climbRateMs: 0.1 }];

export function computeTrueDistanceM(legs: SimulatedLeg[]): number {
  return legs.reduce((sum, leg) => sum + leg.durationS * leg.speedMs, 0);
}

/** Standard normal values: the Box-Muller transform of a Lehmer generator. */
export function createGaussianSource(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = ((seed * 2_654_435_761) % (modulus - 1)) + 1;
  function getUniform(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }
  return () => Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
}

/** A first-order Gauss-Markov process, sampled once a second. */
function createErrorSource(getGaussian: () => number, sigma: number, correlationS: number) {
  const retention = Math.exp(-1 / correlationS);
  let error = sigma * getGaussian();
  return (): number => {
    error = retention * error + sigma * Math.sqrt(1 - retention ** 2) * getGaussian();
    return error;
  };
}

/** Fixes at 1 Hz along `legs`, from (46, 8) at 500 m, with correlated position error and Doppler noise. */
export function simulateFixes(legs: SimulatedLeg[], options: SimulationOptions): Fix[] {
  const {
    seed,
    correlationS = 100,
    horizontalErrorM = 5,
    verticalErrorM = 8,
    dopplerNoiseMs = 0.2,
    startMillis = Date.UTC(2027, 0, 1),
  } = options;
  const getGaussian = createGaussianSource(seed);
  const axisErrorM = horizontalErrorM / Math.SQRT2;
  const getEastErrorM = createErrorSource(getGaussian, axisErrorM, correlationS);
  const getNorthErrorM = createErrorSource(getGaussian, axisErrorM, correlationS);
  const getVerticalErrorM = createErrorSource(getGaussian, verticalErrorM, correlationS);
  const fixes: Fix[] = [];
  let position = START_POSITION;
  let altitudeM = START_ALTITUDE_M;
  let courseDeg = 0;

  function addFix(speedMs: number): void {
    const eastMs = speedMs * Math.sin(toRadians(courseDeg)) + dopplerNoiseMs * getGaussian();
    const northMs = speedMs * Math.cos(toRadians(courseDeg)) + dopplerNoiseMs * getGaussian();
    fixes.push({
      ...computeDestination(computeDestination(position, 90, getEastErrorM()), 0, getNorthErrorM()),
      timestampMillis: startMillis + fixes.length * 1000,
      accuracyM: horizontalErrorM,
      altitudeM: altitudeM + getVerticalErrorM(),
      altitudeAccuracyM: verticalErrorM,
      speedMs: Math.hypot(eastMs, northMs),
      headingDeg: (toDegrees(Math.atan2(eastMs, northMs)) + 360) % 360,
    });
  }

  addFix(legs[0]?.speedMs ?? 0);
  for (const { durationS, speedMs, turnDeg = 0, turnRateDegPerS = 0, climbRateMs = 0 } of legs) {
    courseDeg += turnDeg;
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
      courseDeg += turnRateDegPerS;
      position = computeDestination(position, courseDeg, speedMs);
      altitudeM += climbRateMs;
      addFix(speedMs);
    }
  }
  return fixes;
}
