jest.mock('../src/platform/specs/NativeTrigpoint', () => ({ sendWearSnapshot: async () => {} }));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-background-fetch', () => ({
  registerHeadlessTask: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('react-native-background-geolocation', () => ({
  ...jest.requireActual('@transistorsoft/background-geolocation-types'),
  __esModule: true,
  default: {
    ready: async () => ({ enabled: false }),
    stop: jest.fn(),
    removeGeofences: jest.fn(),
    getLocations: async () => [],
    destroyLocation: jest.fn(),
    onLocation: jest.fn(),
    onGeofence: jest.fn(),
    onHeartbeat: jest.fn(),
    registerHeadlessTask: jest.fn(),
  },
}));
jest.mock('react-native-config', () => ({ API_URL: 'https://trigpoint.test' }));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-fs', () => ({ CachesDirectoryPath: '/cache' }));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-sensors', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-sound', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-watch-connectivity', () => ({
  getIsWatchAppInstalled: async () => false,
  watchEvents: { addListener: jest.fn() },
}));

/** Loads index.js as a background launch does, without mounting it. Resolves when the runtime is ready. */
function launchInBackground(platform) {
  jest.resetModules();
  const { AppState, Platform } = require('react-native');
  Platform.OS = platform;
  AppState.currentState = 'background';
  // Jest always resolves the iOS file.
  const watchPath = `../src/platform/device/watch${platform === 'ios' ? '.ios' : ''}.ts`;
  jest.doMock('../src/platform/device/watch', () => jest.requireActual(watchPath));
  const createAppRuntime = jest.spyOn(require('../src/app/createAppRuntime'), 'createAppRuntime');

  require('../index');
  return createAppRuntime.mock.results[0].value.ready;
}

afterEach(() => jest.restoreAllMocks());

describe.each(['android', 'ios'])('on %s', platform => {
  it('registers the component that the native project mounts', async () => {
    await launchInBackground(platform);

    expect(require('react-native').AppRegistry.getAppKeys()).toContain('Trigpoint');
  });

  it('starts every feature without a mounted component', async () => {
    const logError = jest.spyOn(console, 'error');
    const logWarning = jest.spyOn(console, 'warn');

    await launchInBackground(platform);

    expect([...logError.mock.calls, ...logWarning.mock.calls]).toEqual([]);
  });
});

it("registers Android's background handlers while the bundle loads", async () => {
  const readiness = launchInBackground('android');

  const tracker = require('react-native-background-geolocation').default;
  expect(tracker.registerHeadlessTask).toHaveBeenCalledTimes(1);
  expect(require('react-native-background-fetch').registerHeadlessTask).toHaveBeenCalledTimes(1);
  expect(require('@notifee/react-native').default.onBackgroundEvent).toHaveBeenCalledTimes(1);
  await readiness;
});
