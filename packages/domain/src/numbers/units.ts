import Big from 'big.js';

import { UNITS, type Product, type StockUnit, type Unit } from '../model/masterRecords';
import { divideAndRound, multiplyAndRound } from './decimal';
import { QUANTITY_DECIMAL_COUNT } from './quantity';

/** The conversion factors of a product, or those that an entry kept. */
export type UnitFactors = Pick<Product, 'bagKg' | 'density'>;

function findTonnesPerUnit(unit: Unit, { bagKg, density }: UnitFactors): Big | null {
  switch (unit) {
    case 't':
      return new Big(1);
    case 'm3':
      return density === null ? null : new Big(density);
    case 'bag':
      return bagKg === null ? null : new Big(bagKg).div(1000);
  }
}

export function getAllowedUnits(factors: UnitFactors): Unit[] {
  return UNITS.filter((unit) => findTonnesPerUnit(unit, factors) !== null);
}

export function getTonnesPerUnit(unit: Unit, factors: UnitFactors): Big {
  const tonnesPerUnit = findTonnesPerUnit(unit, factors);
  if (tonnesPerUnit === null) {
    throw new Error(`unit ${unit} has no factor in bagKg ${factors.bagKg}, density ${factors.density}`);
  }
  return tonnesPerUnit;
}

export function convertToTonnes(qty: number, unit: Unit, factors: UnitFactors): number {
  return multiplyAndRound(qty, getTonnesPerUnit(unit, factors), QUANTITY_DECIMAL_COUNT);
}

/** Bags are rounded to an integer, other units to 0.001. */
export function convertQuantity(qty: number, fromUnit: Unit, toUnit: Unit, factors: UnitFactors): number {
  const tonnes = getTonnesPerUnit(fromUnit, factors).times(qty);
  const decimalCount = toUnit === 'bag' ? 0 : QUANTITY_DECIMAL_COUNT;
  return divideAndRound(tonnes, getTonnesPerUnit(toUnit, factors), decimalCount);
}

export function getStockUnit(product: Pick<Product, 'unit' | 'tracksStock'>): StockUnit | null {
  if (!product.tracksStock) return null;
  return product.unit === 'm3' ? 'm3' : 't';
}
