import { getEntryReference } from '@toshdaftar/domain';

import {
  listExportedEntries,
  listExportedEntryKeys,
  type EntryExportFilter,
} from '../database/queries/entryExport';
import type { ListedEntry } from '../database/queries/entryPages';
import { getRecordNames, type RecordNames } from '../database/queries/recordNames';
import { getEntryKindLabel } from '../i18n/entryKindLabel';
import {
  createPagedTable,
  formatIsoTimestamp,
  type CsvColumn,
  type CsvTable,
  type ExportContext,
} from './csvTable';

const PAGE_SIZE = 500;

type GetEntryText = (entry: ListedEntry) => string;

/** A translation costs more than the rest of a row, so each distinct label is translated once. */
function cacheLabels(getKey: (entry: ListedEntry) => string | null, getLabel: GetEntryText): GetEntryText {
  const labels = new Map<string | null, string>();
  return (entry) => {
    const key = getKey(entry);
    const label = labels.get(key) ?? getLabel(entry);
    labels.set(key, label);
    return label;
  };
}

function listEntryColumns(names: RecordNames, context: ExportContext): CsvColumn<ListedEntry>[] {
  const { t, formatters } = context;
  const yesLabel = t('exportData.yes');
  const formatFlag = (isSet: boolean): string => (isSet ? yesLabel : '');
  const getName = (id: string | null): string | undefined => names[id ?? ''];
  const getDivisionLabel = cacheLabels(
    ({ division }) => division,
    ({ division }) => t(`terms.divisions.${division}`),
  );
  const getKindLabel = cacheLabels(
    ({ kind, customerId }) => `${kind}/${customerId === null}`,
    (entry) => getEntryKindLabel(entry, t),
  );
  const getCategoryLabel = cacheLabels(
    ({ expenseCategory }) => expenseCategory,
    ({ expenseCategory }) => (expenseCategory ? t(`terms.categories.${expenseCategory}`) : ''),
  );

  return [
    [t('terms.fields.date'), ({ date }) => date],
    [t('terms.fields.division'), getDivisionLabel],
    [t('exportData.columns.type'), getKindLabel],
    [t('terms.fields.amount'), ({ amount }) => (amount === 0 ? null : amount)],
    [t('terms.entities.account'), ({ accountId }) => getName(accountId)],
    [t('terms.fields.toAccount'), ({ toAccountId }) => getName(toAccountId)],
    [t('terms.onCredit'), ({ kind, accountId }) => formatFlag(kind === 'sale' && accountId === null)],
    [t('terms.entities.customer'), ({ customerId }) => getName(customerId)],
    [t('terms.fields.category'), getCategoryLabel],
    [t('terms.entities.product'), ({ productId }) => getName(productId)],
    [t('terms.fields.quantity'), ({ qty }) => qty],
    [t('exportData.columns.unit'), ({ unit }) => unit && formatters.getUnitSymbol(unit)],
    [t('terms.fields.price'), ({ price }) => price],
    [t('terms.fields.tonnes'), ({ tonnes }) => tonnes],
    [t('terms.units.bag'), ({ bags }) => bags],
    [t('exportData.columns.bagKg'), ({ bagKg }) => bagKg],
    [t('terms.fields.trips'), ({ trips }) => trips],
    [t('terms.fields.truck'), ({ vehiclePlate }) => vehiclePlate],
    [t('exportData.datasets.worker.title'), ({ workerIds }) => workerIds.map(getName).join(', ')],
    [t('exportData.columns.inputProduct'), ({ inputProductId }) => getName(inputProductId)],
    [t('exportData.columns.inputQty'), ({ inputQty }) => inputQty],
    [t('exportData.columns.lender'), ({ loanId }) => getName(loanId)],
    [t('terms.fields.reason'), ({ reason }) => reason],
    [t('terms.fields.note'), ({ note }) => note],
    [t('exportData.columns.priceOverride'), ({ priceOverride }) => formatFlag(priceOverride)],
    [t('exportData.columns.negativeStock'), ({ negativeStock }) => formatFlag(negativeStock)],
    [t('queue.pendingSection'), ({ syncStatus }) => formatFlag(syncStatus === 'pending')],
    [t('exportData.columns.createdBy'), ({ createdBy }) => getName(createdBy)],
    [t('exportData.columns.createdAt'), ({ createdAt }) => formatIsoTimestamp(createdAt, context)],
    [t('exportData.columns.reference'), ({ id }) => getEntryReference(id)],
  ];
}

/** One row per entry, oldest first. */
export async function readEntryTable(filter: EntryExportFilter, context: ExportContext): Promise<CsvTable> {
  const { readReplica } = context;
  const entryKeys = await readReplica((database) => listExportedEntryKeys(database, filter));
  const names = await readReplica(getRecordNames);

  async function* readPages(): AsyncIterable<ListedEntry[]> {
    for (let startIndex = 0; startIndex < entryKeys.length; startIndex += PAGE_SIZE) {
      const pageKeys = entryKeys.slice(startIndex, startIndex + PAGE_SIZE);
      yield await readReplica((database) => listExportedEntries(database, filter, pageKeys));
    }
  }

  return createPagedTable(listEntryColumns(names, context), readPages(), entryKeys.length);
}
