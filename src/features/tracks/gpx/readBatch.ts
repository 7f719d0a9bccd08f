import { XMLParser } from 'fast-xml-parser';

import type { GpxDocument, GpxPoint, GpxRoute, GpxTrack } from './gpxDocument';
import { GpxError } from './GpxError';
import { parseCoordinate, parseMeasurement, parseTimeMillis } from './parseValues';
import { CONTINUED_ATTRIBUTE } from './splitXml';

const MIN_ELEVATION_M = -12_000;
const MAX_ELEVATION_M = 100_000;
const MAX_SPEED_MS = 10_000;

type ElementName =
  'gpx' | 'trk' | 'trkseg' | 'trkpt' | 'rte' | 'rtept' | 'wpt' | 'name' | 'ele' | 'time' | 'speed';

/** In the parser's ordered output, a node holds its children under its own element name. */
type XmlNode = { [Name in ElementName]?: XmlNode[] } & {
  '#text'?: string;
  ':@'?: Record<string, string>;
};

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  // Character references are decoded only with this option. `XmlScanner` has refused HTML's named entities.
  htmlEntities: true,
  // A name such as "007" stays a string.
  parseTagValue: false,
  trimValues: false,
  jPath: false,
});

function parseXml(xml: string): XmlNode[] {
  try {
    return parser.parse(xml);
  } catch {
    throw new GpxError('malformed');
  }
}

function readText(children: XmlNode[]): string {
  return children.reduce((text, child) => text + (child['#text'] ?? ''), '');
}

function readName(children: XmlNode[]): string | null {
  return readText(children).trim() || null;
}

function readPoint({ ':@': attributes }: XmlNode, children: XmlNode[]): GpxPoint {
  const point: GpxPoint = {
    lat: parseCoordinate(attributes?.lat, 90),
    lon: parseCoordinate(attributes?.lon, 180),
    ele: null,
    timestampMillis: null,
    speedMs: null,
  };
  for (const child of children) {
    if (child.ele) {
      point.ele = parseMeasurement(readText(child.ele), MIN_ELEVATION_M, MAX_ELEVATION_M);
    } else if (child.time) {
      point.timestampMillis = parseTimeMillis(readText(child.time));
    } else if (child.speed) {
      point.speedMs = parseMeasurement(readText(child.speed), 0, MAX_SPEED_MS);
    } else if (child.name) {
      const name = readName(child.name);
      if (name !== null) {
        point.name ??= name;
      }
    }
  }
  return point;
}

/** The last of `items` when `node` continues it from the previous batch, and otherwise `newItem`, appended. */
function resolveItem<Item>(items: Item[], node: XmlNode, newItem: Item): Item {
  const continuedItem = node[':@']?.[CONTINUED_ATTRIBUTE] ? items.at(-1) : undefined;
  if (continuedItem === undefined) {
    items.push(newItem);
  }
  return continuedItem ?? newItem;
}

function readTrack(track: GpxTrack, children: XmlNode[]): void {
  for (const child of children) {
    if (child.name) {
      track.name ??= readName(child.name);
    } else if (child.trkseg) {
      const segment = resolveItem(track.segments, child, []);
      child.trkseg.forEach(node => node.trkpt && segment.push(readPoint(node, node.trkpt)));
    }
  }
}

function readRoute(route: GpxRoute, children: XmlNode[]): void {
  for (const child of children) {
    if (child.name) {
      route.name ??= readName(child.name);
    } else if (child.rtept) {
      route.points.push(readPoint(child, child.rtept));
    }
  }
}

/** Appends the content of one batch from `splitXml` to `gpx`. */
export function readBatch(gpx: GpxDocument, xml: string): void {
  for (const child of parseXml(xml)[0]?.gpx ?? []) {
    if (child.trk) {
      readTrack(resolveItem(gpx.tracks, child, { name: null, segments: [] }), child.trk);
    } else if (child.rte) {
      readRoute(resolveItem(gpx.routes, child, { name: null, points: [] }), child.rte);
    } else if (child.wpt) {
      gpx.waypoints.push(readPoint(child, child.wpt));
    }
  }
}
