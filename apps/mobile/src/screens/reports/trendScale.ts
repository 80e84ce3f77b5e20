import { divideAndRound, type TrendPoint } from '@toshdaftar/domain';

const UNSCALED = { name: 'ones', divisor: 1 } as const;
const MAGNITUDES = [
  { name: 'billions', divisor: 1e9 },
  { name: 'millions', divisor: 1e6 },
  { name: 'thousands', divisor: 1e3 },
  UNSCALED,
] as const;

export interface TrendScale {
  magnitude: (typeof MAGNITUDES)[number]['name'];
  /** Returns `amount` in units of `magnitude`, rounded to three digits. */
  scaleAmount: (amount: number) => number;
  /** Returns the height of a bar, from 0 to 1. */
  getBarRatio: (amount: number) => number;
}

/** Returns `null` if every month of `trend` is empty. */
export function createTrendScale(trend: readonly TrendPoint[]): TrendScale | null {
  const maxAmount = Math.max(...trend.flatMap(({ income, costs }) => [income, costs]));
  if (maxAmount === 0) return null;
  const { name, divisor } = MAGNITUDES.find((magnitude) => maxAmount >= magnitude.divisor) ?? UNSCALED;
  return {
    magnitude: name,
    scaleAmount: (amount) => {
      const integerDigitCount = String(Math.floor(amount / divisor)).length;
      return divideAndRound(amount, divisor, Math.max(3 - integerDigitCount, 0));
    },
    getBarRatio: (amount) => amount / maxAmount,
  };
}
