import {
  buildStatement,
  calculateWageTotals,
  getMonth,
  getPostings,
  RuleError,
  toHundredths,
} from '@toshdaftar/domain';

import { getDebtStarts } from '../../src/database/queries/customerDebts';
import { listEntries } from '../../src/database/queries/entries';
import { listWorkers } from '../../src/database/queries/masterRecords';
import { respondWithError } from '../fakes/api/failures';
import { createFakeApi } from '../fakes/api/fakeApi';
import { createPicker, listChoosableRecords, pickUpdate, pickWrite } from '../fakes/randomWrites';
import { startSignedInPhone } from '../fakes/testPhone';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
const STEP_COUNT = 40;

/** Sums `total` over the rows that share `fieldNames`. A sum of zero is the same as no row. */
function sumRowsBy(rows, fieldNames) {
  const sums = new Map();
  for (const row of rows) {
    const key = fieldNames.map((fieldName) => row[fieldName]).join();
    sums.set(key, (sums.get(key) ?? 0) + row.total);
  }
  return Object.fromEntries([...sums].filter(([, total]) => total !== 0));
}

async function recalculateFromEntries(database) {
  const { items } = await listEntries(database, {}, null, 1_000);
  const entries = items.filter(({ isCounted }) => isCounted);
  const months = [...new Set(entries.map(({ date }) => getMonth(date)))];
  const rows = entries
    .flatMap(getPostings)
    .map((posting) => ({ ...posting, month: getMonth(posting.date), total: posting.value }));
  const paymentRows = rows.filter(({ ledger, total }) => ledger === 'customer' && total < 0);
  rows.push(...paymentRows.map((row) => ({ ...row, ledger: 'customer_payment', total: -row.total })));
  for (const { entry, paidAmount } of buildStatement({
    customer: { openingDebt: 0 },
    earlierTotal: 0,
    entries,
  }).rows) {
    const { customerId: subjectId, division, date } = entry;
    const total = toHundredths(paidAmount);
    if (subjectId) rows.push({ ledger: 'customer_paid', subjectId, division, month: getMonth(date), total });
  }
  for (const workerId of new Set(entries.flatMap(({ workerIds }) => workerIds))) {
    const [worker] = await listWorkers(database, workerId);
    rows.push(...months.flatMap((month) => calculateWageTotals(worker, entries, month, 'UZS')));
  }
  return rows;
}

async function expectStoredTotalsToMatch(database) {
  const expectedRows = await recalculateFromEntries(database);
  for (const [table, fieldNames] of [
    ['monthly_totals', ['ledger', 'subjectId', 'division', 'month']],
    ['totals', ['ledger', 'subjectId']],
  ]) {
    const storedRows = await database.getAllAsync(`SELECT *, subject_id AS subjectId FROM ${table}`, []);
    expect(sumRowsBy(storedRows, fieldNames)).toEqual(sumRowsBy(expectedRows, fieldNames));
  }
}

async function expectStoredDatesToMatch(database) {
  const debtStarts = await getDebtStarts(database);
  await database.execAsync('BEGIN');
  await database.runAsync('DELETE FROM unpaid_dates', []);
  expect(debtStarts).toEqual(await getDebtStarts(database));
  await database.execAsync('ROLLBACK');
}

async function saveUnlessRefused(phone, write) {
  try {
    await phone.save(write);
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
  }
}

it.each(SEEDS)('stores totals that equal a recalculation after every step (seed %i)', async (seed) => {
  const pick = createPicker(seed);
  const api = createFakeApi();
  api.addWorkedMonth();
  const phones = [await startSignedInPhone(api), await startSignedInPhone(api)];

  for (let index = 0; index < STEP_COUNT; index += 1) {
    const phone = pick(phones);
    const records = await phone.read(listChoosableRecords);
    const anyWrite = pickWrite(pick, records, `write ${index}`, api.owner);
    const rateChange = pickUpdate(pick, records, 'worker', `write ${index}`, pick(records.worker));
    phone.network.setOnline(pick([true, false]));
    if (pick([true, false, false, false]))
      api.failOnce(/POST|PATCH|DELETE/, respondWithError('permission_denied'));

    await saveUnlessRefused(phone, pick([anyWrite, anyWrite, anyWrite, anyWrite, rateChange]));
    await phone.sync();

    await phone.read(expectStoredTotalsToMatch);
    await phone.read(expectStoredDatesToMatch);
  }
});
