import { describe, expect, it } from 'vitest';

import { buildDivisionReport, getReportStatus, hasReportFigures } from '../src';

const buildTotal = (division, ledger, subjectId, total) => ({
  month: '2026-03',
  division,
  ledger,
  subjectId,
  total,
});

const input = {
  month: '2026-03',
  business: { currency: 'UZS', divisions: ['quarry', 'crusher', 'enterprise'] },
  monthlyTotals: [
    buildTotal('quarry', 'income', 'gravel', 900_00),
    buildTotal('quarry', 'expense', 'fuel', 200_00),
    buildTotal('crusher', 'income', 'gravel', 50_00),
    buildTotal('crusher', 'expense', 'fuel', 50_00),
  ],
  earlierAccountTotal: 0,
  divisionsWithEntries: [],
  accounts: [],
  products: [{ id: 'gravel', name: 'Gravel' }],
};

describe('buildDivisionReport', () => {
  it('leaves out the figures of other divisions', () => {
    expect(buildDivisionReport(input, 'quarry')).toMatchObject({
      totals: { income: 900, expenses: 200, profit: 700 },
      salesByProduct: [{ name: 'Gravel', amount: 900 }],
      expensesByCategory: [{ category: 'fuel', amount: 200 }],
    });
  });

  it('has no cash flow', () => {
    expect(buildDivisionReport(input, 'quarry')).not.toHaveProperty('cashFlow');
  });
});

describe('hasReportFigures', () => {
  it('is true for a month that broke even', () => {
    expect(hasReportFigures(buildDivisionReport(input, 'crusher'))).toBe(true);
  });

  it('is false for a month without totals', () => {
    expect(hasReportFigures(buildDivisionReport(input, 'enterprise'))).toBe(false);
  });
});

describe('getReportStatus', () => {
  it.each([
    ['open', 'checked', 'open'],
    ['checked', 'checked', 'checked'],
    ['closed', 'checked', 'partly_closed'],
    ['closed', 'closed', 'closed'],
  ])('combines %s and %s into %s', (quarryStatus, crusherStatus, expected) => {
    const periods = [
      { id: 'quarry_2026-03', status: quarryStatus },
      { id: 'crusher_2026-03', status: crusherStatus },
    ];

    expect(getReportStatus(periods, '2026-03', ['quarry', 'crusher'])).toBe(expected);
  });

  it('treats a month without a period record as open', () => {
    expect(getReportStatus([{ id: 'quarry_2026-02', status: 'closed' }], '2026-03', ['quarry'])).toBe('open');
  });
});
