import type { AppRuntime } from '../../../core/runtime/appRuntime';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { type SensorStatus, useSensor } from '../../../core/sensors/useSensor';
import { getAltimeterStore } from '../store';
import { selectReferenceAltitude } from '../utils/gpsAltitude';
import { addPressureSample } from '../utils/pressureHistory';

/** Without a GPS altitude a reading cannot be told from a climb, so it is not recorded. */
async function recordPressure(runtime: AppRuntime, pressureHpa: number): Promise<void> {
  const store = getAltimeterStore(runtime);
  const altitude = selectReferenceAltitude(runtime.stores.location.getState());
  if (altitude === null || !(await store.load())) {
    return;
  }
  const previousSamples = store.getState().samples;
  const sample = { ...altitude, pressureHpa, timestampMillis: Date.now() };
  const samples = addPressureSample(previousSamples, sample);
  if (samples !== previousSamples) {
    await store.update({ samples });
  }
}

/** Reads the barometer while the screen is active, and records the pressure history. */
export function useBarometer(
  intervalMillis: number,
  onPressure?: (pressureHpa: number) => void,
): SensorStatus {
  const runtime = useRuntime();
  return useSensor('barometer', intervalMillis, pressureHpa => {
    // Some barometers report 0 while they start.
    if (pressureHpa > 0) {
      onPressure?.(pressureHpa);
      recordPressure(runtime, pressureHpa);
    }
  });
}
