import { getMonthRange } from '@toshdaftar/domain';

import { createFakeApi } from '../fakes/api/fakeApi';
import { startSignedInPhone } from '../fakes/testPhone';
import { exportRecords, openFile, readRecords } from './exportRecords';

const ALL_ENTRIES = { dataset: 'entry' };

let api;
let expense;

beforeEach(() => {
  api = createFakeApi();
  expense = { kind: 'expense', division: 'quarry', accountId: api.addRecord('account').id, amount: 100 };
});

describe('the CSV of entries', () => {
  it('has names and translated values in place of ids', async () => {
    api.addWorkedMonth();

    const records = await exportRecords(await startSignedInPhone(api), ALL_ENTRIES);

    expect(records.find(({ Type }) => Type === 'Sale')).toMatchObject({
      Date: '2026-03-05',
      Division: 'Quarry',
      Amount: '805000',
      'On credit': 'Yes',
      Customer: 'A',
      Product: 'Gravel',
      Quantity: '16.1',
      Unit: 't',
      Price: '50000',
      Workers: 'W3',
      'Recorded by': api.owner.name,
      'Recorded at': '2026-04-15 12:00',
    });
  });

  it('tells other income from a customer payment', async () => {
    api.addRecord('entry', { ...expense, kind: 'payment_in', date: '2026-03-01' });
    api.addRecord('entry', { ...expense, kind: 'payment_in', customerId: api.addRecord('customer').id });

    const records = await exportRecords(await startSignedInPhone(api), ALL_ENTRIES);

    expect(records).toMatchObject([{ Type: 'Other income' }, { Type: 'Payment' }]);
  });

  it('writes a negative quantity with a dot in the Russian interface', async () => {
    const productId = api.addRecord('product').id;
    api.addRecord('entry', { kind: 'adjustment', division: 'quarry', productId, qty: -2.5, reason: 'Count' });

    const records = await exportRecords(await startSignedInPhone(api), ALL_ENTRIES, { language: 'ru' });

    expect(records).toMatchObject([{ Подразделение: 'Карьер', Количество: '-2.5', Единица: 'т' }]);
  });

  it('includes the first and the last day of the range', async () => {
    api.addRecord('entry', { ...expense, date: '2026-04-01', amount: 400 });
    api.addRecord('entry', { ...expense, date: '2026-03-31', amount: 200 });
    api.addRecord('entry', { ...expense, date: '2026-03-01', amount: 100 });
    const selection = { dataset: 'entry', range: getMonthRange('2026-03') };

    const records = await exportRecords(await startSignedInPhone(api), selection);

    expect(records).toMatchObject([{ Amount: '100' }, { Amount: '200' }]);
  });

  it('leaves out a division that the member may view but not export', async () => {
    api.addRecord('entry', expense);
    api.addRecord('entry', { ...expense, division: 'crusher' });
    const member = api.addStaff({ crusher: { export: true }, enterprise: { view: true } });

    const records = await exportRecords(await startSignedInPhone(api, member), ALL_ENTRIES);

    expect(records).toMatchObject([{ Division: 'Crusher' }]);
  });

  it('leaves out a deleted entry', async () => {
    api.addRecord('entry', expense);
    api.deleteRecord('entry', api.addRecord('entry', { ...expense, amount: 999 }).id);

    expect(await exportRecords(await startSignedInPhone(api), ALL_ENTRIES)).toMatchObject([
      { Amount: '100' },
    ]);
  });

  it('leaves out a rejected create', async () => {
    api.addRecord('entry', expense);
    const phone = await startSignedInPhone(api);
    api.closePeriod('quarry_2026-03');
    await phone.createRecord('entry', { ...expense, date: '2026-03-10', amount: 999 });
    await phone.sync();

    expect(await exportRecords(phone, ALL_ENTRIES)).toMatchObject([{ Amount: '100' }]);
  });

  it('includes and marks a pending entry', async () => {
    const phone = await startSignedInPhone(api);
    phone.goOffline();
    await phone.createRecord('entry', { ...expense, date: '2026-03-10' });

    expect(await exportRecords(phone, ALL_ENTRIES)).toMatchObject([{ 'Waiting to be sent': 'Yes' }]);
  });
});

describe('a long export', () => {
  it('reports its progress after each page', async () => {
    api.addEntries(1200, expense);
    const onProgress = jest.fn();

    await exportRecords(await startSignedInPhone(api), ALL_ENTRIES, { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      { writtenCount: 500, rowCount: 1200 },
      { writtenCount: 1000, rowCount: 1200 },
      { writtenCount: 1200, rowCount: 1200 },
    ]);
  });

  it('keeps an entry that a sync moves into the part that is already written', async () => {
    api.addEntries(600, { ...expense, date: '2026-03-10' });
    const lastEntry = api.addRecord('entry', { ...expense, date: '2026-03-20', amount: 777 });
    const phone = await startSignedInPhone(api);

    const records = await readRecords(await openFile(phone, ALL_ENTRIES), async (chunkCount) => {
      if (chunkCount !== 2) return;
      api.updateRecord('entry', lastEntry.id, { date: '2026-03-01' });
      await phone.sync();
    });

    expect(records.filter(({ Amount }) => Amount === '777')).toMatchObject([{ Date: '2026-03-01' }]);
  });

  it('throws instead of ending early when it is aborted', async () => {
    api.addEntries(600, expense);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(exportRecords(await startSignedInPhone(api), ALL_ENTRIES, options)).rejects.toThrow(
      'export was aborted after 500 rows',
    );
  });
});
