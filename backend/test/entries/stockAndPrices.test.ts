import { describe, expect } from 'vitest';

import { buildError, getFigures, getLogItems } from '../support/apiClient';
import { it } from '../support/fixtures';

describe('stock', () => {
  it('rises by 10 t for 400 bags of 25 kg', async ({ owner, books }) => {
    const { id: productId } = await owner.create('/products', {
      name: 'Microcalcite',
      unit: 'bag',
      bagKg: 25,
    });

    await owner.create(
      '/entries',
      books.buildExtraction({ kind: 'production', division: 'crusher', productId, qty: 400 }),
    );

    expect((await getFigures(owner, '/products', 'stock')).Microcalcite).toBe(10);
  });

  it('does not flag a sale of exactly the stock', async ({ owner, books }) => {
    await owner.create('/entries', books.buildExtraction({ qty: 10 }));

    expect((await owner.create('/entries', books.buildSale({ qty: 10 }))).negativeStock).toBe(false);
  });

  it('accepts and flags a sale above the stock', async ({ owner, books }) => {
    await owner.create('/entries', books.buildExtraction({ qty: 10 }));

    expect((await owner.create('/entries', books.buildSale({ qty: 10.001 }))).negativeStock).toBe(true);
  });

  it('flags a back-dated sale that takes a later day below zero', async ({ owner, books }) => {
    await owner.create('/entries', books.buildExtraction({ qty: 10, date: '2026-03-01' }));
    await owner.create('/entries', books.buildSale({ qty: 8, date: '2026-03-10' }));
    await owner.create('/entries', books.buildExtraction({ qty: 20, date: '2026-03-20' }));

    const sale = await owner.create('/entries', books.buildSale({ qty: 5, date: '2026-03-05' }));

    expect(sale.negativeStock).toBe(true);
  });

  it('flags a sale that is moved to a day before the extraction', async ({ owner, books }) => {
    await owner.create('/entries', books.buildExtraction({ qty: 10, date: '2026-03-10' }));
    const { id } = await owner.create('/entries', books.buildSale({ qty: 8, date: '2026-03-10' }));

    expect((await owner.update(`/entries/${id}`, { date: '2026-02-27' })).negativeStock).toBe(true);
  });

  it("judges an edited sale by its new product's stock", async ({ owner, books }) => {
    const sand = await owner.create('/products', { name: 'Sand', unit: 't' });
    await owner.create('/entries', books.buildExtraction({ productId: sand.id, date: '2026-03-01' }));
    await owner.create('/entries', books.buildExtraction({ date: '2026-03-20' }));
    const { id } = await owner.create('/entries', books.buildSale({ date: '2026-03-10' }));

    expect((await owner.update(`/entries/${id}`, { productId: sand.id })).negativeStock).toBe(false);
  });

  it('clears the flag when the quantity is corrected', async ({ owner, books }) => {
    await owner.create('/entries', books.buildExtraction({ qty: 10 }));
    const { id } = await owner.create('/entries', books.buildSale({ qty: 100 }));

    expect((await owner.update(`/entries/${id}`, { qty: 10 })).negativeStock).toBe(false);
  });

  it('does not flag the sale of a service', async ({ owner, books }) => {
    const haulage = await owner.create('/products', { name: 'Haulage', unit: 't', tracksStock: false });

    expect((await owner.create('/entries', books.buildSale({ productId: haulage.id }))).negativeStock).toBe(
      false,
    );
  });
});

describe('a price outside the limits', () => {
  it('is refused for staff', async ({ foreman, books }) => {
    expect(await foreman.post('/entries', books.buildSale({ price: 70_000 }))).toMatchObject(
      buildError(409, 'price_limit', 'price'),
    );
  });

  it('cannot be overridden by staff', async ({ foreman, books }) => {
    const response = await foreman.post('/entries', books.buildSale({ price: 70_000, priceOverride: true }));

    expect(response).toMatchObject(buildError(403, 'permission_denied', 'priceOverride'));
  });

  it('is refused for the owner without an override', async ({ owner, books }) => {
    expect(await owner.post('/entries', books.buildSale({ price: 44_999 }))).toMatchObject(
      buildError(409, 'price_limit'),
    );
  });

  it("is logged with the owner's override", async ({ owner, books }) => {
    await owner.create('/entries', books.buildSale({ price: 70_000, priceOverride: true }));

    expect(await getLogItems(owner, { entity: 'entry' })).toMatchObject([
      { after: { price: 70_000, priceOverride: true } },
    ]);
  });

  it('needs a new override when the quantity is edited', async ({ owner, foreman, books }) => {
    const sale = await owner.create('/entries', books.buildSale({ price: 70_000, priceOverride: true }));

    expect(await foreman.patch(`/entries/${sale.id}`, { ...sale, qty: 20 })).toMatchObject(
      buildError(409, 'price_limit'),
    );
  });

  it('does not affect the entries queued around it', async ({ owner, foreman, books }) => {
    await owner.update(`/products/${books.gravel.id}`, { maxPrice: 48_000 });

    for (const input of [books.buildExpense(), books.buildSale({ price: 50_000 }), books.buildExpense()]) {
      await foreman.post('/entries', input);
    }

    expect((await owner.read('/reports/2026-03')).totals).toMatchObject({ income: 0, expenses: 400_000 });
  });
});
