// The rules that need stored totals. They run after a write is applied, inside the transaction of the Save.
import {
  assertBalanceWithinLimit,
  assertLoanNotOverpaid,
  calculateBalance,
  canViewFinances,
  fromThousandths,
  hasChangedField,
  type Entry,
} from '@toshdaftar/domain';

import { getLedgerTotal } from '../../database/queries/ledgerTotals';
import { getLowestStockSince } from '../../database/queries/lowestStock';
import { isEntry, type AnyRecord } from '../../database/records';
import type { SqlDatabase } from '../../database/sqlDatabase';
import type { QueuedChange } from '../queue/queuedChange';
import type { RuleContext } from './ruleContext';
import type { StockShortage } from './writes';

const STOCK_FIELDS = ['productId', 'date', 'qty', 'unit', 'tonnes'] as const;

async function assertBalanceAllowed(
  database: SqlDatabase,
  record: AnyRecord,
  isEntryWrite: boolean,
): Promise<void> {
  const { id } = record;
  if ('principal' in record) {
    const loanTotal = await getLedgerTotal(database, 'loan', id);
    assertLoanNotOverpaid(record.principal, loanTotal, isEntryWrite ? 'amount' : 'principal');
  } else if ('openingDebt' in record) {
    const customerTotal = await getLedgerTotal(database, 'customer', id);
    assertBalanceWithinLimit(calculateBalance(record.openingDebt, customerTotal), id);
  } else if ('openingBalance' in record && record.openingBalance !== undefined) {
    const accountTotal = await getLedgerTotal(database, 'account', id);
    assertBalanceWithinLimit(calculateBalance(record.openingBalance, accountTotal), id);
  }
}

/** @throws RuleError `limit_exceeded` */
export async function assertBalancesAllowed(
  database: SqlDatabase,
  change: QueuedChange,
  { referencedRows }: RuleContext,
): Promise<void> {
  const isEntryWrite = change.entity === 'entry';
  for (const { record } of isEntryWrite ? referencedRows.values() : [change]) {
    await assertBalanceAllowed(database, record, isEntryWrite);
  }
}

/** Returns whether `change` is a sale whose effect on stock is new or different. */
export function movesSoldStock(
  change: QueuedChange,
  { row }: RuleContext,
): change is QueuedChange & { entity: 'entry' } {
  if (change.entity !== 'entry' || change.record.kind !== 'sale' || change.action === 'delete') return false;
  if (change.action === 'create' || !row || !isEntry(row.record)) return true;
  return hasChangedField(row.record, change.record, STOCK_FIELDS);
}

export async function findStockShortage(
  database: SqlDatabase,
  { productId, stockUnit, date }: Entry,
  { member }: RuleContext,
): Promise<StockShortage | null> {
  if (productId === null || stockUnit === null) return null;
  // Without every entry, only the current stock is known.
  const lowestTotal = canViewFinances(member)
    ? await getLowestStockSince(database, productId, date)
    : await getLedgerTotal(database, 'stock', productId);
  return lowestTotal < 0 ? { productId, stockUnit, lowestStock: fromThousandths(lowestTotal) } : null;
}
