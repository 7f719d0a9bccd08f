const mockNetwork = { isConnected: true };

jest.mock('@react-native-community/netinfo', () => ({ fetch: async () => mockNetwork }));

function launchOn(platform) {
  jest.resetModules();
  require('react-native').Platform.OS = platform;
  const { confirmTilesLoaded } = require('./confirmTilesLoaded');
  return ({ isConnected }) => {
    mockNetwork.isConnected = isConnected;
    return confirmTilesLoaded();
  };
}

it('rejects a load event on an iPhone that has been offline since launch', async () => {
  const loadMap = launchOn('ios');

  expect(await loadMap({ isConnected: false })).toBe(false);
});

it('accepts an offline load event on an iPhone that has loaded a map online', async () => {
  const loadMap = launchOn('ios');
  await loadMap({ isConnected: true });

  expect(await loadMap({ isConnected: false })).toBe(true);
});

it('accepts an offline load event on Android', async () => {
  const loadMap = launchOn('android');

  expect(await loadMap({ isConnected: false })).toBe(true);
});
