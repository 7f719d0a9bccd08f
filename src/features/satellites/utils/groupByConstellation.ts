import type { Satellite } from '../../../core/sensors/summarizeSky';
import type { Constellation } from '../../../shared/services/gnss';

const CONSTELLATION_ORDER: Constellation[] = [
  'gps',
  'galileo',
  'glonass',
  'beidou',
  'qzss',
  'navic',
  'sbas',
  'unknown',
];

export type ConstellationGroup = { constellation: Constellation; satellites: Satellite[] };

export function groupByConstellation(satellites: Satellite[]): ConstellationGroup[] {
  return CONSTELLATION_ORDER.map(constellation => ({
    constellation,
    satellites: satellites.filter(satellite => satellite.constellation === constellation),
  })).filter(group => group.satellites.length > 0);
}
