import { describe, expect } from 'vitest';

import { buildError, getLogItems } from '../support/apiClient';
import { it } from '../support/fixtures';
import { raceRequests } from '../support/raceRequests';

const CLOSE_PATH = '/periods/quarry_2026-03/close';
const REOPEN_PATH = '/periods/quarry_2026-03/reopen';
const PERIOD_CLOSED = buildError(409, 'period_closed');

/** Creates the entries, closes the quarry's March and returns them. */
async function createAndClose(owner, ...inputs) {
  const entries = [];
  for (const input of inputs) entries.push(await owner.create('/entries', input));
  await owner.execute(CLOSE_PATH);
  return entries;
}

describe('Close', () => {
  it('records who closed the period, and when', async ({ server, owner }) => {
    server.clock.setTime('2026-04-15T08:00:00Z');

    expect(await owner.execute(CLOSE_PATH)).toMatchObject({
      status: 'closed',
      closedBy: owner.member.uid,
      closedAt: '2026-04-15T08:00:00.000000Z',
    });
  });

  it('changes nothing the second time', async ({ owner }) => {
    const period = await owner.execute(CLOSE_PATH);

    expect(await owner.execute(CLOSE_PATH)).toEqual(period);
  });

  it('is not undone by a later check', async ({ owner }) => {
    await owner.execute(CLOSE_PATH);

    expect((await owner.execute('/periods/quarry_2026-03/check')).period.status).toBe('closed');
  });

  it('refuses a future month', async ({ owner }) => {
    expect(await owner.post('/periods/quarry_2026-05/close')).toMatchObject(
      buildError(400, 'validation_failed'),
    );
  });
});

describe('a closed period refuses', () => {
  it('a new entry', async ({ owner, books }) => {
    await createAndClose(owner);

    expect(await owner.post('/entries', books.buildExpense())).toMatchObject(PERIOD_CLOSED);
  });

  it('an edit', async ({ owner, books }) => {
    const [{ id }] = await createAndClose(owner, books.buildExpense());

    expect(await owner.patch(`/entries/${id}`, { note: 'Edited' })).toMatchObject(PERIOD_CLOSED);
  });

  it('a delete', async ({ owner, books }) => {
    const [{ id }] = await createAndClose(owner, books.buildExpense());

    expect(await owner.delete(`/entries/${id}`)).toMatchObject(PERIOD_CLOSED);
  });

  it('moving an entry out of it', async ({ owner, books }) => {
    const [{ id }] = await createAndClose(owner, books.buildExpense());

    expect(await owner.patch(`/entries/${id}`, { date: '2026-04-01' })).toMatchObject(PERIOD_CLOSED);
  });

  it('moving an entry into it', async ({ owner, books }) => {
    const [{ id }] = await createAndClose(owner, books.buildExpense({ date: '2026-04-01' }));

    expect(await owner.patch(`/entries/${id}`, { date: '2026-03-31' })).toMatchObject(PERIOD_CLOSED);
  });

  it.for([{ rate: 120_000 }, { payBasis: 'monthly' }])(
    'pay terms %o that are back-dated to before it',
    async (terms, { owner, books }) => {
      await createAndClose(owner, books.buildAttendance());

      expect(
        await owner.patch(`/workers/${books.worker.id}`, { ...terms, effectiveFrom: '2026-01-01' }),
      ).toMatchObject(PERIOD_CLOSED);
    },
  );

  it('a delete in an open division that would move a worked day into it', async ({ owner, books }) => {
    const [crusherDay] = await createAndClose(
      owner,
      books.buildAttendance({ division: 'crusher' }),
      books.buildAttendance(),
    );

    expect(await owner.delete(`/entries/${crusherDay.id}`)).toMatchObject(PERIOD_CLOSED);
  });

  it('an edit in an open division that would take a worked day from it', async ({ owner, books }) => {
    const [crusherDay] = await createAndClose(
      owner,
      books.buildAttendance({ division: 'crusher', date: '2026-04-01' }),
      books.buildAttendance({ date: '2026-03-10' }),
    );

    expect(await owner.patch(`/entries/${crusherDay.id}`, { date: '2026-03-10' })).toMatchObject(
      PERIOD_CLOSED,
    );
  });

  it.for([
    ['openingBalance', '/accounts', 'cash'],
    ['openingDebt', '/customers', 'customer'],
    ['openingUnpaid', '/workers', 'worker'],
  ])('a new %s of a record with an entry in it', async ([field, path, recordName], { owner, books }) => {
    await createAndClose(owner, books.buildPayment(), books.buildAttendance());

    expect(await owner.patch(`${path}/${books[recordName].id}`, { [field]: 5 })).toMatchObject(
      buildError(409, 'period_closed', field),
    );
  });
});

describe('a closed period allows', () => {
  it('work in another division on a day that it already paid', async ({ owner, books }) => {
    await createAndClose(owner, books.buildAttendance());

    expect((await owner.post('/entries', books.buildAttendance({ division: 'crusher' }))).status).toBe(201);
  });

  it('a rate change from a date after its last worked day', async ({ owner, books }) => {
    await createAndClose(owner, books.buildAttendance({ date: '2026-03-10' }));

    expect(
      (await owner.patch(`/workers/${books.worker.id}`, { rate: 120_000, effectiveFrom: '2026-03-11' }))
        .status,
    ).toBe(200);
  });

  it('a new opening figure of a record whose entries are all in open periods', async ({ owner, books }) => {
    await createAndClose(
      owner,
      books.buildExpense({ date: '2026-04-01' }),
      books.buildExpense({ division: 'crusher' }),
    );

    expect((await owner.patch(`/accounts/${books.cash.id}`, { openingBalance: 5 })).status).toBe(200);
  });
});

describe('a write that races with Close', () => {
  it('is refused if Close is first', async ({ database, owner, books }) => {
    const responses = await raceRequests(
      database,
      owner,
      () => owner.post(CLOSE_PATH),
      () => owner.post('/entries', books.buildExpense()),
    );

    expect(responses).toMatchObject([{ status: 200 }, PERIOD_CLOSED]);
  });

  it('is refused if it is a back-dated rate and Close is first', async ({ database, owner, books }) => {
    await owner.create('/entries', books.buildAttendance());

    const responses = await raceRequests(
      database,
      owner,
      () => owner.post(CLOSE_PATH),
      () => owner.patch(`/workers/${books.worker.id}`, { rate: 120_000, effectiveFrom: '2026-03-01' }),
    );

    expect(responses).toMatchObject([{ status: 200 }, PERIOD_CLOSED]);
  });

  it('is seen by the check if it is first', async ({ database, owner, books }) => {
    const saleWithoutStock = books.buildSale();

    const responses = await raceRequests(
      database,
      owner,
      () => owner.post('/entries', saleWithoutStock),
      () => owner.post(CLOSE_PATH),
    );

    expect(responses).toMatchObject([{ status: 201 }, buildError(409, 'period_check_failed')]);
  });
});

describe('Reopen', () => {
  it('lets a refused entry be retried', async ({ owner, books }) => {
    const input = books.buildExpense();
    await owner.execute(CLOSE_PATH);
    await owner.post('/entries', input);

    await owner.post(REOPEN_PATH);

    expect((await owner.post('/entries', input)).status).toBe(201);
  });

  it('is logged with its reason', async ({ owner }) => {
    await owner.execute(CLOSE_PATH);

    await owner.execute(REOPEN_PATH, { reason: 'A late invoice' });

    const [lastItem] = await getLogItems(owner, { entityId: 'quarry_2026-03' });
    expect(lastItem).toMatchObject({
      before: { status: 'closed' },
      after: { status: 'open', closedBy: null },
      reason: 'A late invoice',
    });
  });
});
