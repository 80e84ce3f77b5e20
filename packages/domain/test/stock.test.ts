import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getLowestStock, listDates, sumIntegers } from '../src';
import { assertProperty } from './outcomes';

describe('getLowestStock', () => {
  it('returns the current stock when nothing moved after the sale', () => {
    expect(getLowestStock(5_000, [])).toBe(5_000);
  });

  it('finds a later shortage that a back-dated sale causes', () => {
    // +10 t on the 1st and the sale of 5 t on the 5th precede these movements.
    const laterMovements = [
      { date: '2026-03-10', value: -8_000 },
      { date: '2026-03-20', value: 20_000 },
    ];

    expect(getLowestStock(17_000, laterMovements)).toBe(-3_000);
  });

  it('ignores a shortage within a day', () => {
    const laterMovements = [
      { date: '2026-03-10', value: -8_000 },
      { date: '2026-03-10', value: 8_000 },
    ];

    expect(getLowestStock(0, laterMovements)).toBe(0);
  });

  it('equals the lowest stock found by summing forwards', () => {
    const [saleDate, ...laterDates] = listDates({ fromDate: '2026-03-05', toDate: '2026-03-12' });
    const movement = fc.record({ date: fc.constantFrom(...laterDates), value: fc.integer() });

    assertProperty(fc.integer(), fc.array(movement), (stockAfterSale, movements) => {
      const stocks = [saleDate, ...laterDates].map(
        (toDate) =>
          stockAfterSale +
          sumIntegers(movements.filter(({ date }) => date <= toDate).map(({ value }) => value)),
      );

      expect(getLowestStock(stocks.at(-1), movements)).toBe(Math.min(...stocks));
    });
  });
});
