import { hasGrant } from '../access/permissions';
import { groupBy } from '../collections';
import { getMonthRange } from '../dates';
import { requiresWorker } from '../entries/kindRules';
import { findPriceViolation } from '../entries/priceLimits';
import type { Entry } from '../model/entry';
import type { Product, Worker } from '../model/masterRecords';
import type { Member } from '../model/member';
import { getDateInTimeZone } from '../timeZones';
import { expectsWorkedDays } from '../wages/attendance';
import { getPeriodId, type PeriodKey } from './periodIds';

export interface PeriodProblem {
  code: 'missing_worker' | 'price_limit' | 'negative_stock' | 'pending_entry';
  entity: 'entry' | 'product' | 'member';
  entityId: string;
}

export interface PeriodWarning {
  code: 'member_not_synced' | 'worker_without_days' | 'earlier_period_open';
  entity: 'member' | 'worker' | 'period';
  entityId: string;
}

/** Problems block closing the period. Warnings do not. */
export interface PeriodFindings {
  problems: PeriodProblem[];
  warnings: PeriodWarning[];
}

export type CheckedEntry = Pick<
  Entry,
  'id' | 'kind' | 'workerIds' | 'productId' | 'price' | 'unit' | 'bagKg' | 'density' | 'priceOverride'
>;

export interface PeriodCheckInput extends PeriodKey {
  timeZone: string;
  /** The member who runs the check. Their phone reports `pendingEntryIds` with the request. */
  callerUid: string;
  pendingEntryIds: readonly string[];
  /** The period's entries that are not deleted. */
  entries: readonly CheckedEntry[];
  products: readonly Product[];
  /** The stock at the end of the month, over all divisions, of each product that the period moved. */
  monthEndStocks: readonly { productId: string; total: number }[];
  members: readonly (Member & { pendingPeriodIds: readonly string[] })[];
  workers: readonly Worker[];
  /** Workers with a work entry in the month, in any division. */
  workedWorkerIds: ReadonlySet<string>;
  /** Earlier months in which the division has entries and which are not closed. */
  earlierOpenMonths: readonly string[];
}

function getOtherActiveMembers({ members, callerUid }: PeriodCheckInput): PeriodCheckInput['members'] {
  return members.filter((member) => member.active && member.uid !== callerUid);
}

function findMissingWorkers({ entries, division }: PeriodCheckInput): PeriodProblem[] {
  return entries
    .filter((entry) => requiresWorker(entry.kind, division) && entry.workerIds.length === 0)
    .map(({ id }) => ({ code: 'missing_worker', entity: 'entry', entityId: id }));
}

function findUnapprovedPrices({ entries, products }: PeriodCheckInput): PeriodProblem[] {
  const productsById = new Map<string | null, Product>(products.map((product) => [product.id, product]));
  return entries
    .filter((entry) => {
      const product = productsById.get(entry.productId);
      return product !== undefined && !entry.priceOverride && findPriceViolation(entry, product) !== null;
    })
    .map(({ id }) => ({ code: 'price_limit', entity: 'entry', entityId: id }));
}

function findNegativeStocks({ monthEndStocks }: PeriodCheckInput): PeriodProblem[] {
  return monthEndStocks
    .filter(({ total }) => total < 0)
    .map(({ productId }) => ({ code: 'negative_stock', entity: 'product', entityId: productId }));
}

function findOwnPendingEntries({ pendingEntryIds }: PeriodCheckInput): PeriodProblem[] {
  return pendingEntryIds.map((entityId) => ({ code: 'pending_entry', entity: 'entry', entityId }));
}

function findMembersWithPendingEntries(input: PeriodCheckInput): PeriodProblem[] {
  const periodId = getPeriodId(input.division, input.month);
  // The caller's own report matters too: it may come from their second phone.
  const isListedByEntry = (uid: string): boolean =>
    uid === input.callerUid && input.pendingEntryIds.length > 0;
  return input.members
    .filter(
      (member) => member.active && member.pendingPeriodIds.includes(periodId) && !isListedByEntry(member.uid),
    )
    .map(({ uid }) => ({ code: 'pending_entry', entity: 'member', entityId: uid }));
}

function findUnsyncedMembers(input: PeriodCheckInput): PeriodWarning[] {
  const { toDate } = getMonthRange(input.month);
  const writeGrants = ['create', 'edit', 'delete'] as const;
  return getOtherActiveMembers(input)
    .filter((member) => writeGrants.some((grant) => hasGrant(member, input.division, grant)))
    .filter(
      ({ lastSyncedAt }) =>
        !lastSyncedAt || getDateInTimeZone(new Date(lastSyncedAt), input.timeZone) <= toDate,
    )
    .map(({ uid }) => ({ code: 'member_not_synced', entity: 'member', entityId: uid }));
}

function findWorkersWithoutDays({
  workers,
  workedWorkerIds,
  division,
  month,
}: PeriodCheckInput): PeriodWarning[] {
  return workers
    .filter((worker) => worker.divisionId === division && expectsWorkedDays(worker, month))
    .filter((worker) => !workedWorkerIds.has(worker.id))
    .map(({ id }) => ({ code: 'worker_without_days', entity: 'worker', entityId: id }));
}

function findEarlierOpenPeriods({ earlierOpenMonths, division }: PeriodCheckInput): PeriodWarning[] {
  return earlierOpenMonths.map((month) => ({
    code: 'earlier_period_open',
    entity: 'period',
    entityId: getPeriodId(division, month),
  }));
}

export function checkPeriodData(input: PeriodCheckInput): PeriodFindings {
  return {
    problems: [
      ...findMissingWorkers(input),
      ...findUnapprovedPrices(input),
      ...findNegativeStocks(input),
      ...findOwnPendingEntries(input),
      ...findMembersWithPendingEntries(input),
    ],
    warnings: [
      ...findUnsyncedMembers(input),
      ...findWorkersWithoutDays(input),
      ...findEarlierOpenPeriods(input),
    ],
  };
}

/**
 * Returns the sales whose only problem is their price. An approval saves the whole sale, so it would be refused
 * for one without a worker, and would replace or resend an unsent change to it.
 */
export function listApprovableEntryIds(problems: readonly PeriodProblem[]): string[] {
  return [...groupBy(problems, ({ entityId }) => entityId)]
    .filter(([, entityProblems]) => entityProblems.every(({ code }) => code === 'price_limit'))
    .map(([entityId]) => entityId);
}
