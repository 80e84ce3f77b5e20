import { object } from 'yup';

import type { EntryFields } from '../model/entry';
import { sumMoney } from '../numbers/money';
import { positiveMoneySchema } from '../validation/numberSchemas';
import { castFields, parseFields } from '../validation/parseFields';
import { idSchema } from '../validation/textSchemas';
import { parseEntryFields } from './entrySchema';
import type { EntryClassification } from './kindIssues';

export const PAYMENT_MODES = ['credit', 'paid', 'part_paid'] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];

export interface SaleFields {
  sale: EntryFields;
  /** The `payment_in` that follows a part-paid sale, which is itself a credit sale. */
  partPayment: EntryFields | null;
}

/** Returns the debt that a part-paid sale leaves, or `null` unless `paidAmount` is below `saleAmount`. */
export function calculateCreditPart(saleAmount: number, paidAmount: number): number | null {
  return paidAmount < saleAmount ? sumMoney([saleAmount, -paidAmount]) : null;
}

const accountSchema = object({ accountId: idSchema.required() });
const partPaymentSchema = accountSchema.shape({ amount: positiveMoneySchema.required() });

/**
 * Like `parseEntryFields`, for a sale with a `paymentMode`. `accountId` is ignored on credit, and `amount`
 * is the part that is paid.
 * @throws FieldValidationError
 */
export function parseSaleFields(
  values: EntryClassification & { paymentMode: PaymentMode },
  today: string,
): SaleFields {
  if (values.paymentMode === 'paid') {
    // Checked first, because a sale without `accountId` would be judged as a credit sale.
    parseFields(accountSchema, values);
    return { sale: parseEntryFields(values, today), partPayment: null };
  }
  const creditValues = { ...values, accountId: null };
  if (values.paymentMode === 'credit') {
    return { sale: parseEntryFields(creditValues, today), partPayment: null };
  }

  const { fields, issues } = castFields(partPaymentSchema, values);
  const sale = parseEntryFields(creditValues, today, issues);
  const paymentValues = {
    ...fields,
    division: values.division,
    date: sale.date,
    customerId: sale.customerId,
  };
  return { sale, partPayment: parseEntryFields({ ...paymentValues, kind: 'payment_in' }, today) };
}
