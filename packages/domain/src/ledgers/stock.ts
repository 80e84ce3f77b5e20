import type { Entry } from '../model/entry';
import { convertQuantity, convertToTonnes } from '../numbers/units';
import type { Posting } from './ledgers';

export type StockMovement = Pick<Posting, 'date' | 'value'>;

/** Returns the entry's quantity in its stock unit, or 0 if its product has no stock. */
export function getStockQuantity(
  entry: Pick<Entry, 'qty' | 'unit' | 'bagKg' | 'density' | 'tonnes' | 'stockUnit'>,
): number {
  const { qty, unit, tonnes, stockUnit } = entry;
  if (stockUnit === null || qty === null || unit === null || tonnes === null) return 0;
  if (stockUnit === 't') return tonnes;

  // Derived tonnes are rounded, so convert from `qty` unless the tonnes were typed over.
  const hasTypedTonnes = tonnes !== convertToTonnes(qty, unit, entry);
  return hasTypedTonnes
    ? convertQuantity(tonnes, 't', stockUnit, entry)
    : convertQuantity(qty, unit, stockUnit, entry);
}

/**
 * Returns the lowest end-of-day stock from a date until now, in thousandths. A sale of that date sets
 * `negativeStock` when the result is below zero.
 * @param currentStock The product's all-time stock total, including the sale.
 * @param laterMovements The product's stock postings dated after the sale, in any order.
 */
export function getLowestStock(currentStock: number, laterMovements: readonly StockMovement[]): number {
  const changesByDate = new Map<string, number>();
  for (const { date, value } of laterMovements)
    changesByDate.set(date, (changesByDate.get(date) ?? 0) + value);
  const newestFirstChanges = [...changesByDate].sort(([left], [right]) => (left < right ? 1 : -1));

  let stock = currentStock;
  let lowestStock = currentStock;
  for (const [, change] of newestFirstChanges) {
    stock -= change;
    lowestStock = Math.min(lowestStock, stock);
  }
  return lowestStock;
}
