import { EXPECTED_FIGURES } from '@toshdaftar/domain/test/workedMonth';
import { describe, expect } from 'vitest';

import { addStaff, getFigures } from '../support/apiClient';
import { it as baseIt } from '../support/fixtures';
import { addBusiness } from '../support/testServer';
import { createWorkedMonth } from '../support/workedMonth';

const it = baseIt.extend({
  client: [
    async ({ sharedServer }, use) => {
      const owner = await addBusiness(sharedServer);
      await owner.update('/business', { telegramChatId: '42' });
      await createWorkedMonth(owner);
      await use(owner);
    },
    { scope: 'file' },
  ],
});

describe('the worked month', () => {
  it('gives the account balances', async ({ client }) => {
    expect(await getFigures(client, '/accounts', 'balance')).toEqual(EXPECTED_FIGURES.balances);
  });

  it('gives the outstanding principal', async ({ client }) => {
    expect(await client.read('/loans')).toMatchObject([
      { outstandingPrincipal: EXPECTED_FIGURES.outstandingPrincipal },
    ]);
  });

  it('gives the customer debts', async ({ client }) => {
    expect(await getFigures(client, '/customers', 'debt')).toEqual(EXPECTED_FIGURES.debts);
  });

  it('gives the same debts to a member who sees only the quarry', async ({ client }) => {
    const foreman = await addStaff(client, { quarry: { view: true } });

    expect(await getFigures(foreman, '/customers', 'debt')).toEqual(EXPECTED_FIGURES.debts);
  });

  it('gives the stock of each product', async ({ client }) => {
    expect(await getFigures(client, '/products', 'stock')).toEqual(EXPECTED_FIGURES.stocks);
  });

  it('gives the earnings of each worker', async ({ client }) => {
    expect(await getFigures(client, '/workers', 'earnedAmount')).toEqual(EXPECTED_FIGURES.earnedAmounts);
  });

  it('gives the monthly report', async ({ client }) => {
    expect(await client.read('/reports/2026-03')).toMatchObject(EXPECTED_FIGURES.report);
  });

  it("opens April with March's closing cash", async ({ client }) => {
    expect((await client.read('/reports/2026-04')).cashFlow).toEqual({
      opening: 33_652_740,
      in: 0,
      out: 0,
      closing: 33_652_740,
    });
  });

  it('gives the Telegram messages', async ({ client }) => {
    const results = await client.execute('/reports/2026-03/telegram', { language: 'en' });

    expect(results.map(({ line }) => line.replaceAll('\u00a0', ' ').split('\n'))).toEqual([
      ['Test Quarry', 'Monthly report: March 2026'],
      [
        'Quarry',
        'Income: 1 555 000 UZS',
        'Expenses: 1 200 000 UZS',
        'Wages: 1 036 667 UZS',
        'Profit: −681 667 UZS',
        'Production: 180 t',
      ],
      [
        'Crusher',
        'Income: 2 000 000 UZS',
        'Expenses: 0 UZS',
        'Wages: 69 000 UZS',
        'Profit: 1 931 000 UZS',
        'Production: 19.8 t',
        'Bags: 800',
      ],
      ['Enterprise', 'Income: 0 UZS', 'Expenses: 197 260 UZS', 'Wages: 100 000 UZS', 'Profit: −297 260 UZS'],
      [
        'Total',
        'Income: 3 555 000 UZS',
        'Expenses: 1 397 260 UZS',
        'Wages: 1 205 667 UZS',
        'Profit: 952 073 UZS',
        'Production: 199.8 t',
        'Bags: 800',
      ],
      [
        'Cash flow',
        'Opening: 25 000 000 UZS',
        'In: 13 550 000 UZS',
        'Out: 4 897 260 UZS',
        'Closing: 33 652 740 UZS',
      ],
      ['Sales by product', 'Microcalcite: 2 000 000 UZS (5 t)', 'Gravel: 1 555 000 UZS (31.1 t)'],
      ['Expenses by category', 'Other: 1 200 000 UZS', 'Interest: 197 260 UZS'],
    ]);
  });
});
