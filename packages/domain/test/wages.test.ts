import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  calculateMonthlyWages,
  calculateWageTotals,
  findFirstChangedDate,
  listDates,
  updateWorkerRecord,
} from '../src';
import { buildWorker, buildWriteContext, createTestId } from './builders';
import { assertProperty, captureIssues } from './outcomes';
import { buildSampleEntry, sand, workerId } from './sampleEntries';

const buildPaidWorker = (payBasis, rate) => buildWorker({ id: workerId, payBasis, rate });
const editWorker = (worker, changes) => updateWorkerRecord(worker, changes, buildWriteContext());
const createWorkerIds = (workerCount) => [workerId, ...Array.from({ length: workerCount - 1 }, createTestId)];

function buildAttendance(fromDate, toDate, division = 'quarry') {
  return listDates({ fromDate, toDate }).map((date) => buildSampleEntry('attendance', { date, division }));
}

function calculateEarnings(worker, entries, month = '2026-03', currency = 'UZS') {
  return calculateMonthlyWages(worker, entries, month, currency).earnedAmount;
}

function calculateEarningsByDivision(worker, entries) {
  const totals = calculateWageTotals(worker, entries, '2026-03', 'UZS');
  return Object.fromEntries(totals.map(({ division, total }) => [division, total / 100]));
}

const dailyWorker = buildPaidWorker('daily', 100_000);

describe('the daily basis', () => {
  it.each(['extraction', 'blasting', 'loading', 'production', 'sale', 'attendance'])(
    'counts %s as a day worked',
    (kind) => {
      expect(calculateEarnings(dailyWorker, [buildSampleEntry(kind)])).toBe(100_000);
    },
  );

  it.each([
    ['a wage payment', buildSampleEntry('wage_paid')],
    ['a deleted entry', { ...buildSampleEntry('loading'), deleted: true }],
    ['another month', buildSampleEntry('loading', { date: '2026-04-01' })],
    ['the work of others', buildSampleEntry('loading', { workerIds: [createTestId()] })],
  ])('does not count %s', (_title, entry) => {
    expect(calculateEarnings(dailyWorker, [entry])).toBe(0);
  });

  it('pays a day with two entries once', () => {
    expect(calculateEarnings(dailyWorker, [buildSampleEntry('loading'), buildSampleEntry('blasting')])).toBe(
      100_000,
    );
  });

  it('does not divide a day among workers', () => {
    expect(
      calculateEarnings(dailyWorker, [buildSampleEntry('loading', { workerIds: createWorkerIds(4) })]),
    ).toBe(100_000);
  });
});

describe('a day worked in two divisions', () => {
  const laterEntry = { ...buildSampleEntry('extraction'), version: 1, createdAt: '2026-03-10T09:00:00.000Z' };
  const earlierEntry = {
    ...buildSampleEntry('production'),
    version: 2,
    createdAt: '2026-03-10T08:00:00.000Z',
  };

  it('belongs to the entry created first', () => {
    expect(calculateEarningsByDivision(dailyWorker, [laterEntry, earlierEntry])).toEqual({
      quarry: 0,
      crusher: 100_000,
      enterprise: 0,
    });
  });

  it('belongs to a synced entry before a pending one', () => {
    expect(calculateEarningsByDivision(dailyWorker, [{ ...earlierEntry, version: 0 }, laterEntry])).toEqual({
      quarry: 100_000,
      crusher: 0,
      enterprise: 0,
    });
  });
});

describe('the monthly basis', () => {
  const worker = buildPaidWorker('monthly', 3_000_000);

  it.each([
    ['2026-03', 31, 3_000_000],
    ['2026-03', 10, 967_742],
    ['2026-02', 14, 1_500_000],
    ['2024-02', 14, 1_448_276],
  ])('pays in %s for %d days %d', (month, dayCount, expected) => {
    expect(calculateEarnings(worker, buildAttendance(`${month}-01`, `${month}-${dayCount}`), month)).toBe(
      expected,
    );
  });
});

describe('the trip and tonne bases', () => {
  it('divides trips among everyone listed', () => {
    const entry = buildSampleEntry('loading', { trips: 5, workerIds: createWorkerIds(3) });

    expect(calculateEarnings(buildPaidWorker('trip', 30_000), [entry])).toBe(50_000);
  });

  it('pays for every entry of a day', () => {
    const entries = [buildSampleEntry('loading', { trips: 2 }), buildSampleEntry('sale', { trips: 1 })];

    expect(calculateEarnings(buildPaidWorker('trip', 30_000), entries)).toBe(90_000);
  });

  it.each([
    ['half of 20 t', 'production', { qty: 20, unit: 't', workerIds: createWorkerIds(2) }, 50_000],
    ['typed tonnes', 'production', { tonnes: 9.8 }, 49_000],
    ['the tonnes of 50 m³', 'extraction', { productId: sand.id, qty: 50 }, 400_000],
  ])('pays for %s', (_title, kind, fields, expected) => {
    expect(calculateEarnings(buildPaidWorker('tonne', 5_000), [buildSampleEntry(kind, fields)])).toBe(
      expected,
    );
  });

  it.each(['trip', 'tonne'])('pays nothing per %s for attendance', (payBasis) => {
    expect(calculateEarnings(buildPaidWorker(payBasis, 5_000), [buildSampleEntry('attendance')])).toBe(0);
  });
});

describe('rounding', () => {
  const worker = buildPaidWorker('tonne', 100);
  const buildSharedTonne = (kind, date = '2026-03-10') =>
    buildSampleEntry(kind, { date, qty: 1, unit: 't', workerIds: createWorkerIds(3) });

  it('rounds the month and not each entry', () => {
    expect(calculateEarnings(worker, [buildSharedTonne('extraction'), buildSharedTonne('extraction')])).toBe(
      67,
    );
  });

  it('rounds each division separately', () => {
    expect(calculateEarnings(worker, [buildSharedTonne('extraction'), buildSharedTonne('production')])).toBe(
      66,
    );
  });

  it('rounds other currencies to 0.01', () => {
    expect(calculateEarnings(worker, [buildSharedTonne('extraction')], '2026-03', 'USD')).toBe(33.33);
  });

  it('rounds once across a rate change', () => {
    const editedWorker = editWorker(worker, { rate: 103, effectiveFrom: '2026-03-16' });
    const entries = [buildSharedTonne('extraction'), buildSharedTonne('extraction', '2026-03-20')];

    expect(calculateEarnings(editedWorker, entries)).toBe(68);
  });

  it('agrees with BigInt arithmetic for any shares', () => {
    const extraction = buildSampleEntry('extraction');
    const shares = fc.array(fc.tuple(fc.bigInt(1n, 10n ** 7n), fc.bigInt(1n, 7n)));

    assertProperty(shares, fc.bigInt(1n, 10n ** 6n), (rows, rate) => {
      const entries = rows.map(([thousandths, workerCount]) => ({
        ...extraction,
        id: createTestId(),
        tonnes: Number(`${thousandths}e-3`),
        workerIds: createWorkerIds(Number(workerCount)),
      }));
      // 420 is divisible by every worker count from 1 to 7.
      const numerator = rows.reduce(
        (sum, [thousandths, workerCount]) => sum + (rate * thousandths * 420n) / workerCount,
        0n,
      );

      expect(calculateEarnings(buildPaidWorker('tonne', Number(rate)), entries)).toBe(
        Number((numerator + 210_000n) / 420_000n),
      );
    });
  });
});

describe('a change of pay terms', () => {
  const firstTerms = { effectiveFrom: null, payBasis: 'daily', rate: 100_000 };
  const editedWorker = editWorker(dailyWorker, { rate: 120_000, effectiveFrom: '2026-03-16' });

  it('leaves earlier months unchanged', () => {
    const worker = editWorker(dailyWorker, { rate: 120_000, effectiveFrom: '2026-04-01' });

    expect(calculateEarnings(worker, buildAttendance('2026-03-01', '2026-03-10'))).toBe(1_000_000);
  });

  it('starts a new wage line on its effective date', () => {
    const { lines } = calculateMonthlyWages(
      editedWorker,
      buildAttendance('2026-03-14', '2026-03-16'),
      '2026-03',
      'UZS',
    );

    expect(lines).toMatchObject([
      { rate: 100_000, quantity: 2, amount: 200_000 },
      { rate: 120_000, quantity: 1, amount: 120_000 },
    ]);
  });

  it('can switch the basis within a month', () => {
    const worker = editWorker(dailyWorker, { payBasis: 'tonne', rate: 5_000, effectiveFrom: '2026-03-16' });
    const entries = ['2026-03-15', '2026-03-16'].map((date) => buildSampleEntry('extraction', { date }));

    expect(calculateEarnings(worker, entries)).toBe(150_000);
  });

  it.each([undefined, null, ''])('starts today when effectiveFrom is %j', (effectiveFrom) => {
    expect(editWorker(dailyWorker, { rate: 120_000, effectiveFrom }).rateHistory).toEqual([
      firstTerms,
      { effectiveFrom: '2026-04-15', payBasis: 'daily', rate: 120_000 },
    ]);
  });

  it.each(['2026-03-01', '2026-03-16'])('replaces every term from %s on', (effectiveFrom) => {
    expect(editWorker(editedWorker, { rate: 130_000, effectiveFrom }).rateHistory).toEqual([
      firstTerms,
      { effectiveFrom, payBasis: 'daily', rate: 130_000 },
    ]);
  });

  it('adds no terms for an unchanged rate', () => {
    expect(editWorker(dailyWorker, { name: 'Anvar', rate: '100 000' }).rateHistory).toEqual([firstTerms]);
  });

  it('cannot start in the future', () => {
    expect(captureIssues(() => editWorker(dailyWorker, { rate: 1, effectiveFrom: '2026-04-16' }))).toEqual({
      effectiveFrom: 'date_in_future',
    });
  });

  it('affects wages from its effective date', () => {
    expect(findFirstChangedDate(dailyWorker.rateHistory, editedWorker.rateHistory)).toBe('2026-03-16');
  });

  it('affects no wages when the history is the same', () => {
    expect(findFirstChangedDate(editedWorker.rateHistory, editedWorker.rateHistory)).toBeNull();
  });
});
