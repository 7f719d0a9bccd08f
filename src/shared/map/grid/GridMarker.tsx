import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PRESSED_OPACITY, radii } from '../../constants/theme';
import { useLatestRef } from '../../hooks/useLatestRef';
import type { MapMarker } from '../../services/map';
import {
  computeWorldSize,
  projectPosition,
  unprojectPoint,
  type WorldPoint,
} from '../geometry/mercator';
import { getMarkerZIndex, getSymbolBox } from '../marks/markerLayout';
import { MarkerSymbol } from '../marks/MarkerSymbol';
import { listMarkerDecorations } from '../marks/markParts';
import { AnchoredMark } from './AnchoredMark';
import type { LiveProjection } from './projection';

const DRAG_SLOP = 4;

type Props = { marker: MapMarker; projection: LiveProjection; mapPan: PanGesture };

function getMarkProps(marker: MapMarker) {
  return {
    position: marker.position,
    box: getSymbolBox(marker),
    zIndex: getMarkerZIndex(marker),
    parts: listMarkerDecorations(marker),
  };
}

function renderSymbol(marker: MapMarker): ReactElement {
  const label = marker.accessibilityLabel ?? marker.caption;
  if (marker.onPress) {
    return (
      <Pressable
        role="button"
        aria-label={label}
        onPress={marker.onPress}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <MarkerSymbol marker={marker} />
      </Pressable>
    );
  }
  return (
    <View
      accessible={label !== undefined}
      role={label === undefined ? undefined : 'img'}
      aria-label={label}
      style={styles.untouchable}
    >
      <MarkerSymbol marker={marker} />
    </View>
  );
}

function DraggableMarker({ marker, projection, mapPan }: Props) {
  const { live } = projection;
  const markerRef = useLatestRef(marker);
  const restingPoint = useSharedValue(projectPosition(marker.position));
  const draggedPoint = useSharedValue<WorldPoint | null>(null);
  const [dropCount, setDropCount] = useState(0);

  useEffect(() => {
    restingPoint.value = projectPosition(marker.position);
  }, [marker.position, restingPoint]);

  // The marker stays under the finger until the render that follows `onDragEnd`.
  useEffect(() => {
    draggedPoint.value = null;
  }, [draggedPoint, dropCount]);

  const drag = useMemo(() => {
    const reportDrag = (point: WorldPoint): void =>
      markerRef.current.onDrag?.(unprojectPoint(point));
    const reportDrop = (point: WorldPoint): void => {
      markerRef.current.onDragEnd?.(unprojectPoint(point));
      setDropCount(count => count + 1);
    };
    return Gesture.Pan()
      .withTestId(`marker-drag-${marker.id}`)
      .minDistance(DRAG_SLOP)
      .maxPointers(1)
      .blocksExternalGesture(mapPan)
      .onChange(({ changeX, changeY }) => {
        const worldSize = computeWorldSize(live.value.zoom);
        const { x, y } = draggedPoint.value ?? restingPoint.value;
        draggedPoint.value = { x: x + changeX / worldSize, y: y + changeY / worldSize };
        scheduleOnRN(reportDrag, draggedPoint.value);
      })
      .onEnd(() => scheduleOnRN(reportDrop, draggedPoint.value ?? restingPoint.value));
  }, [draggedPoint, live, mapPan, marker.id, markerRef, restingPoint]);

  return (
    <AnchoredMark projection={projection} draggedPoint={draggedPoint} {...getMarkProps(marker)}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>{renderSymbol(marker)}</View>
      </GestureDetector>
    </AnchoredMark>
  );
}

export function GridMarker(props: Props) {
  const { marker, projection } = props;
  if (marker.onDragEnd) {
    return <DraggableMarker {...props} />;
  }
  return (
    <AnchoredMark projection={projection} {...getMarkProps(marker)}>
      {renderSymbol(marker)}
    </AnchoredMark>
  );
}

const styles = StyleSheet.create({
  // On Android, gesture-handler passes a tap through a view without a background drawable. A radius creates one.
  target: { borderRadius: radii.sm },
  pressed: { opacity: PRESSED_OPACITY },
  untouchable: { pointerEvents: 'none' },
});
