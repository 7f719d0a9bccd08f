import { Image, StyleSheet } from 'react-native';

import type { MapTileOverlay } from '../../services/map';
import { TILE_SIZE } from '../geometry/mercator';
import type { MapScene } from '../geometry/scene';
import { listTiles } from '../geometry/tiles';
import type { LiveProjection } from './projection';
import { WorldRectangle } from './WorldRectangle';

type Props = { projection: LiveProjection; scene: MapScene; overlay: MapTileOverlay };

export function TileLayer({ projection, scene, overlay }: Props) {
  return listTiles(overlay, scene).map(({ key, url, origin, zoom }) => (
    <WorldRectangle
      key={key}
      projection={projection}
      origin={origin}
      zoom={zoom}
      width={TILE_SIZE}
      height={TILE_SIZE}
    >
      <Image source={{ uri: url }} fadeDuration={0} style={styles.tile} testID="map-tile" />
    </WorldRectangle>
  ));
}

const styles = StyleSheet.create({ tile: { width: TILE_SIZE, height: TILE_SIZE } });
