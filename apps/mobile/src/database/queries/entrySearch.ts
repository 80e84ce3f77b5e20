import { getSearchTerms, parseEntryReference, parsePlateQuery, type Entry } from '@toshdaftar/domain';

import { parseRecordColumns, type RecordColumns } from '../records';
import { joinConditions, type Condition } from '../sql';
import type { SqlDatabase } from '../sqlDatabase';
import {
  createRowPage,
  DEFAULT_PAGE_SIZE,
  getUpperBound,
  NEWEST_FIRST,
  type EntryColumns,
  type EntryCursor,
  type ListedEntry,
  type Page,
} from './entryPages';

/** Unlike LIKE, `instr` has no wildcards, so `%` and `_` are text. */
function buildTermsSql(terms: readonly string[]): string {
  return terms.map(() => 'instr(search_text, ?) > 0').join(' AND ');
}

/** The longest term is usually the rarest, so most entries are ruled out by one comparison. */
function getTermsCondition(terms: readonly string[]): Condition {
  return [buildTermsSql(terms), ...[...terms].sort((left, right) => right.length - left.length)];
}

/** A Cyrillic query may be words or a plate. Its numbers are the same in both, and are compared first. */
function getTextConditions(query: string): Condition[] {
  const terms = getSearchTerms(query);
  const plateTerms = getSearchTerms(parsePlateQuery(query) ?? query);
  if (plateTerms.join(' ') === terms.join(' ')) return [getTermsCondition(terms)];
  return [
    getTermsCondition(query.match(/\d+/g) ?? []),
    [`(${buildTermsSql(terms)} OR ${buildTermsSql(plateTerms)})`, ...terms, ...plateTerms],
  ];
}

/** Returns one page of the entries whose truck plate, note and reason contain every word of `query`, newest first. */
export async function searchEntries(
  database: SqlDatabase,
  query: string,
  cursor: EntryCursor | null = null,
): Promise<Page<ListedEntry>> {
  if (getSearchTerms(query).length === 0) return { items: [], nextCursor: null };
  const where = joinConditions([...getTextConditions(query), getUpperBound(cursor, undefined)]);
  const rows = await database.getAllAsync<EntryColumns>(
    `SELECT record, sync_state, date, created_order, entry_key FROM entries INDEXED BY entries_with_search_text
     WHERE deleted = 0 AND search_text <> '' AND ${where.sql} ${NEWEST_FIRST} LIMIT ?`,
    [...where.parameters, DEFAULT_PAGE_SIZE + 1],
  );
  const page = createRowPage(rows, DEFAULT_PAGE_SIZE);
  return { ...page, items: page.items.map(parseRecordColumns<Entry>) };
}

/** Returns the entries whose reference is `query`. A deleted one is included, because its delivery note may still exist. */
export async function findEntriesByReference(database: SqlDatabase, query: string): Promise<ListedEntry[]> {
  const idPrefix = parseEntryReference(query);
  if (idPrefix === null) return [];
  // `~` sorts after every character of an id.
  const rows = await database.getAllAsync<RecordColumns>(
    'SELECT record, sync_state FROM entries WHERE id BETWEEN ? AND ?',
    [idPrefix, `${idPrefix}~`],
  );
  return rows.map(parseRecordColumns<Entry>);
}
