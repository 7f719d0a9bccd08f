// The productions of XML 1.0 (https://www.w3.org/TR/xml/), under the names that the standard gives them.
// Every token pattern is sticky: it matches only at its `lastIndex`.

/** The complement of `Char`, for a character class. The decoder has already refused unpaired surrogates. */
const NON_CHAR = String.raw`\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff`;
const CHAR = `[^${NON_CHAR}]`;
const SPACE = String.raw`[ \t\r\n]`;
const NAME_START_CHAR =
  String.raw`A-Za-z_:\xc0-\xd6\xd8-\xf6\xf8-\u02ff\u0370-\u037d\u037f-\u1fff\u200c\u200d` +
  String.raw`\u2070-\u218f\u2c00-\u2fef\u3001-\udb7f\udc00-\udfff\uf900-\ufdcf\ufdf0-\ufffd`;
const NAME = String.raw`[${NAME_START_CHAR}][${NAME_START_CHAR}\d.\xb7\u0300-\u036f\u203f\u2040-]*`;
const EQ = `${SPACE}*=${SPACE}*`;
const ATT_VALUE = `(?:"[^<"${NON_CHAR}]*"|'[^<'${NON_CHAR}]*')`;
const ATTRIBUTES = `(?:${SPACE}+${NAME}${EQ}${ATT_VALUE})*`;
/** Leaves `&` and `]` to `TEXT_PATTERN`. */
const PLAIN_TEXT = String.raw`[^<&\]${NON_CHAR}]`;

const NON_HYPHEN = `[^${NON_CHAR}-]`;
const COMMENT = `<!--${NON_HYPHEN}*(?:-${NON_HYPHEN}+)*-->`;
const PI = String.raw`<\?(?![Xx][Mm][Ll](?:${SPACE}|\?))${NAME}(?:${SPACE}${CHAR}*?)?\?>`;
const CDATA_SECTION = String.raw`<!\[CDATA\[${CHAR}*?\]\]>`;

function quote(source: string): string {
  return `(?:"${source}"|'${source}')`;
}

const SYSTEM_LITERAL = `(?:"[^"${NON_CHAR}]*"|'[^'${NON_CHAR}]*')`;
const PUBID_LITERAL = quote(String.raw`[\w \r\n()+,./:=?;!*#@$%-]*`);
const EXTERNAL_ID = `(?:SYSTEM|PUBLIC${SPACE}+${PUBID_LITERAL})${SPACE}+${SYSTEM_LITERAL}`;

function compileToken(source: string): RegExp {
  return new RegExp(source, 'y');
}

export const XML_DECLARATION_PATTERN = compileToken(
  String.raw`<\?xml${SPACE}+version${EQ}${quote(String.raw`1\.\d+`)}` +
    `(?:${SPACE}+encoding${EQ}${quote(String.raw`[A-Za-z][\w.-]*`)})?` +
    `(?:${SPACE}+standalone${EQ}${quote('(?:yes|no)')})?` +
    String.raw`${SPACE}*\?>`,
);

/** Without an internal subset, which is where entities would be defined. */
export const DOCTYPE_PATTERN = compileToken(
  `<!DOCTYPE${SPACE}+${NAME}(?:${SPACE}+${EXTERNAL_ID})?${SPACE}*>`,
);

/** What may stand before and after the root element. */
export const MISC_PATTERN = compileToken(`${SPACE}+|${COMMENT}|${PI}`);

export const COMMENT_OR_PI_PATTERN = compileToken(`${COMMENT}|${PI}`);

/**
 * A start tag, or a whole element when it is empty or holds only plain text, which more than halves the token count.
 * Groups: the markup, the name, the attributes, and the `>` of a tag that stays open.
 */
export const ELEMENT_PATTERN = compileToken(
  String.raw`${SPACE}*(<(${NAME})(${ATTRIBUTES})${SPACE}*(?:/>|>${PLAIN_TEXT}*</\2${SPACE}*>|(>)))`,
);

/** Group: the name. */
export const END_TAG_PATTERN = compileToken(`${SPACE}*</(${NAME})${SPACE}*>`);

export const TEXT_PATTERN = compileToken(String.raw`${PLAIN_TEXT}+|\](?!\]>)|${CDATA_SECTION}`);

/** Check the match with `hasInvalidReference`. */
export const REFERENCE_PATTERN = compileToken(String.raw`&#?\w+;`);

const ATTRIBUTE_VALUE_PATTERN = /\s*=\s*(?:"[^"]*"|'[^']*')\s*/;
/** What must follow an ampersand. Groups: a decimal and a hexadecimal code point. */
const REFERENCE_BODY_PATTERN = /^(?:amp|lt|gt|quot|apos|#(\d+)|#x([\da-fA-F]+));/;

function isChar(codePoint: number): boolean {
  return (
    [0x9, 0xa, 0xd].includes(codePoint) ||
    (codePoint >= 0x20 && codePoint <= 0xd7ff) ||
    (codePoint >= 0xe000 && codePoint <= 0xfffd) ||
    (codePoint >= 0x10000 && codePoint <= 0x10ffff)
  );
}

function startsWithReferenceBody(text: string): boolean {
  const [body, decimal, hexadecimal] = REFERENCE_BODY_PATTERN.exec(text) ?? [];
  const digits = hexadecimal ? `0x${hexadecimal}` : decimal;
  return body !== undefined && (digits === undefined || isChar(Number(digits)));
}

/** True for a bare ampersand, an entity that XML does not predefine, or a code point that it forbids. */
export function hasInvalidReference(text: string): boolean {
  return text.includes('&') && !text.split('&').slice(1).every(startsWithReferenceBody);
}

/** `attributes` is the third group of `ELEMENT_PATTERN`. */
export function hasRepeatedName(attributes: string): boolean {
  const names = attributes.trimStart().split(ATTRIBUTE_VALUE_PATTERN);
  return new Set(names).size < names.length;
}
