import { type LocationState, selectLiveFix } from '../../../store/locationStore';

/** A receiver at rest reports speeds up to about this value. */
const NOISE_FLOOR_MS = 0.5;

/** The live speed with the noise of standing still removed, or null when it is unknown. */
export function selectSpeedMs(state: LocationState): number | null {
  const speedMs = selectLiveFix(state)?.speedMs ?? null;
  return speedMs !== null && speedMs < NOISE_FLOOR_MS ? 0 : speedMs;
}
