import type { LatLon } from '../../types/geo';
import { isValidPosition } from '../geodesy';
import { parseDegrees } from './parseDegrees';
import { parsePairInText, parseRepeatedPosition, parseWktPoint } from './parseEmbedded';
import { parseMgrs, parsePlusCode, parseUtm } from './parseGridReference';
import { parseLink, removeLink } from './parseLink';

const TEXT_PARSERS = [
  parseUtm,
  parseMgrs,
  parseWktPoint,
  parseDegrees,
  parseRepeatedPosition,
  parsePairInText,
];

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
  const textWithoutLink = removeLink(normalizedText);
  const position =
    parseLink(normalizedText) ??
    parsePlusCode(normalizedText) ??
    TEXT_PARSERS.map(parse => parse(textWithoutLink)).find(Boolean);
  return position && isValidPosition(position) ? position : null;
}
