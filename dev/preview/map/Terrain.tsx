import { contours } from 'd3-contour';
import { line, curveBasisClosed } from 'd3-shape';
import { Path, Rect } from 'react-native-svg';

import { applyOpacity, colors, mapColors } from '../../../src/shared/constants/theme';
import { computeWorldSize } from '../../../src/shared/map/geometry/mercator';
import { createRingData, projectRing } from '../../../src/shared/map/geometry/paths';
import type { MapScene } from '../../../src/shared/map/geometry/scene';
import { computeDestination, toRadians } from '../../../src/shared/utils/geodesy';

const LOWLAND_COLOR = '#0A1B1F';
const CONTOUR_COLOR = '#7CC4A4';
const CELL_SIZE = 8;
const MAX_DETAIL_ZOOM = 14;
const CONTOUR_LEVELS = [-1.4, -1.1, -0.8, -0.5, -0.2, 0.1, 0.4, 0.7, 1, 1.3, 1.6];
const INDEX_CONTOUR_INTERVAL = 3;

/** `[x frequency, y frequency, amplitude]`, with frequencies in radians per pt. */
const WAVES = [
  [0.017, 0.007, 0.6],
  [-0.008, 0.021, 0.55],
  [0.029, 0.026, 0.32],
  [-0.047, 0.019, 0.2],
  [0.031, -0.074, 0.11],
  [0.103, 0.052, 0.06],
] as const;

/** It lies inside the sample track that circles a lake. */
const LAKE = projectRing(
  Array.from({ length: 120 }, (_, index) => {
    const angle = toRadians(index * 3);
    const radiusM =
      215 + 85 * Math.sin(2 * angle) + 22 * Math.sin(3 * angle + 1) + 12 * Math.sin(7 * angle);
    return computeDestination({ lat: 60.334, lon: 24.598 }, index * 3, radiusM);
  }),
);

function computeHeight(x: number, y: number): number {
  // Each wave's phase depends on the sum so far, which hides their regularity.
  return WAVES.reduce(
    (height, [frequencyX, frequencyY, amplitude]) =>
      height + amplitude * Math.sin(x * frequencyX + y * frequencyY + height * 1.5),
    0,
  );
}

/** Invented hills and a lake, for positions where the preview has no map data. */
export function Terrain({ scene }: { scene: MapScene }) {
  const { origin, worldSize, zoom } = scene;
  // The samples lie on a grid that is fixed to the world, so that a pan does not reshape the contours.
  const worldCellSize = CELL_SIZE / computeWorldSize(Math.floor(zoom));
  const cellSize = worldCellSize * worldSize;
  const heightScale =
    worldCellSize * computeWorldSize(Math.min(MAX_DETAIL_ZOOM, Math.floor(zoom) + 1));
  const firstColumn = Math.floor(origin.x / worldCellSize) - 2;
  const firstRow = Math.floor(origin.y / worldCellSize) - 2;
  const columnCount = Math.ceil(scene.width / cellSize) + 5;
  const rowCount = Math.ceil(scene.height / cellSize) + 5;
  const heights = Array.from({ length: columnCount * rowCount }, (_, index) =>
    computeHeight(
      (firstColumn + (index % columnCount)) * heightScale,
      (firstRow + Math.floor(index / columnCount)) * heightScale,
    ),
  );

  const generator = contours().size([columnCount, rowCount]);
  const formatRing = line<number[]>(
    ([column = 0]) => (firstColumn + column) * cellSize - origin.x * worldSize,
    ([, row = 0]) => (firstRow + row) * cellSize - origin.y * worldSize,
  ).curve(curveBasisClosed);
  const createData = (level: number): string =>
    generator
      .contour(heights, level)
      .coordinates.flat()
      .map(ring => formatRing(ring))
      .join('');

  return (
    <>
      <Rect width={scene.width} height={scene.height} fill={LOWLAND_COLOR} />
      {CONTOUR_LEVELS.map((level, index) => (
        <Path
          key={level}
          d={createData(level)}
          fill={applyOpacity(colors.success, 0.016)}
          fillRule="evenodd"
          stroke={applyOpacity(CONTOUR_COLOR, index % INDEX_CONTOUR_INTERVAL === 0 ? 0.3 : 0.13)}
          strokeWidth={0.8}
        />
      ))}
      <Path
        d={createRingData(LAKE, scene)}
        fill={mapColors.water}
        stroke={applyOpacity(colors.rain, 0.25)}
      />
    </>
  );
}
