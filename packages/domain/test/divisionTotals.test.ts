import { describe, expect, it } from 'vitest';

import { OTHER_INCOME_SUBJECT, sumOutputAndSales } from '../src';

const buildTotal = (fields) => ({ subjectId: 'gravel', division: 'quarry', month: '2026-03', ...fields });

describe('sumOutputAndSales', () => {
  it('adds the tonnes of all products exactly', () => {
    const totals = [
      buildTotal({ ledger: 'produced_tonnes', total: 100 }),
      buildTotal({ ledger: 'produced_tonnes', subjectId: 'sand', total: 200 }),
    ];

    expect(sumOutputAndSales(totals, 'quarry').producedTonnes).toBe(0.3);
  });

  it('leaves out other divisions', () => {
    const totals = [buildTotal({ ledger: 'income', division: 'crusher', total: 500 })];

    expect(sumOutputAndSales(totals, 'quarry').salesAmount).toBe(0);
  });

  it('does not count other income as sales', () => {
    const totals = [
      buildTotal({ ledger: 'income', total: 500 }),
      buildTotal({ ledger: 'income', subjectId: OTHER_INCOME_SUBJECT, total: 900 }),
    ];

    expect(sumOutputAndSales(totals, 'quarry').salesAmount).toBe(5);
  });
});
