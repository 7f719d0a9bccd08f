import type { AppRuntime, RouteRequest } from '../../src/core/runtime/appRuntime';
import { getAlarmStores, type GpsAlarm } from '../../src/features/gps-alarm/store';
import type { NamedPosition } from '../../src/shared/types/geo';
import { computeDestination } from '../../src/shared/utils/geodesy';
import { createFix } from '../fakes/fakeLocation';
import type { FakePhone } from '../fakes/FakePhone';
import type { Simulator } from '../preview/Simulator';
import type { Scenario } from './scenario';

const CENTRAL_STATION: NamedPosition = {
  lat: 60.1715,
  lon: 24.9413,
  name: 'Central Station',
  address: 'Kaivokatu 1',
  altitudeM: null,
};
const LONG_LABEL = 'Helsinki Airport, terminal bus stop beside the arrivals hall';

function createAlarm(id: string, ageDays: number, overrides: Partial<GpsAlarm>): GpsAlarm {
  return {
    id,
    label: 'Central Station',
    placeLat: CENTRAL_STATION.lat,
    placeLon: CENTRAL_STATION.lon,
    radiusM: 250,
    state: 'off',
    createdAt: new Date(Date.now() - ageDays * 86_400_000).toISOString(),
    armedMillis: Date.now() - 3_600_000,
    triggeredMillis: null,
    ...overrides,
  };
}

/** Its circle is clear of the walking loop. */
const PARK = createAlarm('park', 0, {
  label: 'Töölönlahti Park',
  placeLat: 60.1764,
  placeLon: 24.9378,
  radiusM: 200,
  state: 'armed',
});
const STATION = createAlarm('station', 1, {});
const AIRPORT = createAlarm('airport', 2, {
  label: LONG_LABEL,
  placeLat: 60.3172,
  placeLon: 24.9633,
  radiusM: 2500,
});
const ARMED_STATION: GpsAlarm = { ...STATION, state: 'armed' };
const RINGING = { state: 'triggered', triggeredMillis: Date.now() } as const;

function storeAlarms(runtime: AppRuntime, items: GpsAlarm[]): Promise<boolean> {
  return getAlarmStores(runtime).alarms.update({ items });
}

export const seedDemo: Scenario['seed'] = runtime => storeAlarms(runtime, [PARK, STATION]);

type Options = Pick<Scenario, 'routes' | 'steps' | 'configure'> & {
  alarms?: GpsAlarm[];
  /** Delivers one fix of this age, and none after it. */
  lastFixAgeMillis?: number;
};

function createScenario({
  alarms = [PARK, STATION],
  lastFixAgeMillis,
  ...scenario
}: Options = {}): Scenario {
  return {
    routes: [{ name: 'GpsAlarms' }],
    ...scenario,
    async seed(runtime, phone, simulator) {
      await storeAlarms(runtime, alarms);
      if (lastFixAgeMillis !== undefined) {
        simulator.hasSignal = false;
        await runtime.location.waitUntilIdle();
        await phone.backgroundTracker.recordFix(
          createFix({ timestampMillis: Date.now() - lastFixAgeMillis }),
        );
      }
    },
  };
}

function createEditorScenario(
  params: Extract<RouteRequest, { name: 'GpsAlarmEditor' }>['params'],
  options: Options = {},
): Scenario {
  const routes: RouteRequest[] = [{ name: 'GpsAlarms' }, { name: 'GpsAlarmEditor', params }];
  return createScenario({ routes, ...options });
}

function createStationEditorScenario(options: Options = {}): Scenario {
  return createEditorScenario({ alarmId: STATION.id }, options);
}

function createRingingScenario(alarms: GpsAlarm[], options: Options = {}): Scenario {
  return createScenario({
    routes: [{ name: 'GpsAlarmRinging' }],
    alarms: alarms.map(alarm => ({ ...alarm, ...RINGING })),
    ...options,
  });
}

function approachStation(_phone: FakePhone, simulator: Simulator): void {
  simulator.position = computeDestination(CENTRAL_STATION, 354, 240);
}

function removeSignal(_phone: FakePhone, simulator: Simulator): void {
  simulator.hasSignal = false;
}

function denyBackground(phone: FakePhone): void {
  phone.permissions.statuses.backgroundLocation = 'blocked';
}

function denyLocation(phone: FakePhone): void {
  phone.permissions.setAll('blocked');
}

export const scenarios: Record<string, Scenario> = {
  list: createScenario(),
  empty: createScenario({ alarms: [] }),
  allOff: createScenario({ alarms: [STATION, AIRPORT] }),
  longNames: createScenario({ alarms: [PARK, { ...AIRPORT, state: 'armed' }, STATION] }),
  waiting: createScenario({ configure: removeSignal }),
  positionLost: createScenario({ lastFixAgeMillis: 4 * 60_000 }),
  inaccurate: createScenario({
    configure: (_, simulator) => {
      simulator.accuracyM = 900;
    },
  }),
  noBackground: createScenario({ configure: denyBackground }),
  trackerFailed: createScenario({
    configure: phone => {
      phone.backgroundTracker.failsToStart = true;
    },
    steps: [{ press: 'Close' }],
  }),
  locationDenied: createScenario({ configure: denyLocation }),
  deleted: createScenario({ steps: [{ press: 'Delete Central Station' }] }),
  loadFailed: createScenario({
    configure: ({ storage }) => {
      const getMany = storage.getMany.bind(storage);
      storage.getMany = keys =>
        keys.includes('gpsAlarms') ? Promise.reject(new Error('Read failed')) : getMany(keys);
    },
  }),
  tile: createScenario({ routes: [], steps: [{ scrollBy: 200 }] }),
  tileLost: createScenario({ routes: [], lastFixAgeMillis: 60_000, steps: [{ scrollBy: 200 }] }),

  editor: createStationEditorScenario(),
  editorNew: createEditorScenario(undefined),
  editorTapped: createEditorScenario(undefined, { steps: [{ tapAt: [180, 170] }] }),
  editorFromAddress: createEditorScenario({
    pickedPosition: { ...CENTRAL_STATION, name: LONG_LABEL },
  }),
  editorLabel: createStationEditorScenario({ steps: [{ press: 'Edit label: Central Station' }] }),
  editorOffline: createStationEditorScenario({
    configure: phone => {
      phone.connectivity.set(false);
      phone.MapView = null;
    },
  }),
  editorIphone: createStationEditorScenario({
    configure: phone => {
      phone.deviceInfo.platform = 'ios';
      phone.notifications.alarmObstacles = ['muteSwitch'];
    },
  }),
  editorNoBackground: createStationEditorScenario({ configure: denyBackground }),
  editorLocationDenied: createStationEditorScenario({
    configure: denyLocation,
    steps: [{ press: 'Arm alarm' }],
  }),
  editorSilenced: createStationEditorScenario({
    configure: phone => {
      phone.permissions.isPrecise = false;
      phone.notifications.alarmObstacles = ['notificationsOff', 'alarmVolumeOff'];
    },
  }),

  ringing: createScenario({
    alarms: [ARMED_STATION],
    configure: approachStation,
    steps: [{ waitForText: 'Dismiss' }],
  }),
  ringingTwo: createRingingScenario([{ ...STATION, label: LONG_LABEL }, AIRPORT], {
    configure: approachStation,
  }),
  ringingPassed: createRingingScenario([PARK]),
  ringingNoPosition: createRingingScenario([STATION], { configure: removeSignal }),
  ringingTest: createStationEditorScenario({ steps: [{ press: 'Test alarm' }] }),
};
