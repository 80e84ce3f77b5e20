import type { SqlDatabase } from '../sqlDatabase';
import type { EntryCursor, ListedEntry, Page } from './entryPages';
import { listLedgerEntries } from './ledgerEntries';

/** Returns every receipt and payment of a loan, newest first, since the interest estimate needs all of them. */
export async function listLoanEntries(database: SqlDatabase, loanId: string): Promise<ListedEntry[]> {
  const entries: ListedEntry[] = [];
  let cursor: EntryCursor | null = null;
  do {
    const page: Page<ListedEntry> = await listLedgerEntries(
      database,
      { ledger: 'loan', subjectId: loanId },
      cursor,
    );
    entries.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return entries;
}
