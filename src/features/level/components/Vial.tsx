import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { colors, radii } from '../../../shared/constants/theme';
import { useElementSize } from '../../../shared/hooks/useElementSize';
import { clamp } from '../../../shared/utils/clamp';
import type { Tilt } from '../utils/tilt';

const FULL_SCALE_DEG = 5;
const INSET = 6;

type Props = {
  tilt: SharedValue<Tilt>;
  axis: keyof Tilt;
  height: number;
  /** The bubble is hidden while this is null. */
  bubbleColor: string | null;
};

/** A tube level for one axis. */
export const Vial = memo(function VialContent({ tilt, axis, height, bubbleColor }: Props) {
  const [{ width }, handleLayout] = useElementSize();
  const bubbleHeight = height - 2 * INSET;
  const bubbleSize = { width: bubbleHeight * 1.3, height: bubbleHeight };
  const maxTravel = Math.max(0, (width - bubbleSize.width) / 2 - INSET);
  const bubbleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(tilt.get()[axis] / FULL_SCALE_DEG, -1, 1) * maxTravel }],
  }));
  return (
    <View aria-hidden style={[styles.tube, { height }]} onLayout={handleLayout}>
      {bubbleColor && (
        <Animated.View
          style={[styles.bubble, bubbleSize, { backgroundColor: bubbleColor }, bubbleStyle]}
        />
      )}
      <View style={[styles.marks, { width: bubbleSize.width + INSET }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  tube: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  bubble: { borderRadius: radii.full },
  marks: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: 1.5,
    borderRightWidth: 1.5,
    borderColor: colors.success,
  },
});
