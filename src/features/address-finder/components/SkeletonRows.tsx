import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { colors, radii, spacing } from '../../../shared/constants/theme';
import { usePulse } from '../../../shared/hooks/usePulse';

const TITLE_WIDTHS = ['62%', '48%', '70%'] as const;

/** Placeholder rows, shown while the first results load. */
export function SkeletonRows() {
  const progress = usePulse(true);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [1, 0.5, 1]),
  }));
  return (
    <Animated.View aria-hidden style={pulseStyle}>
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <View style={styles.badge} />
          <View style={styles.lines}>
            <View style={[styles.title, { width }]} />
            <View style={styles.subtitle} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  badge: { width: 32, height: 32, borderRadius: radii.full, backgroundColor: colors.border },
  lines: { flex: 1, gap: spacing.sm },
  title: { height: 12, borderRadius: radii.full, backgroundColor: colors.border },
  subtitle: {
    width: '82%',
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
});
