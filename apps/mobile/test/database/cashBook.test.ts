import { listCashBookEntries, listDayMovements } from '../../src/database/queries/cashBook';
import { listLoanEntries } from '../../src/database/queries/loanEntries';
import { createFakeApi } from '../fakes/api/fakeApi';
import { startSignedInPhone } from '../fakes/testPhone';

function createCashBook() {
  const api = createFakeApi();
  const { id: accountId, openingBalance } = api.addRecord('account', { openingBalance: 1_000 });
  const buildFields = (date, kind, amount) => ({ division: 'enterprise', accountId, date, kind, amount });
  api.addRecord('entry', buildFields('2026-02-28', 'owner_contribution', 500));
  api.addRecord('entry', buildFields('2026-03-01', 'expense', 0.1));
  api.addRecord('entry', buildFields('2026-03-10', 'owner_contribution', 300));
  api.addRecord('entry', buildFields('2026-03-10', 'expense', 20));
  api.addRecord('entry', buildFields('2026-03-10', 'expense', 0.2));
  return { api, buildFields, filter: { accountId, openingBalance } };
}

const TENTH_OF_MARCH = { openingBalance: 1_499.9, inAmount: 300, outAmount: 20.2, closingBalance: 1_779.7 };

describe('listCashBookEntries', () => {
  it('gives the figures of the whole day on each page of a day that spans pages', async () => {
    const { api, filter } = createCashBook();
    const phone = await startSignedInPhone(api);

    const firstPage = await phone.read(listCashBookEntries, filter, null, 2);
    const secondPage = await phone.read(listCashBookEntries, filter, firstPage.nextCursor, 2);

    expect([...firstPage.items, ...secondPage.items].map(({ day }) => day)).toMatchObject([
      TENTH_OF_MARCH,
      TENTH_OF_MARCH,
      TENTH_OF_MARCH,
      { openingBalance: 1_500, inAmount: 0, outAmount: 0.1, closingBalance: 1_499.9 },
    ]);
  });

  it('gives the balance after each entry', async () => {
    const { api, filter } = createCashBook();
    const phone = await startSignedInPhone(api);

    const { items } = await phone.read(listCashBookEntries, filter);

    expect(items.map(({ balanceAfter }) => balanceAfter)).toEqual([
      1_779.7, 1_779.9, 1_799.9, 1_499.9, 1_500,
    ]);
  });

  it('starts from toDate', async () => {
    const { api, filter } = createCashBook();
    const phone = await startSignedInPhone(api);

    const { items } = await phone.read(listCashBookEntries, { ...filter, toDate: '2026-02-28' });

    expect(items).toMatchObject([{ day: { openingBalance: 1_000, closingBalance: 1_500 } }]);
  });

  it('lists a rejected entry on a day whose balance does not move', async () => {
    const { api, buildFields, filter } = createCashBook();
    const phone = await startSignedInPhone(api);
    phone.goOffline();
    await phone.createRecord('entry', buildFields('2026-03-20', 'expense', 700));
    api.closePeriod('enterprise_2026-03');
    await phone.reconnect();

    const { items } = await phone.read(listCashBookEntries, filter);

    expect(items[0]).toMatchObject({
      amount: 700,
      balanceAfter: null,
      day: { openingBalance: 1_779.7, outAmount: 0, closingBalance: 1_779.7 },
    });
  });
});

describe('listDayMovements', () => {
  it('reads only the index range of its accounts and dates', async () => {
    const { api, filter } = createCashBook();
    const phone = await startSignedInPhone(api);

    const plan = await phone.read((database) =>
      listDayMovements(
        { getAllAsync: (sql, parameters) => database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters) },
        [filter.accountId],
        { fromDate: '2026-03-01', toDate: '2026-03-31' },
      ),
    );

    expect(plan[0].detail).toContain('postings_by_subject (ledger=? AND subject_id=? AND date>? AND date<?)');
  });
});

describe('listLoanEntries', () => {
  it('returns more entries than a page holds', async () => {
    const { api, buildFields } = createCashBook();
    const loan = api.addRecord('loan');
    api.addEntries(120, { ...buildFields('2026-03-10', 'loan_repay', 1), loanId: loan.id });
    const phone = await startSignedInPhone(api);

    expect(await phone.read(listLoanEntries, loan.id)).toHaveLength(120);
  });
});
