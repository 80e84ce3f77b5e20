import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findPriceViolation, getPriceRange } from '../src';
import { buildProduct, buildStaff, createTestId } from './builders';
import { assertProperty, captureErrorCode } from './outcomes';
import { buildSampleEntry, editEntry, gravel, sand } from './sampleEntries';

const staffContext = { member: buildStaff({ quarry: { create: true, edit: true } }) };

describe('price limits', () => {
  it.each([
    [44_999.99, 't', 'below_minimum'],
    [45_000, 't', null],
    [60_000, 't', null],
    [60_000.01, 't', 'above_maximum'],
    [67_499.99, 'm3', 'below_minimum'],
    [90_000, 'm3', null],
    [90_000.01, 'm3', 'above_maximum'],
  ])('judges %d per %s against 45,000–60,000 per t as %s', (price, unit, expected) => {
    expect(findPriceViolation({ price, unit, bagKg: null, density: 1.5 }, gravel)).toBe(expected);
  });

  it('converts with the factor that the sale kept', () => {
    expect(findPriceViolation({ price: 120_000, unit: 'm3', bagKg: null, density: 2 }, gravel)).toBeNull();
  });

  it('accepts any price for a product without limits', () => {
    expect(findPriceViolation({ price: 0.01, unit: 't', bagKg: null, density: null }, sand)).toBeNull();
  });

  it('rounds converted limits towards the inside of the range', () => {
    const product = buildProduct({ unit: 'bag', bagKg: 30, minPrice: 10_000, maxPrice: 20_000 });

    expect(getPriceRange(product, 't', product)).toEqual({ minPrice: 333_333.34, maxPrice: 666_666.66 });
  });

  it('converts limits as BigInt arithmetic does', () => {
    assertProperty(
      fc.bigInt(1n, 10n ** 9n),
      fc.bigInt(1n, 25_000n),
      (limitHundredths, densityThousandths) => {
        const product = {
          ...sand,
          maxPrice: Number(`${limitHundredths}e-2`),
          density: Number(`${densityThousandths}e-3`),
        };
        const expected = Number(`${(limitHundredths * 1000n) / densityThousandths}e-2`);

        expect(getPriceRange(product, 't', product).maxPrice).toBe(expected);
      },
    );
  });
});

describe('a new sale above the maximum', () => {
  it('is refused for staff', () => {
    expect(captureErrorCode(() => buildSampleEntry('sale', { price: 70_000 }, staffContext))).toBe(
      'price_limit',
    );
  });

  it('is refused for the owner without an override', () => {
    expect(captureErrorCode(() => buildSampleEntry('sale', { price: 70_000 }))).toBe('price_limit');
  });

  it('is accepted with an override by the owner', () => {
    expect(buildSampleEntry('sale', { price: 70_000, priceOverride: true }).priceOverride).toBe(true);
  });

  it('cannot be overridden by staff', () => {
    const fields = { price: 70_000, priceOverride: true };

    expect(captureErrorCode(() => buildSampleEntry('sale', fields, staffContext))).toBe('permission_denied');
  });
});

describe('an edit of an overridden sale', () => {
  const sale = buildSampleEntry('sale', { price: 100_000, priceOverride: true });

  it.each([{ note: 'Agreed' }, { priceOverride: true }, { priceOverride: false }, { price: '100 000' }])(
    'keeps the override when staff send %j',
    (changes) => {
      expect(editEntry(sale, changes, staffContext).priceOverride).toBe(true);
    },
  );

  it.each([
    ['qty', 11],
    ['price', 99_000],
    ['unit', 'm3'],
    ['customerId', createTestId()],
  ])('is checked again when %s changes', (field, value) => {
    expect(captureErrorCode(() => editEntry(sale, { [field]: value }))).toBe('price_limit');
  });

  it('does not let staff carry the override to a new quantity', () => {
    expect(captureErrorCode(() => editEntry(sale, { qty: 99, priceOverride: true }, staffContext))).toBe(
      'price_limit',
    );
  });

  it.each([
    ['price', 50_000],
    ['productId', sand.id],
  ])('clears the override when a new %s is within the limits', (field, value) => {
    expect(editEntry(sale, { [field]: value }).priceOverride).toBe(false);
  });

  it.each([false, null])('clears the override when the owner sends %s', (priceOverride) => {
    expect(editEntry(sale, { priceOverride }).priceOverride).toBe(false);
  });
});

describe('a sale above a maximum that was lowered later', () => {
  const sale = buildSampleEntry('sale');
  const products = [{ ...gravel, maxPrice: 46_000 }];

  it('still takes a note from staff', () => {
    expect(editEntry(sale, { note: 'Agreed' }, { ...staffContext, products }).note).toBe('Agreed');
  });

  it('can be approved by the owner', () => {
    expect(editEntry(sale, { priceOverride: true }, { products }).priceOverride).toBe(true);
  });
});
