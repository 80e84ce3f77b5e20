import { describe, expect, it } from 'vitest';

import { assertLoanNotOverpaid, calculateAccruedInterest } from '../src';
import { buildLoan } from './builders';
import { captureRuleError } from './outcomes';

describe('repayments', () => {
  it('may equal the principal', () => {
    expect(captureRuleError(() => assertLoanNotOverpaid(1_000, -100_000, 'amount'))).toBeNull();
  });

  it('may not exceed the principal', () => {
    expect(captureRuleError(() => assertLoanNotOverpaid(1_000, -100_001, 'amount'))).toMatchObject({
      code: 'limit_exceeded',
      field: 'amount',
    });
  });
});

describe('accrued interest', () => {
  const loan = buildLoan({ principal: 10_000_000, ratePct: 24, startDate: '2026-03-01' });

  it.each([
    ['2026-02-01', 0],
    ['2026-03-01', 0],
    ['2026-03-31', 197_260],
    ['2027-03-01', 2_400_000],
  ])('is by %s %d', (toDate, expected) => {
    expect(calculateAccruedInterest(loan, [], toDate, 'UZS')).toBe(expected);
  });

  it.each([
    ['2026-03-11', 170_959],
    ['2026-02-01', 157_808],
    ['2026-04-10', 197_260],
  ])('is by 31 March, with 2,000,000 repaid on %s, %d', (date, expected) => {
    expect(calculateAccruedInterest(loan, [{ date, value: -200_000_000 }], '2026-03-31', 'UZS')).toBe(
      expected,
    );
  });

  it('is rounded to 0.01 in other currencies', () => {
    expect(calculateAccruedInterest(loan, [], '2026-03-31', 'USD')).toBe(197_260.27);
  });
});
