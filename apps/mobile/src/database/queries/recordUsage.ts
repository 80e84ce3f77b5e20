import { getPeriodId, type PeriodKey, type RecordUsage } from '@toshdaftar/domain';

import type { SqlDatabase } from '../sqlDatabase';
import { listClosedPeriodIds } from './periods';

/** Of the entries that the member does not receive, only those behind a hidden total are known. */
export async function getRecordUsage(database: SqlDatabase, id: string): Promise<RecordUsage> {
  const periods = await database.getAllAsync<PeriodKey>(
    'SELECT DISTINCT division, month FROM monthly_totals WHERE subject_id = ?',
    [id],
  );
  const hiddenTotals = await database.getAllAsync('SELECT 1 FROM hidden_totals WHERE subject_id = ?', [id]);
  const closedPeriodIds = new Set(await listClosedPeriodIds(database));
  return {
    hasEntries: periods.length > 0 || hiddenTotals.length > 0,
    hasClosedEntries: periods.some(({ division, month }) =>
      closedPeriodIds.has(getPeriodId(division, month)),
    ),
  };
}
