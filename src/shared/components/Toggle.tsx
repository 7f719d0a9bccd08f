import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durationsMillis, radii, sizes } from '../constants/theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

type Props = { label: string; isOn: boolean; onChange(isOn: boolean): void; isDisabled?: boolean };

export function Toggle({ label, isOn, onChange, isDisabled }: Props) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMillis.fade }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.borderStrong }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { width: 51, height: 31, padding: 2, borderRadius: radii.full },
  thumb: { width: 27, height: 27, borderRadius: radii.full, backgroundColor: colors.white },
});
