import { FieldValidationError } from '../errors';
import { MAX_AMOUNT, MAX_QUANTITY } from '../limits';
import type { Entry, EntryField, EntryFields, EntryKind } from '../model/entry';
import type { Product } from '../model/masterRecords';
import { calculateSaleAmount } from '../numbers/money';
import { convertQuantity, convertToTonnes, getAllowedUnits, getStockUnit } from '../numbers/units';
import type { ValidationReason } from '../validation/reasons';

export type Measurements = Pick<Entry, 'unit' | 'bagKg' | 'density' | 'bags' | 'tonnes' | 'stockUnit'>;

const NO_MEASUREMENTS: Measurements = {
  unit: null,
  bagKg: null,
  density: null,
  bags: null,
  tonnes: null,
  stockUnit: null,
};

function rejectField(field: EntryField, reason: ValidationReason): never {
  throw new FieldValidationError([{ field, reason }]);
}

function getProduct(products: readonly Product[], fields: EntryFields, field: EntryField): Product {
  return products.find(({ id }) => id === fields[field]) ?? rejectField(field, 'unknown_reference');
}

function deriveMeasurements(
  kind: EntryKind,
  fields: EntryFields,
  products: readonly Product[],
): Measurements {
  const { qty } = fields;
  if (qty === null) return NO_MEASUREMENTS;

  const product = getProduct(products, fields, 'productId');
  const unit = fields.unit ?? product.unit;
  const factors = { bagKg: fields.bagKg ?? product.bagKg, density: fields.density ?? product.density };
  if (kind === 'adjustment' && !product.tracksStock) rejectField('productId', 'product_without_stock');
  if (!getAllowedUnits(factors).includes(unit)) rejectField('unit', 'unit_not_allowed');
  if (unit === 'bag' && !Number.isInteger(qty)) rejectField('qty', 'not_integer');

  const tonnes = fields.tonnes ?? convertToTonnes(qty, unit, factors);
  if (Math.abs(tonnes) > MAX_QUANTITY) rejectField('qty', 'quantity_too_large');

  const bags = factors.bagKg === null ? null : convertQuantity(qty, unit, 'bag', factors);
  return { unit, ...factors, bags, tonnes, stockUnit: getStockUnit(product) };
}

function deriveAmount({ qty, price, amount }: EntryFields): number {
  if (qty === null || price === null) return amount;
  const saleAmount = calculateSaleAmount(qty, price);
  if (saleAmount <= 0 || saleAmount > MAX_AMOUNT) rejectField('price', 'sale_amount_out_of_range');
  return saleAmount;
}

/** Completes parsed `fields` with the product's defaults and the calculated figures. */
export function deriveEntryFields(
  kind: EntryKind,
  fields: EntryFields,
  products: readonly Product[],
): EntryFields & Measurements {
  if (fields.inputProductId !== null && !getProduct(products, fields, 'inputProductId').tracksStock) {
    rejectField('inputProductId', 'product_without_stock');
  }
  return {
    ...fields,
    ...deriveMeasurements(kind, fields, products),
    amount: deriveAmount(fields),
    expenseCategory: kind === 'expense' ? (fields.expenseCategory ?? 'other') : null,
  };
}
