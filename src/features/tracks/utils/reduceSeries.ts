import type { ChartPoint } from '../../../shared/components/LineChart';

/**
 * Keeps the lowest and highest point of each of `bucketCount` equal ranges of `x`, so that every peak survives.
 * `xs` ascends. A range without any value becomes a gap.
 */
export function reduceSeries(
  xs: number[],
  ys: (number | null)[],
  bucketCount: number,
): ChartPoint[] {
  const firstX = xs[0] ?? 0;
  const bucketWidth = ((xs.at(-1) ?? 0) - firstX) / bucketCount;
  const points: ChartPoint[] = [];
  for (let start = 0, end = 0; start < xs.length; start = end) {
    const endX = (xs[start] ?? 0) + bucketWidth;
    const low = { index: start, y: Infinity };
    const high = { index: start, y: -Infinity };
    for (; end < xs.length && (xs[end] ?? 0) <= endX; end += 1) {
      const y = ys[end] ?? null;
      if (y !== null && y < low.y) {
        low.index = end;
        low.y = y;
      }
      if (y !== null && y > high.y) {
        high.index = end;
        high.y = y;
      }
    }
    for (const index of new Set([
      Math.min(low.index, high.index),
      Math.max(low.index, high.index),
    ])) {
      points.push({ x: xs[index] ?? 0, y: ys[index] ?? null });
    }
  }
  return points;
}
