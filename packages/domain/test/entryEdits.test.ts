import { describe, expect, it } from 'vitest';

import { deleteEntryRecord, ENTRY_KINDS } from '../src';
import { buildWriteContext } from './builders';
import { captureErrorCode, captureIssues } from './outcomes';
import {
  accountId,
  buildSampleEntry,
  editEntry,
  gravel,
  microcalcite,
  sand,
  workerId,
} from './sampleEntries';

describe('editing an entry', () => {
  it.each(ENTRY_KINDS)('changes nothing when every field of %s is sent again', (kind) => {
    const entry = buildSampleEntry(kind);

    expect(editEntry(entry, entry)).toEqual(entry);
  });

  it('recalculates a sale', () => {
    expect(editEntry(buildSampleEntry('sale'), { qty: 12 })).toMatchObject({ amount: 600_000, tonnes: 12 });
  });

  it('keeps a field that is undefined in the changes', () => {
    expect(editEntry(buildSampleEntry('expense', { note: 'Diesel' }), { note: undefined }).note).toBe(
      'Diesel',
    );
  });

  it.each([null, ''])('clears a field with %j', (note) => {
    expect(editEntry(buildSampleEntry('expense', { note: 'Diesel' }), { note }).note).toBeNull();
  });

  it('clears the measurements together with the product', () => {
    const loading = buildSampleEntry('loading', { productId: sand.id, qty: 10 });

    expect(editEntry(loading, { productId: null, qty: null })).toMatchObject({
      unit: null,
      density: null,
      tonnes: null,
      stockUnit: null,
    });
  });

  it('validates the entry as a whole', () => {
    const paidSale = buildSampleEntry('sale', { accountId, customerId: null });

    expect(captureIssues(() => editEntry(paidSale, { accountId: null }))).toEqual({
      customerId: 'customer_required',
    });
  });

  it.each([
    ['kind', 'owner_withdrawal'],
    ['division', 'crusher'],
  ])('refuses a change of %s', (field, value) => {
    expect(captureIssues(() => editEntry(buildSampleEntry('expense'), { [field]: value }))).toEqual({
      [field]: 'invalid_value',
    });
  });

  it('sets updatedAt and keeps createdAt', () => {
    expect(
      editEntry(buildSampleEntry('expense'), { amount: 5 }, { now: '2026-04-15T09:00:00.000Z' }),
    ).toMatchObject({
      createdAt: '2026-04-15T07:00:00.000Z',
      updatedAt: '2026-04-15T09:00:00.000Z',
    });
  });

  it('repairs a stored entry that has no worker', () => {
    const storedEntry = { ...buildSampleEntry('extraction'), workerIds: [] };

    expect(editEntry(storedEntry, { workerIds: [workerId] }).workerIds).toEqual([workerId]);
  });
});

describe('typed tonnes', () => {
  const production = buildSampleEntry('production', { qty: 400, tonnes: 9.8 });

  it.each([{ note: 'Night shift' }, { qty: 400 }, { qty: '400', bagKg: '25' }])(
    'stay after the edit %j',
    (changes) => {
      expect(editEntry(production, changes).tonnes).toBe(9.8);
    },
  );

  it.each([
    ['quantity', { qty: 200 }, 5],
    ['bag weight', { bagKg: 50 }, 20],
    ['unit', { unit: 't' }, 400],
    ['product', { productId: gravel.id, bagKg: 25 }, 10],
  ])('are derived again when the %s changes', (_title, changes, expected) => {
    expect(editEntry(production, changes).tonnes).toBe(expected);
  });

  it('are derived again when they are cleared', () => {
    expect(editEntry(production, { tonnes: null }).tonnes).toBe(10);
  });

  it('can be sent together with a new quantity', () => {
    expect(editEntry(production, { qty: 200, tonnes: 4.9 }).tonnes).toBe(4.9);
  });
});

describe('conversion factors', () => {
  const extraction = buildSampleEntry('extraction', { qty: 10, unit: 'm3' });

  it('stay when those of the product have changed', () => {
    expect(editEntry(extraction, { qty: 20 }, { products: [{ ...gravel, density: 2 }] }).tonnes).toBe(30);
  });

  it('do not gain a new factor of the product through an edit of the note', () => {
    const editedEntry = editEntry(
      extraction,
      { note: 'North face' },
      { products: [{ ...gravel, bagKg: 50 }] },
    );

    expect(editedEntry).toMatchObject({ bagKg: null, bags: null });
  });

  it('gain the factor that a new unit needs', () => {
    expect(editEntry(extraction, { unit: 'bag' }, { products: [{ ...gravel, bagKg: 50 }] }).tonnes).toBe(0.5);
  });

  it('come from the product when a stored entry has no unit', () => {
    const storedEntry = { ...extraction, productId: sand.id, unit: null, density: null, tonnes: null };

    expect(editEntry(storedEntry, { note: 'North face' })).toMatchObject({
      unit: 'm3',
      density: 1.6,
      tonnes: 16,
    });
  });

  it('come from the new product when the product changes', () => {
    expect(editEntry(extraction, { productId: sand.id })).toMatchObject({
      density: 1.6,
      tonnes: 16,
      stockUnit: 'm3',
    });
  });

  it('must cover the unit after the product changes', () => {
    expect(captureIssues(() => editEntry(extraction, { productId: microcalcite.id }))).toEqual({
      unit: 'unit_not_allowed',
    });
  });
});

describe('deleting an entry', () => {
  const expense = buildSampleEntry('expense');
  const deletedExpense = deleteEntryRecord(expense, buildWriteContext());

  it('keeps its fields', () => {
    expect(deletedExpense).toEqual({ ...expense, deleted: true });
  });

  it('can be repeated after the period has closed', () => {
    const context = buildWriteContext({ closedPeriodIds: new Set(['enterprise_2026-03']) });

    expect(deleteEntryRecord(deletedExpense, context)).toBe(deletedExpense);
  });

  it('refuses later edits', () => {
    expect(captureErrorCode(() => editEntry(deletedExpense, { amount: 5 }))).toBe('record_deleted');
  });
});
