import { sumSameDayPayments } from '../../src/database/queries/customerSales';
import { listEntries } from '../../src/database/queries/entries';
import { listLedgerEntries } from '../../src/database/queries/ledgerEntries';
import { getLedgerTotalBefore } from '../../src/database/queries/ledgerTotals';
import { listCustomers } from '../../src/database/queries/masterRecords';
import { getRecordNames } from '../../src/database/queries/recordNames';
import { getRecordUsage } from '../../src/database/queries/recordUsage';
import { respondWithError } from '../fakes/api/failures';
import { createFakeApi } from '../fakes/api/fakeApi';
import { createFakeClock } from '../fakes/fakeClock';
import { startSignedInPhone } from '../fakes/testPhone';
import { createQuarry } from '../sync/fixtures';

/** Cash moves by −1, +20, −300, −4,000 and +50,000, in this order. */
async function prepareCashBook() {
  const quarry = createQuarry();
  const { api, cash, buildExpense } = quarry;
  api.addRecord('entry', buildExpense({ date: '2026-04-01', amount: 50_000, kind: 'payment_in' }));
  api.addRecord('entry', buildExpense({ date: '2026-02-28', amount: 1 }));
  api.addRecord('entry', buildExpense({ date: '2026-03-01', amount: 20, kind: 'payment_in' }));
  api.addRecord('entry', buildExpense({ date: '2026-03-31', amount: 300, division: 'crusher' }));
  api.addRecord('entry', buildExpense({ date: '2026-03-31', amount: 4_000 }));
  return {
    ...quarry,
    phone: await startSignedInPhone(api),
    cashFilter: { ledger: 'account', subjectId: cash.id },
  };
}

async function readAllPages(readPage, cursor = null) {
  const { items, nextCursor } = await readPage(cursor);
  return nextCursor ? [...items, ...(await readAllPages(readPage, nextCursor))] : items;
}

function readEntries(phone, filter) {
  return readAllPages((cursor) => phone.read(listEntries, filter, cursor, 2));
}

function readLedger(phone, filter, options = {}) {
  return readAllPages((cursor) => phone.read(listLedgerEntries, filter, cursor, { pageSize: 2, ...options }));
}

const listFieldValues = (items, fieldName) => items.map((item) => item[fieldName]);

describe('the list of entries', () => {
  it.each([
    [{}, [50_000, 4_000, 300, 20, 1]],
    [{ division: 'crusher' }, [300]],
    [{ kinds: ['expense'] }, [4_000, 300, 1]],
    [{ kinds: ['expense', 'payment_in'], division: 'quarry' }, [50_000, 4_000, 20, 1]],
    [{ fromDate: '2026-03-01', toDate: '2026-03-31' }, [4_000, 300, 20]],
  ])('pages through %j newest first', async (filter, expectedAmounts) => {
    const { phone } = await prepareCashBook();

    expect(listFieldValues(await readEntries(phone, filter), 'amount')).toEqual(expectedAmounts);
  });

  it('starts a day with its pending entries, even when the clock of the phone is slow', async () => {
    const { api, buildExpense } = createQuarry();
    api.addRecord('entry', buildExpense());
    const phone = await startSignedInPhone(api, api.owner, {
      clock: createFakeClock('2026-04-15T05:00:00Z'),
    });
    phone.goOffline();

    await phone.createRecord('entry', buildExpense());

    expect(listFieldValues(await readEntries(phone, {}), 'syncStatus')).toEqual(['pending', 'synced']);
  });
});

describe('the entries of a ledger', () => {
  it.each([
    [{}, [4_571_900, -428_100, -28_100, 1_900, -100]],
    [{ kinds: ['expense'] }, [-428_100, -28_100, -100]],
    [{ division: 'quarry' }, [4_571_900, -428_100, 1_900, -100]],
    [{ fromDate: '2026-03-01', toDate: '2026-03-31' }, [-428_100, -28_100, 1_900]],
  ])('have the running total of all entries under the filter %j', async (filter, expectedTotals) => {
    const { phone, cashFilter } = await prepareCashBook();

    expect(listFieldValues(await readLedger(phone, { ...cashFilter, ...filter }), 'runningTotal')).toEqual(
      expectedTotals,
    );
  });

  it('include a rejected create without counting it', async () => {
    const { api, phone, cashFilter, buildExpense } = await prepareCashBook();
    api.failOnce(/POST/, respondWithError('permission_denied'));
    await phone.createRecord('entry', buildExpense());
    await phone.sync();

    const [rejectedEntry, newestCountedEntry] = await readLedger(phone, cashFilter);

    expect(rejectedEntry).toMatchObject({
      syncStatus: 'rejected',
      postingValue: -20_000_000,
      runningTotal: null,
    });
    expect(newestCountedEntry.runningTotal).toBe(4_571_900);
  });

  it('have no running total for a member without every entry', async () => {
    const { phone, cashFilter } = await prepareCashBook();

    const entries = await readLedger(phone, cashFilter, { hasEveryEntry: false });

    expect(listFieldValues(entries, 'runningTotal')).toEqual([null, null, null, null, null]);
  });

  it('span all subjects when none is given', async () => {
    const { phone } = await prepareCashBook();

    expect(listFieldValues(await readLedger(phone, { ledger: 'expense' }), 'postingValue')).toEqual([
      400_000, 30_000, 100,
    ]);
  });
});

it.each([
  ['2026-03-01', -100],
  ['2026-03-31', 1_900],
  ['2026-04-01', -428_100],
])('gives the ledger total at the start of %s', async (date, expectedTotal) => {
  const { phone, cash } = await prepareCashBook();

  expect(await phone.read(getLedgerTotalBefore, 'account', cash.id, date)).toBe(expectedTotal);
});

it('sorts Cyrillic names whatever their case', async () => {
  const api = createFakeApi();
  for (const name of ['Яков', 'анвар', 'Ёқуб', 'Борис']) api.addRecord('customer', { name });
  const phone = await startSignedInPhone(api);

  expect(listFieldValues(await phone.read(listCustomers), 'name')).toEqual([
    'анвар',
    'Борис',
    'Ёқуб',
    'Яков',
  ]);
});

it.each([`ООО "Тош", филиал'); DROP TABLE entries; --`, '007', '{"a":1}', 'Oʻktam 🚚 \\n'])(
  'stores the name %s as text',
  async (name) => {
    const phone = await startSignedInPhone(createFakeApi());

    const id = await phone.createRecord('customer', { name });

    expect((await phone.read(getRecordNames))[id]).toBe(name);
  },
);

it('lists a renamed customer under the new name, in the new order', async () => {
  const { api, customer } = createQuarry();
  api.addRecord('customer', { name: 'Bekzod' });
  const phone = await startSignedInPhone(api);
  await phone.read(listCustomers);

  await phone.updateRecord('customer', customer.id, { name: 'Zafar' });

  expect((await phone.read(listCustomers)).map(({ name }) => name)).toEqual(['Bekzod', 'Zafar']);
});

it('has the names of deleted records and of members', async () => {
  const { api, customer, foreman } = createQuarry();
  api.deleteRecord('customer', customer.id);
  const phone = await startSignedInPhone(api);

  expect(await phone.read(getRecordNames)).toMatchObject({
    [customer.id]: 'Anvar',
    [foreman.uid]: 'Foreman',
  });
});

it('counts a product as used by a blasting, which posts nothing to it, until that is deleted', async () => {
  const { api, gravel, buildExtraction } = createQuarry();
  const phone = await startSignedInPhone(api);

  const id = await phone.createRecord('entry', buildExtraction({ kind: 'blasting' }));
  expect(await phone.read(getRecordUsage, gravel.id)).toMatchObject({ hasEntries: true });

  await phone.deleteRecord('entry', id);
  expect(await phone.read(getRecordUsage, gravel.id)).toMatchObject({ hasEntries: false });
});

it('stores the note and the truck plate, with and without spaces, as normalized search text', async () => {
  const { api, buildSale } = createQuarry();
  api.addRecord('entry', buildSale({ note: 'Для Шерзода', vehiclePlate: '01 A 123 BC' }));
  const phone = await startSignedInPhone(api);

  const rows = await phone.read((database) => database.getAllAsync('SELECT search_text FROM entries', []));

  expect(rows).toEqual([{ search_text: 'dlya sherzoda 01 a 123 bc 01a123bc' }]);
});

it("sums a customer's payments of one day and division exactly", async () => {
  const { api, customer, buildExpense, buildSale } = createQuarry();
  const buildPayment = (fields) => buildExpense({ kind: 'payment_in', customerId: customer.id, ...fields });
  const sale = api.addRecord('entry', buildSale());
  api.addRecord('entry', buildPayment({ amount: 0.1 }));
  api.addRecord('entry', buildPayment({ amount: 0.2 }));
  api.addRecord('entry', buildPayment({ date: '2026-04-14' }));
  api.addRecord('entry', buildPayment({ division: 'crusher' }));
  const phone = await startSignedInPhone(api);

  expect(await phone.read(sumSameDayPayments, sale)).toBe(0.3);
});
