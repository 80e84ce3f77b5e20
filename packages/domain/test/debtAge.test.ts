import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculateDebtAge, sumMoney } from '../src';
import { assertProperty } from './outcomes';

const CHARGES = { last30DaysTotal: 20_000, last60DaysTotal: 60_000, oldestUnpaidDate: null };

describe('calculateDebtAge', () => {
  it('lets payments settle the oldest charges first', () => {
    expect(calculateDebtAge(350, CHARGES).amounts).toEqual({
      upTo30Days: 200,
      upTo60Days: 150,
      over60Days: 0,
    });
  });

  it('counts the debt beyond the charges of 60 days as the oldest', () => {
    expect(calculateDebtAge(900, CHARGES).amounts).toEqual({
      upTo30Days: 200,
      upTo60Days: 400,
      over60Days: 300,
    });
  });

  it.each([0, -500])('returns null for a debt of %i', (debt) => {
    expect(calculateDebtAge(debt, CHARGES)).toBeNull();
  });

  it('splits any debt without losing a hundredth', () => {
    const hundredths = fc.integer({ min: 1, max: 1e9 });

    assertProperty(hundredths, hundredths, hundredths, (debtTotal, last30DaysTotal, earlierTotal) => {
      const charges = { ...CHARGES, last30DaysTotal, last60DaysTotal: last30DaysTotal + earlierTotal };

      const { amounts } = calculateDebtAge(debtTotal / 100, charges);

      expect(sumMoney(Object.values(amounts))).toBe(debtTotal / 100);
    });
  });
});
