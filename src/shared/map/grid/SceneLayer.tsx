import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import type { MapScene } from '../geometry/scene';
import type { LiveProjection } from './projection';
import { WorldRectangle } from './WorldRectangle';

type Props = { projection: LiveProjection; scene: MapScene; children: ReactNode };

/** An SVG canvas in scene coordinates. */
export function SceneLayer({
  projection,
  scene: { origin, zoom, width, height },
  children,
}: Props) {
  return (
    <WorldRectangle
      key={`${origin.x} ${origin.y} ${zoom}`}
      projection={projection}
      origin={origin}
      zoom={zoom}
      width={width}
      height={height}
    >
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </WorldRectangle>
  );
}
