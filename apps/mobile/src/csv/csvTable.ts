import { getDateInTimeZone, type VisibleBusiness } from '@toshdaftar/domain';
import type { TFunction } from 'i18next';

import type { ApiClient } from '../api/apiClient';
import type { Formatters } from '../i18n/formatters';
import type { MemberSession } from '../runtime/memberSession';
import type { CsvCell, CsvRow } from './encodeCsv';

/** What an export reads from, and how it words its headers and values. */
export interface ExportContext {
  t: TFunction;
  formatters: Formatters;
  business: VisibleBusiness;
  readReplica: MemberSession['readReplica'];
  api: Pick<ApiClient, 'listLogItems'>;
}

export interface CsvTable {
  header: readonly string[];
  /** `null` if it is not known before the last page. */
  rowCount: number | null;
  /** Read one at a time, so that a long table is never in memory as a whole. */
  pages: Iterable<CsvRow[]> | AsyncIterable<CsvRow[]>;
}

export type CsvColumn<Item> = [header: string, getCell: (item: Item) => CsvCell];

async function* mapPages<Item>(
  columns: readonly CsvColumn<Item>[],
  itemPages: Iterable<Item[]> | AsyncIterable<Item[]>,
): AsyncIterable<CsvRow[]> {
  for await (const items of itemPages) {
    yield items.map((item) => columns.map(([, getCell]) => getCell(item)));
  }
}

export function createPagedTable<Item>(
  columns: readonly CsvColumn<Item>[],
  itemPages: Iterable<Item[]> | AsyncIterable<Item[]>,
  rowCount: number | null,
): CsvTable {
  return { header: columns.map(([header]) => header), rowCount, pages: mapPages(columns, itemPages) };
}

export function createTable<Item>(items: Item[], columns: readonly CsvColumn<NoInfer<Item>>[]): CsvTable {
  return createPagedTable(columns, [items], items.length);
}

/** `2026-03-05 14:05`, in the time zone of the business. */
export function formatIsoTimestamp(timestamp: string, { business, formatters }: ExportContext): string {
  return `${getDateInTimeZone(new Date(timestamp), business.timeZone)} ${formatters.formatTime(timestamp)}`;
}
