import type { Ledger, MonthlyTotal } from '@toshdaftar/domain';

import { joinConditions, JSON_LIST, selectJson } from '../sql';
import type { SqlDatabase } from '../sqlDatabase';

export interface MonthlyTotalsFilter {
  ledgers: readonly Ledger[];
  months: readonly string[];
}

export function listMonthlyTotals(
  database: SqlDatabase,
  filter: MonthlyTotalsFilter,
): Promise<MonthlyTotal[]> {
  return database.getAllAsync(
    `SELECT ledger, subject_id AS subjectId, division, month, total FROM monthly_totals
     WHERE ledger IN ${JSON_LIST} AND month IN ${JSON_LIST}`,
    [JSON.stringify(filter.ledgers), JSON.stringify(filter.months)],
  );
}

/** Returns all-time ledger integers by subject, including the entries that the member does not receive. */
export async function getLedgerTotals(
  database: SqlDatabase,
  ledger: Ledger,
  subjectId?: string,
): Promise<Map<string, number>> {
  const where = joinConditions([
    ['ledger = ?', ledger],
    ['subject_id = ?', subjectId],
  ]);
  const rows = await selectJson<[subjectId: string, total: number][]>(
    database,
    `SELECT json_group_array(json_array(subject_id, total)) AS json
     FROM (SELECT subject_id, total FROM totals WHERE ${where.sql}
           UNION ALL
           SELECT subject_id, total FROM hidden_totals WHERE ${where.sql})`,
    [...where.parameters, ...where.parameters],
  );
  const totals = new Map<string, number>();
  for (const [id, total] of rows) totals.set(id, (totals.get(id) ?? 0) + total);
  return totals;
}

export async function getLedgerTotal(
  database: SqlDatabase,
  ledger: Ledger,
  subjectId: string,
): Promise<number> {
  return (await getLedgerTotals(database, ledger, subjectId)).get(subjectId) ?? 0;
}

/** Returns the ledger integer of one subject at the start of `date`, over the entries on this phone. */
export async function getLedgerTotalBefore(
  database: SqlDatabase,
  ledger: Exclude<Ledger, 'wage_earned'>,
  subjectId: string,
  date: string,
): Promise<number> {
  const [row] = await database.getAllAsync<{ total: number }>(
    `SELECT (SELECT IFNULL(SUM(total), 0) FROM monthly_totals
             WHERE ledger = ?1 AND subject_id = ?2 AND month < substr(?3, 1, 7))
          + (SELECT IFNULL(SUM(value), 0) FROM postings
             WHERE ledger = ?1 AND subject_id = ?2 AND date > substr(?3, 1, 7) AND date < ?3) AS total`,
    [ledger, subjectId, date],
  );
  return row?.total ?? 0;
}
