import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import { createForegroundLocation } from './foregroundLocation';

jest.mock('react-native-geolocation-service', () => ({
  watchPosition: jest.fn(() => 0),
  clearWatch: jest.fn(),
}));

const COORDS = {
  latitude: 46,
  longitude: 8,
  accuracy: 5,
  altitude: 500,
  altitudeAccuracy: 4,
  speed: 2,
  heading: 90,
};

function startWatch() {
  const onFix = jest.fn();
  const subscribe = jest.fn(listener => {
    listener(true);
    return () => {};
  });
  const unsubscribe = createForegroundLocation({ subscribe }).watchPosition(
    { intervalMillis: 1000, distanceFilterM: 0 },
    onFix,
    jest.fn(),
  );
  return { onFix, unsubscribe, setForeground: subscribe.mock.calls[0][0] };
}

function receiveFix(platform, coords) {
  jest.replaceProperty(Platform, 'OS', platform);
  const { onFix } = startWatch();
  Geolocation.watchPosition.mock.lastCall[0]({
    coords: { ...COORDS, ...coords },
    timestamp: 1000.4,
  });
  return onFix.mock.lastCall?.[0];
}

beforeEach(() => jest.clearAllMocks());

it('converts an Android ellipsoid height to altitude above sea level', () => {
  expect(receiveFix('android', { altitude: 551.85 }).altitudeM).toBeCloseTo(500, 0);
});

it('keeps the values of a complete iOS fix, altitude included', () => {
  expect(receiveFix('ios', {})).toEqual({
    lat: 46,
    lon: 8,
    timestampMillis: 1000,
    accuracyM: 5,
    altitudeM: 500,
    altitudeAccuracyM: 4,
    speedMs: 2,
    headingDeg: 90,
  });
});

it.each([
  ['ios', { altitude: 0, altitudeAccuracy: -1, speed: -1, heading: -1 }],
  ['android', { altitude: null, altitudeAccuracy: null, speed: null, heading: null }],
])('reports the unknown values of %s as null', (platform, coords) => {
  expect(receiveFix(platform, coords)).toMatchObject({
    altitudeM: null,
    altitudeAccuracyM: null,
    speedMs: null,
    headingDeg: null,
  });
});

it('keeps a measured speed and heading of zero', () => {
  expect(receiveFix('android', { speed: 0, heading: 0 })).toMatchObject({
    speedMs: 0,
    headingDeg: 0,
  });
});

it('keeps an altitude below sea level', () => {
  expect(receiveFix('ios', { altitude: -420 }).altitudeM).toBe(-420);
});

it('keeps an Android altitude that has no accuracy', () => {
  const fix = receiveFix('android', { altitude: 551.85, altitudeAccuracy: undefined });

  expect(fix).toMatchObject({ altitudeM: expect.closeTo(500, 0), altitudeAccuracyM: null });
});

it('drops a position that iOS marks as invalid', () => {
  expect(receiveFix('ios', { accuracy: -1 })).toBeUndefined();
});

it("overrides the library's slow defaults with the requested rate", () => {
  startWatch();

  expect(Geolocation.watchPosition.mock.lastCall[2]).toMatchObject({
    enableHighAccuracy: true,
    interval: 1000,
    fastestInterval: 1000,
    distanceFilter: 0,
  });
});

it('clears the watch on unsubscribe', () => {
  startWatch().unsubscribe();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(0);
});

it('suspends the watch while the app is in the background', () => {
  const { setForeground } = startWatch();

  setForeground(false);
  expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
  setForeground(true);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});
