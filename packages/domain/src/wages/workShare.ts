import { divideAndRound } from '../numbers/decimal';
import { QUANTITY_DECIMAL_COUNT } from '../numbers/quantity';
import type { WageLine, WorkEntry } from './monthlyWages';

/** `quantity` is `entryQuantity` ÷ `workerCount`. A day is not divided. */
export interface WorkShare extends Pick<WageLine, 'payBasis' | 'quantity'> {
  entryQuantity: number;
  workerCount: number;
}

/**
 * Returns the day, trips or tonnes that `entry` adds to one worker's wage `lines`.
 * It is `null` for the second entry of a day, and for an entry without the trips or tonnes that the basis pays.
 */
export function getWorkShare(entry: WorkEntry, lines: readonly WageLine[]): WorkShare | null {
  const payBasis = lines.find(({ entryIds }) => entryIds.includes(entry.id))?.payBasis;
  if (payBasis === undefined) return null;
  if (payBasis === 'monthly' || payBasis === 'daily') {
    return { payBasis, quantity: 1, entryQuantity: 1, workerCount: 1 };
  }
  const entryQuantity = (payBasis === 'trip' ? entry.trips : entry.tonnes) ?? 0;
  const workerCount = entry.workerIds.length;
  const quantity = divideAndRound(entryQuantity, workerCount, QUANTITY_DECIMAL_COUNT);
  return { payBasis, quantity, entryQuantity, workerCount };
}
