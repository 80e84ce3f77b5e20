import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { buildError, getLogItems } from '../support/apiClient';
import { it } from '../support/fixtures';

describe.for([
  [
    '/customers',
    { name: `ООО "Тош"; O'g'li`, phoneNumber: '+998 00 123 45 67', note: 'a\nb', openingDebt: -1_250.55 },
  ],
  [
    '/workers',
    { name: 'Ёқуб', divisionId: 'crusher', payBasis: 'tonne', rate: 4_500.5, openingUnpaid: 0.07 },
  ],
  [
    '/products',
    {
      name: 'Qum',
      unit: 'm3',
      bagKg: 25.125,
      density: 1.605,
      minPrice: 0.29,
      maxPrice: 1.15,
      divisionIds: ['quarry'],
    },
  ],
  ['/accounts', { name: 'Kassa', type: 'bank', openingBalance: 999_999_999_999.99 }],
  ['/loans', { lender: 'Bank', principal: 10_000_000.01, ratePct: 24.35, startDate: '2026-03-01' }],
])('%s', ([path, fields]) => {
  it('lists a created record with its exact values', async ({ owner }) => {
    await owner.create(path, fields);

    expect(await owner.read(path)).toMatchObject([{ ...fields, active: true, deleted: false }]);
  });

  it('answers a repeated create with 200 and the stored record', async ({ owner }) => {
    const record = await owner.create(path, fields);

    expect(await owner.post(path, { ...fields, id: record.id, active: false })).toEqual({
      status: 200,
      body: record,
    });
  });

  it('changes only the fields that an edit sends', async ({ owner }) => {
    const record = await owner.create(path, fields);

    expect(await owner.update(`${path}/${record.id}`, { active: false })).toEqual({
      ...record,
      active: false,
      version: record.version + 1,
    });
  });

  it('does not apply a retried edit over a later one', async ({ owner }) => {
    const recordPath = `${path}/${(await owner.create(path, fields)).id}`;
    const headers = { 'Idempotency-Key': randomUUID() };
    await owner.patch(recordPath, { active: false }, headers);
    await owner.update(recordPath, { active: true });

    expect((await owner.patch(recordPath, { active: false }, headers)).body.active).toBe(true);
  });

  it('leaves a deleted record out of the list', async ({ owner }) => {
    const { id } = await owner.create(path, fields);

    await owner.remove(`${path}/${id}`);

    expect(await owner.read(path)).toEqual([]);
  });

  it('refuses to edit a deleted record', async ({ owner }) => {
    const { id } = await owner.create(path, fields);
    await owner.remove(`${path}/${id}`);

    expect(await owner.patch(`${path}/${id}`, { active: false })).toMatchObject(
      buildError(409, 'record_deleted'),
    );
  });
});

describe('an edit', () => {
  it('clears a field that is sent as null', async ({ owner }) => {
    const { id } = await owner.create('/customers', { name: 'Customer', note: 'Old note' });

    expect((await owner.update(`/customers/${id}`, { note: null })).note).toBeNull();
  });

  it('ignores a sent id, businessId and deleted', async ({ owner, books: { customer } }) => {
    const record = await owner.update(`/customers/${customer.id}`, {
      id: randomUUID(),
      businessId: randomUUID(),
      deleted: true,
    });

    expect(record).toEqual({ ...customer, version: record.version });
  });

  it('needs Enterprise to change openingDebt', async ({ foreman, books }) => {
    const response = await foreman.patch(`/customers/${books.customer.id}`, { openingDebt: 5 });

    expect(response).toMatchObject(buildError(403, 'permission_denied', 'openingDebt'));
  });

  it('needs the owner to change a price limit', async ({ foreman, books }) => {
    const response = await foreman.patch(`/products/${books.gravel.id}`, { maxPrice: 90_000 });

    expect(response).toMatchObject(buildError(403, 'permission_denied', 'maxPrice'));
  });

  it('accepts an unchanged price limit from staff', async ({ foreman, books }) => {
    expect(
      (await foreman.patch(`/products/${books.gravel.id}`, { name: 'Renamed', maxPrice: 60_000 })).status,
    ).toBe(200);
  });
});

describe('a record that an entry refers to', () => {
  it.for([
    ['/customers', 'customer'],
    ['/workers', 'worker'],
    ['/products', 'gravel'],
    ['/accounts', 'cash'],
  ])('cannot be deleted from %s', async ([path, name], { owner, books }) => {
    await owner.create('/entries', books.buildSale({ accountId: books.cash.id }));

    expect(await owner.delete(`${path}/${books[name].id}`)).toMatchObject(buildError(409, 'record_in_use'));
  });

  it('is in use even if the entry posts nothing for it', async ({ owner, books }) => {
    await owner.create('/entries', books.buildExtraction({ kind: 'loading' }));

    expect(await owner.delete(`/products/${books.gravel.id}`)).toMatchObject(
      buildError(409, 'record_in_use'),
    );
  });

  it('keeps its unit', async ({ owner, books }) => {
    await owner.create('/entries', books.buildExtraction());

    const response = await owner.patch(`/products/${books.gravel.id}`, { unit: 'm3', density: 1.5 });

    expect(response).toMatchObject(buildError(409, 'record_in_use', 'unit'));
  });

  it('can be deleted after the entry is', async ({ owner, books }) => {
    const sale = await owner.create('/entries', books.buildSale());
    await owner.remove(`/entries/${sale.id}`);

    expect((await owner.remove(`/customers/${books.customer.id}`)).deleted).toBe(true);
  });

  it('may be deactivated', async ({ owner, books }) => {
    await owner.update(`/customers/${books.customer.id}`, { active: false });

    expect((await owner.post('/entries', books.buildSale())).status).toBe(201);
  });

  it('is restored as deactivated if it was deleted before the entry arrived', async ({
    owner,
    foreman,
    books,
  }) => {
    await owner.remove(`/customers/${books.customer.id}`);

    await foreman.create('/entries', books.buildSale());

    expect(await owner.read('/customers')).toMatchObject([{ active: false, debt: 500_000 }]);
  });

  it('has its restoration logged', async ({ owner, foreman, books }) => {
    await owner.remove(`/workers/${books.worker.id}`);

    await foreman.create('/entries', books.buildSale());

    expect(await getLogItems(owner, { entityId: books.worker.id, action: 'update' })).toMatchObject([
      { uid: foreman.member.uid, before: { deleted: true }, after: { deleted: false, active: false } },
    ]);
  });
});
