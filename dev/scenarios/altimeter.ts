import type { AppRuntime } from '../../src/core/runtime/appRuntime';
import { getAltimeterStore } from '../../src/features/altimeter/store';
import { createCalibration } from '../../src/features/altimeter/utils/calibration';
import { listSteps } from '../../src/shared/utils/dialGeometry';
import type { Simulator } from '../preview/Simulator';
import type { Scenario } from './scenario';

const MINUTE_MILLIS = 60_000;
const PRESSURE_HPA = 1006.3;
const ROUTES: Scenario['routes'] = [{ name: 'Altimeter' }];
const FULL_HISTORY_AGES_MIN = listSteps(0, 355, 5).reverse();

/** Pressure that falls by 1.8 hPa in three hours, at 18 m. */
function seedHistory(
  runtime: AppRuntime,
  agesMin: number[],
  calibrationAgeMin: number,
): Promise<boolean> {
  const samples = agesMin.map(ageMin => ({
    timestampMillis: Date.now() - ageMin * MINUTE_MILLIS,
    pressureHpa: PRESSURE_HPA + 2.9 * Math.sin(ageMin / 269) + 0.06 * Math.sin(ageMin / 9.55),
    altitudeM: 18,
    accuracyM: 4,
  }));
  const calibration = {
    ...createCalibration('elevation', PRESSURE_HPA, 16),
    timestampMillis: Date.now() - calibrationAgeMin * MINUTE_MILLIS,
  };
  return getAltimeterStore(runtime).update({ samples, calibration });
}

export const seedDemo: Scenario['seed'] = runtime =>
  seedHistory(runtime, FULL_HISTORY_AGES_MIN, 20);

function createScenario(simulatorState: Partial<Simulator>, seed?: Scenario['seed']): Scenario {
  return {
    routes: ROUTES,
    configure: (_phone, simulator) => {
      Object.assign(simulator, simulatorState);
    },
    seed,
  };
}

export const scenarios: Record<string, Scenario> = {
  calibrated: createScenario({}, seedDemo),
  firstUse: createScenario({}),
  gaps: createScenario({}, runtime =>
    seedHistory(runtime, [330, 325, 320, 315, 250, 180, 110, 105, 100, 95, 10, 5, 0], 540),
  ),
  summit: createScenario({ altitudeM: 4478, pressureHpa: 581.2 }),
  waiting: createScenario({ hasSignal: false }),
  noAltitude: createScenario({ altitudeM: null }),
  calibrate: { ...createScenario({}, seedDemo), steps: [{ press: 'Calibrate' }] },
  calibrateInvalid: {
    ...createScenario({ altitudeM: null }),
    steps: [
      { press: 'Calibrate' },
      { fill: 'Known elevation', text: '90000' },
      { press: 'Use this elevation' },
    ],
  },
  denied: { routes: ROUTES, configure: phone => phone.permissions.setAll('blocked') },
  noBarometer: {
    routes: ROUTES,
    configure: phone => {
      phone.sensors.missingNames.add('barometer');
    },
  },
  motionDenied: {
    routes: ROUTES,
    configure: phone => {
      phone.deviceInfo.platform = 'ios';
      phone.gnss.isSupported = false;
      phone.sensors.missingNames.add('barometer');
    },
  },
};
