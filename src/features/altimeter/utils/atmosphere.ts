export const STANDARD_SEA_LEVEL_HPA = 1013.25;

/** The constants of NOAA's pressure altitude formula for the standard atmosphere. */
const SCALE_HEIGHT_M = 44_307.69;
const EXPONENT = 0.190284;

export function computeBarometricAltitudeM(pressureHpa: number, seaLevelHpa: number): number {
  return SCALE_HEIGHT_M * (1 - (pressureHpa / seaLevelHpa) ** EXPONENT);
}

/** The pressure at `altitudeM` as a fraction of the pressure at sea level. */
export function computePressureRatio(altitudeM: number): number {
  return (1 - altitudeM / SCALE_HEIGHT_M) ** (1 / EXPONENT);
}

export function computeSeaLevelHpa(pressureHpa: number, altitudeM: number): number {
  return pressureHpa / computePressureRatio(altitudeM);
}
