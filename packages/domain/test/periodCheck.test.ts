import { describe, expect, it } from 'vitest';

import { checkPeriodData, listApprovableEntryIds } from '../src';
import { buildOwner, buildStaff, buildWorker } from './builders';
import { buildSampleEntry, gravel, products, sand } from './sampleEntries';

const owner = buildOwner({ pendingPeriodIds: [] });
const sale = buildSampleEntry('sale');

function checkPeriod(overrides) {
  return checkPeriodData({
    division: 'quarry',
    month: '2026-03',
    timeZone: 'Asia/Tashkent',
    callerUid: owner.uid,
    pendingEntryIds: [],
    entries: [],
    products,
    monthEndStocks: [],
    members: [owner],
    workers: [],
    workedWorkerIds: new Set(),
    earlierOpenMonths: [],
    ...overrides,
  });
}

function buildForeman(overrides) {
  return buildStaff({ quarry: { create: true } }, { pendingPeriodIds: [], ...overrides });
}

describe('problems', () => {
  it('finds nothing in valid entries', () => {
    expect(
      checkPeriod({ entries: [sale, buildSampleEntry('extraction'), buildSampleEntry('adjustment')] }),
    ).toEqual({ problems: [], warnings: [] });
  });

  it.each(['extraction', 'blasting', 'loading', 'sale'])('lists %s without a worker', (kind) => {
    const entry = { ...buildSampleEntry(kind), workerIds: [] };

    expect(checkPeriod({ entries: [entry] }).problems).toEqual([
      { code: 'missing_worker', entity: 'entry', entityId: entry.id },
    ]);
  });

  it('accepts a crusher sale without a worker', () => {
    expect(checkPeriod({ division: 'crusher', entries: [{ ...sale, workerIds: [] }] }).problems).toEqual([]);
  });

  it('lists a sale outside the current limits', () => {
    expect(checkPeriod({ entries: [sale], products: [{ ...gravel, minPrice: 55_000 }] }).problems).toEqual([
      { code: 'price_limit', entity: 'entry', entityId: sale.id },
    ]);
  });

  it('accepts an overridden price', () => {
    expect(checkPeriod({ entries: [{ ...sale, price: 1, priceOverride: true }] }).problems).toEqual([]);
  });

  it('lists only the stock that ends the month below zero', () => {
    const monthEndStocks = [
      { productId: gravel.id, total: -1 },
      { productId: sand.id, total: 0 },
    ];

    expect(checkPeriod({ monthEndStocks }).problems).toEqual([
      { code: 'negative_stock', entity: 'product', entityId: gravel.id },
    ]);
  });

  it('lists a pending entry of the caller once', () => {
    const members = [{ ...owner, pendingPeriodIds: ['quarry_2026-03'] }];

    expect(checkPeriod({ members, pendingEntryIds: [sale.id] }).problems).toEqual([
      { code: 'pending_entry', entity: 'entry', entityId: sale.id },
    ]);
  });

  it('lists a member whose phone reported pending entries', () => {
    const member = buildForeman({ pendingPeriodIds: ['quarry_2026-03'] });

    expect(checkPeriod({ members: [member] }).problems).toEqual([
      { code: 'pending_entry', entity: 'member', entityId: member.uid },
    ]);
  });

  it.each([
    ['in other periods', { pendingPeriodIds: ['quarry_2026-04', 'crusher_2026-03'] }],
    ['of a disabled member', { pendingPeriodIds: ['quarry_2026-03'], active: false }],
  ])('ignores pending entries %s', (_title, fields) => {
    expect(checkPeriod({ members: [buildForeman(fields)] }).problems).toEqual([]);
  });
});

describe('warnings', () => {
  const monthlyWorker = buildWorker({ payBasis: 'monthly', divisionId: 'quarry' });

  it.each([null, '2026-03-31T18:59:59.000Z'])('lists a member whose last sync is %s', (lastSyncedAt) => {
    const member = buildForeman({ lastSyncedAt });

    expect(checkPeriod({ members: [member] }).warnings).toEqual([
      { code: 'member_not_synced', entity: 'member', entityId: member.uid },
    ]);
  });

  it('ends the month in the time zone of the business', () => {
    expect(
      checkPeriod({ members: [buildForeman({ lastSyncedAt: '2026-03-31T19:00:00.000Z' })] }).warnings,
    ).toEqual([]);
  });

  it('ignores a member who cannot write in the division', () => {
    const member = buildStaff(
      { quarry: { export: true }, crusher: { create: true } },
      { pendingPeriodIds: [] },
    );

    expect(checkPeriod({ members: [member] }).warnings).toEqual([]);
  });

  it('lists a monthly worker without days', () => {
    expect(checkPeriod({ workers: [monthlyWorker] }).warnings).toEqual([
      { code: 'worker_without_days', entity: 'worker', entityId: monthlyWorker.id },
    ]);
  });

  it('ignores a monthly worker who has days', () => {
    expect(
      checkPeriod({ workers: [monthlyWorker], workedWorkerIds: new Set([monthlyWorker.id]) }).warnings,
    ).toEqual([]);
  });

  it.each([{ active: false }, { divisionId: 'crusher' }, { payBasis: 'daily' }])(
    'ignores a worker with %j',
    (fields) => {
      expect(checkPeriod({ workers: [buildWorker({ ...monthlyWorker, ...fields })] }).warnings).toEqual([]);
    },
  );

  it('lists an earlier open month', () => {
    expect(checkPeriod({ earlierOpenMonths: ['2026-02'] }).warnings).toEqual([
      { code: 'earlier_period_open', entity: 'period', entityId: 'quarry_2026-02' },
    ]);
  });
});

describe('listApprovableEntryIds', () => {
  it.each(['missing_worker', 'pending_entry'])('leaves out a sale that also has the problem %s', (code) => {
    const problems = [
      { code: 'price_limit', entity: 'entry', entityId: 'first' },
      { code: 'price_limit', entity: 'entry', entityId: 'second' },
      { code, entity: 'entry', entityId: 'second' },
    ];

    expect(listApprovableEntryIds(problems)).toEqual(['first']);
  });
});
