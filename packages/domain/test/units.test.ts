import { describe, expect, it } from 'vitest';

import { convertQuantity, convertToTonnes, getAllowedUnits, getStockUnit } from '../src';

const factors = { bagKg: 25, density: 1.5 };

describe('units', () => {
  it.each([
    [{ bagKg: null, density: null }, ['t']],
    [{ bagKg: 25, density: null }, ['t', 'bag']],
    [{ bagKg: null, density: 1.5 }, ['t', 'm3']],
  ])('allows with %j the units %j', (productFactors, expected) => {
    expect(getAllowedUnits(productFactors)).toEqual(expected);
  });

  it.each([
    [400, 'bag', 10],
    [10, 'm3', 15],
    [0.333, 'm3', 0.5],
    [-0.333, 'm3', -0.5],
    [16.1, 't', 16.1],
  ])('converts %d %s to %d t', (qty, unit, expected) => {
    expect(convertToTonnes(qty, unit, factors)).toBe(expected);
  });

  it.each([
    [14.8, 't', 592, 'bag'],
    [0.037, 't', 1, 'bag'],
    [0.038, 't', 2, 'bag'],
    [10, 't', 6.667, 'm3'],
    [1, 'm3', 60, 'bag'],
    [0.333, 'm3', 0.333, 'm3'],
  ])('converts %d %s to %d %s', (qty, fromUnit, expected, toUnit) => {
    expect(convertQuantity(qty, fromUnit, toUnit, factors)).toBe(expected);
  });

  it('throws when the unit has no factor', () => {
    expect(() => convertToTonnes(1, 'm3', { bagKg: 25, density: null })).toThrow('unit m3 has no factor');
  });

  it.each([
    ['t', 't'],
    ['bag', 't'],
    ['m3', 'm3'],
  ])('keeps the stock of a %s product in %s', (unit, expected) => {
    expect(getStockUnit({ unit, tracksStock: true })).toBe(expected);
  });

  it('gives a service no stock unit', () => {
    expect(getStockUnit({ unit: 't', tracksStock: false })).toBeNull();
  });
});
