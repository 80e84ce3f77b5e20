import {
  buildDeliveryNote,
  buildPayslip,
  buildStatement,
  calculateBalance,
  calculateStatementTotals,
  fromHundredths,
  getMonth,
  getMonthRange,
  hasPayTerms,
  type Customer,
  type DateRange,
  type DeliveryNote,
  type Payslip,
  type Statement,
  type StatementTotals,
  type Worker,
} from '@toshdaftar/domain';

import type { WithSyncState } from '../records';
import type { SqlDatabase } from '../sqlDatabase';
import { findEntry } from './entries';
import type { ListedEntry } from './entryPages';
import { getLedgerTotalBefore } from './ledgerTotals';
import { listMasterRecords } from './masterRecords';
import { hasPendingPostings, listPostedEntries } from './postedEntries';
import { getRecordNames, type RecordNames } from './recordNames';

export interface DocumentData {
  /** Whether the figures include changes that the server has not accepted yet. */
  hasPendingChanges: boolean;
}

export interface StatementSummary extends StatementTotals, DateRange, DocumentData {
  customerName: string;
  entryCount: number;
  /** The date of the customer's first entry, which may lie outside the range. */
  firstEntryDate: string | null;
}

export interface StatementData extends Statement, DateRange, DocumentData {
  customerName: string;
  recordNames: RecordNames;
}

export interface PayslipData extends Payslip, DocumentData {
  worker: Worker;
  month: string;
  /** Oldest first. */
  workEntries: ListedEntry[];
  /** Oldest first. */
  payments: ListedEntry[];
}

export type DeliveryNoteData = DeliveryNote & DocumentData;

interface PostingSums {
  /** A ledger integer. */
  total: number;
  count: number;
}

async function findFirstEntryDate(database: SqlDatabase, customerId: string): Promise<string | null> {
  const [row] = await database.getAllAsync<{ date: string | null }>(
    `SELECT MIN(date) AS date FROM postings WHERE ledger = 'customer' AND subject_id = ?`,
    [customerId],
  );
  return row?.date ?? null;
}

/** Reads postings only for the first and the last month of the range, and stored totals for those between. */
async function sumCustomerPostings(
  database: SqlDatabase,
  ledger: 'customer' | 'customer_paid',
  customerId: string,
  { fromDate, toDate }: DateRange,
): Promise<PostingSums> {
  const [sums] = await database.getAllAsync<PostingSums>(
    `SELECT IFNULL(SUM(total), 0) AS total, IFNULL(SUM(posting_count), 0) AS count FROM (
       SELECT total, posting_count FROM monthly_totals
       WHERE ledger = ?1 AND subject_id = ?2 AND month > ?5 AND month < ?6
       UNION ALL
       SELECT value, 1 FROM postings
       WHERE ledger = ?1 AND subject_id = ?2 AND date BETWEEN ?3 AND MIN(?4, ?5 || '-31')
       UNION ALL
       SELECT value, 1 FROM postings
       WHERE ledger = ?1 AND subject_id = ?2 AND date BETWEEN ?6 || '-01' AND ?4 AND ?6 > ?5)`,
    [ledger, customerId, fromDate, toDate, getMonth(fromDate), getMonth(toDate)],
  );
  return sums ?? { total: 0, count: 0 };
}

async function hasPendingDebtChanges(
  database: SqlDatabase,
  { id, syncStatus }: WithSyncState<Customer>,
  toDate: string,
): Promise<boolean> {
  return syncStatus === 'pending' || hasPendingPostings(database, id, toDate);
}

/** Returns the totals of `findStatement` without reading its entries, of which there can be thousands. */
export async function findStatementSummary(
  database: SqlDatabase,
  customerId: string,
  range: DateRange,
): Promise<StatementSummary | null> {
  const [customer] = await listMasterRecords(database, 'customer', customerId);
  if (!customer?.isCounted) return null;
  const earlierTotal = await getLedgerTotalBefore(database, 'customer', customerId, range.fromDate);
  // Every entry of a customer posts to `customer`, a paid sale too.
  const debtChanges = await sumCustomerPostings(database, 'customer', customerId, range);
  const paidAmounts = await sumCustomerPostings(database, 'customer_paid', customerId, range);
  return {
    ...calculateStatementTotals({
      openingDebt: calculateBalance(customer.openingDebt, earlierTotal),
      soldAmount: fromHundredths(debtChanges.total + paidAmounts.total),
      closingDebt: calculateBalance(customer.openingDebt, earlierTotal + debtChanges.total),
    }),
    ...range,
    entryCount: debtChanges.count,
    customerName: customer.name,
    firstEntryDate: await findFirstEntryDate(database, customerId),
    hasPendingChanges: await hasPendingDebtChanges(database, customer, range.toDate),
  };
}

/** Needs a replica with every entry. Returns `null` for a customer that is unknown or was rejected. */
export async function findStatement(
  database: SqlDatabase,
  customerId: string,
  range: DateRange,
): Promise<StatementData | null> {
  const [customer] = await listMasterRecords(database, 'customer', customerId);
  if (!customer?.isCounted) return null;
  const statement = buildStatement({
    customer,
    earlierTotal: await getLedgerTotalBefore(database, 'customer', customerId, range.fromDate),
    entries: await listPostedEntries(database, 'customer', customerId, range),
  });
  return {
    ...statement,
    ...range,
    customerName: customer.name,
    recordNames: await getRecordNames(database),
    hasPendingChanges: await hasPendingDebtChanges(database, customer, range.toDate),
  };
}

async function getEarnedTotalBefore(database: SqlDatabase, workerId: string, month: string): Promise<number> {
  const [row] = await database.getAllAsync<{ total: number | null }>(
    `SELECT SUM(total) AS total FROM monthly_totals WHERE subject_id = ? AND ledger = 'wage_earned' AND month < ?`,
    [workerId, month],
  );
  return row?.total ?? 0;
}

/** Returns `null` for a worker that is unknown, was rejected, or whose pay terms the member does not receive. */
export async function findPayslip(
  database: SqlDatabase,
  workerId: string,
  month: string,
  currency: string,
): Promise<PayslipData | null> {
  const [worker] = await listMasterRecords(database, 'worker', workerId);
  if (!worker?.isCounted || !hasPayTerms(worker)) return null;
  const range = getMonthRange(month);
  const workerMonth = {
    worker,
    month,
    workEntries: await listPostedEntries(database, 'work', workerId, range),
    payments: await listPostedEntries(database, 'wage_paid', workerId, range),
  };
  const payslip = buildPayslip({
    ...workerMonth,
    currency,
    earlierEarnedTotal: await getEarnedTotalBefore(database, workerId, month),
    earlierPaidTotal: await getLedgerTotalBefore(database, 'wage_paid', workerId, range.fromDate),
  });
  return {
    ...payslip,
    ...workerMonth,
    hasPendingChanges:
      worker.syncStatus === 'pending' || (await hasPendingPostings(database, workerId, range.toDate)),
  };
}

/** Returns `null` unless the entry is a sale that counts. */
export async function findDeliveryNote(
  database: SqlDatabase,
  entryId: string,
): Promise<DeliveryNoteData | null> {
  const sale = await findEntry(database, entryId);
  if (!sale?.isCounted) return null;
  const deliveryNote = buildDeliveryNote(sale, await getRecordNames(database));
  return deliveryNote && { ...deliveryNote, hasPendingChanges: sale.syncStatus === 'pending' };
}
