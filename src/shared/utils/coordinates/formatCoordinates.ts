import { LatLon as GeodesyLatLon } from 'geodesy/mgrs.js';

import type { LatLon } from '../../types/geo';
import type { CoordinateFormat } from '../../types/units';

/** UTM and MGRS end near the poles, where positions are written in decimal degrees. */
const GRID_LAT_RANGE = { min: -79.9, max: 83.9 };

function formatDecimalAngle(absoluteDeg: number): string {
  return `${absoluteDeg.toFixed(5)}° `;
}

function formatDmsAngle(absoluteDeg: number): string {
  // Rounding the total first carries 59.96" into the minutes and degrees.
  const totalTenths = Math.round(absoluteDeg * 36_000);
  const degrees = Math.floor(totalTenths / 36_000);
  const minutes = String(Math.floor(totalTenths / 600) % 60).padStart(2, '0');
  const seconds = ((totalTenths % 600) / 10).toFixed(1).padStart(4, '0');
  return `${degrees}°${minutes}'${seconds}"`;
}

function formatAngles(
  { lat, lon }: LatLon,
  formatAngle: (absoluteDeg: number) => string,
): [string, string] {
  return [
    formatAngle(Math.abs(lat)) + (lat < 0 ? 'S' : 'N'),
    formatAngle(Math.abs(lon)) + (lon < 0 ? 'W' : 'E'),
  ];
}

function formatGridReference({ lat, lon }: LatLon, format: 'utm' | 'mgrs'): [string, string] {
  // Longitude 180 belongs to zone 1, as -180.
  const utm = new GeodesyLatLon(lat, lon === 180 ? -180 : lon).toUtm();
  const mgrs = utm.toMgrs();
  if (format === 'utm') {
    return [`${utm.zone}${mgrs.band}`, `${Math.round(utm.easting)} ${Math.round(utm.northing)}`];
  }
  const [zone, square, easting, northing] = mgrs.toString().split(' ');
  return [`${zone} ${square}`, `${easting} ${northing}`];
}

/** The format that a position is really written in. */
export function resolveCoordinateFormat(
  { lat }: LatLon,
  format: CoordinateFormat,
): CoordinateFormat {
  const isOutsideGrid = lat < GRID_LAT_RANGE.min || lat > GRID_LAT_RANGE.max;
  return (format === 'utm' || format === 'mgrs') && isOutsideGrid ? 'decimal' : format;
}

/** Latitude and longitude, or for UTM and MGRS the zone and the easting with the northing. */
export function formatCoordinateParts(
  position: LatLon,
  format: CoordinateFormat,
): [string, string] {
  const resolvedFormat = resolveCoordinateFormat(position, format);
  switch (resolvedFormat) {
    case 'decimal':
      return formatAngles(position, formatDecimalAngle);
    case 'dms':
      return formatAngles(position, formatDmsAngle);
    default:
      return formatGridReference(position, resolvedFormat);
  }
}

/** Coordinates always use a decimal point, so that other apps can read them. */
export function formatCoordinates(position: LatLon, format: CoordinateFormat): string {
  const separator = resolveCoordinateFormat(position, format) === 'decimal' ? ', ' : ' ';
  return formatCoordinateParts(position, format).join(separator);
}
