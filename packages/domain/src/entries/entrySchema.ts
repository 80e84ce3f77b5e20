import { array, boolean, number, object, type ObjectSchema } from 'yup';

import { assertNoIssues } from '../errors';
import { MAX_WORKER_COUNT } from '../limits';
import { EXPENSE_CATEGORIES, type EntryFields, type EntryKind } from '../model/entry';
import { UNITS } from '../model/masterRecords';
import {
  bagKgSchema,
  densitySchema,
  positiveMoneySchema,
  positiveQuantitySchema,
  signedQuantitySchema,
  tripCountSchema,
} from '../validation/numberSchemas';
import { castFields, createRule } from '../validation/parseFields';
import {
  dateSchema,
  hasUniqueItems,
  idSchema,
  nameSchema,
  noteSchema,
  textSchema,
} from '../validation/textSchemas';
import { findKindIssues, type EntryClassification } from './kindIssues';
import { ENTRY_KIND_RULES } from './kindRules';

const referenceSchema = idSchema.nullable().default(null);

const baseEntrySchema = object({
  date: dateSchema.required(),
  productId: referenceSchema,
  qty: positiveQuantitySchema.nullable().default(null),
  unit: textSchema.oneOf(UNITS).nullable().default(null),
  bagKg: bagKgSchema.nullable().default(null),
  density: densitySchema.nullable().default(null),
  tonnes: positiveQuantitySchema.nullable().default(null),
  trips: tripCountSchema.nullable().default(null),
  price: positiveMoneySchema.nullable().default(null),
  priceOverride: boolean().default(false),
  amount: number().default(0),
  accountId: referenceSchema,
  toAccountId: referenceSchema,
  customerId: referenceSchema,
  workerIds: array(idSchema.required())
    .ensure()
    .default([])
    .test(createRule('too_many_workers', (workerIds) => workerIds.length <= MAX_WORKER_COUNT))
    .test(createRule('duplicate_items', hasUniqueItems)),
  loanId: referenceSchema,
  inputProductId: referenceSchema,
  inputQty: positiveQuantitySchema.nullable().default(null),
  expenseCategory: textSchema.oneOf(EXPENSE_CATEGORIES).nullable().default(null),
  vehiclePlate: nameSchema.uppercase().nullable().default(null),
  reason: noteSchema.nullable().default(null),
  note: noteSchema.nullable().default(null),
});
const moneyEntrySchema = baseEntrySchema.shape({ amount: positiveMoneySchema.required() });
const adjustmentSchema = baseEntrySchema.shape({ qty: signedQuantitySchema.nullable().default(null) });

function getEntrySchema(kind: EntryKind): ObjectSchema<EntryFields> {
  if (kind === 'adjustment') return adjustmentSchema;
  return ENTRY_KIND_RULES[kind].requiredFields.includes('amount') ? moneyEntrySchema : baseEntrySchema;
}

/** A value sent for a calculated field is ignored. */
function clearCalculatedFields(values: object, kind: EntryKind): object {
  if (kind === 'production') return values;
  return kind === 'sale' ? { ...values, tonnes: null, amount: 0 } : { ...values, tonnes: null };
}

/**
 * Returns the entry fields in `values`, before the product's defaults and the calculated figures are applied.
 * @throws FieldValidationError
 */
export function parseEntryFields(values: EntryClassification, today: string): EntryFields {
  const schema = getEntrySchema(values.kind);
  const { fields, issues } = castFields(schema, clearCalculatedFields(values, values.kind), { today });
  assertNoIssues([...issues, ...findKindIssues(fields, values)]);
  return fields;
}
