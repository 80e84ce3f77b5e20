import fc from 'fast-check';

import { FieldValidationError, RuleError } from '../src';

/** Returns the RuleError that `action` throws, or `null`. Any other error fails the test. */
export function captureRuleError(action) {
  try {
    action();
    return null;
  } catch (error) {
    if (error instanceof RuleError) return error;
    throw error;
  }
}

export function captureErrorCode(action) {
  return captureRuleError(action)?.code ?? null;
}

/** Returns the reason for each invalid field, as a form shows them. */
export function captureIssues(action) {
  const error = captureRuleError(action);
  if (error === null) return {};
  if (!(error instanceof FieldValidationError)) throw error;
  return Object.fromEntries(error.issues.map(({ field, reason }) => [field, reason]));
}

/** Takes the arguments of `fc.property`. The seed is fixed, so that every run checks the same values. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 20_260_301, numRuns: 300 });
}
