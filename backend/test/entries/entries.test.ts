import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { buildError, getFigures } from '../support/apiClient';
import { it } from '../support/fixtures';
import { addBusiness } from '../support/testServer';

describe('POST /entries', () => {
  it('subtracts an expense from its account', async ({ owner, books }) => {
    await owner.create('/entries', books.buildExpense({ amount: 200_000 }));

    expect(await getFigures(owner, '/accounts', 'balance')).toEqual({ Cash: 800_000 });
  });

  it('leaves a credit sale less its payment as debt', async ({ owner, books }) => {
    await owner.create('/entries', books.buildSale({ qty: 10, price: 50_000 }));
    await owner.create('/entries', books.buildPayment({ amount: 300_000 }));

    expect(await getFigures(owner, '/customers', 'debt')).toEqual({ Customer: 200_000 });
  });

  it('sums decimal amounts exactly', async ({ owner, books }) => {
    for (const amount of [0.1, 0.2]) await owner.create('/entries', books.buildPayment({ amount }));

    expect(await getFigures(owner, '/customers', 'debt')).toEqual({ Customer: -0.3 });
  });

  it('ignores sent values of calculated fields', async ({ owner, books }) => {
    const input = books.buildSale({ qty: 3.8, amount: 1, tonnes: 1, bags: 1, createdBy: randomUUID() });

    expect(await owner.create('/entries', input)).toMatchObject({
      amount: 190_000,
      tonnes: 3.8,
      bags: null,
      createdBy: owner.member.uid,
    });
  });

  it('accepts empty values in the fields that the kind does not use', async ({ owner, books }) => {
    const input = books.buildAttendance({
      amount: 0,
      priceOverride: false,
      productId: null,
      unit: null,
      expenseCategory: null,
    });

    expect((await owner.post('/entries', input)).status).toBe(201);
  });

  it('returns the entry exactly as sync later does', async ({ owner, books }) => {
    const input = books.buildSale({
      qty: 10.005,
      unit: 'm3',
      density: 1.005,
      bagKg: 0.125,
      price: 50_000.35,
      trips: 2,
      vehiclePlate: '30 A 417 KB',
      note: 'Тош 🪨',
    });

    const sale = await owner.create('/entries', input);

    expect((await owner.read('/sync')).entries).toEqual([sale]);
  });

  it('sorts createdAt in creation order while the clock stands still', async ({ owner, books }) => {
    const first = await owner.create('/entries', books.buildExpense());
    const second = await owner.create('/entries', books.buildExpense());

    expect(first.createdAt < second.createdAt).toBe(true);
  });

  it('compares ids case-insensitively', async ({ owner, books }) => {
    await owner.create('/entries', books.buildSale({ customerId: books.customer.id.toUpperCase() }));

    expect(await getFigures(owner, '/customers', 'debt')).toEqual({ Customer: 500_000 });
  });

  it.for([
    ['customerId', randomUUID()],
    ['productId', randomUUID()],
    ['accountId', randomUUID()],
    ['workerIds', [randomUUID()]],
  ])('refuses an unknown record in %s', async ([field, value], { owner, books }) => {
    const response = await owner.post('/entries', books.buildSale({ [field]: value }));

    expect(response).toMatchObject({ status: 400, body: { field, reason: 'unknown_reference' } });
  });

  it("refuses a reference to another business's record", async ({ server, books }) => {
    const otherOwner = await addBusiness(server);

    expect(await otherOwner.post('/entries', books.buildExpense())).toMatchObject(
      buildError(400, 'validation_failed', 'accountId'),
    );
  });

  it("accepts the business's today while it is still yesterday in UTC", async ({ server, owner, books }) => {
    server.clock.setTime('2026-04-01T00:30:00+05:00');

    await owner.create('/entries', books.buildExpense({ date: '2026-04-01' }));

    expect((await owner.read('/sync')).entries).toMatchObject([{ date: '2026-04-01' }]);
  });

  it("refuses the business's tomorrow", async ({ server, owner, books }) => {
    server.clock.setTime('2026-03-31T23:59:00+05:00');

    expect(await owner.post('/entries', books.buildExpense({ date: '2026-04-01' }))).toMatchObject(
      buildError(400, 'validation_failed', 'date'),
    );
  });
});

describe('PATCH /entries/:id', () => {
  it('moves the debt to another customer', async ({ owner, books }) => {
    const sale = await owner.create('/entries', books.buildSale());
    const otherCustomer = await owner.create('/customers', { name: 'Other' });

    await owner.update(`/entries/${sale.id}`, { customerId: otherCustomer.id });

    expect(await getFigures(owner, '/customers', 'debt')).toEqual({ Customer: 0, Other: 500_000 });
  });

  it('accepts the whole stored entry as its changes', async ({ owner, books }) => {
    const sale = await owner.create('/entries', books.buildSale());

    expect((await owner.update(`/entries/${sale.id}`, { ...sale, qty: 12 })).amount).toBe(600_000);
  });

  it('keeps the author and the creation time', async ({ owner, foreman, books }) => {
    const { id, createdAt } = await foreman.create('/entries', books.buildExpense());

    expect(await owner.update(`/entries/${id}`, { amount: 5 })).toMatchObject({
      createdBy: foreman.member.uid,
      createdAt,
    });
  });

  it.for([
    ['kind', 'payment_in'],
    ['division', 'crusher'],
  ])('refuses another %s', async ([field, value], { owner, books }) => {
    const { id } = await owner.create('/entries', books.buildExpense());

    expect(await owner.patch(`/entries/${id}`, { [field]: value })).toMatchObject(
      buildError(400, 'validation_failed', field),
    );
  });

  it('never restores a deleted entry', async ({ owner, books }) => {
    const { id } = await owner.create('/entries', books.buildExpense());
    await owner.remove(`/entries/${id}`);

    expect(await owner.patch(`/entries/${id}`, { amount: 5, deleted: false })).toMatchObject(
      buildError(409, 'record_deleted'),
    );
  });
});

describe('DELETE /entries/:id', () => {
  it('takes the entry out of the totals', async ({ owner, books }) => {
    const { id } = await owner.create('/entries', books.buildExpense());

    await owner.remove(`/entries/${id}`);

    expect(await getFigures(owner, '/accounts', 'balance')).toEqual({ Cash: 1_000_000 });
  });

  it('changes nothing the second time', async ({ owner, books }) => {
    const { id } = await owner.create('/entries', books.buildExpense());
    const deletedEntry = await owner.remove(`/entries/${id}`);

    expect(await owner.remove(`/entries/${id}`)).toEqual(deletedEntry);
  });
});
