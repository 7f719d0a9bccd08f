import { Platform } from 'react-native';

import type { HeadingAccuracy } from '../../shared/services/sensors';
import NativeTrigpoint from '../specs/NativeTrigpoint';
import type { SensorSource } from './shareSensor';

/** Indexed by the `SensorManager.SENSOR_STATUS_*` constants. */
const ANDROID_ACCURACIES: HeadingAccuracy[] = ['low', 'low', 'medium', 'high'];
const MAX_HIGH_ACCURACY_ERROR_DEG = 15;
const MAX_MEDIUM_ACCURACY_ERROR_DEG = 30;

function classifyHeadingAccuracy(accuracy: number): HeadingAccuracy {
  if (Platform.OS === 'android') {
    return ANDROID_ACCURACIES[accuracy] ?? 'low';
  }
  if (accuracy < 0 || accuracy > MAX_MEDIUM_ACCURACY_ERROR_DEG) {
    return 'low';
  }
  return accuracy > MAX_HIGH_ACCURACY_ERROR_DEG ? 'medium' : 'high';
}

function requireSensor<Name extends 'heading' | 'light'>(
  name: Name,
  source: SensorSource<Name>,
): SensorSource<Name> {
  return subscriber => {
    if (NativeTrigpoint.hasSensor(name)) {
      return source(subscriber);
    }
    subscriber.onUnavailable();
    return () => {};
  };
}

export const startHeading = requireSensor('heading', ({ intervalMillis, onReading }) => {
  const subscription = NativeTrigpoint.onHeading(({ magneticDeg, accuracy }) =>
    onReading({
      magneticDeg: ((magneticDeg % 360) + 360) % 360,
      accuracy: classifyHeadingAccuracy(accuracy),
    }),
  );
  NativeTrigpoint.startHeading(intervalMillis);
  return () => {
    subscription.remove();
    NativeTrigpoint.stopHeading();
  };
});

export const startLight = requireSensor('light', ({ intervalMillis, onReading }) => {
  const subscription = NativeTrigpoint.onLight(({ lux }) => onReading(lux));
  NativeTrigpoint.startLight(intervalMillis);
  return () => {
    subscription.remove();
    NativeTrigpoint.stopLight();
  };
});
