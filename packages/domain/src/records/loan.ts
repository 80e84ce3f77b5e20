import { object, type ObjectSchema } from 'yup';

import { assertRecordGrant } from '../access/permissions';
import { applyChanges } from '../collections';
import type { Loan, LoanFields } from '../model/masterRecords';
import type { LoanChanges, LoanInput, WriteContext } from '../model/writes';
import { interestRateSchema, positiveMoneySchema } from '../validation/numberSchemas';
import { parseFields } from '../validation/parseFields';
import { booleanSchema } from '../validation/primitiveSchemas';
import { dateSchema, nameSchema } from '../validation/textSchemas';
import { assertNotDeleted, createStoredRecord } from './storedRecord';

const loanSchema: ObjectSchema<LoanFields> = object({
  lender: nameSchema.required(),
  principal: positiveMoneySchema.required(),
  ratePct: interestRateSchema,
  startDate: dateSchema.required(),
  active: booleanSchema.default(true),
});

export function parseLoanFields(values: object, today: string): LoanFields {
  return parseFields(loanSchema, values, { today });
}

export function createLoanRecord(input: LoanInput, context: WriteContext): Loan {
  assertRecordGrant(context.member, 'loan', 'create');
  return { ...createStoredRecord(input.id, context), ...parseLoanFields(input, context.today) };
}

/** The caller also checks the result with `assertLoanNotOverpaid`. */
export function updateLoanRecord(loan: Loan, changes: LoanChanges, context: WriteContext): Loan {
  assertRecordGrant(context.member, 'loan', 'edit');
  assertNotDeleted('loan', loan);
  return { ...loan, ...parseLoanFields(applyChanges(loan, changes), context.today) };
}
