import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays, calculateDebtAge, sumMoney } from '../src';
import { assertProperty } from './outcomes';

const TODAY = '2026-04-15';

const buildCharge = (dayCount, amount) => ({ date: addDays(TODAY, -dayCount), value: amount * 100 });

describe('calculateDebtAge', () => {
  it.each([
    [0, 'upTo30Days'],
    [30, 'upTo30Days'],
    [31, 'upTo60Days'],
    [60, 'upTo60Days'],
    [61, 'over60Days'],
  ])('puts a charge of %i days ago into %s', (dayCount, bucket) => {
    expect(calculateDebtAge(500, [buildCharge(dayCount, 500)], TODAY).amounts[bucket]).toBe(500);
  });

  it('lets payments settle the oldest charges first', () => {
    const charges = [buildCharge(90, 1000), buildCharge(5, 200), buildCharge(45, 400)];

    expect(calculateDebtAge(350, charges, TODAY)).toEqual({
      amounts: { upTo30Days: 200, upTo60Days: 150, over60Days: 0 },
      oldestUnpaidDate: '2026-03-01',
    });
  });

  it('does not count a charge that is settled exactly as unpaid', () => {
    const charges = [buildCharge(45, 400), buildCharge(5, 200)];

    expect(calculateDebtAge(200, charges, TODAY).oldestUnpaidDate).toBe('2026-04-10');
  });

  it('counts an unpaid opening debt as the oldest', () => {
    expect(calculateDebtAge(500, [buildCharge(5, 200)], TODAY)).toEqual({
      amounts: { upTo30Days: 200, upTo60Days: 0, over60Days: 300 },
      oldestUnpaidDate: null,
    });
  });

  it.each([0, -500])('returns null for a debt of %i', (debt) => {
    expect(calculateDebtAge(debt, [buildCharge(5, 200)], TODAY)).toBeNull();
  });

  it('splits any debt without losing a hundredth', () => {
    const hundredths = fc.integer({ min: 1, max: 1e9 });
    const date = fc.nat(120).map((dayCount) => addDays(TODAY, -dayCount));

    assertProperty(hundredths, fc.array(fc.record({ date, value: hundredths })), (debtValue, charges) => {
      const { amounts } = calculateDebtAge(debtValue / 100, charges, TODAY);

      expect(sumMoney(Object.values(amounts))).toBe(debtValue / 100);
    });
  });
});
