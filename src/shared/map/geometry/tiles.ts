import type { MapTileOverlay } from '../../services/map';
import { clamp } from '../../utils/clamp';
import type { WorldPoint } from './mercator';
import { getFarCorner, type MapScene } from './scene';

export type MapTile = { key: string; url: string; origin: WorldPoint; zoom: number };

/** The tiles that cover a scene. Beyond `maxZoom`, the tiles of that level are enlarged. */
export function listTiles({ urlTemplate, maxZoom }: MapTileOverlay, scene: MapScene): MapTile[] {
  const zoom = clamp(Math.round(scene.zoom), 0, maxZoom);
  const tileCount = 2 ** zoom;
  const farCorner = getFarCorner(scene);
  const rowLimit = Math.min(1, farCorner.y) * tileCount;
  const tiles: MapTile[] = [];
  for (let row = Math.max(0, Math.floor(scene.origin.y * tileCount)); row < rowLimit; row += 1) {
    for (
      let column = Math.floor(scene.origin.x * tileCount);
      column < farCorner.x * tileCount;
      column += 1
    ) {
      const url = urlTemplate
        .replace('{z}', String(zoom))
        .replace('{x}', String(((column % tileCount) + tileCount) % tileCount))
        .replace('{y}', String(row));
      tiles.push({
        key: `${column} ${url}`,
        url,
        origin: { x: column / tileCount, y: row / tileCount },
        zoom,
      });
    }
  }
  return tiles;
}
