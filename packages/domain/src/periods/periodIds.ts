import { isCalendarDate } from '../dates';
import { MIN_DATE } from '../limits';
import { DIVISIONS, type Division } from '../model/business';
import type { PeriodClose } from '../model/period';

export type PeriodKey = Pick<PeriodClose, 'division' | 'month'>;

export function getPeriodId(division: Division, month: string): string {
  return `${division}_${month}`;
}

/** Returns `null` unless `periodId` has the form `quarry_2026-03`. */
export function parsePeriodId(periodId: string): PeriodKey | null {
  const month = periodId.slice(-'YYYY-MM'.length);
  const division = DIVISIONS.find((candidate) => getPeriodId(candidate, month) === periodId);
  const firstDate = `${month}-01`;
  return division && isCalendarDate(firstDate) && firstDate >= MIN_DATE ? { division, month } : null;
}
