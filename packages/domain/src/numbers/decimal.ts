import Big from 'big.js';

// A separate constructor, so that its division settings do not affect other users of big.js.
const IntegerBig = Big();
IntegerBig.DP = 0;
IntegerBig.RM = Big.roundHalfUp;

function toNumber(value: Big): number {
  // Adding 0 turns -0, which a small negative value rounds to, into 0.
  return value.toNumber() + 0;
}

/** Rounds the exact quotient once, half up. */
export function divideAndRound(
  dividend: Big.BigSource,
  divisor: Big.BigSource,
  decimalCount: number,
): number {
  const scaledQuotient = new IntegerBig(dividend).times(`1e${decimalCount}`).div(divisor);
  return toNumber(scaledQuotient.times(`1e-${decimalCount}`));
}

/** Rounds the exact product once, half up. */
export function multiplyAndRound(left: Big.BigSource, right: Big.BigSource, decimalCount: number): number {
  return toNumber(new Big(left).times(right).round(decimalCount, Big.roundHalfUp));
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
