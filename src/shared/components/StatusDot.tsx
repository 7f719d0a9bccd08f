import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { usePulse } from '../hooks/usePulse';

export function StatusDot({ color, isPulsing = false }: { color: string; isPulsing?: boolean }) {
  const progress = usePulse(isPulsing);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [1, 0.4, 1]),
  }));
  return <Animated.View style={[styles.dot, { backgroundColor: color }, pulseStyle]} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 } });
