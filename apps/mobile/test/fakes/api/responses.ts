import { FieldValidationError, RuleError } from '@toshdaftar/domain';

const STATUS_BY_CODE = {
  validation_failed: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  permission_denied: 403,
  disabled: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

/** A route throws this, or the domain's RuleError, to answer with an error body. */
export class FakeApiError extends Error {
  constructor(code, field) {
    super(`request failed with code ${code}`);
    this.code = code;
    this.field = field;
  }
}

/** Any other error is a defect of the fake, and is thrown again. */
export function toErrorResponse(error) {
  if (!(error instanceof FakeApiError || error instanceof RuleError)) throw error;
  const { code, message, field } = error;
  const reason = error instanceof FieldValidationError ? error.issues[0].reason : undefined;
  return { status: STATUS_BY_CODE[code] ?? 409, body: { code, message, field, reason } };
}
