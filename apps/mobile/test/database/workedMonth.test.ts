import {
  buildMonthlyReport,
  DIVISIONS,
  getTrendMonths,
  REPORT_LEDGERS,
  summarizeDebts,
} from '@toshdaftar/domain';
import * as workedMonth from '@toshdaftar/domain/test/workedMonth';

import { listMonthlyTotals } from '../../src/database/queries/ledgerTotals';
import { listAccounts, listProducts } from '../../src/database/queries/masterRecords';
import { createFakeApi } from '../fakes/api/fakeApi';
import { startSignedInPhone } from '../fakes/testPhone';
import { readFigures } from './replicaFigures';

const { EXPECTED_FIGURES } = workedMonth;

async function enterMonthOffline(api) {
  const { accounts, customers, products, workers, loan, entries, rateChange, deletedEntryId } = workedMonth;
  const inputs = {
    account: accounts,
    customer: customers,
    product: products,
    worker: workers,
    loan: [loan],
    entry: entries,
  };
  const phone = await startSignedInPhone(api);
  phone.goOffline();
  for (const [entity, entityInputs] of Object.entries(inputs)) {
    for (const input of Object.values(entityInputs)) await phone.createRecord(entity, input);
  }
  await phone.updateRecord('worker', rateChange.workerId, rateChange.changes);
  await phone.deleteRecord('entry', deletedEntryId);
  return phone;
}

async function enterAndPushMonth(api) {
  const phone = await enterMonthOffline(api);
  await phone.reconnect();
  expect(phone.getQueue()).toEqual([]);
  return phone;
}

function pullMonthInSmallPages(api) {
  api.addWorkedMonth();
  api.state.syncPageSize = 4;
  return startSignedInPhone(api);
}

describe.each([
  ['entered offline', enterMonthOffline],
  ['entered offline and then pushed', enterAndPushMonth],
  ['pulled in small pages, with a worker after their entries', pullMonthInSmallPages],
])('the worked month, %s', (_title, preparePhone) => {
  it('has the expected balances, debts, stock and wages', async () => {
    const phone = await preparePhone(createFakeApi());

    const figures = await phone.read(readFigures);

    const { balances, debts, stocks, earnedAmounts } = EXPECTED_FIGURES;
    expect(figures).toMatchObject({ balances, debts, stocks, earnedAmounts });
    expect(figures.loans).toEqual({ Lender: EXPECTED_FIGURES.outstandingPrincipal });
    expect(summarizeDebts(Object.values(figures.unpaidAmounts))).toMatchObject(
      EXPECTED_FIGURES.unpaidSummary,
    );
  });

  it('has the monthly totals of the expected report', async () => {
    const api = createFakeApi();
    const phone = await preparePhone(api);

    const report = buildMonthlyReport({
      month: '2026-03',
      business: api.state.business,
      monthlyTotals: await phone.read(listMonthlyTotals, {
        ledgers: REPORT_LEDGERS,
        months: getTrendMonths('2026-03'),
      }),
      earlierAccountTotal: 0,
      divisionsWithEntries: DIVISIONS,
      accounts: await phone.read(listAccounts),
      products: await phone.read(listProducts),
    });

    expect(report).toMatchObject(EXPECTED_FIGURES.report);
  });
});
