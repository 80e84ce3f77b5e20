import { VALIDATION_MESSAGES, type ValidationReason } from './validation/reasons';

export type RuleErrorCode =
  | 'validation_failed'
  | 'permission_denied'
  | 'period_closed'
  | 'price_limit'
  | 'record_in_use'
  | 'record_deleted'
  | 'limit_exceeded';

/** A write that an accounting or permission rule refuses. `code` is the API's error code. */
export class RuleError extends Error {
  readonly code: RuleErrorCode;
  readonly field: string | undefined;

  constructor(code: RuleErrorCode, message: string, field?: string) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

export interface FieldIssue {
  field: string;
  reason: ValidationReason;
}

/** Lists every invalid field, so that a form can show all of its errors at once. */
export class FieldValidationError extends RuleError {
  readonly issues: FieldIssue[];

  constructor(issues: FieldIssue[]) {
    const message = issues.map(({ field, reason }) => `${field} ${VALIDATION_MESSAGES[reason]}`).join('; ');
    super('validation_failed', message, issues[0]?.field);
    this.issues = issues;
  }
}

/** Throws the first issue of each field, if there is any. */
export function assertNoIssues(issues: readonly FieldIssue[]): void {
  const firstIssues = issues.filter((issue) => issue === issues.find(({ field }) => field === issue.field));
  if (firstIssues.length > 0) throw new FieldValidationError(firstIssues);
}
