export type ApiErrorKind =
  | 'timeout'
  /** The request got no response: the phone is offline or the server is down. */
  | 'unreachable'
  /** HTTP 451: the tool is not available in the user's country. */
  | 'refused'
  | 'notFound'
  | 'throttled'
  /** HTTP 400 or 413: repeating the same request cannot succeed. */
  | 'invalidRequest'
  | 'serverError';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;

  constructor(kind: ApiErrorKind, message = `API request failed: ${kind}`) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
  }
}

export function getApiErrorKind(error: unknown): ApiErrorKind {
  return error instanceof ApiError ? error.kind : 'serverError';
}
