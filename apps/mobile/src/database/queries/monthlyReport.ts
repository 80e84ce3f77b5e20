import {
  DIVISIONS,
  getMonthRange,
  getTrendMonths,
  REPORT_LEDGERS,
  type Division,
  type MonthlyReportInput,
} from '@toshdaftar/domain';

import type { SqlDatabase } from '../sqlDatabase';
import { listMonthlyTotals } from './ledgerTotals';
import { listMasterRecords } from './masterRecords';

async function listDivisionsWithEntries(database: SqlDatabase, month: string): Promise<Division[]> {
  const { fromDate, toDate } = getMonthRange(month);
  const rows = await database.getAllAsync<{ division: Division }>(
    `SELECT value AS division FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM entries
                   WHERE deleted = 0 AND entries.division = value AND date BETWEEN ? AND ?
                     AND IFNULL(sync_state ->> 'isCounted', true))`,
    [JSON.stringify(DIVISIONS), fromDate, toDate],
  );
  return rows.map(({ division }) => division);
}

async function sumAccountTotalsBefore(database: SqlDatabase, month: string): Promise<number> {
  const [row] = await database.getAllAsync<{ total: number | null }>(
    `SELECT SUM(total) AS total FROM monthly_totals WHERE ledger = 'account' AND month < ?`,
    [month],
  );
  return row?.total ?? 0;
}

/** Reads the stored totals, which include this phone's pending changes. */
export async function getMonthlyReportInput(
  database: SqlDatabase,
  business: MonthlyReportInput['business'],
  month: string,
): Promise<MonthlyReportInput> {
  const accounts = await listMasterRecords(database, 'account');
  return {
    month,
    business,
    monthlyTotals: await listMonthlyTotals(database, {
      ledgers: REPORT_LEDGERS,
      months: getTrendMonths(month),
    }),
    earlierAccountTotal: await sumAccountTotalsBefore(database, month),
    divisionsWithEntries: await listDivisionsWithEntries(database, month),
    accounts: accounts
      .filter(({ isCounted }) => isCounted)
      .map(({ openingBalance = 0, deleted }) => ({ openingBalance, deleted })),
    // Deleted products are included, because a pending sale can refer to one.
    products: await database.getAllAsync(`SELECT id, name FROM master_records WHERE entity = 'product'`, []),
  };
}
