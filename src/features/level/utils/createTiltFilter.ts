import type { Vector3 } from '../../../shared/services/sensors';
import type { TiltSample } from './calibration';
import { computeTilt, type Pose, selectPose } from './tilt';

const SMOOTHING_MILLIS = 200;

export type TiltFilter = (acceleration: Vector3, timestampMillis: number) => TiltSample;

/** Returns a function that low-pass filters accelerometer readings into a pose and a tilt. */
export function createTiltFilter(): TiltFilter {
  let previous: { gravity: Vector3; pose: Pose; timestampMillis: number } | null = null;

  return (acceleration, timestampMillis) => {
    const elapsedMillis = previous
      ? Math.abs(timestampMillis - previous.timestampMillis)
      : Infinity;
    const previousWeight = Math.exp(-elapsedMillis / SMOOTHING_MILLIS);
    const filterAxis = (axis: keyof Vector3): number =>
      (previous?.gravity[axis] ?? 0) * previousWeight + acceleration[axis] * (1 - previousWeight);
    const gravity = { x: filterAxis('x'), y: filterAxis('y'), z: filterAxis('z') };
    const pose = selectPose(gravity, previous?.pose ?? null);
    previous = { gravity, pose, timestampMillis };
    return { ...computeTilt(gravity, pose), pose };
  };
}
