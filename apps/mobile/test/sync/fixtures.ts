import { readFigures } from '../database/replicaFigures';
import { createFakeApi } from '../fakes/api/fakeApi';
import { createWrite } from '../fakes/testPhone';

export const DAY_MS = 24 * 60 * 60 * 1000;
/** Over ten times what the tests with thousands of records take on a busy machine. */
export const LONG_TEST_TIMEOUT_MS = 900_000;
export const WRITE_GRANTS = { create: true, edit: true, delete: true };

/** Returns a fake server with one record of each kind, a quarry-only foreman, and builders of entry fields. */
export function createQuarry() {
  const api = createFakeApi();
  const cash = api.addRecord('account', { name: 'Cash', openingBalance: 1_000_000 });
  const customer = api.addRecord('customer', { name: 'Anvar' });
  const gravel = api.addRecord('product', { name: 'Gravel', maxPrice: 60_000 });
  const worker = api.addRecord('worker', { name: 'Bobur', payBasis: 'daily', rate: 100_000 });
  const today = { date: '2026-04-15', division: 'quarry' };
  const work = { ...today, productId: gravel.id, qty: 10, workerIds: [worker.id] };
  /** On credit, for 500,000. */
  const buildSale = (fields = {}) => ({
    ...work,
    kind: 'sale',
    customerId: customer.id,
    price: 50_000,
    ...fields,
  });

  return {
    api,
    cash,
    customer,
    gravel,
    worker,
    foreman: api.addStaff({ quarry: WRITE_GRANTS }, { name: 'Foreman' }),
    buildExpense: (fields = {}) => ({
      ...today,
      kind: 'expense',
      accountId: cash.id,
      amount: 200_000,
      ...fields,
    }),
    buildExtraction: (fields = {}) => ({ ...work, kind: 'extraction', ...fields }),
    buildSale,
    /** A sale of which 200,000 is paid in cash. */
    buildPartPaidSaleWrites: (saleFields) => [
      createWrite('entry', buildSale(saleFields)),
      createWrite('entry', {
        ...today,
        kind: 'payment_in',
        customerId: customer.id,
        accountId: cash.id,
        amount: 200_000,
      }),
    ],
    listServerEntries: () => api.state.listRecords('entry'),
  };
}

export async function readCash(phone) {
  return (await phone.read(readFigures)).balances.Cash;
}

export async function readDebt(phone) {
  return (await phone.read(readFigures)).debts.Anvar;
}

export function countRequests(api, line) {
  return api.requests.filter((request) => request.line === line).length;
}

/** Returns how often a phone has started to read everything again. */
export function countFirstPages(api) {
  return api.requests.filter(({ query }) => query.since === 0).length;
}
