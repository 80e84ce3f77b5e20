// What the figures of the monthly report consist of.
import {
  calculateBalance,
  fromLedgerValue,
  sumIntegers,
  type AccountType,
  type Division,
  type Ledger,
} from '@toshdaftar/domain';

import { joinConditions } from '../sql';
import type { SqlDatabase } from '../sqlDatabase';
import { getLedgerTotalBefore } from './ledgerTotals';
import { listMasterRecords } from './masterRecords';

/** Identifies one figure of the report. */
export interface FigureFilter {
  month: string;
  ledger: Ledger;
  subjectId?: string;
  division?: Division;
}

/** A worker's or an account's part of a figure. */
export interface RecordAmount {
  id: string;
  amount: number;
  /** Absent for a worker. */
  accountType?: AccountType;
}

/** Returns ledger integers, largest first. */
function listSubjectTotals(
  database: SqlDatabase,
  filter: FigureFilter,
): Promise<{ id: string; total: number }[]> {
  const where = joinConditions([
    ['ledger = ? AND month = ?', filter.ledger, filter.month],
    ['subject_id = ?', filter.subjectId],
    ['division = ?', filter.division],
  ]);
  return database.getAllAsync(
    `SELECT subject_id AS id, SUM(total) AS total FROM monthly_totals WHERE ${where.sql}
     GROUP BY subject_id HAVING SUM(total) <> 0 ORDER BY SUM(total) DESC, subject_id`,
    where.parameters,
  );
}

export async function getReportFigure(database: SqlDatabase, filter: FigureFilter): Promise<number> {
  const rows = await listSubjectTotals(database, filter);
  return fromLedgerValue(filter.ledger, sumIntegers(rows.map(({ total }) => total)));
}

/** Returns the workers who earned wages in `month`, largest amount first. */
export async function listEarnedWages(
  database: SqlDatabase,
  month: string,
  division?: Division,
): Promise<RecordAmount[]> {
  const rows = await listSubjectTotals(database, { ledger: 'wage_earned', month, division });
  return rows.map(({ id, total }) => ({ id, amount: fromLedgerValue('wage_earned', total) }));
}

/** Returns the balances at the start of `date`, by account name. Empty deactivated accounts are left out. */
export async function listBalancesBefore(database: SqlDatabase, date: string): Promise<RecordAmount[]> {
  const balances: RecordAmount[] = [];
  for (const { id, type, active, isCounted, openingBalance = 0 } of await listMasterRecords(
    database,
    'account',
  )) {
    const amount = calculateBalance(
      openingBalance,
      await getLedgerTotalBefore(database, 'account', id, date),
    );
    if (isCounted && (active || amount !== 0)) balances.push({ id, amount, accountType: type });
  }
  return balances;
}
