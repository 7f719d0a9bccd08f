import { getDishStore } from '../../src/features/satellites/store';
import type { Constellation, GnssSignal } from '../../src/shared/services/gnss';
import { configureIphone } from '../fakes/configureIphone';
import type { Simulator } from '../preview/Simulator';
import { SIMULATED_SIGNALS } from '../preview/simulatedSignals';
import type { Scenario, ScreenshotStep } from './scenario';

const ASTRA_LON_DEG = 19.2;

const CROWDED_SKY: [Constellation, firstId: number, count: number][] = [
  ['gps', 2, 11],
  ['galileo', 3, 8],
  ['glonass', 1, 7],
  ['beidou', 6, 14],
  ['qzss', 194, 2],
  ['sbas', 123, 2],
];

/** What a dual-frequency phone receives: every other satellite on two frequencies. */
const CROWDED_SIGNALS = CROWDED_SKY.flatMap(([constellation, firstId, count]) =>
  Array.from({ length: count }, (_, index) => ({
    constellation,
    satelliteId: firstId + 2 * index,
  })),
).flatMap((satellite, index): GnssSignal[] => {
  const elevationDeg = 90 - 84 * Math.sqrt((((index * 17) % 44) + 0.5) / 44);
  const cn0DbHz = index % 9 === 8 ? 0 : 16 + elevationDeg / 3 + (index % 7);
  const azimuthDeg = (((index * 17) % 44) * 137.5) % 360;
  const signal = { ...satellite, azimuthDeg, elevationDeg, cn0DbHz, isUsedInFix: cn0DbHz > 24 };
  return index % 2 === 0 ? [signal, { ...signal, cn0DbHz: cn0DbHz * 0.8 }] : [signal];
});

const COLD_START_SIGNALS = SIMULATED_SIGNALS.slice(3, 8).map((signal, index) => ({
  ...signal,
  ...(index > 1 && { azimuthDeg: 0, elevationDeg: 0 }),
  cn0DbHz: signal.cn0DbHz / 2,
  isUsedInFix: false,
}));

function createSkyScenario(simulatorState: Partial<Simulator> = {}): Scenario {
  return {
    routes: [{ name: 'Satellites' }],
    seed: async (_runtime, _phone, simulator) => Object.assign(simulator, simulatorState),
  };
}

function createDishScenario(
  satelliteLonDeg: number | null,
  simulatorState: Partial<Simulator> = {},
  steps: ScreenshotStep[] = [],
): Scenario {
  return {
    routes: [{ name: 'Satellites' }],
    seed: (runtime, _phone, simulator) => {
      Object.assign(simulator, { magneticHeadingDeg: 165 }, simulatorState);
      return getDishStore(runtime).update({ satelliteLonDeg });
    },
    steps: [{ press: 'Dish pointing' }, ...steps],
  };
}

export const seedDemo: Scenario['seed'] = runtime =>
  getDishStore(runtime).update({ satelliteLonDeg: ASTRA_LON_DEG });

export const scenarios: Record<string, Scenario> = {
  sky: createSkyScenario(),
  crowded: createSkyScenario({ signals: CROWDED_SIGNALS }),
  crowdedScrolled: {
    ...createSkyScenario({ signals: CROWDED_SIGNALS }),
    steps: [{ scrollBy: 900 }],
  },
  coldStart: createSkyScenario({ signals: COLD_START_SIGNALS, accuracyM: 35 }),
  searching: createSkyScenario({ hasSignal: false }),
  approximate: {
    ...createSkyScenario({ accuracyM: 2000 }),
    configure: phone => {
      phone.permissions.isPrecise = false;
    },
  },
  denied: { ...createSkyScenario(), configure: phone => phone.permissions.setAll('blocked') },
  iphoneSky: { ...createSkyScenario(), configure: configureIphone },
  iphoneDish: { ...createDishScenario(28.2), configure: configureIphone },
  dish: createDishScenario(ASTRA_LON_DEG),
  dishAligned: createDishScenario(ASTRA_LON_DEG, { magneticHeadingDeg: 176 }),
  dishSouthern: createDishScenario(140, { position: { lat: -33.8688, lon: 151.2093 } }),
  dishEmpty: createDishScenario(null),
  dishWaiting: createDishScenario(ASTRA_LON_DEG, { hasSignal: false }),
  dishBelowHorizon: createDishScenario(-101),
  dishCalibration: createDishScenario(-30, { headingAccuracy: 'low' }),
  dishNoCompass: {
    ...createDishScenario(ASTRA_LON_DEG),
    configure: phone => {
      phone.sensors.missingNames.add('heading');
    },
  },
  dishList: createDishScenario(ASTRA_LON_DEG, {}, [{ press: 'Change satellite' }]),
  dishInvalidLongitude: createDishScenario(ASTRA_LON_DEG, {}, [
    { press: 'Change satellite' },
    { press: 'Enter a longitude' },
    { fill: 'Orbital longitude', text: '192 W' },
    { press: 'Show angles' },
  ]),
};
