import {
  calculateWageBalance,
  canViewEntity,
  canViewFinances,
  redactAccount,
  redactWorker,
  sortByName,
  type Customer,
  type Loan,
  type MasterEntity,
  type MasterRecordMap,
  type Member,
  type Product,
  type VisibleAccount,
  type VisibleWorker,
  type WageBalance,
} from '@toshdaftar/domain';

import type { Database } from '../../database/connection';
import { runReads } from '../../database/reads';
import { ApiError } from '../../errors';
import { readMasterRecords } from '../../repositories/masterRecords';
import { getRecordBalance, readBalanceTotals } from '../ledgers/balances';
import { createTotalLookup, type TotalLookup } from '../ledgers/totalLookup';

async function loadRecordsAndTotals<Entity extends MasterEntity>(
  database: Database,
  member: Member,
  entity: Entity,
): Promise<{ records: MasterRecordMap[Entity][]; getTotal: TotalLookup }> {
  if (!canViewEntity(member, entity)) {
    throw new ApiError('permission_denied', `member lacks grant view for entity ${entity}`);
  }
  const { records, totals } = await runReads(database, {
    records: readMasterRecords(member.businessId, entity),
    totals: readBalanceTotals(member.businessId, entity),
  });
  return { records, getTotal: createTotalLookup(totals) };
}

export async function listCustomers(
  database: Database,
  member: Member,
): Promise<(Customer & { debt: number })[]> {
  const { records, getTotal } = await loadRecordsAndTotals(database, member, 'customer');
  return sortByName(records).map((customer) => ({
    debt: getRecordBalance('customer', customer, getTotal),
    ...customer,
  }));
}

export async function listWorkers(
  database: Database,
  member: Member,
): Promise<(VisibleWorker & Partial<WageBalance>)[]> {
  const { records, getTotal } = await loadRecordsAndTotals(database, member, 'worker');
  const workers = sortByName(records);
  if (!canViewFinances(member)) return workers.map((worker) => redactWorker(worker, member));
  return workers.map((worker) => ({
    ...worker,
    ...calculateWageBalance(
      worker.openingUnpaid,
      getTotal('wage_earned', worker.id),
      getTotal('wage_paid', worker.id),
    ),
  }));
}

export async function listProducts(
  database: Database,
  member: Member,
): Promise<(Product & { stock: number })[]> {
  const { records, getTotal } = await loadRecordsAndTotals(database, member, 'product');
  return sortByName(records).map((product) => ({
    ...product,
    stock: getRecordBalance('product', product, getTotal),
  }));
}

export async function listAccounts(
  database: Database,
  member: Member,
): Promise<(VisibleAccount & { balance?: number })[]> {
  const { records, getTotal } = await loadRecordsAndTotals(database, member, 'account');
  const accounts = sortByName(records);
  if (!canViewFinances(member)) return accounts.map((account) => redactAccount(account, member));
  return accounts.map((account) => ({ ...account, balance: getRecordBalance('account', account, getTotal) }));
}

export async function listLoans(
  database: Database,
  member: Member,
): Promise<(Loan & { outstandingPrincipal: number })[]> {
  const { records, getTotal } = await loadRecordsAndTotals(database, member, 'loan');
  return records.map((loan) => ({ ...loan, outstandingPrincipal: getRecordBalance('loan', loan, getTotal) }));
}
