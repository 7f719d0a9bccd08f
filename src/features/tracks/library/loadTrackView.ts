import type { MapLine } from '../../../shared/services/map';
import type { Persistence } from '../../../shared/storage/persistence';
import { type GpxPoint, listRouteLines, listSegments } from '../gpx/gpxDocument';
import { createTimeSlicer } from '../utils/createTimeSlicer';
import { simplifyForMap } from '../utils/simplifyLine';
import { buildProfile, type TrackProfile } from '../utils/trackProfile';
import { readDocument } from './trackChunks';
import type { TrackSummary } from './trackSummary';

/** A stored track, prepared for a map and charts. */
export type TrackView = {
  segments: MapLine['points'][];
  routes: MapLine['points'][];
  waypoints: GpxPoint[];
  profile: TrackProfile;
  isComplete: boolean;
};

/** Rejects when storage fails or `signal` aborts. */
export async function loadTrackView(
  persistence: Persistence,
  track: Pick<TrackSummary, 'id' | 'chunkCount'>,
  signal?: AbortSignal,
): Promise<TrackView> {
  const yieldIfDue = createTimeSlicer(signal);
  const { gpx, isComplete } = await readDocument(persistence, track, yieldIfDue);
  return {
    segments: await simplifyForMap(listSegments(gpx), yieldIfDue),
    routes: await simplifyForMap(listRouteLines(gpx), yieldIfDue),
    waypoints: gpx.waypoints,
    profile: await buildProfile(gpx, yieldIfDue),
    isComplete,
  };
}
