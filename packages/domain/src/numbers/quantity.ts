import { scaleToInteger, sumIntegers } from './decimal';

export const QUANTITY_DECIMAL_COUNT = 3;

export function toThousandths(quantity: number): number {
  return scaleToInteger(quantity, 1000);
}

export function fromThousandths(thousandths: number): number {
  return thousandths / 1000;
}

/** Adds quantities exactly. Negate a quantity to subtract it. */
export function sumQuantities(quantities: readonly number[]): number {
  return fromThousandths(sumIntegers(quantities.map(toThousandths)));
}
