import { StyleSheet } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { overLimitColors } from '../../../shared/constants/theme';

const FADE_CONFIG = { duration: 200, reduceMotion: ReduceMotion.Never };

export function OverLimitBackground({ isVisible }: { isVisible: boolean }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, FADE_CONFIG),
  }));
  return (
    <Animated.View
      testID="overLimitBackground"
      style={[StyleSheet.absoluteFill, styles.background, fadeStyle]}
    />
  );
}

const styles = StyleSheet.create({ background: { backgroundColor: overLimitColors.background } });
