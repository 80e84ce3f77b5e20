import { FieldValidationError } from '@toshdaftar/domain';
import {
  set,
  useForm,
  type Control,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export type AppForm<Values extends FieldValues, Fields> = UseFormReturn<Values, unknown, Fields>;

/** What every field component takes. */
export interface FieldProps<Values extends FieldValues, Fields> {
  control: Control<Values, unknown, Fields>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/**
 * A form whose values stay as typed.
 * @param parseValues One of the domain's `parse…` functions, so that the form and the server share their rules.
 */
export function useAppForm<Values extends FieldValues, Fields>(
  defaultValues: Values,
  parseValues: (values: Values) => Fields,
): AppForm<Values, Fields> {
  const { t } = useTranslation();
  return useForm<Values, unknown, Fields>({
    defaultValues: defaultValues as DefaultValues<Values>,
    shouldFocusError: false,
    resolver: (values) => {
      try {
        return { values: parseValues(values), errors: {} };
      } catch (error) {
        if (!(error instanceof FieldValidationError)) throw error;
        const errors: FieldErrors<Values> = {};
        for (const { field, reason } of error.issues) {
          set(errors, field, { type: reason, message: t(`validation.${reason}`) });
        }
        return { values: {}, errors };
      }
    },
  });
}

/** Sets a value as if the user had entered it, and clears an error that it fixes. */
export function setFormValue<Values extends FieldValues, Fields, Name extends FieldPath<Values>>(
  form: AppForm<Values, Fields>,
  name: Name,
  value: FieldPathValue<Values, Name>,
): void {
  form.setValue(name, value, { shouldDirty: true, shouldValidate: form.getFieldState(name).invalid });
}
