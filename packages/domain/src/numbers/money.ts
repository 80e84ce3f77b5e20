import { multiplyAndRound, scaleToInteger, sumIntegers } from './decimal';

export const MONEY_DECIMAL_COUNT = 2;

export function toHundredths(amount: number): number {
  return scaleToInteger(amount, 100);
}

/** IEEE 754 division rounds correctly, so the result is the number that the decimal text would parse to. */
export function fromHundredths(hundredths: number): number {
  return hundredths / 100;
}

/** Adds amounts exactly. Negate an amount to subtract it. */
export function sumMoney(amounts: readonly number[]): number {
  return fromHundredths(sumIntegers(amounts.map(toHundredths)));
}

export function calculateSaleAmount(qty: number, price: number): number {
  return multiplyAndRound(qty, price, MONEY_DECIMAL_COUNT);
}

/** Returns the decimals of a calculated payout, such as wages or interest. */
export function getPayoutDecimalCount(currency: string): number {
  return currency === 'UZS' ? 0 : MONEY_DECIMAL_COUNT;
}
