import { type GpxDocument, type GpxPoint, listRouteLines, listSegments } from '../gpx/gpxDocument';
import type { YieldIfDue } from './createTimeSlicer';
import { addToTotals, createTotals, endTotalsSegment, type TrackTotals } from './trackTotals';

const POINTS_PER_SLICE = 1000;

/** The lines that the statistics describe: the track segments, or the routes of a file without any. */
export function listMeasuredLines(gpx: GpxDocument): { lines: GpxPoint[][]; isRoute: boolean } {
  const segments = listSegments(gpx);
  return segments.length > 0
    ? { lines: segments, isRoute: false }
    : { lines: listRouteLines(gpx), isRoute: true };
}

/** `onPoint` gets each measured point with the totals up to it. */
export async function measureDocument(
  gpx: GpxDocument,
  yieldIfDue: YieldIfDue,
  onPoint?: (point: GpxPoint, totals: TrackTotals, isSegmentStart: boolean) => void,
): Promise<TrackTotals> {
  const { lines, isRoute } = listMeasuredLines(gpx);
  let totals = createTotals();
  for (const line of lines) {
    for (let offset = 0; offset < line.length; offset += POINTS_PER_SLICE) {
      for (const linePoint of line.slice(offset, offset + POINTS_PER_SLICE)) {
        // A route point's time says when it was created, not when anyone passed it.
        const point = isRoute ? { ...linePoint, timestampMillis: null } : linePoint;
        const isSegmentStart = totals.segment === null;
        totals = addToTotals(totals, point);
        onPoint?.(point, totals, isSegmentStart);
      }
      await yieldIfDue();
    }
    totals = endTotalsSegment(totals);
  }
  return totals;
}
