import { getMonth } from '../dates';
import { FieldValidationError, RuleError } from '../errors';
import type { MonthlyTotal } from '../ledgers/ledgers';
import type { Division } from '../model/business';
import { getPeriodId } from './periodIds';

export function isDateClosed(
  closedPeriodIds: ReadonlySet<string>,
  division: Division,
  date: string,
): boolean {
  return closedPeriodIds.has(getPeriodId(division, getMonth(date)));
}

export function assertPeriodOpen(
  closedPeriodIds: ReadonlySet<string>,
  division: Division,
  date: string,
): void {
  if (isDateClosed(closedPeriodIds, division, date)) {
    const periodId = getPeriodId(division, getMonth(date));
    throw new RuleError('period_closed', `date ${date} is in closed period ${periodId}`, 'date');
  }
}

/** The current month can be closed, but a later one cannot. */
export function assertMonthClosable(month: string, today: string): void {
  if (month > getMonth(today)) throw new FieldValidationError([{ field: 'month', reason: 'date_in_future' }]);
}

function getTotalKey({ subjectId, division, month }: MonthlyTotal): string {
  return `${subjectId} ${division} ${month}`;
}

/**
 * Refuses a write that would change wages earned in a closed period: a back-dated rate, for example,
 * or an edit in an open division that moves a worked day into or out of a closed one.
 */
export function assertClosedWagesUnchanged(
  closedPeriodIds: ReadonlySet<string>,
  storedTotals: readonly MonthlyTotal[],
  recalculatedTotals: readonly MonthlyTotal[],
): void {
  const storedTotalsByKey = new Map(storedTotals.map((wages) => [getTotalKey(wages), wages.total]));
  for (const wages of recalculatedTotals) {
    const periodId = getPeriodId(wages.division, wages.month);
    if (closedPeriodIds.has(periodId) && wages.total !== (storedTotalsByKey.get(getTotalKey(wages)) ?? 0)) {
      throw new RuleError(
        'period_closed',
        `wages of worker ${wages.subjectId} would change in closed period ${periodId}`,
      );
    }
  }
}
