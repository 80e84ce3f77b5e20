import { describe, expect, it } from 'vitest';

import { buildCashBookDays, calculateTurnover, sumBalances } from '../src';

describe('the cash book', () => {
  const movements = [
    { date: '2026-03-01', inTotal: 20, outTotal: 0 },
    { date: '2026-03-05', inTotal: 10, outTotal: 70 },
  ];

  it('opens each day with the exact closing balance of the day before', () => {
    expect(buildCashBookDays(0.1, movements)).toMatchObject([
      { date: '2026-03-01', openingBalance: 0.1, inAmount: 0.2, outAmount: 0, closingBalance: 0.3 },
      { date: '2026-03-05', openingBalance: 0.3, inAmount: 0.1, outAmount: 0.7, closingBalance: -0.3 },
    ]);
  });

  it('adds up the turnover of several days', () => {
    expect(calculateTurnover(movements)).toEqual({ inAmount: 0.3, outAmount: 0.7, netAmount: -0.4 });
  });

  it('subtracts an overdrawn account from the total balance', () => {
    expect(sumBalances([{ balance: 0.3 }, { balance: -0.1 }])).toBe(0.2);
  });
});
