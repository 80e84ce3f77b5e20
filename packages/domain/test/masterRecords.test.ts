import { describe, expect, it } from 'vitest';

import {
  deleteMasterRecord,
  getDialableNumber,
  isProductInDivision,
  isRecordListed,
  MASTER_ENTITIES,
  MASTER_RECORD_RULES,
  restoreMasterRecord,
} from '../src';
import { buildCustomer, buildProduct, buildWriteContext, RECORD_BUILDERS } from './builders';
import { captureErrorCode, captureIssues } from './outcomes';

const OPEN_USAGE = { hasEntries: true, hasClosedEntries: false };
const CLOSED_USAGE = { hasEntries: true, hasClosedEntries: true };

function editRecord(entity, changes, contextOverrides) {
  return MASTER_RECORD_RULES[entity].updateRecord(
    RECORD_BUILDERS[entity](),
    changes,
    buildWriteContext(contextOverrides),
  );
}

describe('record fields', () => {
  it.each([
    ['customer', 'name', ' Anvar ', 'Anvar'],
    ['customer', 'phoneNumber', '', null],
    ['customer', 'phoneNumber', '+998 (90) 123-45-67', '+998 (90) 123-45-67'],
    ['customer', 'openingDebt', '', 0],
    ['customer', 'openingDebt', null, 0],
    ['customer', 'openingDebt', '-1 250,50', -1_250.5],
    ['account', 'openingBalance', '1.250.000', 1_250_000],
    ['worker', 'divisionId', '', null],
    ['worker', 'active', undefined, true],
    ['product', 'minPrice', '', null],
    ['product', 'divisionIds', null, []],
    ['product', 'tracksStock', undefined, true],
    ['loan', 'ratePct', '', 0],
    ['loan', 'ratePct', '24,5', 24.5],
  ])('reads %s %s %j as %j', (entity, field, value, expected) => {
    expect(RECORD_BUILDERS[entity]({ [field]: value })[field]).toEqual(expected);
  });

  it.each([
    ['customer', 'name', '  ', 'required'],
    ['customer', 'phoneNumber', 'call me', 'invalid_phone_number'],
    ['customer', 'id', undefined, 'required'],
    ['customer', 'openingDebt', 'abc', 'invalid_number'],
    ['customer', 'openingDebt', -2e12, 'amount_too_large'],
    ['account', 'type', null, 'required'],
    ['account', 'type', 'card', 'invalid_value'],
    ['worker', 'payBasis', null, 'required'],
    ['worker', 'payBasis', '', 'required'],
    ['worker', 'rate', '', 'required'],
    ['worker', 'rate', '0', 'not_positive'],
    ['product', 'unit', null, 'required'],
    ['product', 'density', '1500', 'density_too_large'],
    ['product', 'bagKg', '25 000', 'bag_weight_too_large'],
    ['product', 'divisionIds', ['quarry', 'quarry'], 'duplicate_items'],
    ['product', 'divisionIds', ['mine'], 'invalid_value'],
    ['loan', 'lender', '', 'required'],
    ['loan', 'principal', '0', 'not_positive'],
    ['loan', 'ratePct', '-1', 'negative'],
    ['loan', 'ratePct', '1001', 'interest_rate_too_large'],
    ['loan', 'startDate', '2026-04-16', 'date_in_future'],
  ])('reports %s %s %j as %s', (entity, field, value, reason) => {
    expect(captureIssues(() => RECORD_BUILDERS[entity]({ [field]: value }))).toEqual({ [field]: reason });
  });

  it.each([
    [120, {}],
    [121, { name: 'name_too_long' }],
  ])('reports for a name of %d characters %j', (length, expected) => {
    expect(captureIssues(() => buildCustomer({ name: 'Ў'.repeat(length) }))).toEqual(expected);
  });

  it('strips the punctuation of a phone number for dialling', () => {
    expect(getDialableNumber('+998 (90) 123-45-67')).toBe('+998901234567');
  });
});

describe('products', () => {
  it.each([
    [{ unit: 'bag', bagKg: '' }, { bagKg: 'required' }],
    [{ unit: 'm3' }, { density: 'required' }],
    [{ minPrice: '10 000', maxPrice: '9 000' }, { maxPrice: 'below_min_price' }],
    [{ minPrice: 'abc', maxPrice: '9 000' }, { minPrice: 'invalid_number' }],
    [{ minPrice: 9_000, maxPrice: 9_000 }, {}],
  ])('reports for %j the issues %j', (fields, expected) => {
    expect(captureIssues(() => buildProduct(fields))).toEqual(expected);
  });

  it.each([{ unit: 'bag', bagKg: 25 }, { tracksStock: false }])(
    'refuses %j once an entry uses the product',
    (changes) => {
      expect(captureErrorCode(() => editRecord('product', changes, { usage: OPEN_USAGE }))).toBe(
        'record_in_use',
      );
    },
  );

  it('changes the unit of an unused product', () => {
    expect(editRecord('product', { unit: 'bag', bagKg: 25 }).unit).toBe('bag');
  });

  it('changes the density of a used product', () => {
    expect(editRecord('product', { density: 1.4 }, { usage: CLOSED_USAGE }).density).toBe(1.4);
  });

  it.each([
    [[], true],
    [['quarry'], true],
    [['crusher'], false],
  ])('judges a product of divisions %j in the quarry as %s', (divisionIds, expected) => {
    expect(isProductInDivision({ divisionIds }, 'quarry')).toBe(expected);
  });
});

describe.each([
  ['customer', 'openingDebt'],
  ['worker', 'openingUnpaid'],
  ['account', 'openingBalance'],
])('%s %s', (entity, field) => {
  it('changes while every entry is in an open period', () => {
    expect(editRecord(entity, { [field]: 5 }, { usage: OPEN_USAGE })[field]).toBe(5);
  });

  it('is locked by an entry in a closed period', () => {
    expect(captureErrorCode(() => editRecord(entity, { [field]: 5 }, { usage: CLOSED_USAGE }))).toBe(
      'period_closed',
    );
  });

  it('can be sent unchanged while it is locked', () => {
    expect(editRecord(entity, { name: 'Renamed', [field]: '0' }, { usage: CLOSED_USAGE }).name).toBe(
      'Renamed',
    );
  });
});

describe.each(MASTER_ENTITIES)('deleting: %s', (entity) => {
  const record = RECORD_BUILDERS[entity]();

  it('marks an unused record as deleted', () => {
    expect(deleteMasterRecord(entity, record, buildWriteContext()).deleted).toBe(true);
  });

  it('is refused for a used record', () => {
    const context = buildWriteContext({ usage: OPEN_USAGE });

    expect(captureErrorCode(() => deleteMasterRecord(entity, record, context))).toBe('record_in_use');
  });

  it('can be replaced by deactivation', () => {
    expect(editRecord(entity, { active: false }, { usage: CLOSED_USAGE }).active).toBe(false);
  });

  it('refuses later edits', () => {
    const { updateRecord } = MASTER_RECORD_RULES[entity];

    expect(captureErrorCode(() => updateRecord({ ...record, deleted: true }, {}, buildWriteContext()))).toBe(
      'record_deleted',
    );
  });
});

describe('inactive records', () => {
  it('restores a deleted record as deactivated', () => {
    expect(restoreMasterRecord({ ...buildCustomer(), deleted: true })).toMatchObject({
      deleted: false,
      active: false,
    });
  });

  it.each([
    [{ active: true }, 0, true],
    [{ active: false }, -5, true],
    [{ active: false }, 0, false],
    [{ deleted: true }, 5, false],
  ])('lists %j with balance %d: %s', (state, balance, expected) => {
    expect(isRecordListed({ ...buildCustomer(), ...state }, balance)).toBe(expected);
  });
});
