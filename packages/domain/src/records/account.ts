import { object, type ObjectSchema } from 'yup';

import { assertRecordGrant } from '../access/permissions';
import { applyChanges } from '../collections';
import { ACCOUNT_TYPES, type Account, type AccountFields } from '../model/masterRecords';
import type { AccountChanges, AccountInput, WriteContext } from '../model/writes';
import { signedMoneySchema } from '../validation/numberSchemas';
import { parseFields } from '../validation/parseFields';
import { booleanSchema } from '../validation/primitiveSchemas';
import { createEnumSchema, nameSchema } from '../validation/textSchemas';
import {
  assertNotDeleted,
  assertOpeningFigureEditable,
  createStoredRecord,
  type RecordWriteContext,
} from './storedRecord';

const accountSchema: ObjectSchema<AccountFields> = object({
  name: nameSchema.required(),
  type: createEnumSchema(ACCOUNT_TYPES).required(),
  openingBalance: signedMoneySchema,
  active: booleanSchema.default(true),
});

export function parseAccountFields(values: object): AccountFields {
  return parseFields(accountSchema, values);
}

export function createAccountRecord(input: AccountInput, context: WriteContext): Account {
  assertRecordGrant(context.member, 'account', 'create');
  return { ...createStoredRecord(input.id, context), ...parseAccountFields(input) };
}

export function updateAccountRecord(
  account: Account,
  changes: AccountChanges,
  context: RecordWriteContext,
): Account {
  assertRecordGrant(context.member, 'account', 'edit');
  assertNotDeleted('account', account);
  const fields = parseAccountFields(applyChanges(account, changes));
  if (fields.openingBalance !== account.openingBalance) {
    assertOpeningFigureEditable('openingBalance', context.usage);
  }
  return { ...account, ...fields };
}
