import { FieldValidationError, VALIDATION_MESSAGES, type ValidationReason } from '@toshdaftar/domain';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../api/errors';
import { getErrorCode, getErrorField, type ErrorCode } from './data/errors';

interface Failure {
  code: ErrorCode;
  field?: string;
  reason?: string;
}

interface ErrorText {
  /** For a rejection that is stored with a queued change, or a bare error code. */
  describeFailure: (failure: Failure) => string;
  /** For anything that was thrown. */
  describeError: (error: unknown) => string;
  /** Returns the messages of a thrown error that belong under a field. */
  describeFieldErrors: (error: unknown) => { field: string; message: string }[];
}

function isValidationReason(reason: string | undefined): reason is ValidationReason {
  return reason !== undefined && reason in VALIDATION_MESSAGES;
}

function listFailures(error: unknown): Failure[] {
  if (error instanceof FieldValidationError)
    return error.issues.map((issue) => ({ code: error.code, ...issue }));
  if (error instanceof ApiError) return [error];
  return [{ code: getErrorCode(error), field: getErrorField(error) }];
}

/** Turns errors into sentences in the user's language. */
export function useErrorText(): ErrorText {
  const { t } = useTranslation();
  const describeFailure = ({ code, reason }: Failure): string =>
    isValidationReason(reason) ? t(`validation.${reason}`) : t(`errors.${code}`);

  return {
    describeFailure,
    describeError: (error) => [...new Set(listFailures(error).map(describeFailure))].join('\n'),
    describeFieldErrors: (error) =>
      listFailures(error).flatMap((failure) =>
        failure.field === undefined ? [] : { field: failure.field, message: describeFailure(failure) },
      ),
  };
}
