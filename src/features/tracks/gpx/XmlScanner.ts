import { GpxError } from './GpxError';
import {
  COMMENT_OR_PI_PATTERN,
  DOCTYPE_PATTERN,
  ELEMENT_PATTERN,
  END_TAG_PATTERN,
  hasInvalidReference,
  hasRepeatedName,
  MISC_PATTERN,
  REFERENCE_PATTERN,
  TEXT_PATTERN,
  XML_DECLARATION_PATTERN,
} from './xmlGrammar';

const MAX_DEPTH = 64;
/** Markup that may contain `>`, and what ends it. */
const TERMINATORS = [
  ['<!--', '-->'],
  ['<![CDATA[', ']]>'],
] as const;

/** A `leaf` is a whole element without child elements. Text has no name, and a comment is empty text. */
export type XmlToken = { type: 'start' | 'end' | 'leaf' | 'text'; name: string; source: string };

/**
 * Reads the root element of a document token by token, and throws a `GpxError` where it is not well-formed.
 * fast-xml-parser checks nothing, and its validator accepts undefined entities and a bare `&` in an attribute.
 */
export class XmlScanner {
  /** The names of the open elements, from the root down. */
  readonly openNames: string[] = [];
  offset = 0;

  constructor(private readonly text: string) {}

  /** Call once, before `readToken`. */
  readRoot(): XmlToken {
    // XML forbids whitespace before the declaration, but download scripts and editors often add a blank line.
    this.offset = Math.max(0, this.text.search(/[^ \t\r\n]/));
    this.consume(XML_DECLARATION_PATTERN);
    this.skipMisc();
    this.consume(DOCTYPE_PATTERN);
    this.skipMisc();
    if (/^<!DOCTYPE[^>]*\[/.test(this.text.slice(this.offset))) {
      throw new GpxError('entities');
    }
    return this.readElement() ?? this.throwUnexpectedInput();
  }

  /** Returns null at the end of the document. */
  readToken(): XmlToken | null {
    if (this.openNames.length > 0) {
      return (
        this.readElement() ?? this.readEndTag() ?? this.readText() ?? this.throwUnexpectedInput()
      );
    }
    this.skipMisc();
    return this.offset === this.text.length ? null : this.throwMalformed(this.offset);
  }

  private consume(pattern: RegExp): RegExpExecArray | null {
    pattern.lastIndex = this.offset;
    const match = pattern.exec(this.text);
    if (match !== null) {
      this.offset = pattern.lastIndex;
    }
    return match;
  }

  private skipMisc(): void {
    while (this.consume(MISC_PATTERN)) {
      continue;
    }
  }

  private readElement(): XmlToken | null {
    const match = this.consume(ELEMENT_PATTERN);
    if (match === null) {
      return null;
    }
    const { 1: source = '', 2: name = '', 3: attributes, 4: staysOpen } = match;
    if (attributes && (hasRepeatedName(attributes) || hasInvalidReference(attributes))) {
      this.throwMalformed(match.index);
    }
    if (staysOpen && this.openNames.push(name) > MAX_DEPTH) {
      throw new GpxError('nesting');
    }
    return { type: staysOpen ? 'start' : 'leaf', name, source };
  }

  private readEndTag(): XmlToken | null {
    const match = this.consume(END_TAG_PATTERN);
    if (match === null) {
      return null;
    }
    const { 1: name = '' } = match;
    if (this.openNames.pop() !== name) {
      this.throwMalformed(match.index);
    }
    return { type: 'end', name, source: `</${name}>` };
  }

  private readText(): XmlToken | null {
    if (this.consume(COMMENT_OR_PI_PATTERN)) {
      return { type: 'text', name: '', source: '' };
    }
    const reference = this.consume(REFERENCE_PATTERN);
    if (reference && hasInvalidReference(reference[0])) {
      this.throwMalformed(reference.index);
    }
    const match = reference ?? this.consume(TEXT_PATTERN);
    return match && { type: 'text', name: '', source: match[0] };
  }

  /** No token matches at `offset`: the text either ends inside one, or has an error there. */
  private throwUnexpectedInput(): never {
    const rest = this.text.slice(this.offset);
    const terminator = TERMINATORS.find(([start]) => rest.startsWith(start))?.[1] ?? '>';
    if (!rest.includes(terminator)) {
      throw new GpxError('truncated');
    }
    return this.throwMalformed(this.offset);
  }

  private throwMalformed(offset: number): never {
    const tokenOffset = offset + Math.max(0, this.text.slice(offset).search(/\S/));
    const lineNumber = this.text.slice(0, tokenOffset).split(/\r\n?|\n/).length;
    throw new GpxError('malformedAtLine', String(lineNumber));
  }
}
