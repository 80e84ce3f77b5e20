import type { DateRange } from '@toshdaftar/domain';

import type { ApiSchemas } from '../api/types';
import {
  describeLogItem,
  type FieldChange,
  type LogItem,
  type LogItemDescription,
} from '../changeLog/describeLogItem';
import { getRecordNames, type RecordNames } from '../database/queries/recordNames';
import type { Formatters } from '../i18n/formatters';
import {
  createPagedTable,
  formatIsoTimestamp,
  type CsvColumn,
  type CsvTable,
  type ExportContext,
} from './csvTable';
import type { CsvCell } from './encodeCsv';

const PAGE_SIZE = 200;

interface LogRow extends LogItemDescription {
  time: string;
  /** Absent if the edit changed no field. */
  change?: FieldChange;
}

/** A file has ISO dates and ungrouped numbers, unlike the screen. */
function createPlainFormatters(formatters: Formatters): Formatters {
  return {
    ...formatters,
    formatDate: (date) => date,
    formatAmount: String,
    formatNumber: String,
    formatQuantity: (qty, unit) => `${qty} ${formatters.getUnitSymbol(unit)}`,
  };
}

/** Turns the text of a plain number back into the number, so that a negative amount is not escaped as text. */
function parseValue(text: string | null | undefined): CsvCell {
  const number = Number(text);
  return Number.isFinite(number) && String(number) === text ? number : text;
}

function listLogRows(items: readonly LogItem[], names: RecordNames, context: ExportContext): LogRow[] {
  const textContext = { t: context.t, names, formatters: createPlainFormatters(context.formatters) };
  return items.flatMap((item) => {
    const row = { ...describeLogItem(item, textContext), time: formatIsoTimestamp(item.at, context) };
    return row.changes.length === 0 ? row : row.changes.map((change) => ({ ...row, change }));
  });
}

function listLogColumns({ t }: ExportContext): CsvColumn<LogRow>[] {
  return [
    [t('exportData.columns.time'), ({ time }) => time],
    [t('exportData.columns.author'), ({ authorName }) => authorName],
    [t('exportData.columns.action'), ({ actionLabel }) => actionLabel],
    [t('exportData.columns.record'), ({ title }) => title],
    [t('exportData.columns.field'), ({ change }) => change?.label],
    [t('exportData.columns.oldValue'), ({ change }) => parseValue(change?.oldValue)],
    [t('exportData.columns.newValue'), ({ change }) => parseValue(change?.newValue)],
    [t('exportData.columns.marks'), ({ marks }) => marks.map(({ label }) => label).join(', ')],
  ];
}

/** One row per changed field, newest first. The log is read from the server. */
export async function readChangeLogTable(range: DateRange | null, context: ExportContext): Promise<CsvTable> {
  const fetchPage = (cursor?: string): Promise<ApiSchemas['LogPage']> =>
    context.api.listLogItems({ ...range, cursor, limit: PAGE_SIZE });
  const firstPage = await fetchPage();
  const names = await context.readReplica(getRecordNames);

  async function* readPages(): AsyncIterable<LogRow[]> {
    let page = firstPage;
    yield listLogRows(page.items, names, context);
    while (page.nextCursor !== null) {
      page = await fetchPage(page.nextCursor);
      yield listLogRows(page.items, names, context);
    }
  }

  return createPagedTable(listLogColumns(context), readPages(), firstPage.items.length === 0 ? 0 : null);
}
