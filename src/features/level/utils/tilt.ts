import type { Vector3 } from '../../../shared/services/sensors';
import { normalizeSignedDeg, toDegrees, toRadians } from '../../../shared/utils/geodesy';

export const POSES = [
  'faceUp',
  'faceDown',
  'bottomEdge',
  'leftEdge',
  'topEdge',
  'rightEdge',
] as const;

/** The way the phone rests. An edge pose is named after the lowest edge. */
export type Pose = (typeof POSES)[number];

type EdgePose = Exclude<Pose, 'faceUp' | 'faceDown'>;

/**
 * Flat: `xDeg` is positive when the right edge is high, and `yDeg` when the top edge is high.
 * On edge: `xDeg` is positive when the end on the viewer's right is high, and `yDeg` when the phone leans back.
 */
export type Tilt = { xDeg: number; yDeg: number };

export const ZERO_TILT: Tilt = { xDeg: 0, yDeg: 0 };

export const LEVEL_TOLERANCE_DEG = 0.2;

/** The clockwise rotation that makes the screen's content upright. */
export const EDGE_ROTATIONS_DEG: Record<EdgePose, number> = {
  bottomEdge: 0,
  leftEdge: 90,
  topEdge: 180,
  rightEdge: -90,
};

/** A fraction of gravity, about 5° past the midpoint between two poses. */
const POSE_HYSTERESIS = 0.12;

export function isEdgePose(pose: Pose): pose is EdgePose {
  return pose in EDGE_ROTATIONS_DEG;
}

/** The pose nearest to `gravity`. Near the midpoint between two poses, `previousPose` stays. */
export function selectPose({ x, y, z }: Vector3, previousPose: Pose | null): Pose {
  const scores = {
    faceUp: z,
    faceDown: -z,
    bottomEdge: y,
    topEdge: -y,
    leftEdge: x,
    rightEdge: -x,
  };
  if (previousPose) {
    scores[previousPose] += POSE_HYSTERESIS * Math.hypot(x, y, z);
  }
  return POSES.reduce((best, pose) => (scores[pose] > scores[best] ? pose : best));
}

export function computeTilt({ x, y, z }: Vector3, pose: Pose): Tilt {
  if (isEdgePose(pose)) {
    return {
      xDeg: normalizeSignedDeg(toDegrees(Math.atan2(x, y)) - EDGE_ROTATIONS_DEG[pose]),
      yDeg: toDegrees(Math.atan2(z, Math.hypot(x, y))),
    };
  }
  return {
    xDeg: toDegrees(Math.atan2(x, Math.hypot(y, z))),
    yDeg: toDegrees(Math.atan2(y, Math.hypot(x, z))),
  };
}

export function subtractTilt(tilt: Tilt, offset: Tilt): Tilt {
  return { xDeg: tilt.xDeg - offset.xDeg, yDeg: tilt.yDeg - offset.yDeg };
}

/** The surface's angle from the horizontal. On edge only the edge touches it, so lean does not count. */
export function computeSlopeDeg({ xDeg, yDeg }: Tilt, pose: Pose): number {
  if (isEdgePose(pose)) {
    return Math.abs(xDeg);
  }
  const sine = Math.hypot(Math.sin(toRadians(xDeg)), Math.sin(toRadians(yDeg)));
  return toDegrees(Math.asin(Math.min(1, sine)));
}
