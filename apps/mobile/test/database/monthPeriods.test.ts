import { DIVISIONS } from '@toshdaftar/domain';

import { findDefaultPeriod, listMonthPeriods } from '../../src/database/queries/monthPeriods';
import { respondWithError } from '../fakes/api/failures';
import { createFakeApi } from '../fakes/api/fakeApi';
import { startSignedInPhone } from '../fakes/testPhone';

function createBusiness() {
  const api = createFakeApi();
  const expenseFields = { kind: 'expense', accountId: api.addRecord('account').id, amount: 1000 };
  const addExpense = (division, date) => api.addRecord('entry', { ...expenseFields, division, date });
  return { api, expenseFields, addExpense };
}

describe('listMonthPeriods', () => {
  it('counts the entries of the month in each division, without deleted ones', async () => {
    const { api, addExpense } = createBusiness();
    for (const date of ['2026-02-28', '2026-03-01', '2026-03-31', '2026-04-01']) addExpense('quarry', date);
    api.deleteRecord('entry', addExpense('crusher', '2026-03-10').id);
    addExpense('enterprise', '2026-03-10');
    const phone = await startSignedInPhone(api);

    const periods = await phone.read(listMonthPeriods, '2026-03', DIVISIONS);

    expect(periods.map(({ entryCount }) => entryCount)).toEqual([2, 0, 1]);
  });

  it('counts a pending entry but not a rejected one', async () => {
    const { api, expenseFields } = createBusiness();
    const fields = { ...expenseFields, division: 'quarry', date: '2026-03-10' };
    const phone = await startSignedInPhone(api);
    api.failOnce(/POST \/entries/, respondWithError('limit_exceeded'));
    await phone.createRecord('entry', fields);
    await phone.sync();
    phone.goOffline();
    await phone.createRecord('entry', fields);

    expect(await phone.read(listMonthPeriods, '2026-03', ['quarry'])).toMatchObject([{ entryCount: 1 }]);
  });

  it('lists a disabled division only in a month where it has entries', async () => {
    const { api, addExpense } = createBusiness();
    addExpense('crusher', '2026-03-10');
    addExpense('enterprise', '2026-02-10');
    const phone = await startSignedInPhone(api);

    const periods = await phone.read(listMonthPeriods, '2026-03', ['quarry']);

    expect(periods.map(({ id }) => id)).toEqual(['quarry_2026-03', 'crusher_2026-03']);
  });
});

describe('findDefaultPeriod', () => {
  it('is the first period still open in the month that has just ended', async () => {
    const { api, addExpense } = createBusiness();
    addExpense('quarry', '2026-03-10');
    api.closePeriod('quarry_2026-03');
    const phone = await startSignedInPhone(api);

    expect(await phone.read(findDefaultPeriod, '2026-04', DIVISIONS)).toMatchObject({
      id: 'crusher_2026-03',
    });
  });

  it('is in the current month if the previous one has no entries', async () => {
    const phone = await startSignedInPhone(createBusiness().api);

    expect(await phone.read(findDefaultPeriod, '2026-04', DIVISIONS)).toMatchObject({ id: 'quarry_2026-04' });
  });
});
