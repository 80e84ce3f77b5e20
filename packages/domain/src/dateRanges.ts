import { addDays, addMonths, countDaysBetween, getMonth, getMonthRange, type DateRange } from './dates';

export function getMonthToDateRange(today: string): DateRange {
  return { ...getMonthRange(getMonth(today)), toDate: today };
}

export function getPreviousMonthRange(today: string): DateRange {
  return getMonthRange(addMonths(getMonth(today), -1));
}

/** Sets one end of `range`, and moves the other end only as far as a valid range of `maxDayCount` requires. */
export function moveRangeEnd(
  range: DateRange,
  end: keyof DateRange,
  date: string,
  maxDayCount = Infinity,
): DateRange {
  const { fromDate, toDate }: DateRange = { ...range, [end]: date };
  if (fromDate > toDate) return { fromDate: date, toDate: date };
  if (countDaysBetween(fromDate, toDate) < maxDayCount) return { fromDate, toDate };
  return end === 'fromDate'
    ? { fromDate, toDate: addDays(fromDate, maxDayCount - 1) }
    : { fromDate: addDays(toDate, 1 - maxDayCount), toDate };
}
