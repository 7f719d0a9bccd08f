import { useEffect } from 'react';
import { Platform } from 'react-native';
import { UrlTile } from 'react-native-maps';

import { TILE_SIZE } from '../../shared/map/geometry/mercator';
import type { MapTileOverlay } from '../../shared/services/map';
import { logFailure } from '../logFailure';
import { evictOldTiles, getTileCachePath } from './tileCache';

const TILE_MAX_AGE_S = 600;

export function GoogleTiles({ urlTemplate, maxZoom }: MapTileOverlay) {
  useEffect(() => {
    evictOldTiles(urlTemplate).catch(logFailure('evictOldTiles'));
  }, [urlTemplate]);

  // Google Maps on iOS can neither cache tiles nor enlarge those of the last level.
  const platformProps =
    Platform.OS === 'ios'
      ? { maximumZ: maxZoom }
      : {
          maximumNativeZ: maxZoom,
          tileSize: TILE_SIZE,
          tileCachePath: getTileCachePath(urlTemplate),
          tileCacheMaxAge: TILE_MAX_AGE_S,
        };

  // iOS ignores a changed template, so the key remounts the overlay.
  return <UrlTile key={urlTemplate} urlTemplate={urlTemplate} zIndex={0} {...platformProps} />;
}
