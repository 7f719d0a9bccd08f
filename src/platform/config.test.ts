import { NativeModules, Platform } from 'react-native';
import Config from 'react-native-config';

import { getApiUrl, hasGoogleMapsKey } from './config';

jest.mock('react-native-config', () => ({}));

function setUpBuild({ isDebug, apiUrl }) {
  jest.replaceProperty(globalThis, '__DEV__', isDebug);
  Config.API_URL = apiUrl;
}

it('defaults to the machine that serves the bundle in a debug build', () => {
  setUpBuild({ isDebug: true, apiUrl: '' });
  NativeModules.SourceCode.getConstants = () => ({
    scriptURL: 'http://192.168.1.20:8081/index.bundle?platform=ios',
  });

  expect(getApiUrl()).toBe('http://192.168.1.20:8000');
});

it('uses the configured URL without its trailing slash', () => {
  setUpBuild({ isDebug: false, apiUrl: 'https://api.example.org/ ' });

  expect(getApiUrl()).toBe('https://api.example.org');
});

it.each([undefined, '', 'http://api.example.org'])(
  'refuses the URL %j in a release build',
  apiUrl => {
    setUpBuild({ isDebug: false, apiUrl });

    expect(getApiUrl).toThrow('API_URL must be an https URL');
  },
);

it.each([
  ['android', true],
  ['ios', false],
])('with only an Android Maps key, reports a key on %s as %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Object.assign(Config, { GOOGLE_MAPS_API_KEY_ANDROID: 'key', GOOGLE_MAPS_API_KEY_IOS: '' });

  expect(hasGoogleMapsKey()).toBe(expected);
});
