import { useMemo, useState } from 'react';
import {
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLatestRef } from '../../hooks/useLatestRef';
import type { MapCamera } from '../../services/map';
import { constrainCamera } from '../geometry/camera';
import {
  computeWorldSize,
  toMapCamera,
  toWorldCamera,
  type WorldCamera,
  wrapNear,
} from '../geometry/mercator';
import { OVERSCAN } from '../geometry/scene';

const ANIMATION_MILLIS = 350;
const MAX_SCENE_ZOOM_DRIFT = 0.3;
const MAX_ANIMATED_DISTANCE = 1200;
const MAX_ANIMATED_ZOOM_DELTA = 2;

export type GridCamera = {
  /** Follows gestures and animations on the UI thread. */
  live: SharedValue<WorldCamera>;
  /** A worklet that eases to `target` and then comes to rest. */
  animateTo(target: WorldCamera, durationMillis?: number): void;
  /** The camera at rest, or the target of the running animation. */
  getCamera(): MapCamera;
  setCamera(camera: MapCamera): void;
};

function isWithin(
  from: WorldCamera,
  to: WorldCamera,
  maxDistance: number,
  maxZoomDelta: number,
): boolean {
  'worklet';
  const distance = Math.hypot(to.x - from.x, to.y - from.y) * computeWorldSize(to.zoom);
  return distance <= maxDistance && Math.abs(to.zoom - from.zoom) <= maxZoomDelta;
}

type GridCameras = {
  camera: GridCamera;
  /** The camera that the scene is drawn for. */
  drawnCamera: WorldCamera;
  /** The camera of the latest rest. */
  restingCamera: WorldCamera;
};

/** The UI thread transforms the drawn scene. React draws it again only when the live camera has drifted or comes to rest. */
export function useGridCamera(
  initialCamera: MapCamera,
  onCameraChange?: (camera: MapCamera) => void,
): GridCameras {
  const [drawnCamera, setDrawnCamera] = useState(() =>
    constrainCamera(toWorldCamera(initialCamera)),
  );
  const [restingCamera, setRestingCamera] = useState(drawnCamera);
  const live = useSharedValue(drawnCamera);
  const lastRequested = useSharedValue(drawnCamera);
  const onCameraChangeRef = useLatestRef(onCameraChange);
  const [firstCamera] = useState(drawnCamera);

  useAnimatedReaction(
    () => live.value,
    camera => {
      if (!isWithin(lastRequested.value, camera, OVERSCAN / 2, MAX_SCENE_ZOOM_DRIFT)) {
        lastRequested.value = camera;
        scheduleOnRN(setDrawnCamera, camera);
      }
    },
  );

  const camera = useMemo((): GridCamera => {
    let targetCamera = firstCamera;

    const recordTarget = (target: WorldCamera): void => {
      targetCamera = target;
    };

    const comeToRest = (finalCamera: WorldCamera): void => {
      lastRequested.value = finalCamera;
      setDrawnCamera(finalCamera);
      setRestingCamera(finalCamera);
      onCameraChangeRef.current?.(toMapCamera(finalCamera));
    };

    const startAnimation = (target: WorldCamera, durationMillis: number): void => {
      'worklet';
      const config = {
        duration: durationMillis,
        easing: Easing.out(Easing.cubic),
      };
      live.value = withTiming({ ...target }, config, isFinished => {
        if (isFinished) {
          scheduleOnRN(comeToRest, target);
        }
      });
    };

    const animateTo = (target: WorldCamera, durationMillis?: number): void => {
      'worklet';
      scheduleOnRN(recordTarget, target);
      startAnimation(target, durationMillis ?? ANIMATION_MILLIS);
    };

    const setCamera = (mapCamera: MapCamera): void => {
      const { x, y, zoom } = constrainCamera(toWorldCamera(mapCamera));
      const from = live.value;
      targetCamera = { x: wrapNear(x, from.x), y, zoom };
      if (isWithin(from, targetCamera, MAX_ANIMATED_DISTANCE, MAX_ANIMATED_ZOOM_DELTA)) {
        startAnimation(targetCamera, ANIMATION_MILLIS);
      } else {
        live.value = targetCamera;
        comeToRest(targetCamera);
      }
    };

    return { live, animateTo, setCamera, getCamera: () => toMapCamera(targetCamera) };
  }, [firstCamera, lastRequested, live, onCameraChangeRef]);

  return { camera, drawnCamera, restingCamera };
}
