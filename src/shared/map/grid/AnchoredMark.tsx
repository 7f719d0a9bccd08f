import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { LatLon } from '../../types/geo';
import { toNearestScreenPoint } from '../geometry/camera';
import { projectPosition, type WorldPoint } from '../geometry/mercator';
import type { MarkBox } from '../marks/markerLayout';
import type { MarkPart } from '../marks/markParts';
import type { LiveProjection } from './projection';

type Props = {
  projection: LiveProjection;
  position: LatLon;
  /** Replaces `position` while it holds a point. */
  draggedPoint?: SharedValue<WorldPoint | null>;
  box: MarkBox;
  zIndex: number;
  parts: MarkPart[];
  children?: ReactNode;
};

/** Keeps graphics at a position, and at a constant size, while the camera moves. */
export function AnchoredMark({
  projection: { live, center },
  position,
  draggedPoint,
  box,
  zIndex,
  parts,
  children,
}: Props) {
  const { x, y } = projectPosition(position);
  const { width, height, anchorX, anchorY } = box;
  const animatedStyle = useAnimatedStyle(() => {
    const point = toNearestScreenPoint(draggedPoint?.value ?? { x, y }, live.value, center);
    return { transform: [{ translateX: point.x - anchorX }, { translateY: point.y - anchorY }] };
  });

  return (
    <Animated.View style={[styles.mark, { width, height, zIndex }, animatedStyle]}>
      {parts.map(({ name, box: partBox, graphic }) => (
        <View
          key={name}
          style={[styles.part, { left: anchorX - partBox.anchorX, top: anchorY - partBox.anchorY }]}
        >
          {graphic}
        </View>
      ))}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', left: 0, top: 0, pointerEvents: 'box-none' },
  part: { position: 'absolute', pointerEvents: 'none' },
});
