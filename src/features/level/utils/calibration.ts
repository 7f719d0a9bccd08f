import { computeSlopeDeg, isEdgePose, type Pose, subtractTilt, type Tilt } from './tilt';

/** No sensor error or camera bump is this large, so the surface is not level. */
const MAX_OFFSET_DEG = 10;
const MAX_DEVIATION_DEG = 0.3;

/** A filtered tilt, before calibration. */
export type TiltSample = Tilt & { pose: Pose };

export type CalibrationResult =
  | { outcome: 'measured'; pose: Pose; offset: Tilt }
  | { outcome: 'moved' | 'tooSteep' | 'noReading' };

/** Averages the samples of a phone at rest into the offset for its pose. */
export function computeCalibration(samples: TiltSample[]): CalibrationResult {
  const pose = samples[0]?.pose;
  if (pose === undefined) {
    return { outcome: 'noReading' };
  }
  const offset = {
    xDeg: samples.reduce((sum, sample) => sum + sample.xDeg, 0) / samples.length,
    yDeg: samples.reduce((sum, sample) => sum + sample.yDeg, 0) / samples.length,
  };
  const hasMoved = samples.some(
    sample =>
      sample.pose !== pose ||
      computeSlopeDeg(subtractTilt(sample, offset), pose) > MAX_DEVIATION_DEG,
  );
  if (hasMoved) {
    return { outcome: 'moved' };
  }
  if (computeSlopeDeg(offset, pose) > MAX_OFFSET_DEG) {
    return { outcome: 'tooSteep' };
  }
  // A level surface says nothing about how far a phone on edge leans.
  return { outcome: 'measured', pose, offset: isEdgePose(pose) ? { ...offset, yDeg: 0 } : offset };
}
