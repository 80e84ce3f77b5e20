import { getMonth, getPeriodId, type Entry, type PeriodClose } from '@toshdaftar/domain';

import type { Write } from '../writes/runWrite';

export function getClosedPeriodIds(periods: readonly PeriodClose[]): Set<string> {
  return new Set(periods.filter(({ status }) => status === 'closed').map(({ id }) => id));
}

/** Makes each `checked` period that contains one of `changedEntries` `open` again. */
export async function resetCheckedPeriods(
  write: Write,
  periods: readonly PeriodClose[],
  changedEntries: readonly Pick<Entry, 'division' | 'date'>[],
): Promise<void> {
  const changedPeriodIds = new Set(
    changedEntries.map(({ division, date }) => getPeriodId(division, getMonth(date))),
  );
  for (const period of periods) {
    if (period.status === 'checked' && changedPeriodIds.has(period.id)) {
      await write.saveRecord({ entity: 'period', before: period, after: { ...period, status: 'open' } });
    }
  }
}
