import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  calculateSaleAmount,
  divideAndRound,
  fromHundredths,
  fromThousandths,
  hasAtMostDecimals,
  sumMoney,
  sumQuantities,
  toHundredths,
  toThousandths,
} from '../src';
import { assertProperty } from './outcomes';

describe('money', () => {
  it.each([
    [0.29, 29],
    [-1.15, -115],
    [999_999_999_999.99, 99_999_999_999_999],
  ])('stores %d as %d hundredths', (amount, expected) => {
    expect(toHundredths(amount)).toBe(expected);
  });

  it('converts every balance up to the limit without loss', () => {
    assertProperty(fc.integer({ min: -1e15, max: 1e15 }), (hundredths) => {
      expect(toHundredths(fromHundredths(hundredths))).toBe(hundredths);
    });
  });

  it.each([
    [[], 0],
    [[0.1, 0.2], 0.3],
    [[0.3, -0.1, -0.2], 0],
    [[9_999_999_999_999.98, 0.01], 9_999_999_999_999.99],
  ])('sums %j to %d', (amounts, expected) => {
    expect(sumMoney(amounts)).toBe(expected);
  });
});

describe('quantities', () => {
  it('stores 1.005 as 1005 thousandths', () => {
    expect(toThousandths(1.005)).toBe(1_005);
  });

  it('converts every quantity up to the limit without loss', () => {
    assertProperty(fc.integer({ min: -1e10, max: 1e10 }), (thousandths) => {
      expect(toThousandths(fromThousandths(thousandths))).toBe(thousandths);
    });
  });

  it('leaves exactly 0 when everything is subtracted', () => {
    expect(sumQuantities([0.7, 0.1, -0.8])).toBe(0);
  });
});

describe('calculateSaleAmount', () => {
  it.each([
    [16.1, 50_000, 805_000],
    [1.005, 1, 1.01],
    [1.004, 1, 1],
    [0.5, 0.01, 0.01],
    [9_999_999.999, 100_000, 999_999_999_900],
  ])('calculates %d × %d as %d', (qty, price, expected) => {
    expect(calculateSaleAmount(qty, price)).toBe(expected);
  });

  it('agrees with BigInt arithmetic up to the amount limit', () => {
    assertProperty(fc.bigInt(1n, 10n ** 8n), fc.bigInt(1n, 10n ** 9n), (thousandths, hundredths) => {
      const expected = Number(`${(thousandths * hundredths + 500n) / 1000n}e-2`);

      expect(calculateSaleAmount(Number(`${thousandths}e-3`), Number(`${hundredths}e-2`))).toBe(expected);
    });
  });
});

describe('divideAndRound', () => {
  it.each([
    [2, 3, 0.67],
    [1, 8, 0.13],
    [-1, 8, -0.13],
    [-1, 1_000, 0],
  ])('rounds %d ÷ %d to %d', (dividend, divisor, expected) => {
    expect(divideAndRound(dividend, divisor, 2)).toBe(expected);
  });

  it('rounds only once', () => {
    expect(divideAndRound('0.4999999999999999999999999', 1, 0)).toBe(0);
  });
});

describe('hasAtMostDecimals', () => {
  it.each([
    [1.15, true],
    [1e308, true],
    [1.005, false],
    [1e-7, false],
  ])('judges %d against 2 decimals as %s', (value, expected) => {
    expect(hasAtMostDecimals(value, 2)).toBe(expected);
  });
});
