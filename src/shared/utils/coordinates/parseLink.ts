import type { LatLon } from '../../types/geo';
import { readLinkTarget } from './linkReaders';

/** Everything up to the next space, except a space that was typed between two coordinates. */
const LINK_TAIL = String.raw`(?:, (?=[-+]?\d+\.\d)|\S)*`;
const MAP_HOSTS = String.raw`maps\.(?:google|apple|app\.goo)\.|(?:google|bing|yandex)\.[a-z.]+/maps|goo\.gl/|(?:openstreetmap|osm)\.org/|waze\.com/`;
const GEO_URI_PATTERN = new RegExp(String.raw`\bgeo:[-+]?\d${LINK_TAIL}`, 'i');
const WEB_LINK_PATTERN = new RegExp(
  String.raw`\b(?:https?://|www\.|${MAP_HOSTS})${LINK_TAIL}`,
  'i',
);

/** The first geo: URI or else the first web link, without the punctuation of the sentence around it. */
export function findLink(text: string): string | null {
  const link = (GEO_URI_PATTERN.exec(text) ?? WEB_LINK_PATTERN.exec(text))?.[0];
  return link?.replace(link.includes('(') ? /[.,;!?>]+$/ : /[.,;!?>)\]]+$/, '') ?? null;
}

export function removeLink(text: string): string {
  return text.replace(findLink(text) ?? '', '').trim();
}

/** The text that a link searches for, when it has no position. */
export function readLinkQuery(link: string): string | null {
  const target = readLinkTarget(link);
  return typeof target === 'string' ? target : null;
}

/** Reads a geo: URI or a map link anywhere in the text. */
export function parseLink(text: string): LatLon | null {
  const link = findLink(text);
  const target = link === null ? null : readLinkTarget(link);
  return typeof target === 'string' ? null : target;
}
