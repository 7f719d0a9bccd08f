import type { NamedPosition } from '../types/geo';
import type { CoordinateFormat } from '../types/units';
import { formatCoordinates } from './coordinates/formatCoordinates';

/** One line each for the name, the address, the coordinates and a geo: URI. */
export function buildShareText(
  position: Omit<NamedPosition, 'altitudeM'>,
  format: CoordinateFormat,
): string {
  const geoUri = `geo:${position.lat.toFixed(6)},${position.lon.toFixed(6)}`;
  const name = position.address?.startsWith(`${position.name}, `) ? null : position.name;
  return [name, position.address, formatCoordinates(position, format), geoUri]
    .filter(Boolean)
    .join('\n');
}
