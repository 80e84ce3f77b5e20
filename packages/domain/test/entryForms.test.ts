import { describe, expect, it } from 'vitest';

import {
  calculateEntryEarnings,
  calculateStockAfterOutput,
  convertSalePrice,
  keepsPriceOverride,
  measureTypedQuantity,
  parseSaleFields,
} from '../src';
import { buildEntry, buildProduct, buildWorker, createTestId } from './builders';

const TODAY = '2026-04-15';
const customerId = createTestId();
const accountId = createTestId();
const powder = buildProduct({ unit: 'bag', bagKg: 25, maxPrice: 12_000 });
const saleFields = { kind: 'sale', division: 'crusher', productId: powder.id, customerId };
const buildSale = (fields) => buildEntry({ ...saleFields, qty: 10, ...fields }, { products: [powder] });

describe('parseSaleFields', () => {
  const parseSale = (values) =>
    parseSaleFields(
      { ...saleFields, date: '2026-04-10', qty: '10', price: '9 000', accountId, ...values },
      TODAY,
    );

  it('ignores the account of a credit sale', () => {
    expect(parseSale({ paymentMode: 'credit' })).toMatchObject({
      sale: { accountId: null },
      partPayment: null,
    });
  });

  it('ignores a paid part once the sale is paid in full', () => {
    const fields = parseSale({ paymentMode: 'paid', amount: '40 000' });

    expect(fields).toMatchObject({ sale: { accountId, amount: 0 }, partPayment: null });
  });

  it('refuses a paid sale without an account instead of making it a credit sale', () => {
    expect(() => parseSale({ paymentMode: 'paid', accountId: null })).toThrow('accountId is required');
  });

  it('splits a part-paid sale into a credit sale and a payment of the same date', () => {
    expect(parseSale({ paymentMode: 'part_paid', amount: '40 000' })).toMatchObject({
      sale: { accountId: null, customerId },
      partPayment: { accountId, customerId, amount: 40_000, date: '2026-04-10', productId: null },
    });
  });

  it('reports a missing paid part together with a missing customer', () => {
    expect(() => parseSale({ paymentMode: 'part_paid', amount: '', customerId: null })).toThrow(
      'customerId is required on a credit sale; amount is required',
    );
  });
});

describe('keepsPriceOverride', () => {
  const approvedSale = buildSale({ price: 15_000, priceOverride: true });

  it('keeps an override through an edit of the note', () => {
    expect(keepsPriceOverride(approvedSale, { ...approvedSale, note: 'Urgent' })).toBe(true);
  });

  it('drops an override when the quantity changes', () => {
    expect(keepsPriceOverride(approvedSale, { ...approvedSale, qty: 11 })).toBe(false);
  });
});

describe('convertSalePrice', () => {
  it('converts a price per bag to a price per tonne', () => {
    expect(convertSalePrice(buildSale({ price: 9_500 }), 't', powder)).toBe(380_000);
  });

  it('keeps the price per bag after the bag weight has changed', () => {
    expect(convertSalePrice(buildSale({ price: 9_500 }), 'bag', { bagKg: 50, density: null })).toBe(9_500);
  });
});

const measureBags = (values) =>
  measureTypedQuantity(
    { qty: '400', unit: 'bag', bagKg: '', density: null, tonnes: null, ...values },
    powder,
  );

describe('measureTypedQuantity', () => {
  it.each([
    ["the product's bag weight", {}, 10],
    ['a typed bag weight', { bagKg: '30,5' }, 12.2],
    ['typed tonnes', { tonnes: '9,8' }, 9.8],
  ])('takes the tonnes from %s', (_source, values, expectedTonnes) => {
    expect(measureBags(values).tonnes).toBe(expectedTonnes);
  });

  it.each([{ qty: '' }, { qty: '4a' }, { bagKg: '0' }, { unit: 'm3' }])('returns null for %o', (values) => {
    expect(measureBags(values)).toBeNull();
  });
});

describe('calculateStockAfterOutput', () => {
  const production = buildEntry(
    { kind: 'production', division: 'crusher', productId: powder.id, qty: 100, workerIds: [createTestId()] },
    { products: [powder] },
  );

  it('adds the output to the stock', () => {
    expect(calculateStockAfterOutput({ id: powder.id, stock: 42.5 }, measureBags({}), null)).toBe(52.5);
  });

  it('replaces the output of the edited entry', () => {
    expect(calculateStockAfterOutput({ id: powder.id, stock: 42.5 }, measureBags({}), production)).toBe(50);
  });

  it('subtracts nothing when the edited entry had another product', () => {
    expect(calculateStockAfterOutput({ id: createTestId(), stock: 1 }, measureBags({}), production)).toBe(11);
  });
});

describe('calculateEntryEarnings', () => {
  function calculateEarnings(terms, fields = {}) {
    const worker = buildWorker(terms);
    const draft = { kind: 'extraction', division: 'quarry', date: TODAY, trips: 3, tonnes: 20, ...fields };
    return calculateEntryEarnings(worker, { ...draft, workerIds: [worker.id, createTestId()] }, 'UZS');
  }

  it.each([
    ['tonne', 5_000, { quantity: 10, amount: 50_000 }],
    ['trip', 30_000, { quantity: 1.5, amount: 45_000 }],
    ['daily', 150_000, { quantity: 1, amount: 150_000 }],
    ['monthly', 3_000_000, { quantity: 1, amount: 100_000 }],
  ])('pays one of two workers on the %s basis', (payBasis, rate, expectedEarnings) => {
    expect(calculateEarnings({ payBasis, rate })).toMatchObject(expectedEarnings);
  });

  it('returns null for a trip-basis worker on an entry without trips', () => {
    expect(calculateEarnings({ payBasis: 'trip', rate: 30_000 }, { trips: null })).toBeNull();
  });
});
