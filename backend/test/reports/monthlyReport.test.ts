import { describe, expect } from 'vitest';

import { it } from '../support/fixtures';

describe('GET /reports/:month', () => {
  it('counts the first and the last day in their own month', async ({ owner, books }) => {
    for (const [date, amount] of [
      ['2026-03-01', 100],
      ['2026-03-31', 200],
      ['2026-04-01', 400],
    ]) {
      await owner.create('/entries', books.buildExpense({ date, amount }));
    }

    const { trend } = await owner.read('/reports/2026-04');

    expect(trend.slice(-2)).toMatchObject([
      { month: '2026-03', costs: 300 },
      { month: '2026-04', costs: 400 },
    ]);
  });

  it('follows an entry that moves to another month', async ({ owner, books }) => {
    const { id } = await owner.create('/entries', books.buildSale({ date: '2026-03-31' }));

    await owner.update(`/entries/${id}`, { date: '2026-04-01' });

    expect((await owner.read('/reports/2026-04')).trend.slice(-2)).toEqual([
      { month: '2026-03', income: 0, costs: 0 },
      { month: '2026-04', income: 500_000, costs: 100_000 },
    ]);
  });

  it.for([
    ['2026-02', ['crusher']],
    ['2026-03', ['quarry', 'crusher']],
    ['2026-04', ['crusher']],
  ])(
    'lists a disabled division only in a month with its entries: %s',
    async ([month, expectedDivisions], { owner, books }) => {
      await owner.create('/entries', books.buildExpense({ date: '2026-03-31' }));
      await owner.update('/business', { divisions: ['crusher'] });

      const { divisions } = await owner.read(`/reports/${month}`);

      expect(divisions.map(({ division }) => division)).toEqual(expectedDivisions);
    },
  );
});
