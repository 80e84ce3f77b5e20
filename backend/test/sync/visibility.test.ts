import { describe, expect } from 'vitest';

import { addStaff, pullPages } from '../support/apiClient';
import { createBooks } from '../support/books';
import { it } from '../support/fixtures';
import { addBusiness } from '../support/testServer';

const ACCOUNT_FIELDS = ['active', 'businessId', 'deleted', 'id', 'name', 'type', 'version'];
const WORKER_FIELDS = ['active', 'businessId', 'deleted', 'divisionId', 'id', 'name', 'version'];

describe('a member without Enterprise view', () => {
  it('receives the entries of viewable divisions only', async ({ owner, foreman, books }) => {
    for (const division of ['quarry', 'crusher', 'enterprise'])
      await owner.create('/entries', books.buildExpense({ division }));

    expect((await foreman.read('/sync')).entries).toMatchObject([{ division: 'quarry' }]);
  });

  it('receives the periods of viewable divisions only', async ({ owner, foreman }) => {
    for (const division of ['quarry', 'crusher']) await owner.execute(`/periods/${division}_2026-03/close`);

    expect((await foreman.read('/sync')).periods).toMatchObject([{ id: 'quarry_2026-03', status: 'closed' }]);
  });

  describe.for([
    ['accounts', 'cash', ACCOUNT_FIELDS],
    ['workers', 'worker', WORKER_FIELDS],
  ])('receives %s without figures', ([listName, recordName, expectedFields]) => {
    const getFields = (records, books) =>
      Object.keys(records.find(({ id }) => id === books[recordName].id)).sort();

    it('in sync', async ({ foreman, books }) => {
      expect(getFields((await foreman.read('/sync'))[listName], books)).toEqual(expectedFields);
    });

    it('in the list', async ({ foreman, books }) => {
      expect(getFields(await foreman.read(`/${listName}`), books)).toEqual(expectedFields);
    });
  });

  it('receives no loans', async ({ owner, foreman }) => {
    await owner.create('/loans', { lender: 'Bank', principal: 1_000, startDate: '2026-03-01' });

    expect((await foreman.read('/sync')).loans).toEqual([]);
  });

  it.for(['defaultRates', 'telegramChatId'])(
    'receives the business without %s',
    async (field, { foreman }) => {
      expect(await foreman.read('/business')).not.toHaveProperty(field);
      expect((await foreman.read('/sync')).business).not.toHaveProperty(field);
    },
  );

  it('receives old entries of a newly granted division from cursor 0', async ({ owner, foreman, books }) => {
    const expense = await owner.create('/entries', books.buildExpense({ division: 'crusher' }));

    await owner.update(`/staff/${foreman.member.uid}`, { permissions: { crusher: { view: true } } });

    expect((await foreman.read('/sync?since=0')).entries).toEqual([expense]);
  });

  it('learns of changed grants from the next page', async ({ owner, foreman }) => {
    const { cursor } = await foreman.read('/sync');

    const member = await owner.update(`/staff/${foreman.member.uid}`, { permissions: {} });

    expect((await foreman.read(`/sync?since=${cursor}`)).member).toEqual(member);
  });
});

describe('hiddenTotals', () => {
  it('sums the debt and the stock of withheld entries, in whole units', async ({ owner, foreman, books }) => {
    await owner.create('/entries', books.buildSale({ division: 'quarry' }));
    await owner.create('/entries', books.buildSale({ division: 'crusher', qty: 2.5, price: 50_000 }));
    await owner.create('/entries', books.buildPayment({ division: 'enterprise', amount: 25_000.5 }));

    expect((await foreman.read('/sync')).hiddenTotals).toEqual([
      { ledger: 'customer', subjectId: books.customer.id, total: 99_999.5 },
      { ledger: 'stock', subjectId: books.gravel.id, total: -2.5 },
    ]);
  });

  it('is complete on a page without changes', async ({ owner, foreman, books }) => {
    await owner.create('/entries', books.buildPayment({ division: 'crusher', amount: 300_000 }));
    const { cursor } = await foreman.read('/sync');

    expect((await foreman.read(`/sync?since=${cursor}`)).hiddenTotals).toMatchObject([{ total: -300_000 }]);
  });

  it('is on the last page only', async ({ startServer }) => {
    const owner = await addBusiness(await startServer({ config: { syncPageSize: 3 } }));
    await owner.create('/entries', (await createBooks(owner)).buildPayment({ division: 'crusher' }));

    const pages = await pullPages(await addStaff(owner, { quarry: { view: true } }));

    expect(pages.map(({ hiddenTotals }) => hiddenTotals.length)).toEqual([0, 0, 1]);
  });
});

describe('a member with Enterprise view', () => {
  it('receives the entries of every division, and so no hiddenTotals', async ({ owner, books }) => {
    const sale = await owner.create('/entries', books.buildSale({ division: 'crusher' }));
    const accountant = await addStaff(owner, { enterprise: { view: true } });

    expect(await accountant.read('/sync')).toMatchObject({ entries: [sale], hiddenTotals: [] });
  });

  it('receives only the uid and the name of other members', async ({ owner }) => {
    const accountant = await addStaff(owner, { enterprise: { view: true } });

    expect((await accountant.read('/sync')).members).toContainEqual({ uid: owner.member.uid, name: 'Owner' });
  });
});

describe('a member with no grant', () => {
  it('receives no records', async ({ owner, books }) => {
    await owner.create('/entries', books.buildSale());
    const staff = await addStaff(owner, {});

    const lists = Object.values(await staff.read('/sync')).filter(Array.isArray);

    expect(lists.flat()).toEqual([]);
  });
});
