import type { LatLon } from '../../types/geo';
import { isValidPosition } from '../geodesy';

type Axis = 'lat' | 'lon';

type Angle = {
  valueDeg: number;
  /** Known when a label or a hemisphere letter names it. */
  axis: Axis | null;
  /** 1 for decimal degrees, 2 with minutes, 3 with seconds. */
  componentCount: number;
  /** False for bare integers, which could also be a postcode or a phone number. */
  isExplicit: boolean;
};

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const MAGNITUDE_PATTERNS = [
  new RegExp(`^(${NUMBER}) ?°?$`),
  new RegExp(String.raw`^(\d{1,3})(?: ?[°:-] ?| )(${NUMBER}) ?'?$`),
  new RegExp(String.raw`^(\d{1,3})(?: ?[°:-] ?| )(\d{1,2})(?: ?[':-] ?| )(${NUMBER}) ?"?$`),
];
/** A dash followed by a space could be a separator or a list marker, so it is not read as a sign. */
const ANGLE_PATTERN = /^(?:(LAT|LON) )?([NSEW])? ?([-+])?(\d[\d .,°'":-]*?) ?([NSEW])?$/;
const EDGE_SEPARATORS = /^[ ,;/|&]+|[ ,;/|&]+$/g;
const COMPACT_PAIR = /^(\d\d)([\d.]{2,}),? ?([NS])[ ,/]*(\d{3})([\d.]{2,}),? ?([EW])$/;
const MAX_TEXT_LENGTH = 100;

function parseMagnitude(text: string): number[] | null {
  const match = MAGNITUDE_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  const components = match?.slice(1).map(component => Number(component.replace(',', '.')));
  return components?.slice(1).every(component => component < 60) ? components : null;
}

function parseAngle(text: string): Angle | null {
  const [, label, prefix, sign, magnitude = '', suffix] =
    ANGLE_PATTERN.exec(text.replace(EDGE_SEPARATORS, '')) ?? [];
  const components = parseMagnitude(magnitude);
  const hemisphere = prefix ?? suffix;
  const hasConflictingSign = sign === '-' && (hemisphere === 'N' || hemisphere === 'E');
  const hasBareHyphen = magnitude.includes('-') && !hemisphere;
  const hasConflictingAxis = label && hemisphere && getAxis(label) !== getAxis(hemisphere);
  const hasConflict = (prefix && suffix) || hasConflictingSign || hasConflictingAxis;
  if (!components || hasConflict || hasBareHyphen) {
    return null;
  }
  const [degrees = 0, minutes = 0, seconds = 0] = components;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  const axis = getAxis(label ?? hemisphere);
  return {
    valueDeg: (degrees + minutes / 60 + seconds / 3600) * (isNegative ? -1 : 1),
    axis,
    componentCount: components.length,
    isExplicit: axis !== null || /[.,°]/.test(magnitude),
  };
}

function getAxis(marker: string | undefined): Axis | null {
  if (marker === undefined) {
    return null;
  }
  return ['LAT', 'N', 'S'].includes(marker) ? 'lat' : 'lon';
}

function combineAngles(first: Angle, second: Angle): LatLon | null {
  if (first.axis === null && second.axis === null) {
    return first.componentCount === second.componentCount
      ? { lat: first.valueDeg, lon: second.valueDeg }
      : null;
  }
  if (first.axis === 'lat' && second.axis === 'lon') {
    return { lat: first.valueDeg, lon: second.valueDeg };
  }
  return first.axis === 'lon' && second.axis === 'lat'
    ? { lat: second.valueDeg, lon: first.valueDeg }
    : null;
}

function parseSplit(text: string, index: number): LatLon | null {
  const isInsideNumber = /^[\d.]{2}$/.test(text.slice(index - 1, index + 1));
  const startsWithSign = /^\d[-+]$/.test(text.slice(index - 1, index + 1));
  const first = isInsideNumber || startsWithSign ? null : parseAngle(text.slice(0, index));
  const second = first && parseAngle(text.slice(index));
  if (!first || !second) {
    return null;
  }
  const isIntegerPair = /^[-\d ]+[,;] [-\d ]+$/.test(text);
  return first.isExplicit || second.isExplicit || isIntegerPair
    ? combineAngles(first, second)
    : null;
}

/** Charts and flight plans write DDMM[SS]N DDDMM[SS]E without separators. */
function expandCompactPair(text: string): string {
  const [, latDegrees, latRest = '', northSouth, lonDegrees, lonRest = '', eastWest] =
    COMPACT_PAIR.exec(text) ?? [];
  const isCompact = [latRest, lonRest].every(rest => /^(?:\d\d){1,2}(?:\.\d+)?$/.test(rest));
  const splitMinutes = (rest: string): string => rest.replace(/^\d\d(?=\d)/, '$& ');
  return isCompact
    ? `${latDegrees} ${splitMinutes(latRest)}${northSouth} ${lonDegrees} ${splitMinutes(lonRest)}${eastWest}`
    : text;
}

function normalizeWords(text: string): string {
  return text
    .toUpperCase()
    .replace(/[()[\]{}<>]/g, '')
    .replace(/^"(.*[^"])"$/, '$1')
    .replace(/^(?:GPS|COORDINATES|POSITION|LOCATION):? /, '')
    .replace(/"?LAT(?:ITUDE)?"? ?[:=.]? ?/, 'LAT ')
    .replace(/"?(?:LON(?:GITUDE|G)?|LNG)"? ?[:=.]? ?/, 'LON ')
    .replace(/NORTH|SOUTH|EAST|WEST/g, word => word.charAt(0))
    .replace(/ ?DEG(?:REES)?/g, '°')
    .replace(/(\d)D ?(\d+)M ?([\d.]+)S(?= ?[NSEW])/g, '$1 $2 $3')
    .replace(/,? (?:ALT(?:ITUDE)?|ELEV(?:ATION)?):? -?[\d.]+ ?(?:M|FT)?$/, '')
    .replace(/\.$/, '')
    .trim();
}

/**
 * Reads decimal degrees, degrees and minutes, or degrees, minutes and seconds. Commas and spaces occur both inside an
 * angle and between the two, so every split is tried, and the text is accepted when the valid splits agree.
 */
export function parseDegrees(text: string): LatLon | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const normalizedText = expandCompactPair(normalizeWords(text));
  const [position, ...alternatives] = Array.from(normalizedText, (_, index) =>
    parseSplit(normalizedText, index),
  ).filter((candidate): candidate is LatLon => candidate !== null && isValidPosition(candidate));
  const isUnambiguous = alternatives.every(
    ({ lat, lon }) => lat === position?.lat && lon === position.lon,
  );
  return position && isUnambiguous ? position : null;
}
