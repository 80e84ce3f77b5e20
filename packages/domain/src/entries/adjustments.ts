import { object } from 'yup';

import { UNITS, type StockUnit, type Unit } from '../model/masterRecords';
import { sumQuantities } from '../numbers/quantity';
import { convertQuantity, type UnitFactors } from '../numbers/units';
import { nonNegativeQuantitySchema, positiveQuantitySchema } from '../validation/numberSchemas';
import { parseFields } from '../validation/parseFields';
import { createEnumSchema, idSchema, noteSchema } from '../validation/textSchemas';
import { createQtySchema } from './entrySchema';

export const ADJUSTMENT_MODES = ['add', 'writeOff', 'count'] as const;
export type AdjustmentMode = (typeof ADJUSTMENT_MODES)[number];

export interface UnitQuantity {
  qty: number;
  unit: Unit;
}

/** An adjustment as a member states it: `qty` has no sign, and in `count` mode it is the whole stock. */
export interface AdjustmentRequest extends UnitQuantity {
  mode: AdjustmentMode;
}

/** The stock that an adjustment changes. */
export interface AdjustedStock extends UnitFactors {
  stockUnit: StockUnit;
  /** At the end of the adjustment's date and without the adjustment, in `stockUnit`. */
  bookStock: number;
}

/** @throws FieldValidationError */
export function parseAdjustmentRequest(
  values: Pick<AdjustmentRequest, 'mode'>,
): AdjustmentRequest & { productId: string; reason: string } {
  const quantitySchema = values.mode === 'count' ? nonNegativeQuantitySchema : positiveQuantitySchema;
  const requestSchema = object({
    mode: createEnumSchema(ADJUSTMENT_MODES).required(),
    productId: idSchema.required(),
    qty: createQtySchema(quantitySchema).required(),
    unit: createEnumSchema(UNITS).required(),
    reason: noteSchema.required(),
  });
  return parseFields(requestSchema, values);
}

/** Returns the signed change that `request` makes to the stock, in `stockUnit`. */
export function calculateStockChange({ mode, qty, unit }: AdjustmentRequest, stock: AdjustedStock): number {
  const stockQuantity = convertQuantity(mode === 'writeOff' ? -qty : qty, unit, stock.stockUnit, stock);
  return mode === 'count' ? sumQuantities([stockQuantity, -stock.bookStock]) : stockQuantity;
}

/**
 * Returns the signed quantity that the entry stores. The difference of a count stays in the counted unit
 * if that is exact, and is otherwise in the stock unit, so the stock always ends on the counted figure.
 */
export function getAdjustmentQuantity(request: AdjustmentRequest, stock: AdjustedStock): UnitQuantity {
  const { mode, qty, unit } = request;
  if (mode !== 'count') return { qty: mode === 'add' ? qty : -qty, unit };

  const stockChange = calculateStockChange(request, stock);
  const changeInUnit = convertQuantity(stockChange, stock.stockUnit, unit, stock);
  const isExact = convertQuantity(changeInUnit, unit, stock.stockUnit, stock) === stockChange;
  return isExact ? { qty: changeInUnit, unit } : { qty: stockChange, unit: stock.stockUnit };
}
