export type GpxErrorReason =
  | 'tooLarge'
  | 'encoding'
  | 'notXml'
  | 'notGpx'
  | 'truncated'
  | 'malformed'
  | 'malformedAtLine'
  | 'entities'
  | 'nesting'
  | 'missingPosition'
  | 'invalidPosition'
  | 'invalidNumber'
  | 'invalidTime'
  | 'noPoints';

const MAX_VALUE_LENGTH = 40;

/** Why a file cannot be imported. `value` is the offending text, name or line number. */
export class GpxError extends Error {
  readonly value: string;

  constructor(
    readonly reason: GpxErrorReason,
    value = '',
  ) {
    const shortValue = value.slice(0, MAX_VALUE_LENGTH);
    super(`Unreadable GPX file: ${reason}${shortValue && ` (${shortValue})`}`);
    this.name = 'GpxError';
    this.value = shortValue;
  }
}
