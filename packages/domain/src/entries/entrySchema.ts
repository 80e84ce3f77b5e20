import { array, object, type MixedSchema, type ObjectSchema } from 'yup';

import { assertNoIssues, type FieldIssue } from '../errors';
import { MAX_WORKER_COUNT } from '../limits';
import { ENTRY_KINDS, EXPENSE_CATEGORIES, type EntryFields, type EntryKind } from '../model/entry';
import { UNITS } from '../model/masterRecords';
import { normalizePlate } from '../text/plateSearch';
import {
  bagKgSchema,
  densitySchema,
  integerRule,
  positiveMoneySchema,
  positiveQuantitySchema,
  signedMoneySchema,
  signedQuantitySchema,
  tripCountSchema,
} from '../validation/numberSchemas';
import { castFields, createRule, parseFields } from '../validation/parseFields';
import { booleanSchema, WRONG_TYPE_REASON } from '../validation/primitiveSchemas';
import {
  createEnumSchema,
  createTextTransform,
  dateSchema,
  divisionSchema,
  hasUniqueItems,
  idSchema,
  nameSchema,
  noteSchema,
} from '../validation/textSchemas';
import { findKindIssues, type EntryClassification } from './kindIssues';
import { ENTRY_KIND_RULES, usesField } from './kindRules';

const kindFieldSchema = object({ kind: createEnumSchema(ENTRY_KINDS).required() });
const divisionFieldSchema = object({ division: divisionSchema.required() });
const classificationSchema = kindFieldSchema.concat(divisionFieldSchema);
const referenceSchema = idSchema.nullable().default(null);

/** Bags are judged as typed, so that `2,000` is refused instead of being read as 2 bags. */
export function createQtySchema(
  quantitySchema: MixedSchema<number | undefined>,
): MixedSchema<number | undefined> {
  return quantitySchema.when('unit', { is: 'bag', then: (schema) => schema.test(integerRule) });
}

const baseEntrySchema = object({
  date: dateSchema.required(),
  productId: referenceSchema,
  qty: createQtySchema(positiveQuantitySchema).nullable().default(null),
  unit: createEnumSchema(UNITS).nullable().default(null),
  bagKg: bagKgSchema.nullable().default(null),
  density: densitySchema.nullable().default(null),
  tonnes: positiveQuantitySchema.nullable().default(null),
  trips: tripCountSchema.nullable().default(null),
  price: positiveMoneySchema.nullable().default(null),
  priceOverride: booleanSchema.transform((value: unknown) => value ?? false).default(false),
  amount: signedMoneySchema,
  accountId: referenceSchema,
  toAccountId: referenceSchema,
  customerId: referenceSchema,
  workerIds: array(idSchema.required())
    .transform((value: unknown) => value ?? [])
    .typeError(WRONG_TYPE_REASON)
    .default([])
    .test(createRule('too_many_workers', (workerIds) => workerIds.length <= MAX_WORKER_COUNT))
    .test(createRule('duplicate_items', hasUniqueItems)),
  loanId: referenceSchema,
  inputProductId: referenceSchema,
  inputQty: positiveQuantitySchema.nullable().default(null),
  expenseCategory: createEnumSchema(EXPENSE_CATEGORIES).nullable().default(null),
  vehiclePlate: nameSchema.transform(createTextTransform(normalizePlate)).nullable().default(null),
  reason: noteSchema.nullable().default(null),
  note: noteSchema.nullable().default(null),
});
const moneyEntrySchema = baseEntrySchema.shape({ amount: positiveMoneySchema.required() });
const adjustmentSchema = baseEntrySchema.shape({
  qty: createQtySchema(signedQuantitySchema).nullable().default(null),
});

function getEntrySchema(kind: EntryKind): ObjectSchema<EntryFields> {
  if (kind === 'adjustment') return adjustmentSchema;
  return ENTRY_KIND_RULES[kind].requiredFields.includes('amount') ? moneyEntrySchema : baseEntrySchema;
}

/** A value sent for a calculated field is ignored. */
function clearCalculatedFields(values: object, kind: EntryKind): object {
  if (kind === 'production' || !usesField(kind, 'tonnes')) return values;
  return kind === 'sale' ? { ...values, tonnes: null, amount: 0 } : { ...values, tonnes: null };
}

/** @throws FieldValidationError */
export function parseEntryClassification(values: object): EntryClassification {
  return parseFields(classificationSchema, values);
}

/**
 * Returns the entry fields in `values`, before the product's defaults and the calculated figures are applied.
 * @param callerIssues Issues that the caller found, to be reported in the same error.
 * @throws FieldValidationError
 */
export function parseEntryFields(
  values: EntryClassification,
  today: string,
  callerIssues: readonly FieldIssue[] = [],
): EntryFields {
  const { kind } = parseFields(kindFieldSchema, values);
  // A form may have no division chosen yet. That issue is reported together with the others.
  const { issues: divisionIssues } = castFields(divisionFieldSchema, values);
  const { fields, issues } = castFields(getEntrySchema(kind), clearCalculatedFields(values, kind), { today });
  assertNoIssues([
    ...divisionIssues,
    ...issues,
    ...findKindIssues(fields, { kind, division: values.division }),
    ...callerIssues,
  ]);
  return fields;
}
