import { object, type ObjectSchema } from 'yup';

import { assertOwner, assertRecordGrant } from '../access/permissions';
import { applyChanges } from '../collections';
import { createQtySchema } from '../entries/entrySchema';
import { RuleError } from '../errors';
import type { Division } from '../model/business';
import { UNITS, type Product, type ProductFields } from '../model/masterRecords';
import type { ProductChanges, ProductInput, WriteContext } from '../model/writes';
import {
  bagKgSchema,
  densitySchema,
  nonNegativeQuantitySchema,
  positiveMoneySchema,
} from '../validation/numberSchemas';
import { createRule, parseFields } from '../validation/parseFields';
import { booleanSchema } from '../validation/primitiveSchemas';
import { createEnumSchema, divisionListSchema, nameSchema } from '../validation/textSchemas';
import { assertNotDeleted, createStoredRecord, type RecordWriteContext } from './storedRecord';

const PRICE_LIMIT_FIELDS = ['minPrice', 'maxPrice'] as const;
const STOCK_DEFINITION_FIELDS = ['unit', 'tracksStock'] as const;

const priceOrderRule = createRule<number>('below_min_price', (maxPrice, { parent }) => {
  const { minPrice } = parent as { minPrice: unknown };
  return !(typeof minPrice === 'number' && maxPrice < minPrice);
});

const productSchema: ObjectSchema<ProductFields> = object({
  name: nameSchema.required(),
  unit: createEnumSchema(UNITS).required(),
  bagKg: bagKgSchema
    .nullable()
    .default(null)
    .when('unit', { is: 'bag', then: (schema) => schema.required() }),
  // Without a density an m³ product has no tonnes, and tonne-basis workers would earn 0 from it.
  density: densitySchema
    .nullable()
    .default(null)
    .when('unit', { is: 'm3', then: (schema) => schema.required() }),
  minPrice: positiveMoneySchema.nullable().default(null),
  maxPrice: positiveMoneySchema.test(priceOrderRule).nullable().default(null),
  divisionIds: divisionListSchema.transform((value: unknown) => value ?? []).default([]),
  tracksStock: booleanSchema.default(true),
  active: booleanSchema.default(true),
});

export function parseProductFields(values: object): ProductFields {
  return parseFields(productSchema, values);
}

const productFormSchema = productSchema.shape({
  openingStock: createQtySchema(nonNegativeQuantitySchema).nullable().default(null),
});

/** `openingStock` is in the product's unit. It is saved as an adjustment, not on the product. */
export type ProductFormFields = ProductFields & { openingStock: number | null };

export function parseProductFormFields(values: object): ProductFormFields {
  return parseFields(productFormSchema, values);
}

export function isProductInDivision(product: Pick<Product, 'divisionIds'>, division: Division): boolean {
  return product.divisionIds.length === 0 || product.divisionIds.includes(division);
}

export function createProductRecord(input: ProductInput, context: WriteContext): Product {
  assertRecordGrant(context.member, 'product', 'create');
  const fields = parseProductFields(input);
  const limitField = PRICE_LIMIT_FIELDS.find((field) => fields[field] !== null);
  if (limitField) assertOwner(context.member, limitField);
  return { ...createStoredRecord(input.id, context), ...fields };
}

export function updateProductRecord(
  product: Product,
  changes: ProductChanges,
  context: RecordWriteContext,
): Product {
  assertRecordGrant(context.member, 'product', 'edit');
  assertNotDeleted('product', product);
  const fields = parseProductFields(applyChanges(product, changes));

  const limitField = PRICE_LIMIT_FIELDS.find((field) => fields[field] !== product[field]);
  if (limitField) assertOwner(context.member, limitField);

  const stockField = STOCK_DEFINITION_FIELDS.find((field) => fields[field] !== product[field]);
  if (stockField && context.usage.hasEntries) {
    throw new RuleError(
      'record_in_use',
      `${stockField} cannot change: an entry uses product ${product.id}`,
      stockField,
    );
  }
  return { ...product, ...fields };
}
