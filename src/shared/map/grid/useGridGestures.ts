import { useMemo } from 'react';
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLatestRef } from '../../hooks/useLatestRef';
import type { MapViewProps } from '../../services/map';
import { panCamera, toWorldPoint, zoomCamera } from '../geometry/camera';
import { type ScreenPoint, unprojectPoint, type WorldPoint } from '../geometry/mercator';
import type { GridCamera } from './useGridCamera';

const TOUCH_SLOP = 8;
const DOUBLE_TAP_DELAY_MILLIS = 200;
const DOUBLE_TAP_SLOP = 24;
const FLING_MILLIS = 600;
/** A cubic ease-out starts at three times its mean speed. */
const FLING_TRAVEL_S = FLING_MILLIS / 1000 / 3;
const MIN_FLING_SPEED = 120;

type Callbacks = Pick<MapViewProps, 'onPress' | 'onLongPress' | 'onGesture'>;

type GridGestures = {
  pan: PanGesture;
  /** Pan and pinch, which may start on a marker. */
  movement: ComposedGesture;
  /** Tap, double tap and long press on the map itself. */
  touches: ComposedGesture;
};

export function useGridGestures(
  { live, animateTo }: GridCamera,
  center: ScreenPoint,
  callbacks: Callbacks,
): GridGestures {
  const callbacksRef = useLatestRef(callbacks);
  const hasPinched = useSharedValue(false);

  return useMemo(() => {
    const reportGesture = (): void => callbacksRef.current.onGesture?.();
    const reportPress = (point: WorldPoint): void =>
      callbacksRef.current.onPress?.(unprojectPoint(point));
    const reportLongPress = (point: WorldPoint): void =>
      callbacksRef.current.onLongPress?.(unprojectPoint(point));

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .minDistance(TOUCH_SLOP)
      .averageTouches(true)
      .onBegin(() => {
        hasPinched.value = false;
      })
      .onStart(() => scheduleOnRN(reportGesture))
      .onChange(({ changeX, changeY }) => {
        live.value = panCamera(live.value, changeX, changeY);
      })
      .onEnd(({ velocityX, velocityY }) => {
        // Lifting the fingers of a pinch one by one reports a high velocity.
        if (hasPinched.value || Math.hypot(velocityX, velocityY) < MIN_FLING_SPEED) {
          animateTo(live.value, 0);
        } else {
          animateTo(
            panCamera(live.value, velocityX * FLING_TRAVEL_S, velocityY * FLING_TRAVEL_S),
            FLING_MILLIS,
          );
        }
      });

    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onStart(() => {
        hasPinched.value = true;
        scheduleOnRN(reportGesture);
      })
      .onChange(({ scaleChange, focalX, focalY }) => {
        live.value = zoomCamera(
          live.value,
          Math.log2(scaleChange),
          { x: focalX, y: focalY },
          center,
        );
      })
      .onEnd(() => animateTo(live.value, 0));

    const doubleTap = Gesture.Tap()
      .withTestId('map-double-tap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MILLIS)
      .maxDistance(DOUBLE_TAP_SLOP)
      .onStart(({ x, y }) => {
        scheduleOnRN(reportGesture);
        animateTo(zoomCamera(live.value, 1, { x, y }, center));
      });

    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .maxDistance(TOUCH_SLOP)
      .onStart(({ x, y }) => scheduleOnRN(reportPress, toWorldPoint({ x, y }, live.value, center)));

    const longPress = Gesture.LongPress()
      .withTestId('map-long-press')
      .onStart(({ x, y }) =>
        scheduleOnRN(reportLongPress, toWorldPoint({ x, y }, live.value, center)),
      );

    return {
      pan,
      movement: Gesture.Simultaneous(pan, pinch),
      touches: Gesture.Race(longPress, Gesture.Exclusive(doubleTap, tap)),
    };
  }, [animateTo, callbacksRef, center, hasPinched, live]);
}
