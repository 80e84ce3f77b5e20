import { describe, expect, it } from 'vitest';

import { DIVISIONS, getEntryReferences, parseEntryFields } from '../src';
import { createTestId } from './builders';
import { captureIssues, captureRuleError } from './outcomes';
import {
  accountId,
  buildSampleEntry,
  customerId,
  gravel,
  haulage,
  loanId,
  microcalcite,
  SAMPLE_FIELDS,
  sand,
  workerId,
} from './sampleEntries';

const LOWER_CASE_ID = 'abcdef00-0000-4000-8000-000000000000';

const getIssues = (kind, fields) => captureIssues(() => buildSampleEntry(kind, fields));
const getFormIssues = (values) =>
  captureIssues(() => parseEntryFields({ date: '2026-03-10', ...values }, '2026-04-15'));

describe('entry kinds', () => {
  const kindRows = [
    ['sale', ['quarry', 'crusher'], ['customerId', 'price', 'productId', 'qty', 'workerIds']],
    ['payment_in', DIVISIONS, ['accountId', 'amount']],
    ['expense', DIVISIONS, ['accountId', 'amount']],
    ['extraction', ['quarry'], ['productId', 'qty', 'workerIds']],
    ['blasting', ['quarry'], ['workerIds']],
    ['loading', ['quarry'], ['workerIds']],
    ['production', ['crusher'], ['productId', 'qty', 'workerIds']],
    ['adjustment', DIVISIONS, ['productId', 'qty', 'reason']],
    ['wage_paid', ['enterprise'], ['accountId', 'amount', 'workerIds']],
    ['loan_in', ['enterprise'], ['accountId', 'amount', 'loanId']],
    ['loan_repay', ['enterprise'], ['accountId', 'amount', 'loanId']],
    ['transfer', ['enterprise'], ['accountId', 'amount', 'toAccountId']],
    ['attendance', DIVISIONS, ['workerIds']],
    ['refund', ['enterprise'], ['accountId', 'amount', 'customerId']],
    ['owner_contribution', ['enterprise'], ['accountId', 'amount']],
    ['owner_withdrawal', ['enterprise'], ['accountId', 'amount']],
  ];

  describe.each(kindRows)('%s', (kind, expectedDivisions, expectedFields) => {
    it(`is accepted only in ${expectedDivisions.join(', ')}`, () => {
      const divisions = DIVISIONS.filter(
        (division) => !captureRuleError(() => buildSampleEntry(kind, { division })),
      );

      expect(divisions).toEqual(expectedDivisions);
    });

    it(`requires ${expectedFields.join(', ')}`, () => {
      const issues = getFormIssues({ kind, division: expectedDivisions[0] });

      expect(Object.keys(issues).sort()).toEqual(expectedFields);
    });
  });

  it.each([
    ['a crusher sale without a worker', 'sale', { division: 'crusher', workerIds: [] }],
    ['a paid sale without a customer', 'sale', { accountId, customerId: null }],
    ['loading with a product and a quantity', 'loading', { productId: gravel.id, qty: 5 }],
    ['an interest expense with a loan', 'expense', { loanId, expenseCategory: 'interest' }],
    ['an entry dated today', 'expense', { date: '2026-04-15' }],
    ['the earliest date', 'expense', { date: '2000-01-01' }],
    ['the smallest amount', 'expense', { amount: 0.01 }],
    ['the largest amount', 'expense', { amount: 1e12 }],
    ['the largest quantity', 'extraction', { qty: 1e7 }],
    ['a note of 1,000 emoji', 'expense', { note: '🚚'.repeat(1_000) }],
    [
      'blank values in unused fields',
      'attendance',
      { amount: '', qty: '', accountId: null, priceOverride: null },
    ],
  ])('accepts %s', (_title, kind, fields) => {
    expect(getIssues(kind, fields)).toEqual({});
  });

  it.each([
    ['a quarry sale without a worker', 'sale', { workerIds: [] }, { workerIds: 'worker_required' }],
    ['a credit sale without a customer', 'sale', { customerId: null }, { customerId: 'customer_required' }],
    [
      'a transfer within one account',
      'transfer',
      { toAccountId: accountId },
      { toAccountId: 'same_account' },
    ],
    [
      'a wage for two workers',
      'wage_paid',
      { workerIds: [workerId, LOWER_CASE_ID] },
      { workerIds: 'single_worker_required' },
    ],
    ['a product without a quantity', 'blasting', { productId: gravel.id }, { qty: 'required' }],
    ['a quantity without a product', 'loading', { qty: 5 }, { productId: 'required' }],
    [
      'an input product without a quantity',
      'production',
      { inputProductId: gravel.id },
      { inputQty: 'required' },
    ],
    [
      'a product made from itself',
      'production',
      { inputProductId: microcalcite.id, inputQty: 1 },
      { inputProductId: 'same_product' },
    ],
    [
      'a service as input',
      'production',
      { inputProductId: haulage.id, inputQty: 1 },
      { inputProductId: 'product_without_stock' },
    ],
    [
      'an adjustment of a service',
      'adjustment',
      { productId: haulage.id },
      { productId: 'product_without_stock' },
    ],
    ['a loan on an ordinary expense', 'expense', { loanId }, { loanId: 'loan_requires_interest' }],
    ['an unknown product', 'extraction', { productId: LOWER_CASE_ID }, { productId: 'unknown_reference' }],
    [
      'a sale above the amount limit',
      'sale',
      { qty: 1e7, price: 100_001 },
      { price: 'sale_amount_out_of_range' },
    ],
    ['a sale that rounds to 0', 'sale', { qty: 0.001, price: 1 }, { price: 'sale_amount_out_of_range' }],
    [
      'tonnes above the quantity limit',
      'extraction',
      { qty: 1e7, unit: 'm3' },
      { qty: 'quantity_too_large' },
    ],
    ['a note of 1,001 characters', 'expense', { note: 'a'.repeat(1_001) }, { note: 'note_too_long' }],
    ['an amount of 400 digits', 'expense', { amount: '9'.repeat(400) }, { amount: 'amount_too_large' }],
  ])('refuses %s', (_title, kind, fields, expected) => {
    expect(getIssues(kind, fields)).toEqual(expected);
  });

  it('refuses a worker who is listed twice in different case', () => {
    const workerIds = [LOWER_CASE_ID, LOWER_CASE_ID.toUpperCase()];

    expect(getIssues('attendance', { workerIds })).toEqual({ workerIds: 'duplicate_items' });
  });

  it('refuses 201 workers', () => {
    const workerIds = Array.from({ length: 201 }, createTestId);

    expect(getIssues('attendance', { workerIds })).toEqual({ workerIds: 'too_many_workers' });
  });

  it.each([
    ['expense', 'qty', 5],
    ['expense', 'tonnes', 5],
    ['expense', 'trips', 0],
    ['expense', 'workerIds', [workerId]],
    ['extraction', 'amount', 5],
    ['extraction', 'price', 5],
    ['production', 'trips', 1],
    ['transfer', 'customerId', customerId],
    ['refund', 'priceOverride', true],
  ])('refuses on %s the unused field %s', (kind, field, value) => {
    expect(getIssues(kind, { [field]: value })).toEqual({ [field]: 'unused_field' });
  });
});

describe('field issues', () => {
  it.each([
    ['expense', 'amount', '', 'required'],
    ['expense', 'amount', '  ', 'required'],
    ['expense', 'amount', null, 'required'],
    ['expense', 'amount', 'abc', 'invalid_number'],
    ['expense', 'amount', NaN, 'invalid_number'],
    ['expense', 'amount', [5], 'invalid_number'],
    ['expense', 'amount', '0', 'not_positive'],
    ['expense', 'amount', '-5', 'not_positive'],
    ['expense', 'amount', '1,250', 'too_many_money_decimals'],
    ['expense', 'amount', 1e-7, 'too_many_money_decimals'],
    ['expense', 'amount', 1_000_000_000_000.01, 'amount_too_large'],
    ['expense', 'amount', 1e308, 'amount_too_large'],
    ['expense', 'amount', Infinity, 'amount_too_large'],
    ['expense', 'date', '', 'required'],
    ['expense', 'date', '2026-02-31', 'invalid_date'],
    ['expense', 'date', '31.03.2026', 'invalid_date'],
    ['expense', 'date', '1999-12-31', 'date_too_early'],
    ['expense', 'date', '2026-04-16', 'date_in_future'],
    ['expense', 'accountId', '', 'required'],
    ['expense', 'accountId', 'cash', 'invalid_value'],
    ['expense', 'expenseCategory', 'toys', 'invalid_value'],
    ['expense', 'note', 'a\0b', 'invalid_characters'],
    ['expense', 'note', true, 'invalid_value'],
    ['expense', 'id', 'abc', 'invalid_value'],
    ['expense', 'kind', 'gift', 'invalid_value'],
    ['expense', 'division', null, 'required'],
    ['extraction', 'qty', '1,2345', 'too_many_quantity_decimals'],
    ['extraction', 'qty', '-1', 'not_positive'],
    ['extraction', 'qty', '10 000 001', 'quantity_too_large'],
    ['extraction', 'unit', 'bag', 'unit_not_allowed'],
    ['extraction', 'trips', '1,5', 'not_integer'],
    ['extraction', 'trips', '-1', 'negative'],
    ['extraction', 'trips', '10 001', 'trip_count_too_large'],
    ['production', 'qty', 1.5, 'not_integer'],
    ['production', 'unit', 'm3', 'unit_not_allowed'],
    ['production', 'bagKg', '0', 'not_positive'],
    ['production', 'tonnes', '0', 'not_positive'],
    ['production', 'workerIds', null, 'worker_required'],
    ['adjustment', 'qty', '0', 'zero'],
    ['adjustment', 'reason', '  ', 'required'],
  ])('reports %s %s %o as %s', (kind, field, value, reason) => {
    expect(getIssues(kind, { [field]: value })).toEqual({ [field]: reason });
  });

  it('refuses a lone surrogate', () => {
    expect(getIssues('expense', { note: 'a\ud83d' })).toEqual({ note: 'invalid_characters' });
  });

  it('does not read 2,000 bags as 2', () => {
    const values = { ...SAMPLE_FIELDS.production, kind: 'production', unit: 'bag', qty: '2,000' };

    expect(getFormIssues(values)).toEqual({ qty: 'not_integer' });
  });

  it('reports every field of a blank form at once', () => {
    const issues = getFormIssues({ kind: 'expense', division: null, amount: '', accountId: null, note: '' });

    expect(issues).toEqual({ division: 'required', amount: 'required', accountId: 'required' });
  });

  it('gives the API a code, a field and a message', () => {
    expect(captureRuleError(() => buildSampleEntry('expense', { amount: 0 }))).toMatchObject({
      code: 'validation_failed',
      field: 'amount',
      message: 'amount must be greater than 0',
    });
  });
});

describe('derived fields', () => {
  it.each(['3,80', '3.8'])('calculates a sale of %s at 50 000 as 190,000', (qty) => {
    expect(buildSampleEntry('sale', { qty, price: '50 000' }).amount).toBe(190_000);
  });

  it('ignores the amount and tonnes sent with a sale', () => {
    expect(buildSampleEntry('sale', { amount: 1, tonnes: 1 })).toMatchObject({ amount: 500_000, tonnes: 10 });
  });

  it('takes the unit and factors from the product', () => {
    expect(buildSampleEntry('production')).toMatchObject({
      unit: 'bag',
      bagKg: 25,
      bags: 400,
      tonnes: 10,
      stockUnit: 't',
    });
  });

  it('prefers a sent factor to that of the product', () => {
    expect(buildSampleEntry('extraction', { productId: sand.id, density: 1.4 }).tonnes).toBe(14);
  });

  it('derives whole bags from tonnes', () => {
    expect(buildSampleEntry('production', { qty: 5.01, unit: 't' }).bags).toBe(200);
  });

  it('defaults the expense category to other', () => {
    expect(buildSampleEntry('expense').expenseCategory).toBe('other');
  });

  it('stores a vehicle plate trimmed and in upper case', () => {
    expect(buildSampleEntry('sale', { vehiclePlate: ' 01 a 123 bc ' }).vehiclePlate).toBe('01 A 123 BC');
  });

  it('stores ids in lower case', () => {
    const id = LOWER_CASE_ID.toUpperCase();

    expect(buildSampleEntry('expense', { id, accountId: id })).toMatchObject({
      id: LOWER_CASE_ID,
      accountId: LOWER_CASE_ID,
    });
  });

  it('ignores sent values of fields that the server sets', () => {
    const entry = buildSampleEntry('sale', { deleted: true, version: 9, negativeStock: true });

    expect(entry).toMatchObject({ deleted: false, version: 0, negativeStock: false });
  });
});

describe('getEntryReferences', () => {
  it('lists every record that an entry refers to', () => {
    expect(getEntryReferences(buildSampleEntry('sale'))).toEqual([
      { entity: 'product', id: gravel.id, field: 'productId' },
      { entity: 'customer', id: customerId, field: 'customerId' },
      { entity: 'worker', id: workerId, field: 'workerIds' },
    ]);
  });

  it('skips blank and mistyped values', () => {
    expect(getEntryReferences({ productId: '', accountId: 5, loanId: null, workerIds: [null] })).toEqual([]);
  });
});
