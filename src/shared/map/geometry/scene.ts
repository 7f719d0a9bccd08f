import type { Size } from '../../hooks/useElementSize';
import { type MapFrame, toScreenPoint, toWorldPoint } from './camera';
import {
  computeWorldSize,
  type ScreenPoint,
  type WorldCamera,
  type WorldPoint,
  wrapNear,
} from './mercator';

/** The margin in pt that is drawn around the map, so that a pan reveals finished content. */
export const OVERSCAN = 144;

/** The rectangle of the world that is drawn for one camera. `origin` is its top left corner. */
export type MapScene = Size & { origin: WorldPoint; zoom: number; worldSize: number };

export function createScene(camera: WorldCamera, frame: MapFrame): MapScene {
  return {
    origin: toWorldPoint({ x: -OVERSCAN, y: -OVERSCAN }, camera, frame.center),
    zoom: camera.zoom,
    worldSize: computeWorldSize(camera.zoom),
    width: frame.width + 2 * OVERSCAN,
    height: frame.height + 2 * OVERSCAN,
  };
}

export function getFarCorner({ origin, width, height, worldSize }: MapScene): WorldPoint {
  return { x: origin.x + width / worldSize, y: origin.y + height / worldSize };
}

/** Returns where the scene shows `point`, or null when it is outside. */
export function locateInScene(point: WorldPoint, scene: MapScene): ScreenPoint | null {
  const { origin, width, height, worldSize } = scene;
  const x = (wrapNear(point.x, origin.x + width / worldSize / 2) - origin.x) * worldSize;
  const y = (point.y - origin.y) * worldSize;
  return x >= 0 && x <= width && y >= 0 && y <= height ? { x, y } : null;
}

type SceneTransform = [{ translateX: number }, { translateY: number }, { scale: number }];

/** The transform that shows a view of the scene's size as `camera` sees it. A view scales around its centre. */
export function computeSceneTransform(
  { origin, zoom, width, height }: MapScene,
  camera: WorldCamera,
  center: ScreenPoint,
): SceneTransform {
  'worklet';
  const { x, y } = toScreenPoint(origin, camera, center);
  const scale = 2 ** (camera.zoom - zoom);
  return [
    { translateX: x + (width * (scale - 1)) / 2 },
    { translateY: y + (height * (scale - 1)) / 2 },
    { scale },
  ];
}

/** The transform that aligns the view of `scene` inside the view of `parentScene`. */
export function computeNestedTransform(scene: MapScene, parentScene: MapScene): SceneTransform {
  const parentCamera = { ...parentScene.origin, zoom: parentScene.zoom };
  return computeSceneTransform(scene, parentCamera, { x: 0, y: 0 });
}
