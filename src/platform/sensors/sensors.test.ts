import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import 'react-native-sensors';

import NativeTrigpoint from '../specs/NativeTrigpoint';
import { createSensors } from './sensors';

// Only the native modules are replaced, so these tests also cover the library's patched JavaScript.
jest.mock('react-native-sensors', () => {
  const { NativeModules: modules } = require('react-native');
  for (const name of ['Accelerometer', 'Gyroscope', 'Magnetometer', 'Barometer']) {
    modules[`RNSensors${name}`] = {
      isAvailable: () =>
        name === 'Magnetometer' ? Promise.reject(new Error('Absent')) : Promise.resolve(),
      setUpdateInterval: jest.fn(),
      startUpdates: jest.fn(),
      stopUpdates: jest.fn(),
      addListener: jest.fn(),
      removeListeners: jest.fn(),
    };
  }
  return jest.requireActual('react-native-sensors');
});

jest.mock('../specs/NativeTrigpoint', () => ({
  hasSensor: jest.fn(() => true),
  startHeading: jest.fn(),
  stopHeading: jest.fn(),
  startLight: jest.fn(),
  stopLight: jest.fn(),
  onHeading: jest.fn(() => ({ remove: jest.fn() })),
  onLight: jest.fn(() => ({ remove: jest.fn() })),
}));

const accelerometer = NativeModules.RNSensorsAccelerometer;
const subscriptions = [];

function createSensorsOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createSensors();
}

async function subscribe(sensors, name, intervalMillis = 100) {
  const subscriber = { intervalMillis, onReading: jest.fn(), onUnavailable: jest.fn() };
  const unsubscribe = sensors.subscribe(name, subscriber);
  subscriptions.push(unsubscribe);
  await jest.advanceTimersByTimeAsync(0);
  return { ...subscriber, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => subscriptions.splice(0).forEach(unsubscribe => unsubscribe()));

describe('units', () => {
  it.each([
    ['android', { x: 4.903, y: -1.961, z: 9.807 }],
    ['ios', { x: -0.5, y: 0.2, z: -1 }],
  ])('reports acceleration on %s in m/s² with z up', async (platform, sample) => {
    const { onReading } = await subscribe(createSensorsOn(platform), 'accelerometer');

    DeviceEventEmitter.emit('RNSensorsAccelerometer', sample);

    expect(onReading).toHaveBeenCalledWith({
      x: expect.closeTo(4.903),
      y: expect.closeTo(-1.961),
      z: expect.closeTo(9.807),
    });
  });

  it.each(['android', 'ios'])('does not scale the rotation rate on %s', async platform => {
    const { onReading } = await subscribe(createSensorsOn(platform), 'gyroscope');

    DeviceEventEmitter.emit('RNSensorsGyroscope', { x: 1, y: -2, z: 3, timestamp: 1 });

    expect(onReading).toHaveBeenCalledWith({ x: 1, y: -2, z: 3 });
  });

  it.each(['android', 'ios'])('reports pressure in hPa on %s', async platform => {
    const { onReading } = await subscribe(createSensorsOn(platform), 'barometer');

    DeviceEventEmitter.emit('RNSensorsBarometer', { pressure: 1013.25 });

    expect(onReading).toHaveBeenCalledWith(1013.25);
  });

  it.each([
    ['android', 1, 'low'],
    ['android', 2, 'medium'],
    ['android', 3, 'high'],
    ['ios', -1, 'low'],
    ['ios', 1, 'high'],
    ['ios', 20, 'medium'],
    ['ios', 45, 'low'],
  ])('classifies the %s heading accuracy %i as %s', async (platform, accuracy, expected) => {
    const { onReading } = await subscribe(createSensorsOn(platform), 'heading');

    NativeTrigpoint.onHeading.mock.lastCall[0]({ magneticDeg: 270, accuracy });

    expect(onReading).toHaveBeenCalledWith({ magneticDeg: 270, accuracy: expected });
  });
});

describe('sharing', () => {
  it('follows the shortest interval of the current subscribers', async () => {
    const sensors = createSensorsOn('android');

    await subscribe(sensors, 'accelerometer', 500);
    const fast = await subscribe(sensors, 'accelerometer', 16);
    await subscribe(sensors, 'accelerometer', 1000);
    fast.unsubscribe();

    expect(accelerometer.setUpdateInterval.mock.calls).toEqual([[500], [16], [500]]);
  });

  it('keeps delivering to the remaining subscriber', async () => {
    const sensors = createSensorsOn('android');
    const first = await subscribe(sensors, 'accelerometer', 16);
    const second = await subscribe(sensors, 'accelerometer', 500);

    first.unsubscribe();
    await jest.advanceTimersByTimeAsync(0);
    DeviceEventEmitter.emit('RNSensorsAccelerometer', { x: 1, y: 2, z: 3 });

    expect(first.onReading).not.toHaveBeenCalled();
    expect(second.onReading).toHaveBeenCalledTimes(1);
  });

  it('stops the sensor after the last subscriber', async () => {
    const { unsubscribe } = await subscribe(createSensorsOn('android'), 'accelerometer');

    unsubscribe();

    expect(accelerometer.stopUpdates).toHaveBeenCalledTimes(1);
  });

  it('does not start a sensor that is unsubscribed during the availability check', async () => {
    const subscriber = { intervalMillis: 100, onReading: jest.fn(), onUnavailable: jest.fn() };

    createSensorsOn('android').subscribe('accelerometer', subscriber)();
    await jest.advanceTimersByTimeAsync(0);

    expect(accelerometer.startUpdates).not.toHaveBeenCalled();
  });

  it('gives a later subscriber the latest light reading', async () => {
    const sensors = createSensorsOn('android');
    await subscribe(sensors, 'light');
    NativeTrigpoint.onLight.mock.lastCall[0]({ lux: 320 });

    const { onReading } = await subscribe(sensors, 'light');

    expect(onReading).toHaveBeenCalledWith(320);
  });
});

describe('absence', () => {
  it('reports a missing sensor to every subscriber', async () => {
    const sensors = createSensorsOn('android');

    const first = await subscribe(sensors, 'magnetometer');
    const second = await subscribe(sensors, 'magnetometer');

    expect(first.onUnavailable).toHaveBeenCalledTimes(1);
    expect(second.onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('reports a missing compass', async () => {
    NativeTrigpoint.hasSensor.mockReturnValueOnce(false);

    const { onUnavailable } = await subscribe(createSensorsOn('android'), 'heading');

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('reports a silent iOS barometer as unavailable after 5 s', async () => {
    const { onUnavailable } = await subscribe(createSensorsOn('ios'), 'barometer');

    await jest.advanceTimersByTimeAsync(5_000);

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('delivers iOS pressure when permission is granted after the timeout', async () => {
    const { onReading } = await subscribe(createSensorsOn('ios'), 'barometer');
    await jest.advanceTimersByTimeAsync(20_000);

    DeviceEventEmitter.emit('RNSensorsBarometer', { pressure: 990 });

    expect(onReading).toHaveBeenCalledWith(990);
  });
});
