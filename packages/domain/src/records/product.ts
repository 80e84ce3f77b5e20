import { boolean, object, type ObjectSchema } from 'yup';

import { assertOwner, assertRecordGrant } from '../access/permissions';
import { applyChanges } from '../collections';
import { RuleError } from '../errors';
import type { Division } from '../model/business';
import { UNITS, type Product, type ProductFields } from '../model/masterRecords';
import type { ProductChanges, ProductInput, WriteContext } from '../model/writes';
import { bagKgSchema, densitySchema, positiveMoneySchema } from '../validation/numberSchemas';
import { createRule, parseFields } from '../validation/parseFields';
import { divisionListSchema, nameSchema, textSchema } from '../validation/textSchemas';
import { assertNotDeleted, createStoredRecord, type RecordWriteContext } from './storedRecord';

const PRICE_LIMIT_FIELDS = ['minPrice', 'maxPrice'] as const;
const STOCK_DEFINITION_FIELDS = ['unit', 'tracksStock'] as const;

const productSchema: ObjectSchema<ProductFields> = object({
  name: nameSchema.required(),
  unit: textSchema.oneOf(UNITS).required(),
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
  maxPrice: positiveMoneySchema
    .test(
      createRule(
        'below_min_price',
        (maxPrice, { parent }) => maxPrice >= ((parent as ProductFields).minPrice || 0),
      ),
    )
    .nullable()
    .default(null),
  divisionIds: divisionListSchema.default([]),
  tracksStock: boolean().default(true),
  active: boolean().default(true),
});

export function parseProductFields(values: object): ProductFields {
  return parseFields(productSchema, values);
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
