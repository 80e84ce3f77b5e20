// The figures that a form shows before its entry is saved.
import { object } from 'yup';

import { getPostings } from '../ledgers/postings';
import { getStockQuantity } from '../ledgers/stock';
import type { Entry } from '../model/entry';
import type { Product, StockUnit, Unit } from '../model/masterRecords';
import { divideAndRound } from '../numbers/decimal';
import { MONEY_DECIMAL_COUNT } from '../numbers/money';
import { fromThousandths, sumQuantities } from '../numbers/quantity';
import {
  convertToTonnes,
  getAllowedUnits,
  getStockUnit,
  getTonnesPerUnit,
  type UnitFactors,
} from '../numbers/units';
import { bagKgSchema, positiveQuantitySchema } from '../validation/numberSchemas';
import { castFields } from '../validation/parseFields';

export interface TypedQuantity extends Pick<Entry, 'unit' | 'density'> {
  qty: string;
  bagKg: string;
  /** `null` unless typed over. */
  tonnes: string | null;
}

export interface MeasuredQuantity extends UnitFactors {
  qty: number;
  unit: Unit;
  tonnes: number;
  stockUnit: StockUnit | null;
}

const typedQuantitySchema = object({
  qty: positiveQuantitySchema.required(),
  bagKg: bagKgSchema.nullable().default(null),
  tonnes: positiveQuantitySchema.nullable().default(null),
});

/** Returns `null` while `values` are incomplete or invalid. A missing factor is the product's. */
export function measureTypedQuantity(values: TypedQuantity, product: Product): MeasuredQuantity | null {
  const { fields, issues } = castFields(typedQuantitySchema, values);
  if (issues.length > 0) return null;

  const unit = values.unit ?? product.unit;
  const factors = { bagKg: fields.bagKg ?? product.bagKg, density: values.density ?? product.density };
  if (!getAllowedUnits(factors).includes(unit)) return null;
  const tonnes = fields.tonnes ?? convertToTonnes(fields.qty, unit, factors);
  return { ...factors, qty: fields.qty, unit, tonnes, stockUnit: getStockUnit(product) };
}

/** @param replacedEntry The stored version of the entry, if `product.stock` includes it. */
export function calculateStockAfterOutput(
  product: { id: string; stock: number },
  output: MeasuredQuantity | null,
  replacedEntry: Entry | null,
): number {
  const replacedPosting = (replacedEntry ? getPostings(replacedEntry) : []).find(
    ({ ledger, subjectId }) => ledger === 'stock' && subjectId === product.id,
  );
  const replacedQuantity = fromThousandths(replacedPosting?.value ?? 0);
  return sumQuantities([product.stock, -replacedQuantity, output ? getStockQuantity(output) : 0]);
}

/** Returns the price of an earlier sale per `unit`, whose weight `factors` give. */
export function convertSalePrice(sale: Entry, unit: Unit, factors: UnitFactors): number | null {
  if (sale.price === null || sale.unit === null || sale.unit === unit) return sale.price;
  return divideAndRound(
    getTonnesPerUnit(unit, factors).times(sale.price),
    getTonnesPerUnit(sale.unit, sale),
    MONEY_DECIMAL_COUNT,
  );
}
