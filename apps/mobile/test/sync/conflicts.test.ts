import { listCustomers } from '../../src/database/queries/masterRecords';
import { loseResponse, respondWith, respondWithError } from '../fakes/api/failures';
import { startSignedInPhone } from '../fakes/testPhone';
import { createQuarry, DAY_MS, readCash } from './fixtures';

it('lets the later edit win and has it logged as a conflict', async () => {
  const { api, buildExpense } = createQuarry();
  const { id } = api.addRecord('entry', buildExpense());
  const phone = await startSignedInPhone(api);
  phone.goOffline();
  await phone.updateRecord('entry', id, { amount: 300 });
  api.updateRecord('entry', id, { amount: 400 });

  await phone.reconnect();

  expect(api.state.logItems.at(-1)).toMatchObject({
    hasConflict: true,
    before: { amount: 400 },
    after: { amount: 300 },
  });
});

it('has no conflict logged between consecutive offline edits of one phone', async () => {
  const { api, buildExpense } = createQuarry();
  const { id } = api.addRecord('entry', buildExpense());
  const phone = await startSignedInPhone(api);
  phone.goOffline();
  for (const amount of [1, 2, 3]) await phone.updateRecord('entry', id, { amount });

  await phone.reconnect();

  const logItems = api.state.logItems.filter(({ action }) => action === 'update');
  expect(logItems.map(({ hasConflict }) => hasConflict)).toEqual([false, false, false]);
});

it('does not overwrite a later edit when it repeats one whose response was lost', async () => {
  const { api, buildExpense } = createQuarry();
  const { id } = api.addRecord('entry', buildExpense());
  const phone = await startSignedInPhone(api);
  api.failAlways(/PATCH/, loseResponse);
  await phone.updateRecord('entry', id, { amount: 300 });
  await phone.sync();

  api.updateRecord('entry', id, { amount: 400 });
  api.clearFailures();
  await phone.sync();

  expect(await phone.findEntry(id)).toMatchObject({ amount: 400, syncStatus: 'synced' });
});

it('counts an entry once when a pull brings it while its create is still queued', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);
  api.failAlways(/POST \/entries/, (forward) => forward() && respondWithError('internal_error')());

  const id = await phone.createRecord('entry', buildExpense());
  await phone.sync();

  expect(await phone.findEntry(id)).toMatchObject({ version: api.state.lastVersion, syncStatus: 'pending' });
  expect(await readCash(phone)).toBe(800_000);
});

it('keeps a newer record when a response carries an older version', async () => {
  const { api, buildExpense } = createQuarry();
  const oldEntry = api.addRecord('entry', buildExpense({ amount: 100 }));
  api.updateRecord('entry', oldEntry.id, { amount: 200 });
  const phone = await startSignedInPhone(api);
  api.failOnce(/PATCH/, respondWith(200, oldEntry));

  await phone.updateRecord('entry', oldEntry.id, { note: 'Diesel' });
  await phone.sync();

  expect(await phone.findEntry(oldEntry.id)).toMatchObject({ amount: 200, syncStatus: 'synced' });
});

it('shows a pending edit of a customer on top of the fields that another phone changed', async () => {
  const { api, customer } = createQuarry();
  const phone = await startSignedInPhone(api);
  api.failAlways(/PATCH/, respondWithError('unavailable'));
  await phone.updateRecord('customer', customer.id, { name: 'Anvar aka', note: null });

  api.updateRecord('customer', customer.id, { note: 'Pays on Fridays' });
  await phone.sync();

  expect(await phone.read(listCustomers)).toMatchObject([{ name: 'Anvar aka', note: 'Pays on Fridays' }]);
});

it('sends only the changed fields of a master record', async () => {
  const { api, foreman, gravel } = createQuarry();
  const phone = await startSignedInPhone(api, foreman);
  phone.goOffline();
  await phone.updateRecord('product', gravel.id, { name: 'Gravel 5-20', maxPrice: 60_000 });
  api.updateRecord('product', gravel.id, { maxPrice: 40_000 });

  await phone.reconnect();

  expect(api.state.records.product.get(gravel.id)).toMatchObject({ name: 'Gravel 5-20', maxPrice: 40_000 });
});

it('dates a rate change on the day it was saved, not on the day it was sent', async () => {
  const { api, worker } = createQuarry();
  const phone = await startSignedInPhone(api);
  phone.goOffline();
  await phone.updateRecord('worker', worker.id, { rate: 120_000 });

  api.clock.advanceBy(3 * DAY_MS);
  await phone.reconnect();

  const { rateHistory } = api.state.records.worker.get(worker.id);
  expect(rateHistory.at(-1)).toEqual({ effectiveFrom: '2026-04-15', payBasis: 'daily', rate: 120_000 });
});

it('rejects an edit of an entry that another phone deleted, and keeps the entry deleted', async () => {
  const { api, buildExpense } = createQuarry();
  const { id } = api.addRecord('entry', buildExpense());
  const phone = await startSignedInPhone(api);
  phone.goOffline();
  await phone.updateRecord('entry', id, { amount: 300 });
  api.deleteRecord('entry', id);

  await phone.reconnect();

  expect(await phone.findEntry(id)).toMatchObject({ deleted: true, rejection: { code: 'record_deleted' } });
  expect(await readCash(phone)).toBe(1_000_000);
});
