import { type GpxDocument, listRouteLines, listSegments } from '../gpx/gpxDocument';
import type { YieldIfDue } from '../utils/createTimeSlicer';
import { listMeasuredLines, measureDocument } from '../utils/measureDocument';
import { getValidTimeMillis } from '../utils/trackTotals';
import { buildThumbnail } from './buildThumbnail';
import type { TrackSummary } from './trackSummary';

export type TrackIdentity = Pick<TrackSummary, 'id' | 'name' | 'source' | 'chunkCount'>;

/** Recorded and imported tracks are both measured here, so an export keeps its statistics. */
export async function summarizeDocument(
  gpx: GpxDocument,
  identity: TrackIdentity,
  yieldIfDue: YieldIfDue,
): Promise<TrackSummary> {
  let startMillis: number | null = null;
  const totals = await measureDocument(gpx, yieldIfDue, point => {
    startMillis ??= getValidTimeMillis(point);
  });
  const { lines } = listMeasuredLines(gpx);
  const durationS = totals.durationMillis > 0 ? totals.durationMillis / 1000 : null;
  const hasElevation = totals.highestM !== null;
  const { lat = 0, lon = 0 } = lines[0]?.[0] ?? gpx.waypoints[0] ?? {};
  return {
    ...identity,
    createdAtMillis: Date.now(),
    startMillis,
    origin: { lat, lon },
    distanceM: totals.distanceM,
    durationS,
    averageSpeedMs: durationS === null ? null : totals.timedDistanceM / durationS,
    gainM: hasElevation ? totals.gainM : null,
    lossM: hasElevation ? totals.lossM : null,
    highestM: totals.highestM,
    segmentCount: listSegments(gpx).length,
    routeCount: listRouteLines(gpx).length,
    waypointCount: gpx.waypoints.length,
    thumbnail: buildThumbnail(lines.length > 0 ? lines : gpx.waypoints.map(waypoint => [waypoint])),
  };
}
