import { useState } from 'react';
import { Image, PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { applyOpacity, colors } from '../../constants/theme';
import type { MapTileOverlay } from '../../services/map';
import { toScreenPoint } from '../geometry/camera';
import { TILE_SIZE } from '../geometry/mercator';
import type { MapScene } from '../geometry/scene';
import { listTiles, type MapTile } from '../geometry/tiles';
import type { LiveProjection } from './projection';

const STRIPE_PERIOD = 32;
const STRIPE_WIDTH = 6;

/** A transparent gap in an overlay would read as a value, such as no rain. */
function MissingTile() {
  const stripes = Array.from(
    { length: (2 * TILE_SIZE) / STRIPE_PERIOD + 1 },
    (_, index) =>
      `M${(index + 1) * STRIPE_PERIOD} ${-STRIPE_PERIOD}l${-2 * TILE_SIZE} ${2 * TILE_SIZE}`,
  );
  return (
    <Svg width={TILE_SIZE} height={TILE_SIZE} testID="missing-map-tile">
      <Path
        d={stripes.join('')}
        stroke={applyOpacity(colors.textSecondary, 0.35)}
        strokeWidth={STRIPE_WIDTH}
      />
    </Svg>
  );
}

type TileProps = { projection: LiveProjection; tile: MapTile };

function Tile({ projection: { live, center }, tile: { url, origin, zoom } }: TileProps) {
  const [hasFailed, setHasFailed] = useState(false);
  const pixelRatio = PixelRatio.get();
  const { x: originX, y: originY } = origin;
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint({ x: originX, y: originY }, live.value, center);
    const size = TILE_SIZE * 2 ** (live.value.zoom - zoom);
    // Edges on whole pixels leave no seam between neighbouring tiles.
    const snap = (coordinate: number): number => Math.round(coordinate * pixelRatio) / pixelRatio;
    const [left, top, right, bottom] = [snap(x), snap(y), snap(x + size), snap(y + size)];
    return {
      transform: [
        { translateX: (left + right - TILE_SIZE) / 2 },
        { translateY: (top + bottom - TILE_SIZE) / 2 },
        { scaleX: (right - left) / TILE_SIZE },
        { scaleY: (bottom - top) / TILE_SIZE },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.tile, styles.size, animatedStyle]}>
      {hasFailed ? (
        <MissingTile />
      ) : (
        <Image
          source={{ uri: url }}
          fadeDuration={0}
          onError={() => setHasFailed(true)}
          style={styles.size}
          testID="map-tile"
        />
      )}
    </Animated.View>
  );
}

type Props = { projection: LiveProjection; scene: MapScene; overlay: MapTileOverlay };

export function TileLayer({ projection, scene, overlay }: Props) {
  return listTiles(overlay, scene).map(tile => (
    <Tile key={tile.key} projection={projection} tile={tile} />
  ));
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  size: { width: TILE_SIZE, height: TILE_SIZE },
});
