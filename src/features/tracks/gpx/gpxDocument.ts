import type { LatLon } from '../../../shared/types/geo';

export type GpxPoint = LatLon & {
  ele: number | null;
  timestampMillis: number | null;
  speedMs: number | null;
  name?: string;
};

export type GpxTrack = { name: string | null; segments: GpxPoint[][] };

export type GpxRoute = { name: string | null; points: GpxPoint[] };

export type GpxDocument = { tracks: GpxTrack[]; routes: GpxRoute[]; waypoints: GpxPoint[] };

export function createGpxDocument(): GpxDocument {
  return { tracks: [], routes: [], waypoints: [] };
}

export function listSegments({ tracks }: GpxDocument): GpxPoint[][] {
  return tracks.flatMap(track => track.segments);
}

export function listRouteLines({ routes }: GpxDocument): GpxPoint[][] {
  return routes.map(route => route.points).filter(points => points.length > 0);
}

/** The track or route that gives the document its name: the first one with points. */
export function findMainLine({ tracks, routes }: GpxDocument): GpxTrack | GpxRoute | undefined {
  return (
    tracks.find(track => track.segments.length > 0) ?? routes.find(route => route.points.length > 0)
  );
}
