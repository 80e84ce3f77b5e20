import { describe, expect, it } from 'vitest';

import {
  expectsWorkedDays,
  listDuplicateWorkerIds,
  moveRangeEnd,
  planAttendanceMarks,
  planAttendanceToggle,
} from '../src';
import { buildEntry, buildWorker, createTestId } from './builders';

const [guardId, cookId] = [createTestId(), createTestId()];
const DATE = '2026-03-10';

function buildMark(workerIds) {
  return buildEntry({ kind: 'attendance', division: 'quarry', date: DATE, workerIds });
}

describe('planAttendanceMarks', () => {
  it('gives each date of the range one mark with every worker', () => {
    const marks = planAttendanceMarks(
      [guardId, cookId],
      { fromDate: '2026-02-28', toDate: '2026-03-01' },
      [],
    );

    expect(marks).toEqual([
      { date: '2026-02-28', workerIds: [guardId, cookId] },
      { date: '2026-03-01', workerIds: [guardId, cookId] },
    ]);
  });

  it('leaves out a worker who is already marked on a date', () => {
    const marks = planAttendanceMarks([guardId, cookId], { fromDate: DATE, toDate: DATE }, [
      buildMark([guardId]),
    ]);

    expect(marks).toEqual([{ date: DATE, workerIds: [cookId] }]);
  });

  it('leaves out a date on which every worker is marked', () => {
    const marks = planAttendanceMarks([guardId], { fromDate: DATE, toDate: '2026-03-11' }, [
      buildMark([guardId]),
    ]);

    expect(marks).toEqual([{ date: '2026-03-11', workerIds: [guardId] }]);
  });
});

describe('listDuplicateWorkerIds', () => {
  it('lists a worker whose mark moves to a date on which they are marked', () => {
    const mark = { ...buildMark([guardId]), date: '2026-03-09' };

    expect(listDuplicateWorkerIds({ ...mark, date: DATE }, [mark, buildMark([guardId])])).toEqual([guardId]);
  });

  it('ignores a worker who was marked twice before the edit', () => {
    const mark = buildMark([guardId]);

    expect(listDuplicateWorkerIds(mark, [mark, buildMark([guardId])])).toEqual([]);
  });
});

describe('planAttendanceToggle', () => {
  it('marks a date on which only others are marked', () => {
    expect(planAttendanceToggle(guardId, DATE, [buildMark([cookId])])).toEqual({ action: 'mark' });
  });

  it('keeps the other workers of an unmarked entry', () => {
    const mark = buildMark([guardId, cookId]);

    expect(planAttendanceToggle(guardId, DATE, [mark])).toEqual({
      action: 'unmark',
      removals: [{ entryId: mark.id, division: 'quarry', remainingWorkerIds: [cookId] }],
    });
  });

  it('removes the worker from every mark of the date', () => {
    const { removals } = planAttendanceToggle(guardId, DATE, [buildMark([guardId]), buildMark([guardId])]);

    expect(removals).toMatchObject([{ remainingWorkerIds: [] }, { remainingWorkerIds: [] }]);
  });

  it('refuses a date that also has other work', () => {
    const blasting = buildEntry({ kind: 'blasting', division: 'quarry', date: DATE, workerIds: [guardId] });

    expect(planAttendanceToggle(guardId, DATE, [buildMark([guardId]), blasting])).toEqual({
      action: 'refuse',
      otherWork: blasting,
    });
  });
});

describe('expectsWorkedDays', () => {
  it.each([
    [{ payBasis: 'monthly' }, true],
    [{ payBasis: 'daily' }, false],
    [{ payBasis: 'monthly', active: false }, false],
  ])('for a worker with %o is %s', (fields, expected) => {
    expect(expectsWorkedDays(buildWorker(fields), '2026-03')).toBe(expected);
  });
});

describe('moveRangeEnd', () => {
  const range = { fromDate: '2026-03-10', toDate: '2026-03-31' };

  it.each([
    ['keeps the other end of a range at the limit', 'fromDate', '2026-03-01', ['2026-03-01', '2026-03-31']],
    ['moves toDate up to a later fromDate', 'fromDate', '2026-04-02', ['2026-04-02', '2026-04-02']],
    ['moves fromDate back to an earlier toDate', 'toDate', '2026-03-05', ['2026-03-05', '2026-03-05']],
    ['moves toDate back to keep the limit', 'fromDate', '2026-02-28', ['2026-02-28', '2026-03-30']],
    ['moves fromDate up to keep the limit', 'toDate', '2026-04-10', ['2026-03-11', '2026-04-10']],
  ])('%s', (_title, end, date, [fromDate, toDate]) => {
    expect(moveRangeEnd(range, end, date, 31)).toEqual({ fromDate, toDate });
  });
});
