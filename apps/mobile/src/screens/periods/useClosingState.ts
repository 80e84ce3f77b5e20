import type { PeriodFindings, PeriodStatus } from '@toshdaftar/domain';

import type { MonthPeriod } from '../../database/queries/monthPeriods';
import { usePendingEntryIds } from '../../hooks/data/useQueue';

/** `failed` is a period whose latest check on this screen found problems. */
export type ClosingState = PeriodStatus | 'failed';

export function useClosingState(
  { id, status }: MonthPeriod,
  findings: PeriodFindings | undefined,
): ClosingState {
  const hasUnsentEntries = usePendingEntryIds(id).length > 0;
  if (status === 'closed') return 'closed';
  if (findings && findings.problems.length > 0) return 'failed';
  // The server makes a checked period open again when these entries reach it.
  return hasUnsentEntries ? 'open' : status;
}
