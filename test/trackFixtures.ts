import type { GpxDocument, GpxPoint } from '../src/features/tracks/gpx/gpxDocument';

export function createPoint(lat: number, overrides: Partial<GpxPoint> = {}): GpxPoint {
  return { lat, lon: 8, ele: null, timestampMillis: null, speedMs: null, ...overrides };
}

/** Northwards from (46, 8), 11.1 m, 1 m of climb and 10 s apart. */
export function createClimb(pointCount: number): GpxPoint[] {
  return Array.from({ length: pointCount }, (_, index) =>
    createPoint((460_000 + index) / 1e4, {
      ele: 500 + index,
      timestampMillis: Date.UTC(2026, 8, 6, 9) + index * 10_000,
    }),
  );
}

export function createDocument(...segments: GpxPoint[][]): GpxDocument {
  return { tracks: [{ name: 'Walk', segments }], routes: [], waypoints: [] };
}
