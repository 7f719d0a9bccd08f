import { type LocationState, selectLiveFix } from '../../../store/locationStore';

/** A receiver's vertical error is typically this multiple of its horizontal error. */
const VERTICAL_ERROR_RATIO = 1.5;
const MAX_REFERENCE_ACCURACY_M = 20;

export type ReferenceAltitude = { altitudeM: number; accuracyM: number };

/** The live GPS altitude, when it is accurate enough to interpret a pressure reading. */
export function selectReferenceAltitude(state: LocationState): ReferenceAltitude | null {
  const fix = selectLiveFix(state);
  if (fix === null || fix.altitudeM === null) {
    return null;
  }
  const accuracyM = fix.altitudeAccuracyM ?? fix.accuracyM * VERTICAL_ERROR_RATIO;
  return accuracyM <= MAX_REFERENCE_ACCURACY_M ? { altitudeM: fix.altitudeM, accuracyM } : null;
}
