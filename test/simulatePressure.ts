import type { TrekFix } from '../src/features/tracks/trek/smoothAltitude';
import {
  createGaussianSource,
  type SimulatedLeg,
  simulateFixes,
  type SimulationOptions,
} from './simulateFixes';

const NOISE_M = 0.4;
/** The standard deviation of the weather's drift. */
const DRIFT_M_PER_S = 4 / 3600;

/** The pressure of the standard atmosphere. */
export function computePressureHpa(altitudeM: number): number {
  return 1013.25 * (1 - altitudeM / 44_330.8) ** 5.25588;
}

/** The fixes of `simulateFixes`, each with the pressure that a barometer would read. */
export function simulateFixesWithPressure(
  legs: SimulatedLeg[],
  options: SimulationOptions,
): TrekFix[] {
  const getGaussian = createGaussianSource(options.seed + 10_000);
  const driftMPerS = DRIFT_M_PER_S * getGaussian();
  const exactFixes = simulateFixes(legs, { ...options, verticalErrorM: 0 });
  return simulateFixes(legs, options).map((fix, elapsedS) => {
    const errorM = driftMPerS * elapsedS + NOISE_M * getGaussian();
    const altitudeM = exactFixes[elapsedS]?.altitudeM ?? 0;
    return { ...fix, pressureHpa: computePressureHpa(altitudeM + errorM) };
  });
}
