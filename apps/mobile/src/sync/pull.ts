import { canViewFinances } from '@toshdaftar/domain';

import type { SyncPage } from '../api/types';
import type { AnyRecord, Entity } from '../database/records';
import { runInTransaction } from '../database/replica';
import { getReplicaState, setReplicaState, type ReplicaState } from '../database/replicaState';
import { recalculateWages } from '../database/rowChanges';
import { replaceHiddenTotals, storeMembers, storePeriods } from '../database/serverOnlyRecords';
import { recalculateAllTotals } from '../database/totals';
import { storeMissingUnpaidDates } from '../database/unpaidDates';
import { listWorkedMonths } from '../database/wageTotals';
import type { LocalStores } from './localData';
import { storeServerRecords, type ServerRecord } from './overlay';
import { createPageReader } from './pageReader';
import { getReplicaScope, type Session } from './session';
import type { SyncContext } from './syncContext';

function listServerRecords(page: SyncPage): ServerRecord[] {
  const recordLists: [Entity, AnyRecord[]][] = [
    ['customer', page.customers],
    ['worker', page.workers],
    ['product', page.products],
    ['account', page.accounts],
    ['loan', page.loans],
    ['entry', page.entries],
  ];
  return recordLists.flatMap(([entity, records]) => records.map((record) => ({ entity, record })));
}

/** Stores a page with its cursor. The caller provides the transaction. */
async function storePage(
  { database, queue }: LocalStores,
  page: SyncPage,
  previousState: ReplicaState | null,
  now: Date,
): Promise<{ state: ReplicaState; hasChanges: boolean }> {
  const { currency } = page.business;
  const records = listServerRecords(page);
  const wasComplete = previousState?.isComplete ?? false;
  // A first sync shows no figure, and each of its pages would sum every earlier month again.
  const options = { currency, skipsTotals: !wasComplete };
  const hasChangedRecords = await storeServerRecords(database, records, queue.getItems(), options);
  if (!wasComplete && !page.hasMore) await recalculateAllTotals(database);
  await storeMembers(database, page.members);
  await storePeriods(database, page.periods);
  const hasChangedHiddenTotals = !page.hasMore && (await replaceHiddenTotals(database, page.hiddenTotals));

  // The currency can change while the only entries are queued ones. It decides how wages are rounded.
  const hasNewCurrency = currency !== previousState?.currency;
  if (hasNewCurrency) await recalculateWages(database, await listWorkedMonths(database), { currency });

  const endsNewRecords = !page.hasMore && page.cursor !== previousState?.cursor;
  if (endsNewRecords && canViewFinances(page.member)) await storeMissingUnpaidDates(database);

  const state: ReplicaState = {
    scope: getReplicaScope(page.member),
    syncEpoch: page.syncEpoch,
    cursor: page.cursor,
    currency,
    isComplete: wasComplete || !page.hasMore,
    recordCount: (previousState?.recordCount ?? 0) + (wasComplete ? 0 : records.length),
    lastSyncedAt: page.hasMore ? (previousState?.lastSyncedAt ?? null) : now.toISOString(),
  };
  await setReplicaState(database, state);

  const hasOtherRecords = page.members.length > 0 || page.periods.length > 0;
  return {
    state,
    hasChanges: hasChangedRecords || hasOtherRecords || hasChangedHiddenTotals || hasNewCurrency,
  };
}

function requiresRebuild(page: SyncPage, state: ReplicaState | null, session: Session): boolean {
  if (getReplicaScope(page.member) !== getReplicaScope(session.get().member)) return true;
  return state !== null && page.syncEpoch !== state.syncEpoch;
}

function updateProfile(session: Session, page: SyncPage, isReplicaEmpty: boolean): Promise<void> {
  const { member, business } = session.get();
  // A page that was read before the owner saved the settings can arrive after the response to that save.
  const isBusinessStale = !isReplicaEmpty && page.business.version < business.version;
  return session.update({
    // `lastSyncedAt` changes with every sync, and would render every screen again.
    member: { ...page.member, lastSyncedAt: member.lastSyncedAt },
    business: isBusinessStale ? business : page.business,
  });
}

/** Reads and stores pages until the last one. Returns whether the server had anything new. */
export async function pullPages(context: SyncContext): Promise<boolean> {
  const { api, localData, session, clock } = context;
  const readPage = createPageReader(api);
  let hasChanges = false;
  let hasNewCursor = false;

  try {
    for (let hasMore = true; hasMore;) {
      const state = await localData.run(({ database }) => getReplicaState(database));
      const page = await readPage(state?.cursor ?? 0);

      const isRebuild = requiresRebuild(page, state, session);
      if (isRebuild) await localData.deleteReplica();
      await updateProfile(session, page, isRebuild || state === null);
      if (isRebuild) continue;

      const hasStoredPage = await localData.run(async (stores) => {
        // A reader may have found the replica damaged, and deleted it, while the page was on its way.
        if ((await getReplicaState(stores.database))?.cursor !== state?.cursor) return false;
        const result = await runInTransaction(stores.database, () =>
          storePage(stores, page, state, clock.now()),
        );
        context.onReplicaState(result.state);
        hasChanges ||= result.hasChanges;
        return true;
      });
      hasNewCursor ||= page.cursor !== state?.cursor;
      hasMore = page.hasMore || !hasStoredPage;
    }
  } finally {
    if (hasChanges) await localData.notifyReaders();
  }
  return hasChanges || hasNewCursor;
}
