import type { Unsubscribe } from './subscription';

/** Device axes: x to the right, y to the top edge, z out of the screen. */
export type Vector3 = { x: number; y: number; z: number };

export type HeadingAccuracy = 'low' | 'medium' | 'high';

/** Tilt-compensated, clockwise from magnetic north, in [0, 360). */
export type Heading = { magneticDeg: number; accuracy: HeadingAccuracy };

export type SensorReadings = {
  /** m/s², including gravity: z is +9.81 when the phone lies face up. */
  accelerometer: Vector3;
  /** rad/s */
  gyroscope: Vector3;
  /** µT */
  magnetometer: Vector3;
  /** hPa */
  barometer: number;
  /** lux */
  light: number;
  heading: Heading;
};

export type SensorName = keyof SensorReadings;

export type SensorSubscriber<Name extends SensorName> = {
  /** The requested rate. Readings arrive faster while another subscriber requests a shorter interval. */
  intervalMillis: number;
  onReading(reading: SensorReadings[Name]): void;
  onUnavailable(): void;
};

export interface Sensors {
  subscribe<Name extends SensorName>(name: Name, subscriber: SensorSubscriber<Name>): Unsubscribe;
}
