import type { Division } from '../model/business';
import type { PeriodClose, PeriodStatus } from '../model/period';
import { getPeriodId } from '../periods/periodIds';

export type ReportStatus = PeriodStatus | 'partly_closed';

/** Combines the period statuses of `divisions`. Only a `closed` report can no longer change. */
export function getReportStatus(
  periods: readonly Pick<PeriodClose, 'id' | 'status'>[],
  month: string,
  divisions: readonly Division[],
): ReportStatus {
  const statuses = divisions.map(
    (division) => periods.find(({ id }) => id === getPeriodId(division, month))?.status ?? 'open',
  );
  if (statuses.every((status) => status === 'closed')) return 'closed';
  if (statuses.includes('closed')) return 'partly_closed';
  return statuses.includes('open') ? 'open' : 'checked';
}
