import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { buildError, getFigures, signIn } from '../support/apiClient';
import { it } from '../support/fixtures';

const PERIOD_PATH = '/periods/quarry_2026-03';
const checkPeriod = (owner, body?) => owner.execute(`${PERIOD_PATH}/check`, body);
const getStatus = async (owner) => (await owner.read('/sync')).periods[0].status;

/** Validation refuses such an entry, so it is inserted directly, without postings. */
async function insertEntryWithoutWorker(database, { businessId, uid }) {
  const [{ id }] = await database.query(
    `with business as (
       update businesses set last_version = last_version + 1 where id = $1 returning last_version
     )
     insert into entries (business_id, id, division, kind, date, created_by, created_at, updated_at, version)
     select $1, gen_random_uuid(), 'quarry', 'blasting', '2026-03-10', $2, now(), now(), last_version
     from business
     returning id`,
    [businessId, uid],
  );
  return id;
}

describe('a stored entry without a required worker', () => {
  it('is a problem that keeps the period open', async ({ database, owner }) => {
    const entityId = await insertEntryWithoutWorker(database, owner.member);

    expect(await checkPeriod(owner)).toMatchObject({
      period: { status: 'open' },
      problems: [{ code: 'missing_worker', entity: 'entry', entityId }],
    });
  });

  it('prevents closing', async ({ database, owner }) => {
    await insertEntryWithoutWorker(database, owner.member);

    expect(await owner.post(`${PERIOD_PATH}/close`)).toMatchObject(buildError(409, 'period_check_failed'));
  });

  it('is sent to phones', async ({ database, owner }) => {
    const id = await insertEntryWithoutWorker(database, owner.member);

    expect((await owner.read('/sync')).entries).toMatchObject([{ id, workerIds: [] }]);
  });

  it('passes the check and pays its worker once repaired', async ({ database, owner, books }) => {
    const id = await insertEntryWithoutWorker(database, owner.member);

    await owner.update(`/entries/${id}`, { workerIds: [books.worker.id] });

    expect((await checkPeriod(owner)).problems).toEqual([]);
    expect(await getFigures(owner, '/workers', 'earnedAmount')).toEqual({ Worker: 100_000 });
  });

  it('passes the check once deleted', async ({ database, owner }) => {
    await owner.remove(`/entries/${await insertEntryWithoutWorker(database, owner.member)}`);

    expect((await checkPeriod(owner)).problems).toEqual([]);
  });
});

describe('problems', () => {
  async function createSaleAboveLoweredLimit(owner, books) {
    await owner.create('/entries', books.buildExtraction());
    const sale = await owner.create('/entries', books.buildSale({ price: 50_000 }));
    await owner.update(`/products/${books.gravel.id}`, { maxPrice: 48_000 });
    return sale;
  }

  it('include a price outside the current limits', async ({ owner, books }) => {
    const sale = await createSaleAboveLoweredLimit(owner, books);

    expect((await checkPeriod(owner)).problems).toEqual([
      { code: 'price_limit', entity: 'entry', entityId: sale.id },
    ]);
  });

  it('exclude a price that the owner approved', async ({ owner, books }) => {
    const sale = await createSaleAboveLoweredLimit(owner, books);

    await owner.update(`/entries/${sale.id}`, { priceOverride: true });

    expect((await checkPeriod(owner)).problems).toEqual([]);
  });

  it('include negative month-end stock that a later month made up', async ({ owner, books }) => {
    await owner.create('/entries', books.buildSale());
    await owner.create('/entries', books.buildExtraction({ date: '2026-04-01' }));

    expect((await checkPeriod(owner)).problems).toEqual([
      { code: 'negative_stock', entity: 'product', entityId: books.gravel.id },
    ]);
  });

  it("exclude a sale from an earlier month's stock", async ({ owner, books }) => {
    await owner.create('/entries', books.buildExtraction({ date: '2026-02-28' }));
    await owner.create('/entries', books.buildSale());

    expect((await checkPeriod(owner)).problems).toEqual([]);
  });

  it('exclude the stock of a product that only a deleted entry of the period moved', async ({
    owner,
    books,
  }) => {
    await owner.create('/entries', books.buildSale({ division: 'crusher' }));
    await owner.remove(`/entries/${(await owner.create('/entries', books.buildSale())).id}`);

    expect((await checkPeriod(owner)).problems).toEqual([]);
  });

  it("include the caller's pending entries", async ({ owner }) => {
    const entityId = randomUUID();

    expect((await checkPeriod(owner, { pendingEntryIds: [entityId] })).problems).toEqual([
      { code: 'pending_entry', entity: 'entry', entityId },
    ]);
  });

  it('include a member whose phone reported pending entries', async ({ owner, foreman }) => {
    await foreman.put('/sync/status', { pendingPeriodIds: ['quarry_2026-03'] });

    expect((await checkPeriod(owner)).problems).toEqual([
      { code: 'pending_entry', entity: 'member', entityId: foreman.member.uid },
    ]);
  });
});

describe("a phone's report of unsent entries", () => {
  const [firstPhoneId, secondPhoneId] = [randomUUID(), randomUUID()];
  const reportStatus = (client, installationId, pendingPeriodIds) =>
    client.put('/sync/status', { installationId, pendingPeriodIds });

  it("still blocks after the member's other phone has reported none", async ({ owner }) => {
    await reportStatus(owner, firstPhoneId, ['quarry_2026-03']);

    await reportStatus(owner, secondPhoneId, []);

    expect((await checkPeriod(owner)).problems).toEqual([
      { code: 'pending_entry', entity: 'member', entityId: owner.member.uid },
    ]);
  });

  it("is replaced by the same phone's next report", async ({ owner }) => {
    await reportStatus(owner, firstPhoneId, ['quarry_2026-03']);

    await reportStatus(owner, firstPhoneId, []);

    expect((await checkPeriod(owner)).problems).toEqual([]);
  });

  it('is replaced by any later report if it names no phone', async ({ owner }) => {
    await reportStatus(owner, undefined, ['quarry_2026-03']);

    await reportStatus(owner, firstPhoneId, []);

    expect((await checkPeriod(owner)).problems).toEqual([]);
  });

  it('is dropped when another phone syncs with a new password', async ({ owner, foreman }) => {
    await reportStatus(foreman, firstPhoneId, ['quarry_2026-03']);
    const password = randomUUID();
    await owner.update(`/staff/${foreman.member.uid}`, { password });

    await reportStatus(
      await signIn(owner.serverUrl, { ...foreman.credentials, password }),
      secondPhoneId,
      [],
    );

    expect((await checkPeriod(owner)).problems).toEqual([]);
  });
});

describe('warnings', () => {
  it('name a member who has not synced since the month ended', async ({ owner, foreman }) => {
    expect((await checkPeriod(owner)).warnings).toEqual([
      { code: 'member_not_synced', entity: 'member', entityId: foreman.member.uid },
    ]);
  });

  it('name a monthly worker whose only day was deleted', async ({ owner, books }) => {
    const guard = await owner.create('/workers', {
      name: 'Guard',
      divisionId: 'quarry',
      payBasis: 'monthly',
      rate: 3_100_000,
    });
    const { id } = await owner.create('/entries', books.buildAttendance({ workerIds: [guard.id] }));
    await owner.remove(`/entries/${id}`);

    expect((await checkPeriod(owner)).warnings).toEqual([
      { code: 'worker_without_days', entity: 'worker', entityId: guard.id },
    ]);
  });

  it('name the earlier open months in which the division has entries', async ({ owner, books }) => {
    for (const date of ['2025-10-31', '2025-12-15', '2026-02-01', '2026-02-28', '2026-03-01']) {
      await owner.create('/entries', books.buildExpense({ date }));
    }
    await owner.create('/entries', books.buildExpense({ date: '2026-01-15', division: 'crusher' }));
    await owner.execute('/periods/quarry_2025-12/close');

    const { warnings } = await checkPeriod(owner);

    expect(warnings.map(({ entityId }) => entityId)).toEqual(['quarry_2025-10', 'quarry_2026-02']);
  });
});

describe('a checked period', () => {
  it('results from a check without a body', async ({ owner }) => {
    expect((await owner.post(`${PERIOD_PATH}/check`)).body.period.status).toBe('checked');
  });

  it('is open again after a write in it', async ({ owner, books }) => {
    await checkPeriod(owner);

    await owner.create('/entries', books.buildExpense());

    expect(await getStatus(owner)).toBe('open');
  });

  it('is open again after a rate change that reaches it', async ({ owner, books }) => {
    await owner.create('/entries', books.buildAttendance());
    await checkPeriod(owner);

    await owner.update(`/workers/${books.worker.id}`, { rate: 1, effectiveFrom: '2026-03-01' });

    expect(await getStatus(owner)).toBe('open');
  });

  it('stays checked after a write in another division', async ({ owner, books }) => {
    await checkPeriod(owner);

    await owner.create('/entries', books.buildExpense({ division: 'crusher' }));

    expect(await getStatus(owner)).toBe('checked');
  });

  it('is checked again by Close', async ({ owner, foreman }) => {
    await checkPeriod(owner);
    await foreman.put('/sync/status', { pendingPeriodIds: ['quarry_2026-03'] });

    expect(await owner.post(`${PERIOD_PATH}/close`)).toMatchObject(buildError(409, 'period_check_failed'));
  });
});
