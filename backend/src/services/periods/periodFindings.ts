import { checkPeriodData, type PeriodFindings, type PeriodKey } from '@toshdaftar/domain';

import { listEarlierOpenMonths, listPeriodEntries } from '../../repositories/entries';
import { listMasterRecords } from '../../repositories/masterRecords';
import { listMonthEndStocks, listMonthlyTotals } from '../../repositories/monthlyTotals';
import { listMembersWithPendingPeriods } from '../../repositories/syncStatus';
import type { Write } from '../writes/runWrite';

async function getWorkedWorkerIds({ transaction, business }: Write, month: string): Promise<Set<string>> {
  const totals = await listMonthlyTotals(transaction, business.id, ['work'], [month]);
  return new Set(totals.filter(({ total }) => total > 0).map(({ subjectId }) => subjectId));
}

export async function getPeriodFindings(
  write: Write,
  key: PeriodKey,
  pendingEntryIds: readonly string[],
): Promise<PeriodFindings> {
  const { transaction, business, member } = write;
  return checkPeriodData({
    division: key.division,
    month: key.month,
    timeZone: business.timeZone,
    callerUid: member.uid,
    pendingEntryIds,
    entries: await listPeriodEntries(transaction, business.id, key),
    products: await listMasterRecords(transaction, business.id, 'product'),
    monthEndStocks: await listMonthEndStocks(transaction, business.id, key),
    members: await listMembersWithPendingPeriods(transaction, business.id),
    workers: await listMasterRecords(transaction, business.id, 'worker'),
    workedWorkerIds: await getWorkedWorkerIds(write, key.month),
    earlierOpenMonths: await listEarlierOpenMonths(transaction, business.id, key),
  });
}
