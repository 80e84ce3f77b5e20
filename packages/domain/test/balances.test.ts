import { describe, expect, it } from 'vitest';

import {
  assertBalanceWithinLimit,
  calculateBalance,
  calculateWageBalance,
  fromLedgerValue,
  summarizeDebts,
} from '../src';
import { captureErrorCode } from './outcomes';

describe('balances', () => {
  it.each([
    [1_000_000, -20_000_000, 800_000],
    [0.1, 20, 0.3],
    [-500, 0, -500],
    [9_999_999_999_999.98, 1, 9_999_999_999_999.99],
  ])('adds to an opening figure of %d a total of %d hundredths', (openingAmount, total, expected) => {
    expect(calculateBalance(openingAmount, total)).toBe(expected);
  });

  it('calculates unpaid wages as opening plus earned minus paid', () => {
    expect(calculateWageBalance(50_000, 30_000_000, 50_000_000)).toEqual({
      earnedAmount: 300_000,
      paidAmount: 500_000,
      unpaidAmount: -150_000,
    });
  });

  it('does not subtract advances from debts', () => {
    expect(summarizeDebts([0.1, 0.2, 0, -500, -1])).toEqual({
      owedAmount: 0.3,
      owedCount: 2,
      advanceAmount: 501,
    });
  });

  it.each([
    [1e13, null],
    [-1e13, null],
    [10_000_000_000_000.01, 'limit_exceeded'],
    [-10_000_000_000_000.01, 'limit_exceeded'],
  ])('answers a balance of %d with %s', (balance, expected) => {
    expect(captureErrorCode(() => assertBalanceWithinLimit(balance, 'account'))).toBe(expected);
  });

  it.each([
    ['account', 12.5],
    ['stock', 1.25],
    ['produced_bags', 1_250],
  ])('reads 1250 on the %s ledger as %d', (ledger, expected) => {
    expect(fromLedgerValue(ledger, 1_250)).toBe(expected);
  });
});
