import type { ApiErrorCode, ApiSchemas } from './types';

/** The server's own answer that a request failed. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ApiErrorCode;
  readonly field: string | undefined;
  /** The `ValidationReason` of `field`. */
  readonly reason: string | undefined;

  constructor(status: number, body: ApiSchemas['Error']) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.field = body.field;
    this.reason = body.reason;
  }
}

/** No answer came from this API: no network, a timeout, or the body of a proxy or a captive portal. */
export class UnreachableError extends Error {}

/** Returns whether the token no longer works, so that the member has to sign in again. */
export function isSessionError(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.status === 401 || error.code === 'disabled');
}

/** Returns whether the server refused the request itself, so that repeating it would not help. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  const { status } = error;
  return status >= 400 && status < 500 && status !== 408 && status !== 429 && !isSessionError(error);
}
