import { FormFieldError, type SubmitFields } from '../../components/forms/useFormSubmission';
import { getErrorCode, getErrorField } from '../../hooks/data/errors';
import { useSaveWrites, type Write } from '../../hooks/data/useSaveWrites';

/**
 * Returns a form's Save. When the rules refuse it because repayments would exceed the principal,
 * `overpaymentMessage` appears under `field` in place of the general message about limits.
 */
export function useSaveLoanWrites(
  field: 'amount' | 'principal',
  overpaymentMessage: string,
): SubmitFields<readonly Write[]> {
  const saveWrites = useSaveWrites();
  return async (writes) => {
    try {
      await saveWrites(writes);
    } catch (error) {
      const isOverpayment = getErrorCode(error) === 'limit_exceeded' && getErrorField(error) === field;
      throw isOverpayment ? new FormFieldError(field, overpaymentMessage) : error;
    }
  };
}
