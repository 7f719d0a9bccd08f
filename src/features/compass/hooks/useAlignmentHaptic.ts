import { useEffect, useRef } from 'react';

import { useServices } from '../../../core/runtime/RuntimeContext';
import { ALIGNED_DEG } from '../utils/guidance';

const REARM_DEG = 8;

/** Vibrates once when the heading lines up with the target, and again only after turning away. */
export function useAlignmentHaptic(turnDeg: number | null): void {
  const { vibration } = useServices();
  const isArmed = useRef(true);
  useEffect(() => {
    if (turnDeg === null) {
      return;
    }
    if (Math.abs(turnDeg) >= REARM_DEG) {
      isArmed.current = true;
    } else if (Math.abs(turnDeg) <= ALIGNED_DEG && isArmed.current) {
      isArmed.current = false;
      vibration.vibrate('tick');
    }
  }, [turnDeg, vibration]);
}
