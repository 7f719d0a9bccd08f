import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durationsMillis } from '../constants/theme';

/** A value that runs from 0 to 1 once per pulse. It stays at 0 when disabled or with Reduce Motion on. */
export function usePulse(isEnabled: boolean): SharedValue<number> {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (!isEnabled || isMotionReduced) {
      return undefined;
    }
    progress.set(
      withRepeat(withTiming(1, { duration: durationsMillis.pulse, easing: Easing.linear }), -1),
    );
    return () => {
      cancelAnimation(progress);
      progress.set(0);
    };
  }, [isEnabled, isMotionReduced, progress]);
  return progress;
}
