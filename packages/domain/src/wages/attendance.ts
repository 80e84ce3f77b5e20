import { getMonthRange, listDates, type DateRange } from '../dates';
import type { Division } from '../model/business';
import type { Entry } from '../model/entry';
import type { Worker } from '../model/masterRecords';
import { getPayTerms } from './payTerms';

/** The longest range that one save marks. */
export const MAX_ATTENDANCE_DAY_COUNT = 31;

export type AttendanceMark = Pick<Entry, 'date' | 'workerIds'>;
type IdentifiedMark = AttendanceMark & Pick<Entry, 'id'>;

function listMarkedWorkerIds(marks: readonly AttendanceMark[], date: string): string[] {
  return marks.filter((mark) => mark.date === date).flatMap(({ workerIds }) => workerIds);
}

/** Returns one mark for each date of `range`, with those of `workerIds` that `existingMarks` lack on it. */
export function planAttendanceMarks(
  workerIds: readonly string[],
  range: DateRange,
  existingMarks: readonly AttendanceMark[],
): AttendanceMark[] {
  return listDates(range).flatMap((date) => {
    const markedIds = listMarkedWorkerIds(existingMarks, date);
    const unmarkedIds = workerIds.filter((workerId) => !markedIds.includes(workerId));
    return unmarkedIds.length === 0 ? [] : [{ date, workerIds: unmarkedIds }];
  });
}

/**
 * Returns the workers whom `mark` adds to a date on which another of `storedMarks` has them. Two offline phones
 * can each have marked a day, so a worker whom the stored version of `mark` has on that date is not added.
 */
export function listDuplicateWorkerIds(
  mark: IdentifiedMark,
  storedMarks: readonly IdentifiedMark[],
): string[] {
  const ownMarks = storedMarks.filter(({ id }) => id === mark.id);
  const keptIds = listMarkedWorkerIds(ownMarks, mark.date);
  const markedIds = listMarkedWorkerIds(storedMarks, mark.date);
  return mark.workerIds.filter((workerId) => markedIds.includes(workerId) && !keptIds.includes(workerId));
}

export function countWorkerDays(marks: readonly AttendanceMark[]): number {
  return marks.reduce((dayCount, { workerIds }) => dayCount + workerIds.length, 0);
}

/** Returns the work entries other than attendance. Their dates stay worked days whatever is unmarked. */
export function listOtherWork(workEntries: readonly Entry[]): Entry[] {
  return workEntries.filter(({ kind }) => kind !== 'attendance');
}

export interface AttendanceRemoval {
  entryId: string;
  division: Division;
  /** The entry is deleted if this is empty. */
  remainingWorkerIds: string[];
}

export function getRemovalGrant({ remainingWorkerIds }: AttendanceRemoval): 'edit' | 'delete' {
  return remainingWorkerIds.length === 0 ? 'delete' : 'edit';
}

export type AttendanceToggle =
  | { action: 'mark' }
  | { action: 'unmark'; removals: AttendanceRemoval[] }
  | { action: 'refuse'; otherWork: Entry };

/** Returns what toggling `date` on one worker's calendar does. */
export function planAttendanceToggle(
  workerId: string,
  date: string,
  workEntries: readonly Entry[],
): AttendanceToggle {
  const dayEntries = workEntries.filter((entry) => entry.date === date && entry.workerIds.includes(workerId));
  if (dayEntries.length === 0) return { action: 'mark' };

  const [otherWork] = listOtherWork(dayEntries);
  if (otherWork) return { action: 'refuse', otherWork };

  // Two offline phones can each have marked the day.
  const removals = dayEntries.map(({ id, division, workerIds }) => ({
    entryId: id,
    division,
    remainingWorkerIds: workerIds.filter((otherId) => otherId !== workerId),
  }));
  return { action: 'unmark', removals };
}

/** Returns whether a `month` without worked days is likely an omission: the worker is active and paid monthly. */
export function expectsWorkedDays(worker: Worker, month: string): boolean {
  const { payBasis } = getPayTerms(worker.rateHistory, getMonthRange(month).toDate);
  return worker.active && !worker.deleted && payBasis === 'monthly';
}
