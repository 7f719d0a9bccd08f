import { Platform } from 'react-native';
import sensors, { setUpdateIntervalForType } from 'react-native-sensors';

import type { SensorSource } from './shareSensor';

type MotionSensorName = 'accelerometer' | 'gyroscope' | 'magnetometer';

const STANDARD_GRAVITY_MS2 = 9.80665;
// Android 12 and later refuse rates above 200 Hz.
const MIN_INTERVAL_MILLIS = 5;
const BAROMETER_TIMEOUT_MILLIS = 5_000;

function setSensorInterval(name: MotionSensorName | 'barometer', intervalMillis: number): void {
  setUpdateIntervalForType(name, Math.max(MIN_INTERVAL_MILLIS, Math.round(intervalMillis)));
}

export function createMotionSource(name: MotionSensorName): SensorSource<MotionSensorName> {
  // iOS reports acceleration in g, with the opposite sign.
  const scale = name === 'accelerometer' && Platform.OS === 'ios' ? -STANDARD_GRAVITY_MS2 : 1;
  return ({ intervalMillis, onReading, onUnavailable }) => {
    setSensorInterval(name, intervalMillis);
    const subscription = sensors[name].subscribe({
      next: ({ x, y, z }) => onReading({ x: x * scale, y: y * scale, z: z * scale }),
      error: onUnavailable,
    });
    return () => subscription.unsubscribe();
  };
}

export const startBarometer: SensorSource<'barometer'> = ({
  intervalMillis,
  onReading,
  onUnavailable,
}) => {
  // Without Motion & Fitness permission the iOS barometer is available but never emits. It keeps
  // running after the timeout, because the permission prompt may still be open.
  const timeoutId =
    Platform.OS === 'ios' ? setTimeout(onUnavailable, BAROMETER_TIMEOUT_MILLIS) : undefined;
  setSensorInterval('barometer', intervalMillis);
  const subscription = sensors.barometer.subscribe({
    next: ({ pressure }) => {
      clearTimeout(timeoutId);
      onReading(pressure);
    },
    error: () => {
      clearTimeout(timeoutId);
      onUnavailable();
    },
  });
  return () => {
    clearTimeout(timeoutId);
    subscription.unsubscribe();
  };
};
