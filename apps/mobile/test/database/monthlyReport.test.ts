import { buildMonthlyReport } from '@toshdaftar/domain';
import { EXPECTED_FIGURES } from '@toshdaftar/domain/test/workedMonth';

import { getMonthlyReportInput } from '../../src/database/queries/monthlyReport';
import { listBalancesBefore } from '../../src/database/queries/reportDetails';
import { createFakeApi } from '../fakes/api/fakeApi';
import { respondWithError } from '../fakes/api/failures';
import { startSignedInPhone } from '../fakes/testPhone';

async function readReport(phone, month) {
  const { business } = phone.getState().session.profile;
  return buildMonthlyReport(await phone.read(getMonthlyReportInput, business, month));
}

function startWithWorkedMonth(businessChanges = {}) {
  const api = createFakeApi();
  api.addWorkedMonth();
  api.updateBusiness(businessChanges);
  return startSignedInPhone(api);
}

describe('the monthly report on the phone', () => {
  it('has the figures of the worked month', async () => {
    expect(await readReport(await startWithWorkedMonth(), '2026-03')).toMatchObject(EXPECTED_FIGURES.report);
  });

  it('opens the next month with the closing balance', async () => {
    const { cashFlow } = await readReport(await startWithWorkedMonth(), '2026-04');

    expect(cashFlow).toEqual({ opening: 33_652_740, in: 0, out: 0, closing: 33_652_740 });
  });

  it('counts the last day of a month in that month', async () => {
    const api = createFakeApi();
    const expense = { kind: 'expense', division: 'quarry', accountId: api.addRecord('account').id };
    api.addRecord('entry', { ...expense, date: '2026-03-01', amount: 100 });
    api.addRecord('entry', { ...expense, date: '2026-03-31', amount: 200 });
    api.addRecord('entry', { ...expense, date: '2026-04-01', amount: 400 });
    const phone = await startSignedInPhone(api);

    expect((await readReport(phone, '2026-03')).totals.expenses).toBe(300);
    expect((await readReport(phone, '2026-04')).totals.expenses).toBe(400);
  });

  it.each([
    ['2026-03', ['quarry', 'crusher', 'enterprise']],
    ['2026-04', ['quarry', 'enterprise']],
  ])('lists a disabled division in %s only if it has entries there', async (month, expectedDivisions) => {
    const phone = await startWithWorkedMonth({ divisions: ['quarry', 'enterprise'] });

    const { divisions } = await readReport(phone, month);

    expect(divisions.map(({ division }) => division)).toEqual(expectedDivisions);
  });

  it('leaves out the opening balance of a rejected account', async () => {
    const api = createFakeApi();
    const phone = await startSignedInPhone(api);
    api.failAlways(/POST \/accounts/, respondWithError('permission_denied'));
    await phone.createRecord('account', { name: 'Safe', type: 'cash', openingBalance: 700 });
    await phone.sync();

    expect((await readReport(phone, '2026-04')).cashFlow.opening).toBe(0);
    expect(await phone.read(listBalancesBefore, '2026-04-01')).toEqual([]);
  });
});
