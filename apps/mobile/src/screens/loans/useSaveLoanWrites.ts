import type { FieldPath, FieldValues } from 'react-hook-form';

import type { AppForm } from '../../components/forms/useAppForm';
import type { SubmitFields } from '../../components/forms/useFormSubmission';
import { getErrorCode, getErrorField } from '../../hooks/data/errors';
import { useSaveWrites, type Write } from '../../hooks/data/useSaveWrites';

/**
 * Returns a form's Save. When the rules refuse it because repayments would exceed the principal,
 * `overpaymentMessage` appears under `field` in place of the general message about limits.
 */
export function useSaveLoanWrites<Values extends FieldValues, Fields>(
  form: AppForm<Values, Fields>,
  field: FieldPath<Values>,
  overpaymentMessage: string,
): SubmitFields<readonly Write[]> {
  const saveWrites = useSaveWrites();
  return async (writes) => {
    try {
      await saveWrites(writes);
      return undefined;
    } catch (error) {
      if (getErrorCode(error) !== 'limit_exceeded' || getErrorField(error) !== field) throw error;
      form.setError(field, { message: overpaymentMessage }, { shouldFocus: true });
      return 'cancelled';
    }
  };
}
