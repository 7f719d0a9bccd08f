import { z } from 'zod';

import type { Fix } from '../../../shared/types/geo';

/** The time constant with which the estimate approaches GPS altitude, by what supplies its changes. */
const SMOOTHING_S = { gps: 60, barometer: 1800 };
const MAX_ALTITUDE_ACCURACY_M = 50;
/** Beyond this the barometer is not measuring the outside air, as in a pressurised cabin. */
const MAX_DISAGREEMENT_M = 100;

/** The standard atmosphere. */
const SEA_LEVEL_TEMPERATURE_K = 288.15;
const LAPSE_RATE_K_PER_M = 0.0065;
const SCALE_HEIGHT_M_PER_K = 29.27;

export const smoothedAltitudeSchema = z.object({
  altitudeM: z.number(),
  timestampMillis: z.number(),
  /** The number of GPS altitudes so far. */
  sampleCount: z.number(),
  pressureHpa: z.number().optional(),
});

export type SmoothedAltitude = z.infer<typeof smoothedAltitudeSchema>;

/** A replayed fix has no pressure, because the tracker stores none. */
export type TrekFix = Fix & { pressureHpa?: number };

/** The altitude after the change of pressure, by the hypsometric equation. Null unless both pressures are known. */
function predictAltitudeM(previous: SmoothedAltitude, { pressureHpa }: TrekFix): number | null {
  if (previous.pressureHpa === undefined || pressureHpa === undefined) {
    return null;
  }
  const temperatureK = SEA_LEVEL_TEMPERATURE_K - LAPSE_RATE_K_PER_M * previous.altitudeM;
  const scaleHeightM = SCALE_HEIGHT_M_PER_K * temperatureK;
  return previous.altitudeM + scaleHeightM * Math.log(previous.pressureHpa / pressureHpa);
}

function getGpsAltitudeM({ altitudeM, altitudeAccuracyM }: Fix): number | null {
  return (altitudeAccuracyM ?? 0) > MAX_ALTITUDE_ACCURACY_M ? null : altitudeM;
}

/**
 * An exponential average of GPS altitude. With a barometer, the estimate moves with the pressure, and GPS only removes
 * the weather's drift. Either way it continues from its last value, so it does not jump when readings start or stop.
 */
export function smoothAltitude(
  previous: SmoothedAltitude | null,
  fix: TrekFix,
): SmoothedAltitude | null {
  const { timestampMillis, pressureHpa } = fix;
  const gpsM = getGpsAltitudeM(fix);
  if (previous === null) {
    return gpsM === null ? null : { altitudeM: gpsM, timestampMillis, sampleCount: 1, pressureHpa };
  }
  const elapsedS = (timestampMillis - previous.timestampMillis) / 1000;
  const predictedM = predictAltitudeM(previous, fix);
  if (gpsM === null) {
    if (elapsedS > SMOOTHING_S.gps) {
      return null;
    }
    return predictedM === null
      ? previous
      : { ...previous, altitudeM: predictedM, timestampMillis, pressureHpa };
  }

  const usesBarometer = predictedM !== null && Math.abs(gpsM - predictedM) <= MAX_DISAGREEMENT_M;
  const baseM = usesBarometer ? predictedM : previous.altitudeM;
  const smoothingS = SMOOTHING_S[usesBarometer ? 'barometer' : 'gps'];
  const sampleCount = previous.sampleCount + 1;
  // It starts as a plain mean, so that the first fix has no more weight than the next.
  const weight = Math.max(1 / sampleCount, 1 - Math.exp(-elapsedS / smoothingS));
  return { altitudeM: baseM + weight * (gpsM - baseM), timestampMillis, sampleCount, pressureHpa };
}
