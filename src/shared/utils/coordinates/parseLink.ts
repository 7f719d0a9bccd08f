import type { LatLon } from '../../types/geo';
import { parseDegrees } from './parseDegrees';

const LINK_PATTERN = /\b(?:geo:[-+ ]?\d|https?:\/\/|www\.|maps\.(?:google|apple)\.)\S*/i;
const GEO_URI_PATTERN = /\bgeo:[-+]?\d\S*/i;
const DECIMAL = String.raw`([-+]?\d+(?:\.\d+)?)`;

/** Parameters that hold the marked position or a text to search for, in order of precedence. */
const QUERY_PARAMETERS = ['q', 'query', 'coordinate', 'destination', 'daddr', 'address'];

const MARKER_PATTERNS = [
  new RegExp(`.*!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(`[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`),
  new RegExp(`/(?:place|search)/${DECIMAL},[+ ]?${DECIMAL}`),
];

const VIEWPORT_PATTERNS = [
  new RegExp(`^geo:${DECIMAL},${DECIMAL}`, 'i'),
  new RegExp(`[?&](?:ll|center|cp)=${DECIMAL}[,~]${DECIMAL}`),
  new RegExp(`[?&]lat=${DECIMAL}&(?:lon|lng)=${DECIMAL}`),
  new RegExp(`/@${DECIMAL},${DECIMAL}`),
  new RegExp(String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`),
];

function decodeComponent(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // A link cut in the middle of an escape sequence is still searchable.
    return text;
  }
}

function matchPosition(link: string, patterns: RegExp[]): LatLon | null {
  const decodedLink = decodeComponent(link);
  const match = patterns.map(pattern => pattern.exec(decodedLink)).find(Boolean);
  return match ? { lat: Number(match[1]), lon: Number(match[2]) } : null;
}

export function findLink(text: string): string | null {
  return (GEO_URI_PATTERN.exec(text) ?? LINK_PATTERN.exec(text))?.[0].replace(/[.,>]$/, '') ?? null;
}

export function readLinkQuery(link: string): string | null {
  const value = QUERY_PARAMETERS.map(
    name => new RegExp(`[?&]${name}=([^&#]+)`).exec(link)?.[1],
  ).find(Boolean);
  return value ? decodeComponent(value.replace(/\+/g, ' ')).trim() : null;
}

/** Reads a geo: URI or a map link anywhere in the text. A marked position wins over the viewport's centre. */
export function parseLink(text: string): LatLon | null {
  const link = findLink(text);
  if (link === null) {
    return null;
  }
  const query = readLinkQuery(link);
  const queryWithoutLabel = query?.replace(/^loc:/, '').replace(/\(.*\)$/, '');
  const marker =
    matchPosition(link, MARKER_PATTERNS) ??
    (queryWithoutLabel ? parseDegrees(queryWithoutLabel) : null);
  // In a geo: URI with a text query, the position only biases the search.
  const isTextSearch = query !== null && /^geo:/i.test(link);
  return marker ?? (isTextSearch ? null : matchPosition(link, VIEWPORT_PATTERNS));
}
