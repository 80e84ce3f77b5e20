import type { RuleErrorCode } from '@toshdaftar/domain';

export type ErrorCode =
  | RuleErrorCode
  | 'invalid_credentials'
  | 'invalid_token'
  | 'disabled'
  | 'not_found'
  | 'period_check_failed'
  | 'login_taken'
  | 'telegram_not_configured'
  | 'payload_too_large'
  | 'rate_limited'
  | 'internal_error'
  | 'unavailable';

/** A refusal that the server decides. The domain's refusals are `RuleError`s. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly field: string | undefined;

  constructor(code: ErrorCode, message: string, field?: string) {
    super(message);
    this.code = code;
    this.field = field;
  }
}
