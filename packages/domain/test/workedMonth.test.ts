import { describe, expect, it } from 'vitest';

import {
  buildMonthlyReport,
  calculateBalance,
  calculateWageBalance,
  calculateWageTotals,
  deleteEntryRecord,
  fromThousandths,
  getPostings,
  summarizeDebts,
  sumIntegers,
  updateWorkerRecord,
} from '../src';
import * as builders from './builders';
import * as inputs from './workedMonth';

const { EXPECTED_FIGURES } = inputs;
const context = builders.buildWriteContext();

const accounts = Object.values(inputs.accounts).map(builders.buildAccount);
const customers = Object.values(inputs.customers).map(builders.buildCustomer);
const products = Object.values(inputs.products).map(builders.buildProduct);
const workers = Object.values(inputs.workers)
  .map(builders.buildWorker)
  .map((worker) =>
    worker.id === inputs.rateChange.workerId
      ? updateWorkerRecord(worker, inputs.rateChange.changes, context)
      : worker,
  );
const entries = inputs.entries
  .map((input) => builders.buildEntry(input, { products }))
  .map((entry) => (entry.id === inputs.deletedEntryId ? deleteEntryRecord(entry, context) : entry));

const monthlyTotals = [
  ...entries.flatMap(getPostings).map((posting) => ({ ...posting, month: '2026-03', total: posting.value })),
  ...workers.flatMap((worker) => calculateWageTotals(worker, entries, '2026-03', 'UZS')),
];

function getTotal(ledger, subjectId) {
  const rows = monthlyTotals.filter((row) => row.ledger === ledger && row.subjectId === subjectId);
  return sumIntegers(rows.map(({ total }) => total));
}

function mapByName(records, getValue) {
  return Object.fromEntries(records.map((record) => [record.name, getValue(record)]));
}

const getDebt = ({ id, openingDebt }) => calculateBalance(openingDebt, getTotal('customer', id));
const getWageBalance = ({ id }) =>
  calculateWageBalance(0, getTotal('wage_earned', id), getTotal('wage_paid', id));

describe('the worked month', () => {
  it('gives the account balances', () => {
    const balances = mapByName(accounts, ({ id, openingBalance }) =>
      calculateBalance(openingBalance, getTotal('account', id)),
    );

    expect(balances).toEqual(EXPECTED_FIGURES.balances);
  });

  it('gives the outstanding principal', () => {
    const { id, principal } = inputs.loan;

    expect(calculateBalance(principal, getTotal('loan', id))).toBe(EXPECTED_FIGURES.outstandingPrincipal);
  });

  it('gives the customer debts', () => {
    expect(mapByName(customers, getDebt)).toEqual(EXPECTED_FIGURES.debts);
  });

  it('keeps customer advances apart from debts', () => {
    expect(summarizeDebts(customers.map(getDebt))).toMatchObject(EXPECTED_FIGURES.debtSummary);
  });

  it('gives the stock of each product', () => {
    expect(mapByName(products, ({ id }) => fromThousandths(getTotal('stock', id)))).toEqual(
      EXPECTED_FIGURES.stocks,
    );
  });

  it('gives the earnings of each worker', () => {
    expect(mapByName(workers, (worker) => getWageBalance(worker).earnedAmount)).toEqual(
      EXPECTED_FIGURES.earnedAmounts,
    );
  });

  it('keeps wage advances apart from unpaid wages', () => {
    const unpaidAmounts = workers.map((worker) => getWageBalance(worker).unpaidAmount);

    expect(summarizeDebts(unpaidAmounts)).toMatchObject(EXPECTED_FIGURES.unpaidSummary);
  });

  it('gives the monthly report', () => {
    const report = buildMonthlyReport({
      month: '2026-03',
      business: context.business,
      monthlyTotals,
      earlierAccountTotal: 0,
      divisionsWithEntries: [],
      accounts,
      products,
    });

    expect(report).toMatchObject(EXPECTED_FIGURES.report);
  });
});
