import type { LatLon } from '../../../shared/types/geo';
import type { Formatter } from '../../../shared/utils/formatter';
import { computeDishPointing } from './computeDishPointing';
import { formatOrbitalLongitude } from './orbitalLongitude';

/** Orbital positions, named after their operator: a position outlives the spacecraft in it. */
const TV_SATELLITES: [name: string, lonDeg: number][] = [
  ['Dish', -119],
  ['Dish', -110],
  ['DirecTV', -101],
  ['Galaxy', -97],
  ['Nimiq', -91],
  ['Star One', -70],
  ['Amazonas', -61],
  ['Hispasat', -30],
  ['Nilesat', -7],
  ['Eutelsat', -5],
  ['Thor', -0.8],
  ['Astra', 4.8],
  ['Eutelsat', 7],
  ['Hot Bird', 13],
  ['Eutelsat', 16],
  ['Astra', 19.2],
  ['Astra', 23.5],
  ['Badr', 26],
  ['Astra', 28.2],
  ['Eutelsat', 36],
  ['Hellas Sat', 39],
  ['Türksat', 42],
  ['Intelsat', 68.5],
  ['Thaicom', 78.5],
  ['GSAT', 83],
  ['Measat', 91.5],
  ['GSAT', 93.5],
  ['AsiaSat', 105.5],
  ['BSAT', 110],
  ['Koreasat', 116],
  ['Optus', 156],
  ['Intelsat', 166],
];

export type ListedSatellite = { lonDeg: number; elevationDeg: number | null };

export function findSatelliteName(lonDeg: number): string | null {
  return TV_SATELLITES.find(([, listedLonDeg]) => listedLonDeg === lonDeg)?.[0] ?? null;
}

/** Such as "Astra 19.2° E", or only the longitude when it is not listed. */
export function describeSatellite(lonDeg: number, formatter: Formatter): string {
  const name = findSatelliteName(lonDeg);
  const longitude = formatOrbitalLongitude(lonDeg, formatter);
  return name ? `${name} ${longitude}` : longitude;
}

/** The satellites above the horizon at `position`, or all of them without one, by name. */
export function listTvSatellites(position: LatLon | null): ListedSatellite[] {
  return [...TV_SATELLITES]
    .sort(
      ([firstName, firstLonDeg], [secondName, secondLonDeg]) =>
        firstName.localeCompare(secondName) || firstLonDeg - secondLonDeg,
    )
    .map(([, lonDeg]) => ({
      lonDeg,
      elevationDeg: position && computeDishPointing(position, lonDeg).elevationDeg,
    }))
    .filter(({ elevationDeg }) => elevationDeg === null || elevationDeg >= 0);
}
