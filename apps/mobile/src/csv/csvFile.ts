import { getGrantedDivisions, RuleError, type MemberAccess } from '@toshdaftar/domain';

import type { CsvFile } from '../platform/services';
import { readChangeLogTable } from './changeLogTable';
import type { CsvTable, ExportContext } from './csvTable';
import { buildFileName, listExportableDatasets, type ExportSelection } from './datasets';
import { BYTE_ORDER_MARK, encodeCsvRows, type CsvFormat } from './encodeCsv';
import { readEntryTable } from './entryTable';
import { MASTER_TABLE_READERS } from './masterRecordTables';
import { readReportTable } from './reportTable';

export interface ExportProgress {
  writtenCount: number;
  /** `null` if it is not known before the end. */
  rowCount: number | null;
}

export interface ExportOptions extends ExportContext {
  member: MemberAccess;
  today: string;
  format: CsvFormat;
  /** Once it is aborted, reading the next chunk throws, so that a partial file is never shared. */
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

function readTable(
  { dataset, division, range, month }: ExportSelection,
  options: ExportOptions,
): Promise<CsvTable> {
  switch (dataset) {
    case 'entry': {
      const grantedDivisions = getGrantedDivisions(options.member, 'export');
      const divisions = grantedDivisions.filter((granted) => division === null || granted === division);
      return readEntryTable({ ...range, divisions }, options);
    }
    case 'report':
      return readReportTable(month, options);
    case 'changeLog':
      return readChangeLogTable(range, options);
    default:
      return MASTER_TABLE_READERS[dataset](options);
  }
}

async function* encodeTable(
  table: CsvTable,
  { format, signal, onProgress }: ExportOptions,
): AsyncIterable<string> {
  const { header, rowCount, pages } = table;
  yield BYTE_ORDER_MARK + encodeCsvRows([header], format);
  let writtenCount = 0;
  for await (const rows of pages) {
    if (signal.aborted) throw new Error(`export was aborted after ${writtenCount} rows`);
    yield encodeCsvRows(rows, format);
    writtenCount += rows.length;
    onProgress({ writtenCount, rowCount });
  }
}

/** Returns `null` if there are no rows. Pages are read as the file's chunks are consumed. */
export async function openCsvFile(
  selection: ExportSelection,
  options: ExportOptions,
): Promise<CsvFile | null> {
  if (!listExportableDatasets(options.member).includes(selection.dataset)) {
    throw new RuleError('permission_denied', `member may not export dataset ${selection.dataset}`);
  }
  const table = await readTable(selection, options);
  if (table.rowCount === 0) return null;
  return {
    fileName: buildFileName(selection, options.today, options.t),
    chunks: encodeTable(table, options),
  };
}
