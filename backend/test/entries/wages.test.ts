import { listDates } from '@toshdaftar/domain';
import { describe, expect } from 'vitest';

import { getFigures } from '../support/apiClient';
import { it } from '../support/fixtures';

async function getWagesByDivision(owner, month) {
  const { divisions } = await owner.read(`/reports/${month}`);
  return Object.fromEntries(divisions.map(({ division, wages }) => [division, wages]));
}

describe('wages', () => {
  it('divide the tonnes among everyone listed', async ({ owner, books }) => {
    const loader = await owner.create('/workers', { name: 'Loader', payBasis: 'tonne', rate: 5_000 });

    await owner.create(
      '/entries',
      books.buildExtraction({ qty: 20, workerIds: [loader.id, books.worker.id] }),
    );

    expect((await getFigures(owner, '/workers', 'unpaidAmount')).Loader).toBe(50_000);
  });

  it('add up the entries of one day by the size of each crew', async ({ owner, books }) => {
    const loader = await owner.create('/workers', { name: 'Loader', payBasis: 'tonne', rate: 1_000 });
    const crew = [loader.id, books.worker.id];

    for (const workerIds of [crew, crew, [loader.id], [loader.id], crew]) {
      await owner.create('/entries', books.buildExtraction({ qty: 10.5, workerIds }));
    }

    expect((await getFigures(owner, '/workers', 'unpaidAmount')).Loader).toBe(36_750);
  });

  it('keep earlier entries when an id is sent in upper case', async ({ owner, books }) => {
    await owner.create('/entries', books.buildAttendance({ date: '2026-03-09' }));

    await owner.create('/entries', books.buildAttendance({ workerIds: [books.worker.id.toUpperCase()] }));

    expect((await getFigures(owner, '/workers', 'unpaidAmount')).Worker).toBe(200_000);
  });

  it('are unpaid by the opening figure plus earnings less payments', async ({ owner, books }) => {
    await owner.update(`/workers/${books.worker.id}`, { openingUnpaid: 5_000 });
    await owner.create('/entries', books.buildAttendance());

    await owner.create(
      '/entries',
      books.buildExpense({
        kind: 'wage_paid',
        division: 'enterprise',
        workerIds: [books.worker.id],
        amount: 30_000,
      }),
    );

    expect(await owner.read('/workers')).toMatchObject([
      { earnedAmount: 100_000, paidAmount: 30_000, unpaidAmount: 75_000 },
    ]);
  });

  it('move to the worker who replaces another on an entry', async ({ owner, books }) => {
    const { id } = await owner.create('/entries', books.buildAttendance());
    const cook = await owner.create('/workers', { name: 'Cook', payBasis: 'daily', rate: 80_000 });

    await owner.update(`/entries/${id}`, { workerIds: [cook.id] });

    expect(await getFigures(owner, '/workers', 'earnedAmount')).toEqual({ Cook: 80_000, Worker: 0 });
  });

  it('count a day in two divisions once, for the entry created first', async ({ owner, books }) => {
    await owner.create(
      '/entries',
      books.buildAttendance({ division: 'crusher', id: 'ffffffff-0000-4000-8000-000000000000' }),
    );
    await owner.create('/entries', books.buildAttendance({ division: 'quarry' }));

    expect(await getWagesByDivision(owner, '2026-03')).toEqual({
      quarry: 0,
      crusher: 100_000,
      enterprise: 0,
    });
  });

  it('move a shared day to the other division when the first entry is deleted', async ({ owner, books }) => {
    const first = await owner.create('/entries', books.buildAttendance({ division: 'crusher' }));
    await owner.create('/entries', books.buildAttendance({ division: 'quarry' }));

    await owner.remove(`/entries/${first.id}`);

    expect(await getWagesByDivision(owner, '2026-03')).toEqual({
      quarry: 100_000,
      crusher: 0,
      enterprise: 0,
    });
  });

  it('stay the same in March when the rate changes in April', async ({ owner, books }) => {
    for (const date of listDates({ fromDate: '2026-03-01', toDate: '2026-03-10' })) {
      await owner.create('/entries', books.buildAttendance({ date }));
    }

    await owner.update(`/workers/${books.worker.id}`, { rate: 120_000 });

    expect(await getFigures(owner, '/workers', 'earnedAmount')).toEqual({ Worker: 1_000_000 });
  });

  it('follow a back-dated rate from its date through every later month', async ({ owner, books }) => {
    for (const date of ['2026-02-10', '2026-02-20', '2026-03-10', '2026-04-10']) {
      await owner.create('/entries', books.buildAttendance({ date }));
    }

    await owner.update(`/workers/${books.worker.id}`, { rate: 120_000, effectiveFrom: '2026-02-15' });

    expect(await getFigures(owner, '/workers', 'earnedAmount')).toEqual({ Worker: 460_000 });
  });
});
