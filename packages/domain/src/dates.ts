// A date is `YYYY-MM-DD` and a month is `YYYY-MM`. Both compare as strings. Arithmetic runs in UTC,
// so that neither the device's time zone nor daylight saving can move a date.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

/** Both ends are included. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && dayjs.utc(text).format(DATE_FORMAT) === text;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return dayjs.utc(toDate).diff(dayjs.utc(fromDate), 'day');
}

export function listDates({ fromDate, toDate }: DateRange): string[] {
  return Array.from({ length: countDaysBetween(fromDate, toDate) + 1 }, (_, index) =>
    addDays(fromDate, index),
  );
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs.utc(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

export function countDaysInMonth(month: string): number {
  return dayjs.utc(`${month}-01`).daysInMonth();
}

export function getMonthRange(month: string): DateRange {
  return { fromDate: `${month}-01`, toDate: `${month}-${countDaysInMonth(month)}` };
}
