import { getStockUnit, type MasterEntity } from '@toshdaftar/domain';
import type { TFunction } from 'i18next';

import {
  listAccounts,
  listCustomers,
  listLoans,
  listProducts,
  listWorkers,
} from '../database/queries/masterRecords';
import { createTable, type CsvColumn, type CsvTable, type ExportContext } from './csvTable';

/** Leaves out rejected creates, and adds the column that every master record has. */
function createRecordTable<Item extends { active: boolean; isCounted: boolean }>(
  records: Item[],
  t: TFunction,
  columns: CsvColumn<NoInfer<Item>>[],
): CsvTable {
  const countedRecords = records.filter(({ isCounted }) => isCounted);
  return createTable(countedRecords, [
    ...columns,
    [t('exportData.columns.active'), ({ active }) => t(active ? 'exportData.yes' : 'exportData.no')],
  ]);
}

async function readCustomerTable({ t, readReplica }: ExportContext): Promise<CsvTable> {
  return createRecordTable(await readReplica(listCustomers), t, [
    [t('terms.entities.customer'), ({ name }) => name],
    [t('customers.phoneNumber'), ({ phoneNumber }) => phoneNumber],
    [t('terms.fields.note'), ({ note }) => note],
    [t('customers.openingDebt'), ({ openingDebt }) => openingDebt],
    [t('exportData.columns.debt'), ({ debt }) => debt],
  ]);
}

async function readWorkerTable({ t, readReplica }: ExportContext): Promise<CsvTable> {
  return createRecordTable(await readReplica(listWorkers), t, [
    [t('terms.entities.worker'), ({ name }) => name],
    [t('terms.fields.division'), ({ divisionId }) => divisionId && t(`terms.divisions.${divisionId}`)],
    [t('exportData.columns.payBasis'), ({ payBasis }) => payBasis && t(`terms.payBases.${payBasis}`)],
    [t('exportData.columns.rate'), ({ rate }) => rate],
    [t('exportData.columns.openingUnpaid'), ({ openingUnpaid }) => openingUnpaid],
    [t('exportData.columns.earned'), ({ wages }) => wages?.earnedAmount],
    [t('exportData.columns.paid'), ({ wages }) => wages?.paidAmount],
    [t('exportData.columns.unpaid'), ({ wages }) => wages?.unpaidAmount],
  ]);
}

async function readProductTable({ t, formatters, readReplica }: ExportContext): Promise<CsvTable> {
  const { getUnitSymbol } = formatters;
  const products = (await readReplica(listProducts)).map((product) => ({
    ...product,
    stockUnit: getStockUnit(product),
    divisionNames: product.divisionIds.map((division) => t(`terms.divisions.${division}`)),
  }));
  return createRecordTable(products, t, [
    [t('terms.entities.product'), ({ name }) => name],
    [t('exportData.columns.unit'), ({ unit }) => getUnitSymbol(unit)],
    [t('exportData.columns.bagKg'), ({ bagKg }) => bagKg],
    [t('exportData.columns.density'), ({ density }) => density],
    [t('exportData.columns.minPrice'), ({ minPrice }) => minPrice],
    [t('exportData.columns.maxPrice'), ({ maxPrice }) => maxPrice],
    [t('terms.fields.division'), ({ divisionNames }) => divisionNames.join(', ') || t('common.all')],
    [t('exportData.columns.stock'), ({ stock }) => stock],
    [t('exportData.columns.stockUnit'), ({ stockUnit }) => stockUnit && getUnitSymbol(stockUnit)],
  ]);
}

async function readAccountTable({ t, readReplica }: ExportContext): Promise<CsvTable> {
  return createRecordTable(await readReplica(listAccounts), t, [
    [t('terms.entities.account'), ({ name }) => name],
    [t('exportData.columns.type'), ({ type }) => t(`terms.accountTypes.${type}`)],
    [t('exportData.columns.openingBalance'), ({ openingBalance }) => openingBalance],
    [t('exportData.columns.balance'), ({ balance }) => balance],
  ]);
}

async function readLoanTable({ t, readReplica }: ExportContext): Promise<CsvTable> {
  return createRecordTable(await readReplica(listLoans), t, [
    [t('exportData.columns.lender'), ({ lender }) => lender],
    [t('exportData.columns.startDate'), ({ startDate }) => startDate],
    [t('exportData.columns.ratePct'), ({ ratePct }) => ratePct],
    [t('exportData.columns.principal'), ({ principal }) => principal],
    [t('exportData.columns.outstanding'), ({ outstandingPrincipal }) => outstandingPrincipal],
  ]);
}

export const MASTER_TABLE_READERS: Record<MasterEntity, (context: ExportContext) => Promise<CsvTable>> = {
  customer: readCustomerTable,
  worker: readWorkerTable,
  product: readProductTable,
  account: readAccountTable,
  loan: readLoanTable,
};
