import {
  DECIMAL,
  decodeComponent,
  type LinkTarget,
  matchPosition,
  parseTarget,
  readParameter,
  readParameterPair,
} from './linkParts';

const GEO_POSITION = new RegExp(`^geo:${DECIMAL}, ?${DECIMAL}(?:,${DECIMAL})?(?:[;?]|$)`, 'i');
const GOOGLE_MARKER = new RegExp(`^.*!3d${DECIMAL}!4d${DECIMAL}`);
const GOOGLE_VIEWPORT = new RegExp(`/@${DECIMAL},${DECIMAL}`);
const BING_MARKER = new RegExp(`^point\\.${DECIMAL}_${DECIMAL}`);
const HASH_VIEWPORT = new RegExp(String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`);
const LEADING_PAIR = new RegExp(`^${DECIMAL},${DECIMAL}`);

function readGeoUri(link: string): LinkTarget | null {
  // "geo:0,0" is the placeholder of a URI that has only a query.
  const hasNoPosition = /^geo:0,0(?:\?|$)|;crs=(?!wgs84)/i.test(link);
  return (
    parseTarget(readParameter(link, 'q')) ??
    (hasNoPosition ? null : matchPosition(link, GEO_POSITION))
  );
}

/** The path segments between `/maps/<section>/` and the viewport or the data. */
function listGoogleSegments(link: string, section: string): string[] {
  const path = new RegExp(`/maps/${section}/([^?#]*)`).exec(link)?.[1] ?? '';
  const [segments = ''] = `/${path}`.split(/\/(?:@|data=|am=)/);
  return segments.split('/').map(decodeComponent).filter(Boolean);
}

function readGoogleLink(link: string): LinkTarget | null {
  const query = parseTarget(readParameter(link, 'destination', 'daddr', 'q', 'query'));
  if (link.includes('/maps/dir/')) {
    // The viewport of a route is its middle, and a single stop can be the origin.
    const stops = listGoogleSegments(link, 'dir');
    const hasDestination = stops.length > 1 || link.includes('/maps/dir//');
    return query ?? (hasDestination ? parseTarget(stops.at(-1) ?? null) : null);
  }
  const place = parseTarget(listGoogleSegments(link, 'place')[0] ?? null);
  return (
    matchPosition(link, GOOGLE_MARKER) ??
    query ??
    parseTarget(listGoogleSegments(link, 'search')[0] ?? null) ??
    (typeof place === 'string' ? null : place) ??
    matchPosition(link, GOOGLE_VIEWPORT) ??
    matchPosition(readParameter(link, 'll', 'center', 'viewpoint')) ??
    place
  );
}

/** Beside `ll` or `coordinate`, `q` is only the pin's label. */
function readAppleLink(link: string): LinkTarget | null {
  return parseTarget(
    readParameter(
      link,
      'daddr',
      'destination',
      'coordinate',
      'll',
      'address',
      'q',
      'query',
      'center',
    ),
  );
}

function readWazeLink(link: string): LinkTarget | null {
  return parseTarget(readParameter(link, 'to', 'll', 'q'));
}

function readBingLink(link: string): LinkTarget | null {
  if (readParameter(link, 'rtp') !== null) {
    return null;
  }
  return (
    matchPosition(readParameter(link, 'sp'), BING_MARKER) ??
    parseTarget(readParameter(link, 'q', 'where1', 'cp'))
  );
}

/** Yandex writes the longitude first. The viewport of a route, an organisation or a search is not its target. */
function readYandexLink(link: string): LinkTarget | null {
  const hasOtherTarget = /\/org\/|[?&](?:rtext|text)=/.test(link);
  const marker = readParameter(link, 'pt', 'whatshere%5Bpoint%5D', String.raw`whatshere\[point\]`);
  const pair = marker ?? (hasOtherTarget ? null : readParameter(link, 'll'));
  const swapped = matchPosition(pair, LEADING_PAIR);
  return swapped
    ? { lat: swapped.lon, lon: swapped.lat }
    : parseTarget(readParameter(link, 'text'));
}

/** OpenStreetMap's conventions, which many sites share. An unnamed pair such as `center` has no known order. */
function readOtherLink(link: string): LinkTarget | null {
  const route = readParameter(link, 'route');
  if (route !== null) {
    return /openstreetmap|osm\.org/i.test(link)
      ? matchPosition(route.split(';').at(-1) ?? null)
      : null;
  }
  return (
    readParameterPair(link, 'mlat', 'mlon') ??
    matchPosition(/osmand\./i.test(link) ? readParameter(link, 'pin') : null) ??
    parseTarget(readParameter(link, 'q', 'query')) ??
    readParameterPair(link, '(?:lat|latitude)', '(?:lon|lng|longitude)') ??
    matchPosition(link, HASH_VIEWPORT)
  );
}

const READERS = [
  { prefix: /^geo:/i, read: readGeoUri },
  { prefix: /^[^/?]*\bgoogle\./i, read: readGoogleLink },
  { prefix: /^maps\.apple\b/i, read: readAppleLink },
  { prefix: /^[^/?]*\bwaze\./i, read: readWazeLink },
  { prefix: /^[^/?]*\bbing\./i, read: readBingLink },
  { prefix: /^[^/?]*\byandex\./i, read: readYandexLink },
];

/** A marker, a destination or a query wins over the centre of the viewport. */
export function readLinkTarget(link: string): LinkTarget | null {
  const linkWithoutScheme = link.replace(/^https?:\/\//i, '');
  const reader = READERS.find(({ prefix }) => prefix.test(linkWithoutScheme));
  return (reader?.read ?? readOtherLink)(link);
}
