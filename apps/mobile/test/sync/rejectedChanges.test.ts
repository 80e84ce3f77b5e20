import { listEntries } from '../../src/database/queries/entries';
import { listCustomers } from '../../src/database/queries/masterRecords';
import { findDependents } from '../../src/sync/queue/dependencies';
import { respondWithError } from '../fakes/api/failures';
import { startSignedInPhone, updateWrite } from '../fakes/testPhone';
import { countRequests, createQuarry, readCash } from './fixtures';

async function prepareRejectedExpense(permissions) {
  const quarry = createQuarry();
  const { api, buildExpense } = quarry;
  const phone = await startSignedInPhone(api, permissions ? api.addStaff(permissions) : api.owner);
  api.closePeriod('quarry_2026-03');
  const id = await phone.createRecord('entry', buildExpense({ date: '2026-03-31' }));
  await phone.sync();
  return { ...quarry, phone, id };
}

async function prepareRejectedEdit() {
  const quarry = createQuarry();
  const { api, buildExpense } = quarry;
  const { id } = api.addRecord('entry', buildExpense());
  const phone = await startSignedInPhone(api);
  api.closePeriod('quarry_2026-03');
  await phone.updateRecord('entry', id, { amount: 300_000, date: '2026-03-31' });
  await phone.sync();
  return { ...quarry, phone, id };
}

/** The queue is: the customer's create, a sale to them, and an edit of that sale. */
async function prepareRejectedCustomer() {
  const quarry = createQuarry();
  const { api, buildSale } = quarry;
  const phone = await startSignedInPhone(api);
  phone.goOffline();
  const customerId = await phone.createRecord('customer', { name: 'Zafar', openingDebt: 70_000 });
  const saleId = await phone.createRecord('entry', buildSale({ customerId }));
  await phone.updateRecord('entry', saleId, { qty: 20 });
  api.failOnce(/POST \/customers/, respondWithError('permission_denied'));
  await phone.reconnect();
  return { ...quarry, phone, customerId, saleId, changeId: phone.getQueue()[0].id };
}

describe('a rejected create', () => {
  it('stays in the list after a restart, and is not sent again', async () => {
    const { api, phone, id } = await prepareRejectedExpense();

    await phone.restart();
    await phone.sync();

    expect((await phone.read(listEntries)).items).toMatchObject([
      { id, syncStatus: 'rejected', isCounted: false },
    ]);
    expect(countRequests(api, 'POST /entries')).toBe(1);
  });

  it('is accepted on Retry once its period is reopened', async () => {
    const { api, phone, id } = await prepareRejectedExpense();
    api.reopenPeriod('quarry_2026-03');

    await phone.getSession().retryChange(phone.getQueue()[0].id);
    await phone.sync();

    expect(await phone.findEntry(id)).toMatchObject({ syncStatus: 'synced', date: '2026-03-31' });
  });

  it('can be fixed by a member who may create but not edit', async () => {
    const { phone, id, listServerEntries } = await prepareRejectedExpense({ quarry: { create: true } });

    await phone.updateRecord('entry', id, { date: '2026-04-01' });
    await phone.sync();

    expect(listServerEntries()).toMatchObject([{ id, date: '2026-04-01', amount: 200_000 }]);
    expect(phone.listQueueKeys()).toEqual([]);
  });

  it('is kept when the fix still breaks the rule', async () => {
    const { phone, id } = await prepareRejectedExpense();

    await expect(phone.updateRecord('entry', id, { amount: 1 })).rejects.toMatchObject({
      code: 'period_closed',
    });

    expect(phone.getQueue()).toMatchObject([{ status: 'rejected', record: { amount: 200_000 } }]);
  });

  it('does not come back when the app is killed before its replaced key is removed', async () => {
    const { phone, id } = await prepareRejectedExpense();
    phone.goOffline();
    phone.storage.failAlways(/^removeItem/);
    await phone.updateRecord('entry', id, { date: '2026-04-01' });

    await phone.restart();

    expect(phone.getQueue()).toMatchObject([
      { action: 'create', status: 'pending', record: { date: '2026-04-01' } },
    ]);
  });

  it('is deleted without a request', async () => {
    const { phone, id } = await prepareRejectedExpense();
    phone.goOffline();

    await phone.deleteRecord('entry', id);

    expect(await phone.findEntry(id)).toBeNull();
    expect(phone.listQueueKeys()).toEqual([]);
  });

  it('keeps the price override of a sale when only its date is fixed', async () => {
    const { api, buildSale, listServerEntries } = createQuarry();
    const phone = await startSignedInPhone(api);
    api.closePeriod('quarry_2026-03');
    const id = await phone.createRecord(
      'entry',
      buildSale({ date: '2026-03-31', price: 70_000, priceOverride: true }),
    );
    await phone.sync();

    await phone.updateRecord('entry', id, { date: '2026-04-01' });
    await phone.sync();

    expect(listServerEntries()).toMatchObject([{ price: 70_000, priceOverride: true }]);
  });
});

describe('a rejected edit', () => {
  it('shows the record of the server and offers the rejected values as a draft', async () => {
    const { phone, id } = await prepareRejectedEdit();

    expect(await phone.findEntry(id)).toMatchObject({
      amount: 200_000,
      syncStatus: 'rejected',
      draft: { amount: 300_000 },
    });
    expect(await readCash(phone)).toBe(800_000);
  });

  it('is replaced by a fix, which keeps its other values', async () => {
    const { phone, id } = await prepareRejectedEdit();

    await phone.updateRecord('entry', id, { date: '2026-04-01' });
    await phone.sync();

    expect(await phone.findEntry(id)).toMatchObject({
      amount: 300_000,
      date: '2026-04-01',
      syncStatus: 'synced',
    });
  });

  it('leaves the record of the server when discarded', async () => {
    const { phone, id } = await prepareRejectedEdit();

    await phone.getSession().discardChange(phone.getQueue()[0].id);

    expect(await phone.findEntry(id)).toMatchObject({ amount: 200_000, syncStatus: 'synced', draft: null });
  });
});

it('replaces a rejected delete when the record is deactivated instead', async () => {
  const { api, customer, buildSale } = createQuarry();
  const phone = await startSignedInPhone(api);
  api.addRecord('entry', buildSale());
  await phone.deleteRecord('customer', customer.id);
  await phone.sync();
  expect(phone.getQueue()).toMatchObject([{ rejection: { code: 'record_in_use' } }]);

  await phone.updateRecord('customer', customer.id, { active: false });
  await phone.sync();

  expect(await phone.read(listCustomers)).toMatchObject([{ active: false, syncStatus: 'synced' }]);
});

describe('an edit that follows a rejected edit of its record', () => {
  async function prepareTwoEdits() {
    const quarry = createQuarry();
    const { id } = quarry.api.addRecord('entry', quarry.buildExpense());
    const phone = await startSignedInPhone(quarry.api);
    phone.goOffline();
    await phone.updateRecord('entry', id, { amount: 300_000 });
    await phone.updateRecord('entry', id, { amount: 400_000 });
    quarry.api.failOnce(/PATCH/, respondWithError('period_closed'));
    await phone.reconnect();
    return { ...quarry, phone, id, changeId: phone.getQueue()[0].id };
  }

  it('does not hide the reason of the rejection', async () => {
    const { phone, id, changeId } = await prepareTwoEdits();

    expect(await phone.findEntry(id)).toMatchObject({ changeId, rejection: { code: 'period_closed' } });
  });

  it.each([
    ['Retry', ({ phone, changeId }) => phone.getSession().retryChange(changeId)],
    ['Discard', ({ phone, changeId }) => phone.getSession().discardChange(changeId)],
    ['Fix', ({ phone, id }) => phone.updateRecord('entry', id, { note: 'Diesel' })],
  ])('is not undone by %s of the rejected edit', async (_title, resolveRejection) => {
    const context = await prepareTwoEdits();

    await resolveRejection(context);
    await context.phone.sync();

    expect(context.listServerEntries()).toMatchObject([{ amount: 400_000 }]);
  });
});

describe('a rejected part-paid sale', () => {
  async function prepareRejectedSale() {
    const { api, buildPartPaidSaleWrites } = createQuarry();
    const phone = await startSignedInPhone(api);
    const [saleWrite, paymentWrite] = buildPartPaidSaleWrites();
    api.failOnce(/POST \/entries/, respondWithError('price_limit'));
    await phone.save(saleWrite, paymentWrite);
    await phone.sync();
    return { phone, saleId: saleWrite.input.id, paymentId: paymentWrite.input.id };
  }

  it('leaves the received money in cash when it is discarded', async () => {
    const { phone } = await prepareRejectedSale();

    await phone.getSession().discardChange(phone.getQueue()[0].id);

    expect(await readCash(phone)).toBe(1_200_000);
  });

  it('still refers to its payment after a fix and a restart', async () => {
    const { phone, saleId, paymentId } = await prepareRejectedSale();
    phone.goOffline();

    await phone.updateRecord('entry', saleId, { price: 45_000 });
    await phone.restart();

    expect(phone.getQueue()).toMatchObject([{ partPaymentId: paymentId }]);
  });
});

describe('the dependents of a rejected create', () => {
  it('wait, and are in no total', async () => {
    const { api, phone, customerId } = await prepareRejectedCustomer();

    expect(phone.getQueueStatuses()).toEqual(['rejected', 'waiting', 'waiting']);
    expect(countRequests(api, 'POST /entries')).toBe(0);
    expect(await phone.read(listCustomers, customerId)).toMatchObject([{ debt: 0 }]);
  });

  it('follow it once it is fixed', async () => {
    const { phone, customerId } = await prepareRejectedCustomer();

    await phone.updateRecord('customer', customerId, { openingDebt: 0 });
    await phone.sync();

    expect(phone.getQueue()).toEqual([]);
    expect(await phone.read(listCustomers, customerId)).toMatchObject([{ debt: 1_000_000 }]);
  });

  it('are not overtaken by a later edit that no longer depends on it', async () => {
    const { phone, customer, saleId, changeId, listServerEntries } = await prepareRejectedCustomer();
    phone.goOffline();
    await phone.getSession().retryChange(changeId);
    await phone.updateRecord('entry', saleId, { customerId: customer.id });
    phone.api.failOnce(/POST \/customers/, respondWithError('permission_denied'));
    await phone.reconnect();

    await phone.getSession().retryChange(changeId);
    await phone.sync();

    expect(listServerEntries()).toMatchObject([{ customerId: customer.id }]);
  });

  it('keep the later of two edits in one Save', async () => {
    const { phone, saleId, changeId, listServerEntries } = await prepareRejectedCustomer();
    await phone.save(updateWrite('entry', saleId, { qty: 30 }), updateWrite('entry', saleId, { qty: 40 }));

    await phone.getSession().retryChange(changeId);
    await phone.sync();

    expect(listServerEntries()).toMatchObject([{ qty: 40 }]);
  });

  it('are listed for Discard and removed with it', async () => {
    const { phone, saleId, changeId, buildExpense } = await prepareRejectedCustomer();
    phone.goOffline();
    const expenseId = await phone.createRecord('entry', buildExpense());

    const dependents = findDependents(phone.getQueue(), changeId);
    await phone.getSession().discardChange(changeId);

    expect(dependents.map(({ record }) => record.id)).toEqual([saleId, saleId]);
    expect(phone.getQueue().map(({ record }) => record.id)).toEqual([expenseId]);
  });

  it('keep it from being deleted', async () => {
    const { phone, customerId } = await prepareRejectedCustomer();

    await expect(phone.deleteRecord('customer', customerId)).rejects.toMatchObject({ code: 'record_in_use' });
  });
});

it('sends a new account before the fixed expense that now refers to it', async () => {
  const { phone, id, listServerEntries } = await prepareRejectedExpense();
  phone.goOffline();
  const accountId = await phone.createRecord('account', { name: 'Safe', type: 'cash' });
  await phone.updateRecord('entry', id, { date: '2026-04-01', accountId });

  await phone.reconnect();

  expect(listServerEntries()).toMatchObject([{ id, accountId }]);
});
