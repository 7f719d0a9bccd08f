import { Platform } from 'react-native';
import BackgroundGeolocation, { AuthorizationStatus } from 'react-native-background-geolocation';

import { createBackgroundTracker } from './backgroundTracker';

jest.mock('react-native-background-geolocation', () => ({
  ...jest.requireActual('@transistorsoft/background-geolocation-types'),
  __esModule: true,
  default: {},
}));

const TREK = {
  intervalMillis: 1000,
  distanceFilterM: 0,
  isContinuous: true,
  geofences: [],
  notificationText: 'Recording',
};
const DEVICE_LOG = { ...TREK, intervalMillis: 900_000, distanceFilterM: 50, isContinuous: false };
const GEOFENCE = { id: 'home', lat: 60, lon: 25, radiusM: 500 };
const NATIVE_GEOFENCE = { identifier: 'home', latitude: 60, longitude: 25, radius: 500 };

function createRow(uuid, accuracy = 5) {
  return { uuid, timestamp: 1000, coords: { latitude: 46, longitude: 8, accuracy } };
}

function setUp({
  status = AuthorizationStatus.Always,
  state = {},
  geofences = [],
  rows = [],
} = {}) {
  const nativeState = { enabled: false, isMoving: false, ...state };
  let storedRows = rows;
  const native = Object.assign(BackgroundGeolocation, {
    ready: jest.fn(async () => nativeState),
    setConfig: jest.fn(async () => nativeState),
    start: jest.fn(async () => ({ ...nativeState, enabled: true })),
    stop: jest.fn(),
    changePace: jest.fn(async () => {}),
    getProviderState: async () => ({ status }),
    getGeofences: async () => geofences,
    addGeofences: jest.fn(),
    removeGeofences: jest.fn(),
    getLocations: async ({ offset, limit }) => storedRows.slice(offset, offset + limit),
    destroyLocation: async uuid => {
      storedRows = storedRows.filter(row => row.uuid !== uuid);
    },
    destroyLocations: jest.fn(),
    logger: { destroyLog: jest.fn() },
    onLocation: jest.fn(),
    onGeofence: jest.fn(),
    onHeartbeat: jest.fn(),
    registerHeadlessTask: jest.fn(),
  });
  const subscribe = jest.fn();
  const tracker = createBackgroundTracker({ subscribe });
  return {
    native,
    tracker,
    setForeground: subscribe.mock.lastCall[0],
  };
}

describe('launch', () => {
  it('leaves a running tracker as it is', () => {
    const { native } = setUp({ state: { enabled: true } });

    expect(native.ready).toHaveBeenCalledWith(expect.objectContaining({ reset: false }));
    expect(native.setConfig).not.toHaveBeenCalled();
    expect(native.stop).not.toHaveBeenCalled();
  });

  it('reconnects to events when a new activity opens in a running process', () => {
    const { native, setForeground } = setUp();

    setForeground(false);
    setForeground(true);

    expect(native.ready).toHaveBeenCalledTimes(2);
  });
});

describe('configuration', () => {
  it('keeps GPS on for a slow walker in continuous mode', async () => {
    const { native, tracker } = setUp();

    await tracker.start(TREK);

    expect(native.setConfig.mock.lastCall[0]).toMatchObject({
      activity: { disableStopDetection: true },
      geolocation: { pausesLocationUpdatesAutomatically: false, disableElasticity: true },
    });
    expect(native.changePace).toHaveBeenCalledWith(true);
  });

  it('allows stationary mode with one heartbeat per interval in periodic mode', async () => {
    const { native, tracker } = setUp();

    await tracker.start(DEVICE_LOG);

    expect(native.setConfig.mock.lastCall[0]).toMatchObject({
      activity: { disableStopDetection: false },
      app: { heartbeatInterval: 900 },
    });
    expect(native.changePace).not.toHaveBeenCalled();
  });

  it.each([
    ['android', { locationUpdateInterval: 900_000, distanceFilter: 0 }],
    ['ios', { desiredAccuracy: 100, distanceFilter: 100 }],
  ])('samples sparsely while moving in periodic mode on %s', async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { native, tracker } = setUp();

    await tracker.start(DEVICE_LOG);

    expect(native.setConfig.mock.lastCall[0].geolocation).toMatchObject(expected);
  });

  it('starts continuous mode before a first fix is available', async () => {
    const { native, tracker } = setUp();
    native.changePace.mockReturnValue(new Promise(() => {}));

    await expect(tracker.start(TREK)).resolves.toBeUndefined();
  });

  it('survives termination and reboot', async () => {
    const { native, tracker } = setUp();

    await tracker.start(TREK);

    expect(native.setConfig.mock.lastCall[0].app).toMatchObject({
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
  });

  it('accepts the speed of a 600 km/h train', async () => {
    const { native, tracker } = setUp();

    await tracker.start(TREK);

    expect(native.setConfig.mock.lastCall[0].geolocation.filter.maxImpliedSpeed).toBeGreaterThan(
      600 / 3.6,
    );
  });

  it('reconfigures a running tracker without starting it again', async () => {
    const { native, tracker } = setUp({ state: { enabled: true } });

    await tracker.start(TREK);

    expect(native.start).not.toHaveBeenCalled();
  });

  it('requests nothing beyond the granted permission', async () => {
    const { native, tracker } = setUp({ status: AuthorizationStatus.WhenInUse });

    await tracker.start({ ...TREK, geofences: [GEOFENCE] });

    expect(native.setConfig.mock.lastCall[0]).toMatchObject({
      activity: { disableMotionActivityUpdates: true },
      geolocation: {
        locationAuthorizationRequest: 'WhenInUse',
        disableLocationAuthorizationAlert: true,
      },
    });
    expect(native.addGeofences).not.toHaveBeenCalled();
  });

  it('rejects without prompting when location permission is missing', async () => {
    const { native, tracker } = setUp({ status: AuthorizationStatus.NotDetermined });

    await expect(tracker.start(TREK)).rejects.toThrow('needs location permission');
    expect(native.start).not.toHaveBeenCalled();
  });

  it('applies a stop after the start that precedes it', async () => {
    const { native, tracker } = setUp();

    await Promise.all([tracker.start(TREK), tracker.stop()]);

    expect(native.stop.mock.invocationCallOrder[0]).toBeGreaterThan(
      native.changePace.mock.invocationCallOrder[0],
    );
  });
});

describe('geofences', () => {
  it('leaves an unchanged geofence registered', async () => {
    const { native, tracker } = setUp({ geofences: [NATIVE_GEOFENCE] });

    await tracker.start({ ...TREK, geofences: [GEOFENCE] });

    expect(native.removeGeofences).not.toHaveBeenCalled();
    expect(native.addGeofences).not.toHaveBeenCalled();
  });

  it('replaces a geofence whose radius changed', async () => {
    const { native, tracker } = setUp({ geofences: [NATIVE_GEOFENCE] });

    await tracker.start({ ...TREK, geofences: [{ ...GEOFENCE, radiusM: 900 }] });

    expect(native.removeGeofences).toHaveBeenCalledWith(['home']);
    expect(native.addGeofences).toHaveBeenCalledWith([
      { ...NATIVE_GEOFENCE, radius: 900, notifyOnEntry: true, notifyOnExit: false },
    ]);
  });

  it('keeps tracking when the system refuses a geofence', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { native, tracker } = setUp();
    native.addGeofences.mockRejectedValue(new Error('GEOFENCE_NOT_AVAILABLE'));

    await expect(tracker.start({ ...TREK, geofences: [GEOFENCE] })).resolves.toBeUndefined();
  });

  it('removes every geofence on stop', async () => {
    const { native, tracker } = setUp({ geofences: [NATIVE_GEOFENCE] });

    await tracker.stop();

    expect(native.removeGeofences).toHaveBeenCalledWith();
  });
});

describe('backlog', () => {
  it('returns a full page when a stored row is invalid', async () => {
    const { tracker } = setUp({
      rows: [createRow('a'), createRow('b', -1), createRow('c')],
    });

    const page = await tracker.readBacklog({ offset: 0, limit: 2 });

    expect(page.map(({ id }) => id)).toEqual(['a', 'c']);
  });

  it('clears the log together with the stored fixes', async () => {
    const { native, tracker } = setUp();

    await tracker.clearBacklog();

    expect(native.destroyLocations).toHaveBeenCalled();
    expect(native.logger.destroyLog).toHaveBeenCalled();
  });
});
