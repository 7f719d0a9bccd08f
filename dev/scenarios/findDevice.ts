import type { AppRuntime } from '../../src/core/runtime/appRuntime';
import { getDeviceLogSync } from '../../src/features/find-device/controllers/DeviceLogSync';
import {
  type DeviceLog,
  getDeviceLogStore,
  getRememberedDevices,
  type LoggedFix,
} from '../../src/features/find-device/store';
import type { DeviceFix } from '../../src/shared/services/deviceLogApi';
import { FakeDeviceLogServer, FIRST_CODE } from '../fakes/FakeDeviceLogServer';
import { DEFAULT_POSITION } from '../fakes/fakeLocation';
import type { FakePhone } from '../fakes/FakePhone';
import type { Scenario, ScreenshotStep } from './scenario';

const OTHER_CODE = 'M3VH82PA';
const INTERVAL_MILLIS = 15 * 60_000;
const LONG_NAME = 'The old phone in the side pocket of the big green rucksack';
const CODE_FIELD = 'The other device’s code';

const POSITIONS = [
  DEFAULT_POSITION,
  { lat: 60.17045, lon: 24.9434 },
  { lat: 60.1704, lon: 24.9415 },
  { lat: 60.17095, lon: 24.9401 },
  { lat: 60.1717, lon: 24.9388 },
  { lat: 60.173, lon: 24.9381 },
  { lat: 60.1743, lon: 24.9362 },
  { lat: 60.1758, lon: 24.9349 },
  { lat: 60.1772, lon: 24.9341 },
];

function createFixes({ ageMillis = 2 * 60_000, firstIndex = 0 } = {}): DeviceFix[] {
  return POSITIONS.slice(firstIndex).map((position, index) => ({
    ...position,
    accM: [4, 6, 9, 14, 7][index % 5] ?? 5,
    batteryPct: 78 + Math.floor(index * 1.5),
    time: new Date(Date.now() - ageMillis - index * INTERVAL_MILLIS).toISOString(),
  }));
}

function createLoggedFixes(pendingCount: number): LoggedFix[] {
  return createFixes().map((fix, index) => ({
    ...fix,
    upload: index < pendingCount ? 'pending' : 'confirmed',
  }));
}

/** The fixes are queued without a code, so the demo works with any server, and without one. */
export async function seedDemo(runtime: AppRuntime): Promise<void> {
  await getDeviceLogStore(runtime).update({
    isEnabled: true,
    codeStatus: 'saved',
    fixes: createLoggedFixes(Infinity),
  });
  getDeviceLogSync(runtime).sync();
}

type Options = Pick<Scenario, 'routes' | 'steps'> & {
  /** Changes to a log that is on and uploaded. Null leaves the phone as it is after installation. */
  log?: Partial<DeviceLog> | null;
  otherName?: string;
  prepare?(phone: FakePhone, server: FakeDeviceLogServer): unknown;
};

function createScenario({
  log = {},
  otherName,
  prepare,
  routes = [],
  steps,
}: Options = {}): Scenario {
  return {
    routes: [{ name: 'FindDevice' }, ...routes],
    steps,
    configure(phone, simulator) {
      const server = new FakeDeviceLogServer();
      server.logs.set(FIRST_CODE, []).set(OTHER_CODE, createFixes({ firstIndex: 1 }));
      simulator.hasSignal = log?.fixes?.length !== 0;
      prepare?.(phone, server);
      return { deviceLogApi: server };
    },
    async seed(runtime) {
      if (log) {
        await getDeviceLogStore(runtime).update({
          isEnabled: true,
          code: FIRST_CODE,
          codeStatus: 'saved',
          fixes: createLoggedFixes(0),
          uploadMillis: Date.now() - 2 * 60_000,
          ...log,
        });
      }
      if (otherName) {
        await getRememberedDevices(runtime).put({ id: OTHER_CODE, name: otherName });
      }
    },
  };
}

function createRemoteScenario(options: Options = {}): Scenario {
  return createScenario({
    log: null,
    otherName: 'Work phone',
    routes: [{ name: 'DeviceLog', params: { code: OTHER_CODE } }],
    ...options,
  });
}

const goOffline = (phone: FakePhone, server: FakeDeviceLogServer): void => {
  phone.connectivity.set(false);
  server.failure = 'unreachable';
};

const OPEN_MAIL_STEPS: ScreenshotStep[] = [
  { press: 'More code options' },
  { press: 'Email it to me' },
];

export const scenarios: Record<string, Scenario> = {
  logging: createScenario(),
  firstUse: createScenario({ log: null }),
  off: createScenario({ log: { isEnabled: false } }),
  iphone: createScenario({ prepare: phone => (phone.deviceInfo.platform = 'ios') }),
  tile: { ...createScenario({ steps: [{ scrollBy: 2000 }] }), routes: undefined },
  noPosition: createScenario({ log: { fixes: [], uploadMillis: null } }),
  offline: createScenario({ log: { fixes: createLoggedFixes(2) }, prepare: goOffline }),
  offlineWithoutCode: createScenario({
    log: { code: null, fixes: createLoggedFixes(1).slice(0, 1) },
    prepare: goOffline,
  }),
  saveCode: createScenario({
    log: null,
    steps: [{ press: 'Log this phone’s location' }, { waitForText: 'Email it to me' }],
  }),
  unsavedCode: createScenario({ log: { codeStatus: 'unsaved' } }),
  unknownCode: createScenario({ prepare: (_, server) => server.logs.clear() }),
  codeOptions: createScenario({ steps: [{ press: 'More code options' }] }),
  mail: createScenario({ steps: OPEN_MAIL_STEPS }),
  mailFailed: createScenario({
    prepare: (_, server) => (server.failure = 'throttled'),
    steps: [
      ...OPEN_MAIL_STEPS,
      { fill: 'Your email address', text: 'owner@example.com' },
      { press: 'Send' },
    ],
  }),
  noBackgroundPermission: createScenario({
    prepare: phone => (phone.permissions.statuses.backgroundLocation = 'blocked'),
  }),
  trackerFailed: createScenario({
    prepare: phone => (phone.backgroundTracker.failsToStart = true),
    steps: [{ press: 'Close' }],
  }),
  locationDenied: createScenario({ prepare: phone => phone.permissions.setAll('blocked') }),
  codeNotFound: createScenario({
    steps: [{ fill: CODE_FIELD, text: 'zz99-zz99' }, { press: 'View' }],
  }),
  rememberedDevice: createScenario({ otherName: LONG_NAME, steps: [{ scrollBy: 2000 }] }),
  deviceOptions: createScenario({
    log: null,
    otherName: 'Work phone',
    steps: [{ press: 'Options for Work phone' }],
  }),
  ownLog: createScenario({ routes: [{ name: 'DeviceLog' }] }),
  ownLogOffline: createScenario({
    log: { fixes: createLoggedFixes(2) },
    routes: [{ name: 'DeviceLog' }],
    prepare: goOffline,
  }),
  ownLogEmpty: createScenario({ log: null, routes: [{ name: 'DeviceLog' }] }),
  otherLive: createRemoteScenario(),
  otherRename: createRemoteScenario({ steps: [{ press: 'Rename' }] }),
  otherStale: createRemoteScenario({
    otherName: LONG_NAME,
    prepare(_, server) {
      const fixes = createFixes({ ageMillis: 50 * 3_600_000, firstIndex: 2 });
      server.acceptsStreams = false;
      server.logs.set(
        OTHER_CODE,
        fixes.map((fix, index) => ({
          ...fix,
          accM: index === 0 ? 240 : fix.accM,
          batteryPct: index === 1 ? null : 3 + index,
        })),
      );
    },
  }),
  otherEmpty: createRemoteScenario({ prepare: (_, server) => server.logs.set(OTHER_CODE, []) }),
  otherLoading: createRemoteScenario({
    prepare: (_, server) => (server.listFixes = () => new Promise(() => undefined)),
  }),
  otherNotFound: createRemoteScenario({ prepare: (_, server) => server.logs.clear() }),
  otherOffline: createRemoteScenario({ prepare: goOffline }),
  otherThrottled: createRemoteScenario({ prepare: (_, server) => (server.failure = 'throttled') }),
};
