import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { toScreenPoint } from '../geometry/camera';
import type { WorldPoint } from '../geometry/mercator';
import type { LiveProjection } from './projection';

type Props = {
  projection: LiveProjection;
  origin: WorldPoint;
  /** The zoom at which the children are drawn. */
  zoom: number;
  width: number;
  height: number;
  children: ReactNode;
};

/**
 * Moves and scales its children with the camera. Give it a new `key` when `origin` or `zoom` changes:
 * an updated transform would reach the screen one frame after the updated children.
 */
export function WorldRectangle({
  projection: { live, center },
  origin,
  zoom,
  width,
  height,
  children,
}: Props) {
  const pixelRatio = PixelRatio.get();
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint(origin, live.value, center);
    const scale = 2 ** (live.value.zoom - zoom);
    // Edges on whole pixels leave no seam between neighbouring tiles.
    const snap = (coordinate: number): number => Math.round(coordinate * pixelRatio) / pixelRatio;
    const [left, top] = [snap(x), snap(y)];
    const [right, bottom] = [snap(x + width * scale), snap(y + height * scale)];
    return {
      transform: [
        { translateX: (left + right - width) / 2 },
        { translateY: (top + bottom - height) / 2 },
        { scaleX: (right - left) / width },
        { scaleY: (bottom - top) / height },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.rectangle, { width, height }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rectangle: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
