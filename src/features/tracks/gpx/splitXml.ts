import { GpxError } from './GpxError';

/** Marks the start tag of an element that began in an earlier batch. */
export const CONTINUED_ATTRIBUTE = 'trigpoint-continued';

const DEFAULT_BATCH_LENGTH = 8 * 1024;
const MAX_DEPTH = 64;
/** A batch may end between the children of these elements. */
const CONTAINER_NAMES = new Set(['gpx', 'trk', 'trkseg', 'rte']);

const SPACE = String.raw`[ \t\r\n]`;
const NAME = String.raw`[A-Za-z_\u00c0-\uffff][\w.:\u00b7-\uffff-]*`;
const REFERENCE = String.raw`&(?:\w+|#\d+|#x[\da-fA-F]+);`;
const TEXT = `[^<&]*(?:${REFERENCE}[^<&]*)*`;
const ATTRIBUTE_VALUE = `${SPACE}*=${SPACE}*(?:"[^<"]*"|'[^<']*')`;
const ATTRIBUTES = `(?:${SPACE}+${NAME}${ATTRIBUTE_VALUE})*`;
/** An element with no child elements is one token, which more than halves the token count. */
const TOKEN_SOURCE = [
  String.raw`${SPACE}*(<(${NAME})(${ATTRIBUTES})${SPACE}*(?:/>|>${TEXT}</\2${SPACE}*>|(>)))`,
  `${SPACE}*</(${NAME})${SPACE}*>`,
  String.raw`(<!\[CDATA\[[^]*?\]\]>|(?:[^<&]|${REFERENCE})${TEXT})`,
  String.raw`<!--(?:(?!<!--)[^])*?-->|<\?[^]*?\?>|<!DOCTYPE[^[>]*>`,
].join('|');
const TERMINATORS = [
  ['<!--', '-->'],
  ['<![CDATA[', ']]>'],
] as const;
const ATTRIBUTE_VALUE_PATTERN = new RegExp(ATTRIBUTE_VALUE, 'g');

/** A well-formed document with a `gpx` root. `fraction` is how much of the source has been read. */
export type XmlBatch = { xml: string; fraction: number };

function getLocalName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

function hasRepeatedName(attributes: string): boolean {
  const names = attributes.replace(ATTRIBUTE_VALUE_PATTERN, '').split(/\s+/);
  return new Set(names).size < names.length;
}

function createMalformedError(text: string, offset: number): GpxError {
  const tokenOffset = offset + Math.max(0, text.slice(offset).search(/\S/));
  return new GpxError(
    'malformedAtLine',
    String(text.slice(0, tokenOffset).split(/\r\n?|\n/).length),
  );
}

/** Names the fault in `text` at `offset`, where no token matches. */
function createTokenError(text: string, offset: number): GpxError {
  const rest = text.slice(offset);
  if (rest.startsWith('<!DOCTYPE') && rest.includes('[')) {
    return new GpxError('entities');
  }
  const terminator = TERMINATORS.find(([start]) => rest.startsWith(start))?.[1] ?? '>';
  return rest.includes(terminator) ? createMalformedError(text, offset) : new GpxError('truncated');
}

/**
 * Checks that `text` is well-formed, which the XML parser does not, and splits it into small documents that an XML parser can read
 * without blocking the thread. Of each `extensions` subtree only `speed` is kept, as a child of the point.
 */
export function* splitXml(text: string, batchLength = DEFAULT_BATCH_LENGTH): Generator<XmlBatch> {
  const tokenPattern = new RegExp(TOKEN_SOURCE, 'y');
  const openNames: string[] = [];
  /** The depth of the open `extensions` element, or 0 outside one. */
  let extensionsDepth = 0;
  let hasRoot = false;
  let xml = '';
  let batchOffset = 0;

  for (let offset = 0; offset < text.length; offset = tokenPattern.lastIndex) {
    const token = tokenPattern.exec(text);
    if (token === null) {
      throw createTokenError(text, offset);
    }
    const { 1: element, 2: name, 3: attributes, 4: isLeftOpen, 5: endName, 6: content } = token;

    if (name !== undefined) {
      if (!hasRoot && getLocalName(name) !== 'gpx') {
        throw new GpxError('notGpx', name);
      }
      if ((hasRoot && openNames.length === 0) || (attributes && hasRepeatedName(attributes))) {
        throw createMalformedError(text, offset);
      }
      hasRoot = true;
      if (isLeftOpen && openNames.push(name) > MAX_DEPTH) {
        throw new GpxError('nesting');
      }
      if (extensionsDepth > 0) {
        xml += !isLeftOpen && getLocalName(name) === 'speed' ? element : '';
      } else if (isLeftOpen && getLocalName(name) === 'extensions') {
        extensionsDepth = openNames.length;
      } else {
        xml += element;
      }
    } else if (endName !== undefined) {
      if (openNames.pop() !== endName) {
        throw createMalformedError(text, offset);
      }
      if (extensionsDepth === 0) {
        xml += `</${endName}>`;
      } else if (openNames.length < extensionsDepth) {
        extensionsDepth = 0;
      }
    } else if (content !== undefined) {
      if (openNames.length === 0 && content.trim() !== '') {
        throw createMalformedError(text, offset);
      }
      xml += openNames.length > 0 && extensionsDepth === 0 ? content : '';
    }

    if (offset - batchOffset >= batchLength && canEndBatch(openNames)) {
      const endTags = openNames.map(openName => `</${openName}>`).reverse();
      yield { xml: xml + endTags.join(''), fraction: offset / text.length };
      xml = openNames.map(openName => `<${openName} ${CONTINUED_ATTRIBUTE}="true">`).join('');
      batchOffset = offset;
    }
  }

  if (!hasRoot || openNames.length > 0) {
    throw new GpxError('truncated');
  }
  yield { xml, fraction: 1 };
}

function canEndBatch(openNames: string[]): boolean {
  return openNames.length > 0 && openNames.every(name => CONTAINER_NAMES.has(getLocalName(name)));
}
