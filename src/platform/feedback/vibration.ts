import { Platform, Vibration as Vibrator } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import type { Vibration, VibrationPattern } from '../../shared/services/feedback';

/** An Android pattern alternates pauses and pulses, in milliseconds. */
const ANDROID_PATTERNS: Record<VibrationPattern, () => void> = {
  tick: () => Vibrator.vibrate(10),
  confirm: () => Vibrator.vibrate(30),
  overSpeed: () => Vibrator.vibrate([0, 300, 200, 300, 200, 300]),
  alarm: () => Vibrator.vibrate([0, 800, 400], true),
};

/** An iOS pulse always lasts 400 ms: a pattern lists the delay before each, and short ones need haptics. */
const IOS_PATTERNS: Record<VibrationPattern, () => void> = {
  tick: () => trigger('impactLight'),
  confirm: () => trigger('impactMedium'),
  overSpeed: () => Vibrator.vibrate([0, 600, 600]),
  alarm: () => {
    // A pattern is ignored while another one is running.
    Vibrator.cancel();
    Vibrator.vibrate([0, 1200], true);
  },
};

export function createVibration(): Vibration {
  const patterns = Platform.OS === 'ios' ? IOS_PATTERNS : ANDROID_PATTERNS;
  let isAlarmActive = false;
  return {
    vibrate(pattern) {
      // On Android any vibration replaces the running one, which would end the alarm.
      if (!isAlarmActive) {
        isAlarmActive = pattern === 'alarm';
        patterns[pattern]();
      }
    },
    cancelVibration() {
      isAlarmActive = false;
      Vibrator.cancel();
    },
  };
}
