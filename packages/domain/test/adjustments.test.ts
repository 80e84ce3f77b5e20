import { describe, expect, it } from 'vitest';

import {
  calculateStockChange,
  getAdjustmentQuantity,
  parseAdjustmentRequest,
  parseProductFormFields,
} from '../src';
import { createTestId } from './builders';
import { captureIssues } from './outcomes';

const baggedStock = { stockUnit: 't', bagKg: 25, density: null, bookStock: 14.8 };
const sandStock = { stockUnit: 'm3', bagKg: null, density: 1.6, bookStock: 47.5 };

describe('getAdjustmentQuantity', () => {
  it.each([
    [
      'keeps an addition positive',
      { mode: 'add', qty: 4, unit: 'bag' },
      baggedStock,
      { qty: 4, unit: 'bag' },
    ],
    ['negates a write-off', { mode: 'writeOff', qty: 2.5, unit: 'm3' }, sandStock, { qty: -2.5, unit: 'm3' }],
    [
      'subtracts the books from a count exactly',
      { mode: 'count', qty: 14.9, unit: 't' },
      baggedStock,
      { qty: 0.1, unit: 't' },
    ],
    [
      'keeps a whole difference in bags',
      { mode: 'count', qty: 590, unit: 'bag' },
      baggedStock,
      { qty: -2, unit: 'bag' },
    ],
    [
      'writes off everything after a count of 0',
      { mode: 'count', qty: 0, unit: 'm3' },
      sandStock,
      { qty: -47.5, unit: 'm3' },
    ],
  ])('%s', (_title, request, stock, expected) => {
    expect(getAdjustmentQuantity(request, stock)).toEqual(expected);
  });

  it('uses the stock unit when the difference is not a whole number of bags', () => {
    const quantity = getAdjustmentQuantity(
      { mode: 'count', qty: 590, unit: 'bag' },
      { ...baggedStock, bookStock: 14.81 },
    );

    expect(quantity).toEqual({ qty: -0.06, unit: 't' });
  });
});

describe('calculateStockChange', () => {
  it('converts a write-off to the stock unit', () => {
    expect(calculateStockChange({ mode: 'writeOff', qty: 8, unit: 't' }, sandStock)).toBe(-5);
  });
});

describe('parseAdjustmentRequest', () => {
  const captureRequestIssues = (values) =>
    captureIssues(() =>
      parseAdjustmentRequest({
        mode: 'add',
        productId: createTestId(),
        qty: '1',
        unit: 't',
        reason: 'Survey',
        ...values,
      }),
    );

  it.each([
    ['requires a reason', { reason: ' ' }, { reason: 'required' }],
    [
      'refuses a typed minus, which would reverse the mode',
      { mode: 'writeOff', qty: '-2' },
      { qty: 'not_positive' },
    ],
    ['refuses a part of a bag', { unit: 'bag', qty: '2,5' }, { qty: 'not_integer' }],
    ['accepts a count of 0', { mode: 'count', qty: '0' }, {}],
    ['does not read a blank count as 0', { mode: 'count', qty: '' }, { qty: 'required' }],
  ])('%s', (_title, values, expectedIssues) => {
    expect(captureRequestIssues(values)).toEqual(expectedIssues);
  });
});

describe('parseProductFormFields', () => {
  it('reports an invalid opening stock together with the issues of the product', () => {
    const issues = captureIssues(() =>
      parseProductFormFields({ name: 'Powder', unit: 'bag', openingStock: '2.5' }),
    );

    expect(issues).toEqual({ bagKg: 'required', openingStock: 'not_integer' });
  });
});
