import { Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';

import { forwardTrackerEvents } from './trackerEvents';

jest.mock('react-native-background-geolocation', () => ({}));

function createLocation(uuid, coords = {}) {
  return {
    uuid,
    timestamp: '2027-01-10T12:00:00.000Z',
    coords: {
      latitude: 46,
      longitude: 8,
      accuracy: 5,
      altitude: 551.85,
      altitude_accuracy: 4,
      speed: 2,
      heading: 90,
      ...coords,
    },
  };
}

function setUp({ platform = 'android', state = {} } = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  const native = Object.assign(BackgroundGeolocation, {
    getState: async () => state,
    changePace: jest.fn(),
    getCurrentPosition: async () => createLocation('fresh'),
    startBackgroundTask: async () => 7,
    stopBackgroundTask: jest.fn(),
    onLocation: jest.fn(),
    onGeofence: jest.fn(),
    onHeartbeat: jest.fn(),
    registerHeadlessTask: jest.fn(),
  });
  const listener = { onFix: jest.fn(async () => {}), onGeofenceEnter: jest.fn(async () => {}) };
  forwardTrackerEvents(() => listener);
  return {
    native,
    listener,
    emitLocation: native.onLocation.mock.lastCall[0],
    runHeadlessTask: native.registerHeadlessTask.mock.lastCall?.[0],
  };
}

it.each([
  ['android', 551.85],
  ['ios', 500],
])('reports altitude above sea level on %s', async (platform, altitude) => {
  const { listener, emitLocation } = setUp({ platform });

  await emitLocation(createLocation('a', { altitude }));

  expect(listener.onFix.mock.lastCall[0]).toMatchObject({
    id: 'a',
    fix: { altitudeM: expect.closeTo(500, 0), timestampMillis: Date.UTC(2027, 0, 10, 12) },
  });
});

it.each(['android', 'ios'])('reports unknown values as null on %s', async platform => {
  const { listener, emitLocation } = setUp({ platform });

  await emitLocation(
    createLocation('a', { altitude: 0, altitude_accuracy: -1, speed: -1, heading: -1 }),
  );

  expect(listener.onFix.mock.lastCall[0].fix).toMatchObject({
    altitudeM: null,
    altitudeAccuracyM: null,
    speedMs: null,
    headingDeg: null,
  });
});

it('ignores samples', async () => {
  const { listener, emitLocation } = setUp();

  await emitLocation({ ...createLocation('a'), sample: true });

  expect(listener.onFix).not.toHaveBeenCalled();
});

it('delivers one fresh fix for a heartbeat', async () => {
  const { listener, emitLocation, runHeadlessTask } = setUp();

  await runHeadlessTask({ name: 'heartbeat', params: { location: createLocation('stale') } });
  await emitLocation(createLocation('fresh'));

  expect(listener.onFix.mock.calls.map(([{ id }]) => id)).toEqual(['fresh']);
});

it.each([
  ['location', 'onFix', createLocation('a')],
  [
    'geofence',
    'onGeofenceEnter',
    { identifier: 'home', action: 'ENTER', location: createLocation('a') },
  ],
])('finishes a headless %s task only after the listener', async (name, method, params) => {
  const { listener, runHeadlessTask } = setUp();
  let isHandled = false;
  listener[method].mockImplementation(async () => {
    await jest.advanceTimersByTimeAsync(0);
    isHandled = true;
  });

  await runHeadlessTask({ name, params });

  expect(isHandled).toBe(true);
});

it('ends the iOS background task when the listener fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { native, listener, emitLocation } = setUp({ platform: 'ios' });
  listener.onFix.mockRejectedValue(new Error('The disk is full'));

  await emitLocation(createLocation('a'));

  expect(native.stopBackgroundTask).toHaveBeenCalledWith(7);
});

it('switches GPS back on after a reboot in continuous mode', async () => {
  const { native, runHeadlessTask } = setUp({
    state: { enabled: true, activity: { disableStopDetection: true } },
  });

  await runHeadlessTask({ name: 'boot', params: {} });

  expect(native.changePace).toHaveBeenCalledWith(true);
});
