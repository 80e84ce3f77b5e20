import {
  assertGrant,
  buildMonthlyReport,
  getTrendMonths,
  REPORT_LEDGERS,
  type Member,
  type MonthlyReport,
} from '@toshdaftar/domain';

import type { Database } from '../../database/connection';
import { runInSnapshot } from '../../database/transactions';
import { getBusinessState } from '../../repositories/businesses';
import { listDivisionsWithEntries } from '../../repositories/entries';
import { listMasterRecords } from '../../repositories/masterRecords';
import { listMonthlyTotals, sumLedgerBeforeMonth } from '../../repositories/monthlyTotals';

export async function getMonthlyReport(
  database: Database,
  member: Member,
  month: string,
): Promise<MonthlyReport> {
  assertGrant(member, 'enterprise', 'view');
  return runInSnapshot(database, async (snapshot) => {
    const { business } = await getBusinessState(snapshot, member.businessId);
    return buildMonthlyReport({
      month,
      business,
      monthlyTotals: await listMonthlyTotals(snapshot, business.id, REPORT_LEDGERS, getTrendMonths(month)),
      earlierAccountTotal: await sumLedgerBeforeMonth(snapshot, business.id, 'account', month),
      divisionsWithEntries: await listDivisionsWithEntries(snapshot, business.id, month),
      accounts: await listMasterRecords(snapshot, business.id, 'account'),
      products: await listMasterRecords(snapshot, business.id, 'product'),
    });
  });
}
