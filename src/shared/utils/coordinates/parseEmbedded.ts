import type { LatLon } from '../../types/geo';
import { computeDistanceM } from '../geodesy';
import { parseDegrees } from './parseDegrees';

const PRECISE_NUMBER = /\d\.\d{4,}/g;
const PRECISE_PAIR = /(?:^@?|[ (:])(-?\d{1,3}\.\d{4,}), ?(-?\d{1,3}\.\d{4,})(?=$|[ ,;)!]|\.(?!\d))/;
/** Anything that could change the order or the sign of a pair, or make it the minutes of an angle. */
const QUALIFIER =
  /[°[]|[-\d] \d+\.\d{4}|(?:^|[^A-Z'])(?:[NSEWOXY]|NORTH|SOUTH|EAST|WEST|LON|LONG|LONGITUDE|LNG)\b/i;
const WKT_POINT = /^POINT ?\( ?(-?\d+(?:\.\d+)?) (-?\d+(?:\.\d+)?) ?\)$/i;
/** Covers a position rounded to whole seconds. */
const MAX_REPEAT_DIFFERENCE_M = 50;

/** Reads the only "48.85837, 2.29448" in a message. House numbers and prices do not have four decimals. */
export function parsePairInText(text: string): LatLon | null {
  const isUnambiguous = text.match(PRECISE_NUMBER)?.length === 2 && !QUALIFIER.test(text);
  const match = isUnambiguous ? PRECISE_PAIR.exec(text) : null;
  return match && { lat: Number(match[1]), lon: Number(match[2]) };
}

/** Well-known text has the longitude first. */
export function parseWktPoint(text: string): LatLon | null {
  const match = WKT_POINT.exec(text);
  return match && { lat: Number(match[2]), lon: Number(match[1]) };
}

/** Coordinates copied from Wikipedia repeat the position in several formats, separated by slashes. */
export function parseRepeatedPosition(text: string): LatLon | null {
  const [first, second] = text.split(' / ', 2).map(parseDegrees);
  return first && second && computeDistanceM(first, second) < MAX_REPEAT_DIFFERENCE_M
    ? second
    : null;
}
