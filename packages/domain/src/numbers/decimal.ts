import Big from 'big.js';

// A separate constructor, so that its division settings do not affect other users of big.js.
const IntegerBig = Big();
IntegerBig.DP = 0;
IntegerBig.RM = Big.roundHalfUp;

/** Rounds the exact quotient once, half up. */
export function divideAndRound(
  dividend: Big.BigSource,
  divisor: Big.BigSource,
  decimalCount: number,
): number {
  const scaledQuotient = new IntegerBig(dividend).times(`1e${decimalCount}`).div(divisor);
  return scaledQuotient.times(`1e-${decimalCount}`).toNumber();
}

/** Rounds the exact product once, half up. */
export function multiplyAndRound(left: Big.BigSource, right: Big.BigSource, decimalCount: number): number {
  return new Big(left).times(right).round(decimalCount, Big.roundHalfUp).toNumber();
}

/** Returns `value × scale`, where `scale` is a power of ten that makes the result an integer. */
export function scaleToInteger(value: number, scale: number): number {
  // Integer multiplication is exact, and about 100 times faster than big.js on Hermes.
  return Number.isInteger(value) ? value * scale : multiplyAndRound(value, scale, 0);
}

export function hasAtMostDecimals(value: number, decimalCount: number): boolean {
  return Number.isInteger(value) || new Big(value).round(decimalCount).eq(value);
}

export function sumIntegers(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
