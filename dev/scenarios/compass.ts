import type { NamedPosition } from '../../src/shared/types/geo';
import { DEFAULT_POSITION } from '../fakes/fakeLocation';
import type { Simulator } from '../preview/Simulator';
import type { Scenario } from './scenario';

const CATHEDRAL: NamedPosition = {
  lat: 60.17039,
  lon: 24.95212,
  name: 'Helsinki Cathedral',
  address: 'Unioninkatu 29',
  altitudeM: null,
};

const DISTANT_TARGET: NamedPosition = {
  lat: -40.34631,
  lon: 176.54031,
  name: 'Taumatawhakatangihangakoauauotamateapokaiwhenuakitanatahu',
  address: 'Wimbledon Road, Pōrangahau, Central Hawke’s Bay District, New Zealand',
  altitudeM: null,
};

function createScenario(
  target: NamedPosition | null,
  simulatorState: Partial<Simulator> = {},
): Scenario {
  return {
    routes: [{ name: 'Compass' }],
    seed: (runtime, _phone, simulator) => {
      Object.assign(simulator, simulatorState);
      return runtime.stores.compassTarget.update({ target });
    },
  };
}

const removeSensor: Scenario['configure'] = phone => {
  phone.sensors.missingNames.add('heading');
};

export const seedDemo: Scenario['seed'] = runtime =>
  runtime.stores.compassTarget.update({ target: CATHEDRAL });

export const scenarios: Record<string, Scenario> = {
  target: createScenario(CATHEDRAL),
  noTarget: createScenario(null),
  onCourse: createScenario(CATHEDRAL, { magneticHeadingDeg: 65 }),
  magnetic: { ...createScenario(CATHEDRAL), steps: [{ press: 'Magnetic north' }] },
  arrived: createScenario({ ...DEFAULT_POSITION, name: null, address: null, altitudeM: null }),
  imprecise: createScenario(CATHEDRAL, { accuracyM: 600 }),
  longName: createScenario(DISTANT_TARGET, { magneticHeadingDeg: 212, headingAccuracy: 'medium' }),
  calibration: createScenario(CATHEDRAL, { headingAccuracy: 'low' }),
  waiting: createScenario(CATHEDRAL, { hasSignal: false }),
  denied: { ...createScenario(null), configure: phone => phone.permissions.setAll('blocked') },
  changeTarget: { ...createScenario(CATHEDRAL), steps: [{ press: 'Change target' }] },
  noSensor: { ...createScenario(null), configure: removeSensor },
  noSensorWithTarget: { ...createScenario(CATHEDRAL), configure: removeSensor },
};
