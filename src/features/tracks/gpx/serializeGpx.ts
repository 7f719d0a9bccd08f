import type { GpxDocument, GpxPoint } from './gpxDocument';

const HEADER =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<gpx version="1.1" creator="Trigpoint" xmlns="http://www.topografix.com/GPX/1/1"' +
  ' xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">\n';

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' };
/** XML 1.0 cannot represent these, even as character references. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function formatName(name: string | null | undefined): string {
  const text = name
    ?.replace(FORBIDDEN_CHARACTERS, '')
    .replace(/[&<>\r]/g, character => ESCAPES[character] ?? character);
  return text ? `<name>${text}</name>` : '';
}

/** `xsd:decimal` has no exponent, which JavaScript prints below 1e-6. */
function formatDecimal(value: number): string {
  const text = String(value);
  return text.includes('e-') ? value.toFixed(100).replace(/\.?0+$/, '') : text;
}

function formatTime(timestampMillis: number): string {
  return new Date(timestampMillis).toISOString().replace('.000Z', 'Z');
}

function formatPoint(elementName: string, point: GpxPoint, includesSpeed: boolean): string {
  const { lat, lon, ele, timestampMillis, speedMs, name } = point;
  // The schema's longitude range excludes +180.
  const position = `lat="${formatDecimal(lat)}" lon="${formatDecimal(lon === 180 ? -180 : lon)}"`;
  const children = [
    ele === null ? '' : `<ele>${formatDecimal(ele)}</ele>`,
    timestampMillis === null ? '' : `<time>${formatTime(timestampMillis)}</time>`,
    formatName(name),
    // GPX 1.1 has no speed element of its own.
    speedMs === null || !includesSpeed
      ? ''
      : `<extensions><gpxtpx:TrackPointExtension><gpxtpx:speed>${formatDecimal(speedMs)}</gpxtpx:speed></gpxtpx:TrackPointExtension></extensions>`,
  ].join('');
  return children === ''
    ? `<${elementName} ${position}/>\n`
    : `<${elementName} ${position}>${children}</${elementName}>\n`;
}

/** The lines of a GPX 1.1 file, so that a large one can be built without blocking the thread. */
export function* generateGpxLines(
  { tracks, routes, waypoints }: GpxDocument,
  { includesSpeed = true } = {},
): Generator<string> {
  yield HEADER;
  for (const waypoint of waypoints) {
    yield formatPoint('wpt', waypoint, includesSpeed);
  }
  for (const route of routes) {
    yield `<rte>${formatName(route.name)}\n`;
    for (const point of route.points) {
      yield formatPoint('rtept', point, includesSpeed);
    }
    yield '</rte>\n';
  }
  for (const track of tracks) {
    yield `<trk>${formatName(track.name)}\n`;
    for (const segment of track.segments) {
      yield '<trkseg>\n';
      for (const point of segment) {
        yield formatPoint('trkpt', point, includesSpeed);
      }
      yield '</trkseg>\n';
    }
    yield '</trk>\n';
  }
  yield '</gpx>\n';
}

export function serializeGpx(gpx: GpxDocument): string {
  return Array.from(generateGpxLines(gpx)).join('');
}
