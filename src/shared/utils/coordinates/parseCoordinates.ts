import type { LatLon } from '../../types/geo';
import { isValidPosition } from '../geodesy';
import { parseDegrees } from './parseDegrees';
import { parseMgrs, parsePlusCode, parseUtm } from './parseGridReference';
import { parseLink } from './parseLink';

const FORMAT_PARSERS = [parseLink, parsePlusCode, parseUtm, parseMgrs, parseDegrees];

/** Replaces the typographic and full-width characters that other apps put into copied text. */
export function normalizeCoordinateText(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[″“”]/g, '"')
    .replace(/[′‘’´`]/g, "'")
    .replace(/''/g, '"')
    .replace(/[−–—]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Reads a position from pasted or typed text. Returns null when the text is not a valid position. */
export function parseCoordinates(text: string): LatLon | null {
  const normalizedText = normalizeCoordinateText(text);
  for (const parse of FORMAT_PARSERS) {
    const position = parse(normalizedText);
    if (position) {
      return isValidPosition(position) ? position : null;
    }
  }
  return null;
}
