import {
  addMonths,
  DIVISIONS,
  getMonthRange,
  getPeriodId,
  getReportedDivisions,
  type Division,
  type PeriodClose,
} from '@toshdaftar/domain';

import { JSON_LIST } from '../sql';
import type { SqlDatabase } from '../sqlDatabase';
import { listPeriods } from './periods';

export interface MonthPeriod extends Omit<PeriodClose, 'businessId' | 'version'> {
  entryCount: number;
}

const OPEN_STATE = { status: 'open', closedBy: null, closedAt: null } as const;

/** Counts the entries of `month` in each division, without deleted entries and rejected creates. */
async function countPeriodEntries(database: SqlDatabase, month: string): Promise<Record<Division, number>> {
  const { fromDate, toDate } = getMonthRange(month);
  // Naming the divisions lets SQLite read only the month's range of `entries_by_division`.
  const rows = await database.getAllAsync<{ division: Division; entryCount: number }>(
    `SELECT division, COUNT(*) AS entryCount FROM entries
     WHERE deleted = 0 AND division IN ${JSON_LIST} AND date BETWEEN ? AND ?
       AND (sync_state IS NULL OR sync_state ->> 'isCounted')
     GROUP BY division`,
    [JSON.stringify(DIVISIONS), fromDate, toDate],
  );
  const counts = { quarry: 0, crusher: 0, enterprise: 0 };
  for (const { division, entryCount } of rows) counts[division] = entryCount;
  return counts;
}

/** Returns the periods of `month`: one per enabled division, and per disabled one that has entries or is closed. */
export async function listMonthPeriods(
  database: SqlDatabase,
  month: string,
  enabledDivisions: readonly Division[],
): Promise<MonthPeriod[]> {
  const entryCounts = await countPeriodEntries(database, month);
  const storedPeriods = await listPeriods(database);
  const periods = DIVISIONS.map((division) => {
    const id = getPeriodId(division, month);
    const { status, closedBy, closedAt } = storedPeriods.find((period) => period.id === id) ?? OPEN_STATE;
    return { id, division, month, status, closedBy, closedAt, entryCount: entryCounts[division] };
  });
  const divisionsWithEntries = DIVISIONS.filter((division) => entryCounts[division] > 0);
  const reportedDivisions = getReportedDivisions(enabledDivisions, divisionsWithEntries);
  return periods.filter(
    ({ division, status }) => reportedDivisions.includes(division) || status === 'closed',
  );
}

/**
 * Returns the period that the owner most likely wants to close: the first one still open in the month that has
 * just ended, or in `currentMonth` if the former has no entries.
 */
export async function findDefaultPeriod(
  database: SqlDatabase,
  currentMonth: string,
  enabledDivisions: readonly Division[],
): Promise<MonthPeriod | null> {
  const endedPeriods = await listMonthPeriods(database, addMonths(currentMonth, -1), enabledDivisions);
  const periods = endedPeriods.some(({ entryCount }) => entryCount > 0)
    ? endedPeriods
    : await listMonthPeriods(database, currentMonth, enabledDivisions);
  return periods.find(({ status }) => status !== 'closed') ?? periods[0] ?? null;
}
