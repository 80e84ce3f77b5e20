import { object } from 'yup';

import { parseEntryFields } from '../entries/entrySchema';
import { FieldValidationError } from '../errors';
import type { EntryFields } from '../model/entry';
import type { EntryInput } from '../model/writes';
import { nonNegativeMoneySchema } from '../validation/numberSchemas';
import { parseFields } from '../validation/parseFields';

const REPAYMENT_CLASSIFICATION = { kind: 'loan_repay', division: 'enterprise' } as const;

/** `amount` is the principal part. Either part may be 0, but not both. */
export type LoanPayment = EntryFields & typeof REPAYMENT_CLASSIFICATION & { interestAmount: number };

const paymentPartsSchema = object({ amount: nonNegativeMoneySchema, interestAmount: nonNegativeMoneySchema });

/** @throws FieldValidationError */
export function parseLoanPayment(values: object, today: string): LoanPayment {
  const parts = parseFields(paymentPartsSchema, values);
  const largerPart = Math.max(parts.amount, parts.interestAmount);
  if (largerPart === 0) throw new FieldValidationError([{ field: 'amount', reason: 'loan_payment_empty' }]);

  // Both entries share their other fields, so validating the larger one validates both.
  const entryValues = { ...values, ...REPAYMENT_CLASSIFICATION, amount: largerPart };
  return { ...parseEntryFields(entryValues, today), ...REPAYMENT_CLASSIFICATION, ...parts };
}

/** Returns the payment's `loan_repay` and its interest `expense`, leaving out a part that is 0. */
export function splitLoanPayment(
  { interestAmount, ...repayment }: LoanPayment,
  ids: { repaymentId: string; interestId: string },
): EntryInput[] {
  const inputs: (EntryInput & { amount: number })[] = [
    { ...repayment, id: ids.repaymentId },
    {
      ...repayment,
      id: ids.interestId,
      kind: 'expense',
      expenseCategory: 'interest',
      amount: interestAmount,
    },
  ];
  return inputs.filter(({ amount }) => amount > 0);
}
