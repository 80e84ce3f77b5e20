import {
  assertBalanceWithinLimit,
  calculateBalance,
  calculateWageBalance,
  fromLedgerValue,
  type Ledger,
  type MasterEntity,
  type MasterRecordMap,
} from '@toshdaftar/domain';

import type { Database } from '../../database/connection';
import { runRead, type Read } from '../../database/reads';
import { readSubjectTotals, type SubjectTotal } from '../../repositories/allTimeTotals';
import { createTotalLookup, type TotalLookup } from './totalLookup';

/** The ledgers that make up the balance of each entity. */
const BALANCE_LEDGERS: Record<MasterEntity, Ledger[]> = {
  customer: ['customer'],
  worker: ['wage_earned', 'wage_paid'],
  product: ['stock'],
  account: ['account'],
  loan: ['loan'],
};

const BALANCE_FUNCTIONS: {
  [Entity in MasterEntity]: (record: MasterRecordMap[Entity], getTotal: TotalLookup) => number;
} = {
  customer: ({ id, openingDebt }, getTotal) => calculateBalance(openingDebt, getTotal('customer', id)),
  worker: ({ id, openingUnpaid }, getTotal) =>
    calculateWageBalance(openingUnpaid, getTotal('wage_earned', id), getTotal('wage_paid', id)).unpaidAmount,
  product: ({ id }, getTotal) => fromLedgerValue('stock', getTotal('stock', id)),
  account: ({ id, openingBalance }, getTotal) => calculateBalance(openingBalance, getTotal('account', id)),
  loan: ({ id, principal }, getTotal) => calculateBalance(principal, getTotal('loan', id)),
};

export function readBalanceTotals(businessId: string, entity: MasterEntity): Read<SubjectTotal[]> {
  return readSubjectTotals(businessId, BALANCE_LEDGERS[entity]);
}

export async function loadBalanceTotals(
  database: Database,
  businessId: string,
  entity: MasterEntity,
): Promise<TotalLookup> {
  return createTotalLookup(await runRead(database, readBalanceTotals(businessId, entity)));
}

/** Returns the record's debt, unpaid wages, stock, balance or outstanding principal. */
export function getRecordBalance<Entity extends MasterEntity>(
  entity: Entity,
  record: MasterRecordMap[Entity],
  getTotal: TotalLookup,
): number {
  return BALANCE_FUNCTIONS[entity](record, getTotal);
}

/** Keeps every stored total, turnover included, within the range where a number is exact. */
export function assertTotalsWithinLimit(totals: readonly SubjectTotal[]): void {
  for (const { ledger, subjectId, total } of totals) {
    assertBalanceWithinLimit(fromLedgerValue(ledger, total), subjectId);
  }
}
