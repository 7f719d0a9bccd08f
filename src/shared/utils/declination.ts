import { magvar } from 'magvar';

import type { LatLon } from '../types/geo';

/** The WMM2025 magnetic declination at sea level. East is positive: true = magnetic + declination. */
export function computeDeclinationDeg(position: LatLon, date: Date): number {
  return magvar(position.lat, position.lon, 0, date);
}
