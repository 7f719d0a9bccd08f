import type { LatLon } from '../../../shared/types/geo';
import {
  normalizeCoordinateText,
  parseCoordinates,
} from '../../../shared/utils/coordinates/parseCoordinates';
import { containsShortPlusCode } from '../../../shared/utils/coordinates/parseGridReference';
import { findLink, readLinkQuery, removeLink } from '../../../shared/utils/coordinates/parseLink';

const MAX_SEARCH_TEXT_LENGTH = 200;
const COORDINATE_CHARACTERS = /^[-+\d.,;:/()°'" NSEWO]+$/i;
/** A degree sign, four decimals or two decimal numbers. Postcodes and house numbers have none of them. */
const COORDINATE_EVIDENCE = /°|\d[.,]\d{4}|\d\.\d.*\d\.\d/;

export type QueryProblem = 'shortPlusCode' | 'unreadableLink' | 'invalidCoordinates' | 'tooLong';

export type Query =
  | { kind: 'empty' }
  | { kind: 'coordinates'; position: LatLon }
  | { kind: 'text'; text: string }
  | { kind: 'invalid'; problem: QueryProblem };

function classifySearchText(text: string): Query {
  const normalizedText = normalizeCoordinateText(text);
  if (containsShortPlusCode(normalizedText)) {
    return { kind: 'invalid', problem: 'shortPlusCode' };
  }
  if (COORDINATE_CHARACTERS.test(normalizedText) && COORDINATE_EVIDENCE.test(normalizedText)) {
    return { kind: 'invalid', problem: 'invalidCoordinates' };
  }
  return text.length > MAX_SEARCH_TEXT_LENGTH
    ? { kind: 'invalid', problem: 'tooLong' }
    : { kind: 'text', text };
}

/** Decides what the search field's text means. Only a `text` query leaves the phone. */
export function classifyQuery(fieldText: string): Query {
  const text = fieldText.replace(/[\s\0]+/g, ' ').trim();
  if (text === '') {
    return { kind: 'empty' };
  }
  const position = parseCoordinates(text);
  if (position) {
    return { kind: 'coordinates', position };
  }
  const link = findLink(text);
  // Text beside a shortened link is usually the name and the address.
  const searchText = link === null ? text : (readLinkQuery(link) ?? removeLink(text));
  return searchText === ''
    ? { kind: 'invalid', problem: 'unreadableLink' }
    : classifySearchText(searchText);
}
