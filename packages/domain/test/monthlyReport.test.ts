import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildMonthlyReport, ENTRY_KINDS, getMonth, getPostings, sumIntegers } from '../src';
import { buildAccount, buildBusiness } from './builders';
import { assertProperty } from './outcomes';
import { buildSampleEntry, customerId, gravel, products, sand, workerId } from './sampleEntries';

function toMonthlyTotals(entries) {
  return entries
    .flatMap(getPostings)
    .map(({ date, value, ...key }) => ({ ...key, month: getMonth(date), total: value }));
}

function buildReport(entries, overrides = {}) {
  return buildMonthlyReport({
    month: '2026-03',
    business: buildBusiness(),
    monthlyTotals: toMonthlyTotals(entries),
    earlierAccountTotal: 0,
    divisionsWithEntries: [],
    accounts: [],
    products,
    ...overrides,
  });
}

describe('profit', () => {
  it('is 0, like every other total, in an empty month', () => {
    expect(buildReport([]).totals).toEqual({
      income: 0,
      expenses: 0,
      wages: 0,
      profit: 0,
      productionTonnes: 0,
      productionBags: 0,
    });
  });

  it('is income minus expenses minus wages earned', () => {
    const wages = {
      ledger: 'wage_earned',
      subjectId: workerId,
      division: 'quarry',
      month: '2026-03',
      total: 10_000_000,
    };
    const entries = [buildSampleEntry('sale'), buildSampleEntry('expense', { amount: 0.1 })];

    expect(buildReport([], { monthlyTotals: [...toMonthlyTotals(entries), wages] }).totals.profit).toBe(
      399_999.9,
    );
  });

  it.each([
    'transfer',
    'loan_in',
    'loan_repay',
    'wage_paid',
    'refund',
    'owner_contribution',
    'owner_withdrawal',
  ])('excludes %s', (kind) => {
    expect(buildReport([buildSampleEntry(kind)]).totals.profit).toBe(0);
  });

  it('includes other income but no customer payments', () => {
    const entries = [
      buildSampleEntry('payment_in', { amount: 70 }),
      buildSampleEntry('payment_in', { customerId }),
    ];

    expect(buildReport(entries)).toMatchObject({ otherIncome: 70, totals: { profit: 70 } });
  });
});

describe('months', () => {
  const expenses = [
    ['2026-03-01', 100],
    ['2026-03-31', 200],
    ['2026-04-01', 400],
  ].map(([date, amount]) => buildSampleEntry('expense', { date, amount }));

  it.each([
    ['2026-03', 300],
    ['2026-04', 400],
  ])('counts in %s expenses of %d', (month, expected) => {
    expect(buildReport(expenses, { month }).totals.expenses).toBe(expected);
  });

  it('ends the trend of six months with the reported one', () => {
    const { trend } = buildReport(expenses, { month: '2026-04' });

    expect(trend.map(({ month, costs }) => [month, costs])).toEqual([
      ['2025-11', 0],
      ['2025-12', 0],
      ['2026-01', 0],
      ['2026-02', 0],
      ['2026-03', 300],
      ['2026-04', 400],
    ]);
  });
});

describe('cash flow', () => {
  it('opens with the opening balances and earlier months', () => {
    const accounts = [
      buildAccount({ openingBalance: 500 }),
      buildAccount({ openingBalance: 20, active: false }),
    ];

    expect(buildReport([], { accounts, earlierAccountTotal: -10_000 }).cashFlow.opening).toBe(420);
  });

  it('excludes a deleted account', () => {
    const accounts = [{ ...buildAccount({ openingBalance: 500 }), deleted: true }];

    expect(buildReport([], { accounts }).cashFlow.opening).toBe(0);
  });

  it('excludes transfers and credit sales', () => {
    expect(buildReport([buildSampleEntry('transfer'), buildSampleEntry('sale')]).cashFlow).toEqual({
      opening: 0,
      in: 0,
      out: 0,
      closing: 0,
    });
  });

  it('closes at the sum of the account balances', () => {
    const sampleEntries = ENTRY_KINDS.map((kind) => buildSampleEntry(kind));
    const rows = fc.array(fc.tuple(fc.constantFrom(...sampleEntries), fc.integer({ min: 1, max: 1e14 })));

    assertProperty(rows, (entryRows) => {
      const entries = entryRows.map(([entry, hundredths]) => ({ ...entry, amount: hundredths / 100 }));
      const accountTotals = toMonthlyTotals(entries).filter(({ ledger }) => ledger === 'account');

      expect(buildReport(entries).cashFlow.closing).toBe(
        sumIntegers(accountTotals.map(({ total }) => total)) / 100,
      );
    });
  });
});

describe('breakdowns', () => {
  it('ranks the products sold by amount', () => {
    const entries = [buildSampleEntry('sale'), buildSampleEntry('sale', { productId: sand.id, qty: 20 })];

    expect(buildReport(entries).salesByProduct).toEqual([
      { productId: sand.id, name: 'Sand', tonnes: 32, amount: 1_000_000 },
      { productId: gravel.id, name: 'Gravel', tonnes: 10, amount: 500_000 },
    ]);
  });

  it('ranks the expense categories by amount', () => {
    const entries = [
      buildSampleEntry('expense', { expenseCategory: 'fuel', amount: 5 }),
      buildSampleEntry('expense'),
      buildSampleEntry('payment_in'),
    ];

    expect(buildReport(entries).expensesByCategory).toEqual([
      { category: 'other', amount: 1_000 },
      { category: 'fuel', amount: 5 },
    ]);
  });

  it('lists a disabled division only when it has entries', () => {
    const report = buildReport([], {
      business: buildBusiness({ divisions: ['crusher'] }),
      divisionsWithEntries: ['quarry'],
    });

    expect(report.divisions.map(({ division }) => division)).toEqual(['quarry', 'crusher']);
  });
});
