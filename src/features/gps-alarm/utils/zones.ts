import type { LatLon } from '../../../shared/types/geo';
import { computeDestination } from '../../../shared/utils/geodesy';
import type { AlarmDraft } from '../store';

export type AlarmZone = { center: LatLon; radiusM: number };

export function getZone({ placeLat, placeLon, radiusM }: AlarmDraft): AlarmZone {
  return { center: { lat: placeLat, lon: placeLon }, radiusM };
}

/** The four outermost points of a zone, to fit a map to it. */
export function listZoneExtremes({ center, radiusM }: AlarmZone): LatLon[] {
  return [0, 90, 180, 270].map(bearingDeg => computeDestination(center, bearingDeg, radiusM));
}
