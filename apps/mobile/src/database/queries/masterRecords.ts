// Without `id`, each list has the records that are not deleted, by name. With `id`, it has that record only,
// even if it is deleted.
import {
  calculateBalance,
  calculateWageBalance,
  compareNames,
  fromThousandths,
  type Customer,
  type Loan,
  type MasterEntity,
  type Product,
  type VisibleAccount,
  type VisibleWorker,
  type WageBalance,
} from '@toshdaftar/domain';

import { addSyncState, getRecordName, type RecordMap, type SyncState, type WithSyncState } from '../records';
import { joinConditions } from '../sql';
import type { SqlDatabase } from '../sqlDatabase';
import { getLedgerTotals } from './ledgerTotals';

/** A negative `debt` is an advance. */
export type CustomerWithDebt = WithSyncState<Customer> & { debt: number };
/** `balance` is `null` without Enterprise `view`. */
export type AccountWithBalance = WithSyncState<VisibleAccount> & { balance: number | null };
/** `stock` is in the product's stock unit, and `null` for a product without stock. */
export type ProductWithStock = WithSyncState<Product> & { stock: number | null };
/** `wages` is `null` without Enterprise `view`. */
export type WorkerWithWages = WithSyncState<VisibleWorker> & { wages: WageBalance | null };
export type LoanWithOutstanding = WithSyncState<Loan> & { outstandingPrincipal: number };

type StoredRecords<Entity extends MasterEntity> = readonly Readonly<WithSyncState<RecordMap[Entity]>>[];

/** The latest whole list of each entity. Every entry changes some totals, but rarely a record. */
const parsedLists = new Map<MasterEntity, { json: string; records: unknown }>();

function parseRecords<Entity extends MasterEntity>(json: string): StoredRecords<Entity> {
  const rows = JSON.parse(json) as [RecordMap[Entity], SyncState<RecordMap[Entity]> | null][];
  // SQLite's order ignores Cyrillic case, but is close enough to save most of the collator's comparisons.
  return rows
    .sort(([left], [right]) => compareNames(getRecordName(left), getRecordName(right)))
    .map(([record, syncState]) => addSyncState(record, syncState));
}

export async function listMasterRecords<Entity extends MasterEntity>(
  database: SqlDatabase,
  entity: Entity,
  id?: string,
): Promise<StoredRecords<Entity>> {
  const where = joinConditions([['entity = ?', entity], id === undefined ? ['deleted = 0'] : ['id = ?', id]]);
  const [row] = await database.getAllAsync<{ pairs: string | null }>(
    `SELECT group_concat('[' || record || ',' || IFNULL(sync_state, 'null') || ']') AS pairs
     FROM (SELECT record, sync_state FROM master_records WHERE ${where.sql} ORDER BY name, id)`,
    where.parameters,
  );
  const json = `[${row?.pairs ?? ''}]`;
  if (id !== undefined) return parseRecords(json);
  if (parsedLists.get(entity)?.json !== json) parsedLists.set(entity, { json, records: parseRecords(json) });
  return parsedLists.get(entity)?.records as StoredRecords<Entity>;
}

function getCountedOpening(record: Pick<SyncState, 'isCounted'>, openingAmount: number): number {
  return record.isCounted ? openingAmount : 0;
}

export async function listCustomers(database: SqlDatabase, id?: string): Promise<CustomerWithDebt[]> {
  const totals = await getLedgerTotals(database, 'customer', id);
  return (await listMasterRecords(database, 'customer', id)).map((customer) => {
    const openingDebt = getCountedOpening(customer, customer.openingDebt);
    return { ...customer, debt: calculateBalance(openingDebt, totals.get(customer.id) ?? 0) };
  });
}

export async function listAccounts(database: SqlDatabase, id?: string): Promise<AccountWithBalance[]> {
  const totals = await getLedgerTotals(database, 'account', id);
  return (await listMasterRecords(database, 'account', id)).map((account) => {
    if (account.openingBalance === undefined) return { ...account, balance: null };
    const openingBalance = getCountedOpening(account, account.openingBalance);
    return { ...account, balance: calculateBalance(openingBalance, totals.get(account.id) ?? 0) };
  });
}

export async function listProducts(database: SqlDatabase, id?: string): Promise<ProductWithStock[]> {
  const totals = await getLedgerTotals(database, 'stock', id);
  return (await listMasterRecords(database, 'product', id)).map((product) => ({
    ...product,
    stock: product.tracksStock ? fromThousandths(totals.get(product.id) ?? 0) : null,
  }));
}

export async function listWorkers(database: SqlDatabase, id?: string): Promise<WorkerWithWages[]> {
  const earnedTotals = await getLedgerTotals(database, 'wage_earned', id);
  const paidTotals = await getLedgerTotals(database, 'wage_paid', id);
  return (await listMasterRecords(database, 'worker', id)).map((worker) => {
    if (worker.openingUnpaid === undefined) return { ...worker, wages: null };
    const wages = calculateWageBalance(
      getCountedOpening(worker, worker.openingUnpaid),
      earnedTotals.get(worker.id) ?? 0,
      paidTotals.get(worker.id) ?? 0,
    );
    return { ...worker, wages };
  });
}

export async function listLoans(database: SqlDatabase, id?: string): Promise<LoanWithOutstanding[]> {
  const totals = await getLedgerTotals(database, 'loan', id);
  return (await listMasterRecords(database, 'loan', id)).map((loan) => {
    const principal = getCountedOpening(loan, loan.principal);
    return { ...loan, outstandingPrincipal: calculateBalance(principal, totals.get(loan.id) ?? 0) };
  });
}
