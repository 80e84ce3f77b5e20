import { describe, expect, it } from 'vitest';

import { ENTRY_KINDS, getPostings } from '../src';
import {
  accountId,
  buildSampleEntry,
  customerId,
  gravel,
  haulage,
  loanId,
  microcalcite,
  sand,
  toAccountId,
  workerId,
} from './sampleEntries';

const SUBJECT_NAMES = {
  [accountId]: 'cash',
  [toAccountId]: 'bank',
  [customerId]: 'A',
  [workerId]: 'W',
  [loanId]: 'L',
  [gravel.id]: 'gravel',
  [sand.id]: 'sand',
  [microcalcite.id]: 'microcalcite',
  [haulage.id]: 'haulage',
};

/** Returns the values of a sample entry's postings, keyed by ledger and subject. */
function getPostedValues(kind, fields) {
  return Object.fromEntries(
    getPostings(buildSampleEntry(kind, fields)).map(({ ledger, subjectId, value }) => [
      `${ledger} ${SUBJECT_NAMES[subjectId] ?? subjectId}`,
      value,
    ]),
  );
}

describe('money postings', () => {
  it.each([
    ['expense', { 'account cash': -100_000, 'cash_out expense': 100_000, 'expense other': 100_000 }],
    ['payment_in', { 'account cash': 100_000, 'cash_in payment_in': 100_000, 'income other': 100_000 }],
    ['wage_paid', { 'account cash': -100_000, 'cash_out wage_paid': 100_000, 'wage_paid W': 100_000 }],
    ['loan_in', { 'account cash': 100_000, 'cash_in loan_in': 100_000, 'loan L': 0 }],
    ['loan_repay', { 'account cash': -100_000, 'cash_out loan_repay': 100_000, 'loan L': -100_000 }],
    ['transfer', { 'account cash': -100_000, 'account bank': 100_000 }],
    ['refund', { 'account cash': -100_000, 'cash_out refund': 100_000, 'customer A': 100_000 }],
    ['owner_contribution', { 'account cash': 100_000, 'cash_in owner_contribution': 100_000 }],
    ['owner_withdrawal', { 'account cash': -100_000, 'cash_out owner_withdrawal': 100_000 }],
  ])('posts %s of 1,000', (kind, expected) => {
    expect(getPostedValues(kind)).toEqual(expected);
  });

  it('posts a customer payment to the debt and not to income', () => {
    expect(getPostedValues('payment_in', { customerId })).toEqual({
      'account cash': 100_000,
      'cash_in payment_in': 100_000,
      'customer A': -100_000,
    });
  });

  it('posts interest as an expense that leaves the principal unchanged', () => {
    expect(getPostedValues('expense', { loanId, expenseCategory: 'interest' })).toMatchObject({
      'expense interest': 100_000,
      'loan L': 0,
    });
  });
});

describe('sale postings', () => {
  const commonValues = {
    'income gravel': 50_000_000,
    'stock gravel': -10_000,
    'sold_tonnes gravel': 10_000,
    'work W': 1,
  };

  it('posts a credit sale to the debt', () => {
    expect(getPostedValues('sale')).toEqual({ ...commonValues, 'customer A': 50_000_000 });
  });

  it('posts a paid sale to the account', () => {
    expect(getPostedValues('sale', { accountId })).toEqual({
      ...commonValues,
      'account cash': 50_000_000,
      'cash_in sale': 50_000_000,
      'customer A': 0,
    });
  });

  it('posts no stock for a service', () => {
    expect(getPostedValues('sale', { productId: haulage.id })).toEqual({
      'customer A': 50_000_000,
      'income haulage': 50_000_000,
      'sold_tonnes haulage': 10_000,
      'work W': 1,
    });
  });

  it('converts tonnes sold to the m³ in which the stock is kept', () => {
    expect(getPostedValues('sale', { productId: sand.id, unit: 't' })['stock sand']).toBe(-6_250);
  });
});

describe('stock and work postings', () => {
  it('posts extraction to stock and production', () => {
    expect(getPostedValues('extraction', { trips: 3 })).toEqual({
      'stock gravel': 10_000,
      'produced_tonnes gravel': 10_000,
      'extraction_trips gravel': 3,
      'work W': 1,
    });
  });

  it('posts 400 bags of 25 kg as 10 t', () => {
    expect(getPostedValues('production')).toEqual({
      'stock microcalcite': 10_000,
      'produced_tonnes microcalcite': 10_000,
      'produced_bags microcalcite': 400,
      'work W': 1,
    });
  });

  it('subtracts the input of production from its stock', () => {
    expect(getPostedValues('production', { inputProductId: sand.id, inputQty: 12 })['stock sand']).toBe(
      -12_000,
    );
  });

  it('posts typed tonnes to stock', () => {
    expect(getPostedValues('production', { tonnes: 9.8 })['stock microcalcite']).toBe(9_800);
  });

  it('converts typed tonnes for a stock in m³', () => {
    expect(getPostedValues('production', { productId: sand.id, qty: 10, tonnes: 8 })['stock sand']).toBe(
      5_000,
    );
  });

  it('posts m³ exactly although the derived tonnes are rounded', () => {
    expect(
      getPostedValues('extraction', { productId: sand.id, qty: 1.001, density: 0.4 })['stock sand'],
    ).toBe(1_001);
  });

  it.each([
    [-2.5, -2_500],
    [2.5, 2_500],
  ])('posts an adjustment of %d to stock only', (qty, expected) => {
    expect(getPostedValues('adjustment', { qty })).toEqual({ 'stock gravel': expected });
  });

  it.each(['blasting', 'loading'])('posts no stock for %s', (kind) => {
    expect(getPostedValues(kind, { productId: gravel.id, qty: 10 })).toEqual({ 'work W': 1 });
  });

  it('posts attendance with the division and date of the entry', () => {
    expect(getPostings(buildSampleEntry('attendance'))).toEqual([
      { ledger: 'work', subjectId: workerId, division: 'quarry', date: '2026-03-10', value: 1 },
    ]);
  });

  it('posts nothing for a deleted entry of any kind', () => {
    expect(ENTRY_KINDS.flatMap((kind) => getPostings({ ...buildSampleEntry(kind), deleted: true }))).toEqual(
      [],
    );
  });
});
