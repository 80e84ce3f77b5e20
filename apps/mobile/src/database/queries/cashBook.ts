import {
  buildCashBookDays,
  calculateBalance,
  type CashBookDay,
  type DateRange,
  type DayMovement,
} from '@toshdaftar/domain';

import { JSON_LIST } from '../sql';
import type { SqlDatabase } from '../sqlDatabase';
import { DEFAULT_PAGE_SIZE, type EntryCursor, type Page } from './entryPages';
import { listLedgerEntries, type LedgerEntry } from './ledgerEntries';
import { getLedgerTotalBefore } from './ledgerTotals';

export interface CashBookFilter {
  accountId: string;
  /** The account's balance before its first entry. */
  openingBalance: number;
  toDate?: string;
}

export interface CashBookEntry extends LedgerEntry {
  /** `null` on a rejected create. */
  balanceAfter: number | null;
  /** The figures of the entry's whole date, including the entries on other pages. */
  day: CashBookDay;
}

/** Returns what the accounts together received and paid on each date of `range` that has a counted entry. */
export function listDayMovements(
  database: SqlDatabase,
  accountIds: readonly string[],
  range: DateRange,
): Promise<DayMovement[]> {
  return database.getAllAsync(
    `SELECT date, SUM(MAX(value, 0)) AS inTotal, SUM(MAX(-value, 0)) AS outTotal FROM postings
     WHERE ledger = 'account' AND subject_id IN ${JSON_LIST} AND date BETWEEN ? AND ?
     GROUP BY date`,
    [JSON.stringify(accountIds), range.fromDate, range.toDate],
  );
}

/** @param dates Oldest first, without skipping a date on which the account has an entry. */
async function listCashBookDays(
  database: SqlDatabase,
  { accountId, openingBalance }: CashBookFilter,
  dates: readonly string[],
): Promise<CashBookDay[]> {
  const [fromDate, toDate] = [dates.at(0), dates.at(-1)];
  if (fromDate === undefined || toDate === undefined) return [];
  const earlierTotal = await getLedgerTotalBefore(database, 'account', accountId, fromDate);
  const storedMovements = await listDayMovements(database, [accountId], { fromDate, toDate });
  // A date whose entries are all rejected has no postings.
  const movements = dates.map(
    (date) => storedMovements.find((movement) => movement.date === date) ?? { date, inTotal: 0, outTotal: 0 },
  );
  return buildCashBookDays(calculateBalance(openingBalance, earlierTotal), movements);
}

/** Returns one page of an account's entries, newest first. The figures are whole only with Enterprise `view`. */
export async function listCashBookEntries(
  database: SqlDatabase,
  filter: CashBookFilter,
  cursor: EntryCursor | null = null,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<Page<CashBookEntry>> {
  const { accountId, openingBalance, toDate } = filter;
  const page = await listLedgerEntries(
    database,
    { ledger: 'account', subjectId: accountId, toDate },
    cursor,
    { pageSize },
  );
  const dates = [...new Set(page.items.map(({ date }) => date))].sort();
  const days = await listCashBookDays(database, filter, dates);

  const items = days.reverse().flatMap((day) =>
    page.items
      .filter(({ date }) => date === day.date)
      .map((entry) => ({
        ...entry,
        day,
        balanceAfter:
          entry.runningTotal === null ? null : calculateBalance(openingBalance, entry.runningTotal),
      })),
  );
  return { ...page, items };
}
