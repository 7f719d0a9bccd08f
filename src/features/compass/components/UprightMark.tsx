import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getDialPoint } from '../../../shared/utils/dialGeometry';

const MARK_SIZE = 36;
const ORIGIN = { x: 0, y: 0 };

type Props = {
  bearingDeg: number;
  /** In points from the centre of the parent. */
  radius: number;
  headingDeg: SharedValue<number>;
  children: ReactNode;
};

/** Travels round the dial with its bearing, and stays upright. The parent centres it. */
export function UprightMark({ bearingDeg, radius, headingDeg, children }: Props) {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getDialPoint(ORIGIN, radius, bearingDeg - headingDeg.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View style={[styles.mark, positionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
