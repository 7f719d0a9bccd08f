import type { AlarmDraft } from '../src/features/gps-alarm/store';
import type { LatLon } from '../src/shared/types/geo';

const METERS_PER_DEGREE = 111_195;

export const STOP: LatLon = { lat: 52, lon: 5 };

export function createDraft(overrides: Partial<AlarmDraft> = {}): AlarmDraft {
  return {
    id: 'stop',
    label: 'Vianen',
    placeLat: STOP.lat,
    placeLon: STOP.lon,
    radiusM: 500,
    createdAt: '2027-01-01T08:00:00.000Z',
    ...overrides,
  };
}

/** A position on the meridian of `STOP`. A negative `distanceM` is north of it. */
export function getPositionSouthOfStop(distanceM: number): LatLon {
  return { lat: STOP.lat - distanceM / METERS_PER_DEGREE, lon: STOP.lon };
}
