import { describe, expect } from 'vitest';

import { getLogItems, pullPages } from '../support/apiClient';
import { createBooks } from '../support/books';
import { it } from '../support/fixtures';
import { addBusiness, addOwner } from '../support/testServer';

const LIST_NAMES = ['members', 'customers', 'workers', 'products', 'accounts', 'loans', 'entries', 'periods'];
const getRecords = (page) => LIST_NAMES.flatMap((listName) => page[listName]);

describe('GET /sync', () => {
  it('gives a new business no record but its owner', async ({ server }) => {
    const owner = await addOwner(server);

    expect(getRecords(await owner.read('/sync?since=0'))).toEqual([owner.member]);
  });

  it('returns only what changed after the cursor', async ({ owner, books }) => {
    const { cursor } = await owner.read('/sync');
    const expense = await owner.create('/entries', books.buildExpense());

    expect(getRecords(await owner.read(`/sync?since=${cursor}`))).toEqual([expense]);
  });

  it('returns the business, the caller and the same cursor when nothing changed', async ({ owner }) => {
    const firstPage = await owner.read('/sync');

    expect(await owner.read(`/sync?since=${firstPage.cursor}`)).toEqual({ ...firstPage, members: [] });
  });

  it('includes deleted records', async ({ owner, books }) => {
    const { id } = await owner.create('/entries', books.buildExpense());
    const { cursor } = await owner.read('/sync');
    const deletedRecords = [
      await owner.remove(`/customers/${books.customer.id}`),
      await owner.remove(`/entries/${id}`),
    ];

    expect(getRecords(await owner.read(`/sync?since=${cursor}`))).toEqual(deletedRecords);
  });

  it("misses nothing when the server's clock goes back", async ({ server, owner, books }) => {
    const { cursor } = await owner.read('/sync');
    server.clock.setTime('2026-04-15T06:00:00Z');

    const expense = await owner.create('/entries', books.buildExpense());

    expect((await owner.read(`/sync?since=${cursor}`)).entries).toEqual([expense]);
  });

  it('misses nothing that was in progress when the cursor was read', async ({ database, owner, books }) => {
    const releaseLock = await database.lockBusiness(owner.member.businessId);
    const pendingExpense = owner.create('/entries', books.buildExpense());
    await database.waitForBlockedWrites(1);
    const { cursor } = await owner.read('/sync');
    await releaseLock();
    const expense = await pendingExpense;

    expect((await owner.read(`/sync?since=${cursor}`)).entries).toEqual([expense]);
  });

  it.for([
    [2, [3, 3, 1]],
    [4, [3, 3, 3]],
  ])(
    'splits 5 records and %i entries into full pages',
    async ([entryCount, expectedSizes], { startServer }) => {
      const owner = await addBusiness(await startServer({ config: { syncPageSize: 3 } }));
      const books = await createBooks(owner);
      for (let index = 0; index < entryCount; index += 1)
        await owner.create('/entries', books.buildExpense());

      const pages = await pullPages(owner);

      expect(pages.map((page) => getRecords(page).length)).toEqual(expectedSizes);
    },
  );

  it('sends a record again if it changes between two pages', async ({ startServer }) => {
    const owner = await addBusiness(await startServer({ config: { syncPageSize: 3 } }));
    const books = await createBooks(owner);
    const firstPage = await owner.read('/sync');
    await owner.update(`/accounts/${books.cash.id}`, { name: 'Renamed' });

    const pages = [firstPage, ...(await pullPages(owner, firstPage.cursor))];

    expect(pages.flatMap(({ accounts }) => accounts.map(({ name }) => name))).toEqual(['Cash', 'Renamed']);
  });
});

describe('PUT /sync/status', () => {
  it("sets the member's lastSyncedAt", async ({ foreman }) => {
    await foreman.put('/sync/status', { pendingPeriodIds: [] });

    expect((await foreman.read('/sync')).member.lastSyncedAt).toBe('2026-04-15T07:00:00.000000Z');
  });

  it('is not logged', async ({ owner }) => {
    const earlierItems = await getLogItems(owner);

    await owner.put('/sync/status', { pendingPeriodIds: ['quarry_2026-03'] });

    expect(await getLogItems(owner)).toEqual(earlierItems);
  });
});
