import {
  getEntryReferences,
  getMonth,
  getPostings,
  getStatementValues,
  groupBy,
  type Division,
  type Ledger,
} from '@toshdaftar/domain';

import type { RecordRow } from './recordRows';
import { isEntry } from './records';
import { JSON_LIST } from './sql';
import type { SqlDatabase } from './sqlDatabase';

export interface StoredPosting {
  table: 'postings' | 'rejected_postings';
  entryId: string;
  /**
   * `reference` has a 0 for each record that an entry names without posting to it, such as the product of a
   * blasting. A record is then in use exactly when it has a monthly total.
   * `customer_payment` has each customer's payments, which a `customer` total nets against the charges.
   * `customer_paid` has the "paid" column of a statement: payments and paid sales, less refunds.
   */
  ledger: Ledger | 'reference' | 'customer_payment' | 'customer_paid';
  subjectId: string;
  division: Division;
  month: string;
  value: number;
}

export function getStoredPostings(row: RecordRow | null): StoredPosting[] {
  if (!row || !isEntry(row.record) || row.record.deleted) return [];
  const { id: entryId, record: entry } = row;
  const table = row.syncState?.isCounted === false ? 'rejected_postings' : 'postings';
  const month = getMonth(entry.date);

  const postings = getPostings(entry);
  const references = getEntryReferences(entry)
    .filter(({ id }) => !postings.some(({ subjectId }) => subjectId === id))
    .map(({ id }) => ({ ledger: 'reference' as const, subjectId: id, value: 0 }));
  const payments = postings
    .filter(({ ledger, value }) => ledger === 'customer' && value < 0)
    .map(({ subjectId, value }) => ({ ledger: 'customer_payment' as const, subjectId, value: -value }));
  const { paidValue } = getStatementValues(postings);
  const paidAmounts = postings
    .filter(({ ledger }) => ledger === 'customer' && paidValue !== 0)
    .map(({ subjectId }) => ({ ledger: 'customer_paid' as const, subjectId, value: paidValue }));
  return [...postings, ...references, ...payments, ...paidAmounts].map(({ ledger, subjectId, value }) => {
    return { table, entryId, ledger, subjectId, division: entry.division, month, value };
  });
}

function getPostingKey({ entryId, ledger, subjectId, division, month, value }: StoredPosting): string {
  return [entryId, ledger, subjectId, division, month, value].join();
}

/** Returns those of `postings` that have no equal in `otherPostings`. */
export function subtractPostings(
  postings: readonly StoredPosting[],
  otherPostings: readonly StoredPosting[],
): readonly StoredPosting[] {
  if (postings.length === 0 || otherPostings.length === 0) return postings;
  const otherKeys = new Set(otherPostings.map(getPostingKey));
  return postings.filter((posting) => !otherKeys.has(getPostingKey(posting)));
}

/** Deletes every posting of the entries that `postings` belong to. */
export async function deletePostings(
  database: SqlDatabase,
  postings: readonly StoredPosting[],
): Promise<void> {
  for (const [table, group] of groupBy(postings, (posting) => posting.table)) {
    await database.runAsync(
      `DELETE FROM ${table} WHERE entry_key IN (SELECT entry_key FROM entries WHERE id IN ${JSON_LIST})`,
      [JSON.stringify(group.map(({ entryId }) => entryId))],
    );
  }
}

/** The values of postings by entry id, ledger and subject id, which SQLite reads faster than a list of rows. */
type PostingTree = Record<string, Record<string, Record<string, number>>>;

function buildPostingTree(postings: readonly StoredPosting[]): PostingTree {
  const tree: PostingTree = {};
  for (const { entryId, ledger, subjectId, value } of postings) {
    const ledgers = (tree[entryId] ??= {});
    const subjects = (ledgers[ledger] ??= {});
    subjects[subjectId] = value;
  }
  return tree;
}

/** The entries must be stored first. */
export async function insertPostings(
  database: SqlDatabase,
  postings: readonly StoredPosting[],
): Promise<void> {
  for (const [table, group] of groupBy(postings, (posting) => posting.table)) {
    await database.runAsync(
      `INSERT INTO ${table} (entry_key, ledger, subject_id, division, date, created_order, value)
       SELECT entry_key, ledger.key, subject.key, division, date, created_order, subject.value
       FROM json_each(?) AS entry CROSS JOIN entries ON entries.id = entry.key
       CROSS JOIN json_each(entry.value) AS ledger CROSS JOIN json_each(ledger.value) AS subject`,
      [JSON.stringify(buildPostingTree(group))],
    );
  }
}
