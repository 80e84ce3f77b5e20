import { useRef, useState } from 'react';
import { get, type FieldError, type FieldErrors, type FieldPath, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useErrorText } from '../../hooks/useErrorText';
import type { AppForm } from './useAppForm';

/** Resolves to `'cancelled'` when the user declined a confirmation, which leaves the form open. */
export type SubmitFields<Fields> = (fields: Fields) => Promise<'cancelled' | void>;

/** Thrown by a form's `onSubmit` to show its own translated `message` under `field`. */
export class FormFieldError extends Error {
  readonly field: string;

  constructor(field: string, message: string) {
    super(message);
    this.field = field;
  }
}

interface FormSubmissionOptions<Values extends FieldValues, Fields> {
  form: AppForm<Values, Fields>;
  onSubmit: SubmitFields<Fields>;
  onSuccess: () => void;
  getShownFieldNames: () => string[];
  revealFields: (fieldNames: string[]) => void;
}

interface FormSubmission {
  submitForm: () => Promise<void>;
  /** An error that no shown field can display. */
  formError: string | null;
}

/** Validates and submits a form at most once, and puts every error where the user sees it. */
export function useFormSubmission<Values extends FieldValues, Fields>(
  options: FormSubmissionOptions<Values, Fields>,
): FormSubmission {
  const { form, onSubmit, onSuccess, getShownFieldNames, revealFields } = options;
  const { describeError, describeFieldErrors } = useErrorText();
  const [formError, setFormError] = useState<string | null>(null);
  // A ref, because a second tap can arrive before React has disabled the button.
  const phase = useRef<'editing' | 'submitting' | 'saved'>('editing');

  const showValidationErrors = (errors: FieldErrors<Values>): void => {
    const invalidNames = getShownFieldNames().filter((name) => get(errors, name));
    if (invalidNames.length > 0) revealFields(invalidNames);
    else setFormError((Object.values(errors)[0] as FieldError).message ?? null);
  };

  const showSubmitError = (error: unknown): void => {
    const describedErrors = error instanceof FormFieldError ? [error] : describeFieldErrors(error);
    const fieldErrors = describedErrors.filter(({ field }) => getShownFieldNames().includes(field));
    for (const { field, message } of fieldErrors) form.setError(field as FieldPath<Values>, { message });
    if (fieldErrors.length > 0) revealFields(fieldErrors.map(({ field }) => field));
    else setFormError(describeError(error));
  };

  const submitFields = async (fields: Fields): Promise<void> => {
    if ((await onSubmit(fields)) === 'cancelled') return;
    phase.current = 'saved';
    Keyboard.dismiss();
    onSuccess();
  };

  const submitForm = async (): Promise<void> => {
    if (phase.current !== 'editing') return;
    phase.current = 'submitting';
    setFormError(null);
    await form.handleSubmit(submitFields, showValidationErrors)().catch(showSubmitError);
    if (phase.current === 'submitting') phase.current = 'editing';
  };

  return { submitForm, formError };
}
