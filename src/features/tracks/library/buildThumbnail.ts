import simplify from 'simplify-js';

import { projectPosition, wrapNear } from '../../../shared/map/geometry/mercator';
import { createWorldPath } from '../../../shared/map/geometry/paths';
import type { LatLon } from '../../../shared/types/geo';
import { countPoints } from '../utils/simplifyLine';
import { THUMBNAIL_SIZE, type TrackSummary } from './trackSummary';

const MARGIN = 11;
const MAX_POINT_COUNT = 300;
const MAX_LINE_COUNT = 60;
const TOLERANCE = 0.4;

function sampleEvenly<Item>(items: Item[], stride: number): Item[] {
  const lastIndex = items.length - 1;
  return Array.from({ length: Math.ceil(lastIndex / stride) + 1 }, (_, step) =>
    Math.min(step * stride, lastIndex),
  ).flatMap(index => items.slice(index, index + 1));
}

/** An outline for the library's list. A line of one point becomes a dot. */
export function buildThumbnail(allLines: LatLon[][]): TrackSummary['thumbnail'] {
  const lines = sampleEvenly(allLines, Math.ceil(allLines.length / MAX_LINE_COUNT));
  const stride = Math.ceil(countPoints(lines) / MAX_POINT_COUNT);
  let previousX: number | null = null;
  const worldLines = lines.map(line =>
    sampleEvenly(line, stride).map(position => {
      const { x, y } = projectPosition(position);
      previousX = wrapNear(x, previousX ?? x);
      return { x: previousX, y };
    }),
  );

  const { min, max } = createWorldPath(worldLines.flat());
  const extent = Math.max(max.x - min.x, max.y - min.y);
  const scale = extent > 0 ? (THUMBNAIL_SIZE - 2 * MARGIN) / extent : 0;
  const scaleCoordinate = (value: number, axis: 'x' | 'y'): number =>
    Math.round(10 * (THUMBNAIL_SIZE / 2 + (value - (min[axis] + max[axis]) / 2) * scale)) / 10;
  const outlines = worldLines.map(line =>
    simplify(
      line.map(({ x, y }) => ({ x: scaleCoordinate(x, 'x'), y: scaleCoordinate(y, 'y') })),
      TOLERANCE,
    ),
  );
  return {
    path: outlines.map(line => `M${line.map(({ x, y }) => `${x} ${y}`).join(' ')}h0`).join(''),
    start: outlines[0]?.[0] ?? { x: THUMBNAIL_SIZE / 2, y: THUMBNAIL_SIZE / 2 },
  };
}
