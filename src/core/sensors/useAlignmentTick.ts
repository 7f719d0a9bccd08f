import { useEffect, useRef } from 'react';

import { useServices } from '../runtime/RuntimeContext';

export type AlignmentThresholds = { alignedDeg: number; rearmDeg: number };

/** Vibrates once when `errorDeg` comes within `alignedDeg`, and again only after it has reached `rearmDeg`. */
export function useAlignmentTick(
  errorDeg: number | null,
  { alignedDeg, rearmDeg }: AlignmentThresholds,
): void {
  const { vibration } = useServices();
  const isArmed = useRef(true);
  useEffect(() => {
    if (errorDeg === null) {
      return;
    }
    if (Math.abs(errorDeg) >= rearmDeg) {
      isArmed.current = true;
    } else if (Math.abs(errorDeg) <= alignedDeg && isArmed.current) {
      isArmed.current = false;
      vibration.vibrate('tick');
    }
  }, [alignedDeg, errorDeg, rearmDeg, vibration]);
}
