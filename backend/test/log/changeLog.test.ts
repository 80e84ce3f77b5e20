import { describe, expect } from 'vitest';

import { getLogItems } from '../support/apiClient';
import { it } from '../support/fixtures';

describe('the change log', () => {
  it('shows the editor, the time and both versions of an edited sale', async ({
    server,
    owner,
    foreman,
    books,
  }) => {
    const before = await owner.create('/entries', books.buildSale({ qty: 10 }));
    server.clock.setTime('2026-04-15T08:00:00Z');

    const after = await foreman.update(`/entries/${before.id}`, { qty: 12 });

    const [lastItem] = await getLogItems(owner);
    expect(lastItem).toMatchObject({
      uid: foreman.member.uid,
      at: '2026-04-15T08:00:00.000000Z',
      entity: 'entry',
      entityId: before.id,
      before,
      after,
    });
  });

  it("lists a record's history newest first", async ({ owner, books }) => {
    const { id } = books.customer;
    await owner.update(`/customers/${id}`, { name: 'Renamed' });
    await owner.remove(`/customers/${id}`);

    const items = await getLogItems(owner, { entityId: id.toUpperCase() });

    expect(items.map(({ action }) => action)).toEqual(['delete', 'update', 'create']);
  });

  it('filters by member', async ({ owner, foreman, books }) => {
    const { id } = await foreman.create('/entries', books.buildExpense());

    expect(await getLogItems(owner, { uid: foreman.member.uid })).toMatchObject([{ entityId: id }]);
  });

  it("filters by dates in the business's time zone", async ({ server, owner }) => {
    for (const localTime of ['04-19T23:59:59', '04-20T00:00:00', '04-20T23:59:59', '04-21T00:00:00']) {
      server.clock.setTime(`2026-${localTime}+05:00`);
      await owner.create('/customers', { name: localTime });
    }

    const items = await getLogItems(owner, { fromDate: '2026-04-20', toDate: '2026-04-20' });

    expect(items.map(({ after }) => after.name)).toEqual(['04-20T23:59:59', '04-20T00:00:00']);
  });

  it('accepts the widest date range', async ({ owner }) => {
    expect(await getLogItems(owner, { fromDate: '0001-01-01', toDate: '9999-12-31' })).toEqual(
      await getLogItems(owner),
    );
  });

  it('continues from a cursor without a gap or a repeat while items are added', async ({ owner, books }) => {
    const allItems = await getLogItems(owner);
    const firstPage = await owner.read('/log-items?limit=4');
    await owner.create('/entries', books.buildExpense());

    const secondPage = await owner.read(`/log-items?limit=4&cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toEqual(allItems.slice(0, 4));
    expect(secondPage).toEqual({ items: allItems.slice(4), nextCursor: null });
  });

  it('marks a password change and a password reset', async ({ owner, foreman }) => {
    const { uid } = foreman.member;
    await foreman.execute('/auth/change-password', {
      currentPassword: foreman.credentials.password,
      newPassword: 'a new password',
    });
    await owner.update(`/staff/${uid}`, { name: 'Renamed' });
    await owner.update(`/staff/${uid}`, { password: 'a reset password' });

    expect(await getLogItems(owner, { entityId: uid, action: 'update' })).toMatchObject([
      { uid: owner.member.uid, hasPasswordChange: true },
      { uid: owner.member.uid, hasPasswordChange: false },
      { uid, hasPasswordChange: true },
    ]);
  });

  it('stores no password and no hash', async ({ database, owner, foreman }) => {
    await owner.update(`/staff/${foreman.member.uid}`, { password: 'a reset password' });

    const storedText = JSON.stringify(await database.query('select * from log_items'));

    expect(storedText).not.toMatch(
      new RegExp(`a reset password|${foreman.credentials.password}|\\$2[aby]\\$`),
    );
  });

  it.for(["update log_items set reason = 'edited'", 'delete from log_items', 'truncate log_items'])(
    'is append-only in the database: %s',
    async (statement, { database }) => {
      await expect(database.query(statement)).rejects.toThrow('log_items is append-only');
    },
  );

  it('rolls the write back if its item cannot be stored', async ({
    database,
    owner,
    books,
    onTestFinished,
  }) => {
    await database.query('alter table log_items add constraint refuse_all check (false) not valid');
    onTestFinished(() => database.query('alter table log_items drop constraint refuse_all'));
    const checksums = await database.getChecksums();

    const response = await owner.post('/entries', books.buildSale());

    expect(response).toEqual({
      status: 500,
      body: { code: 'internal_error', message: 'unexpected error; see the server log' },
    });
    expect(await database.getChecksums()).toEqual(checksums);
  });
});
