import { describe, expect, it } from 'vitest';

import {
  assertClosedWagesUnchanged,
  assertMonthClosable,
  calculateWageTotals,
  deleteEntryRecord,
  parsePeriodId,
  updateWorkerRecord,
} from '../src';
import { buildWorker, buildWriteContext } from './builders';
import { captureErrorCode, captureIssues } from './outcomes';
import { buildSampleEntry, editEntry, workerId } from './sampleEntries';

const closedPeriodIds = new Set(['quarry_2026-03']);
const context = buildWriteContext({ closedPeriodIds });

describe('periods', () => {
  it('parses an id', () => {
    expect(parsePeriodId('quarry_2026-03')).toEqual({ division: 'quarry', month: '2026-03' });
  });

  it.each(['', 'quarry', 'mine_2026-03', 'quarry_2026-13', 'quarry_2026-3', 'quarry_1999-12'])(
    'does not parse the id %j',
    (periodId) => {
      expect(parsePeriodId(periodId)).toBeNull();
    },
  );

  it('lets the current month be closed', () => {
    expect(captureIssues(() => assertMonthClosable('2026-04', '2026-04-01'))).toEqual({});
  });

  it('does not let a future month be closed', () => {
    expect(captureIssues(() => assertMonthClosable('2026-05', '2026-04-30'))).toEqual({
      month: 'date_in_future',
    });
  });
});

describe('a closed period', () => {
  const closedEntry = buildSampleEntry('loading', { date: '2026-03-31' });
  const openEntry = buildSampleEntry('loading', { date: '2026-04-01' });

  it.each([
    ['a new entry', () => buildSampleEntry('loading', { date: '2026-03-01' }, context)],
    ['an edit', () => editEntry(closedEntry, { note: 'Late' }, context)],
    ['a deletion', () => deleteEntryRecord(closedEntry, context)],
    ['moving an entry out', () => editEntry(closedEntry, { date: '2026-04-01' }, context)],
    ['moving an entry in', () => editEntry(openEntry, { date: '2026-03-31' }, context)],
  ])('refuses %s', (_title, action) => {
    expect(captureErrorCode(action)).toBe('period_closed');
  });

  it.each([{ date: '2026-02-28' }, { date: '2026-04-01' }, { division: 'crusher' }])(
    'does not affect an entry with %j',
    (fields) => {
      expect(buildSampleEntry('attendance', fields, context)).toMatchObject(fields);
    },
  );
});

describe('wages of a closed period', () => {
  const worker = buildWorker({ id: workerId });
  const crusherEntry = buildSampleEntry('attendance', { division: 'crusher' });
  const quarryEntry = buildSampleEntry('attendance', { division: 'quarry' });

  const calculateTotals = (paidWorker, entries) => calculateWageTotals(paidWorker, entries, '2026-03', 'UZS');
  const compareTotals = (before, after) =>
    captureErrorCode(() => assertClosedWagesUnchanged(closedPeriodIds, before, after));

  it.each([
    ['2026-03-10', 'period_closed'],
    ['2026-03-11', null],
  ])('with work on 10 March answer a new rate from %s with %s', (effectiveFrom, expected) => {
    const editedWorker = updateWorkerRecord(worker, { rate: 120_000, effectiveFrom }, context);

    expect(
      compareTotals(calculateTotals(worker, [quarryEntry]), calculateTotals(editedWorker, [quarryEntry])),
    ).toBe(expected);
  });

  it('cannot gain a day through a deletion in an open division', () => {
    const storedTotals = calculateTotals(worker, [crusherEntry, quarryEntry]);

    expect(compareTotals(storedTotals, calculateTotals(worker, [quarryEntry]))).toBe('period_closed');
  });

  it('do not block first earnings in an open division', () => {
    expect(compareTotals([], calculateTotals(worker, [crusherEntry]))).toBeNull();
  });
});
