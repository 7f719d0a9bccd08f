import type { SensorName, Sensors } from '../../shared/services/sensors';
import { createMotionSource, startBarometer } from './librarySensors';
import { startHeading, startLight } from './nativeModuleSensors';
import { type SensorSource, shareSensor } from './shareSensor';

export function createSensors(): Sensors {
  const sources: { [Name in SensorName]: SensorSource<Name> } = {
    accelerometer: shareSensor(createMotionSource('accelerometer')),
    gyroscope: shareSensor(createMotionSource('gyroscope')),
    magnetometer: shareSensor(createMotionSource('magnetometer')),
    barometer: shareSensor(startBarometer),
    light: shareSensor(startLight),
    heading: shareSensor(startHeading),
  };
  return { subscribe: (name, subscriber) => sources[name](subscriber) };
}
