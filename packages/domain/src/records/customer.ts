import { object, type ObjectSchema } from 'yup';

import { assertGrant, assertRecordGrant } from '../access/permissions';
import { applyChanges } from '../collections';
import type { Customer, CustomerFields } from '../model/masterRecords';
import type { CustomerChanges, CustomerInput, WriteContext } from '../model/writes';
import { signedMoneySchema } from '../validation/numberSchemas';
import { createRule, parseFields } from '../validation/parseFields';
import { booleanSchema } from '../validation/primitiveSchemas';
import { nameSchema, noteSchema } from '../validation/textSchemas';
import {
  assertNotDeleted,
  assertOpeningFigureEditable,
  createStoredRecord,
  type RecordWriteContext,
} from './storedRecord';

/** Returns the number without the spacing and punctuation that people type into it. */
export function getDialableNumber(phoneNumber: string): string {
  return phoneNumber.replace(/[\s().\-–\u202a-\u202e]/g, '');
}

const customerSchema: ObjectSchema<CustomerFields> = object({
  name: nameSchema.required(),
  phoneNumber: nameSchema
    .test(createRule('invalid_phone_number', (text) => /^\+?\d{5,15}$/.test(getDialableNumber(text))))
    .nullable()
    .default(null),
  note: noteSchema.nullable().default(null),
  openingDebt: signedMoneySchema,
  active: booleanSchema.default(true),
});

export function parseCustomerFields(values: object): CustomerFields {
  return parseFields(customerSchema, values);
}

export function createCustomerRecord(input: CustomerInput, context: WriteContext): Customer {
  assertRecordGrant(context.member, 'customer', 'create');
  const fields = parseCustomerFields(input);
  if (fields.openingDebt !== 0) assertGrant(context.member, 'enterprise', 'create', 'openingDebt');
  return { ...createStoredRecord(input.id, context), ...fields };
}

export function updateCustomerRecord(
  customer: Customer,
  changes: CustomerChanges,
  context: RecordWriteContext,
): Customer {
  assertRecordGrant(context.member, 'customer', 'edit');
  assertNotDeleted('customer', customer);
  const fields = parseCustomerFields(applyChanges(customer, changes));
  if (fields.openingDebt !== customer.openingDebt) {
    assertGrant(context.member, 'enterprise', 'edit', 'openingDebt');
    assertOpeningFigureEditable('openingDebt', context.usage);
  }
  return { ...customer, ...fields };
}
