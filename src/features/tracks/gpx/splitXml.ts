import { GpxError } from './GpxError';
import { XmlScanner } from './XmlScanner';

/** Marks the start tag of an element that began in an earlier batch. */
export const CONTINUED_ATTRIBUTE = 'trigpoint-continued';

/** Parsing this many characters takes a few milliseconds. */
const BATCH_LENGTH = 8 * 1024;
/** A batch may end between the children of these elements. */
const CONTAINER_NAMES = new Set(['gpx', 'trk', 'trkseg', 'rte']);

/** A well-formed document with a `gpx` root. `fraction` is how much of the source has been read. */
export type XmlBatch = { xml: string; fraction: number };

function getLocalName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

function canEndBatch(openNames: string[]): boolean {
  return openNames.length > 0 && openNames.every(name => CONTAINER_NAMES.has(getLocalName(name)));
}

/** Reads to the end of the `extensions` element that has just started, and returns only its `speed` elements. */
function readExtensions(scanner: XmlScanner): string {
  const depth = scanner.openNames.length;
  let xml = '';
  while (scanner.openNames.length >= depth) {
    const token = scanner.readToken();
    if (token?.type === 'leaf' && getLocalName(token.name) === 'speed') {
      xml += token.source;
    }
  }
  return xml;
}

/**
 * Splits a GPX document into small ones that the XML parser can read without blocking the thread.
 * Each batch closes the open elements, and the next one opens them again.
 */
export function* splitXml(text: string): Generator<XmlBatch> {
  const scanner = new XmlScanner(text);
  const root = scanner.readRoot();
  if (getLocalName(root.name) !== 'gpx') {
    throw new GpxError('notGpx', root.name);
  }
  const { openNames } = scanner;
  let xml = root.source;
  let batchOffset = 0;

  for (let token = scanner.readToken(); token !== null; token = scanner.readToken()) {
    const isExtensions = token.type === 'start' && getLocalName(token.name) === 'extensions';
    xml += isExtensions ? readExtensions(scanner) : token.source;

    if (scanner.offset - batchOffset >= BATCH_LENGTH && canEndBatch(openNames)) {
      const endTags = openNames.map(name => `</${name}>`).reverse();
      yield { xml: xml + endTags.join(''), fraction: scanner.offset / text.length };
      xml = openNames.map(name => `<${name} ${CONTINUED_ATTRIBUTE}="true">`).join('');
      batchOffset = scanner.offset;
    }
  }
  yield { xml, fraction: 1 };
}
