import { assertNoIssues, getDateInTimeZone, getEntryReferences, type EntryKind } from '@toshdaftar/domain';

import { listClosedPeriodIds } from '../../database/queries/periods';
import { runInTransaction } from '../../database/replica';
import type { SqlDatabase } from '../../database/sqlDatabase';
import type { LocalStores } from '../localData';
import { applyQueue, findAffectedRecordIds } from '../overlay';
import { addSave } from '../queue/pendingQueue';
import type { QueuedChange } from '../queue/queuedChange';
import type { StoredSave } from '../queue/queueFormat';
import type { SyncContext } from '../syncContext';
import { planWrite } from './planWrite';
import { loadRuleContext, type RuleContext, type SaveContext } from './ruleContext';
import { assertBalancesAllowed, findStockShortage, movesSoldStock } from './totalChecks';
import {
  getWriteRecordId,
  StockShortageError,
  type SaveOptions,
  type StockShortage,
  type Write,
} from './writes';

async function loadSaveContext(database: SqlDatabase, { session, clock }: SyncContext): Promise<SaveContext> {
  const { member, business } = session.get();
  const now = clock.now();
  return {
    member,
    business,
    now: now.toISOString(),
    today: getDateInTimeZone(now, business.timeZone),
    closedPeriodIds: new Set(await listClosedPeriodIds(database)),
  };
}

function assertReferencesExist(change: QueuedChange, { referencedRows }: RuleContext): void {
  if (change.entity !== 'entry' || change.action === 'delete') return;
  const unknownReferences = getEntryReferences(change.record).filter(
    ({ entity, id }) => referencedRows.get(id)?.entity !== entity,
  );
  assertNoIssues(unknownReferences.map(({ field }) => ({ field, reason: 'unknown_reference' })));
}

function replaceChange(save: StoredSave, newChange: QueuedChange): void {
  save.changes = save.changes.map((change) => (change.id === newChange.id ? newChange : change));
}

/** A part-paid sale is one Save that creates a sale and a payment. */
function linkPartPayment(save: StoredSave): void {
  const findCreate = (kind: EntryKind): QueuedChange | undefined =>
    save.changes.find(
      ({ entity, action, record }) => entity === 'entry' && action === 'create' && record.kind === kind,
    );
  const sale = findCreate('sale');
  const payment = findCreate('payment_in');
  if (sale && payment) replaceChange(save, { ...sale, partPaymentId: payment.record.id });
}

/** Judges each write and applies it to the replica, so that the next one can refer to it. */
async function applyWrites(
  { database, queue }: LocalStores,
  writes: readonly Write[],
  syncContext: SyncContext,
): Promise<{ save: StoredSave; stockShortage: StockShortage | null }> {
  const saveContext = await loadSaveContext(database, syncContext);
  const { currency } = syncContext.session.get().business;
  const save: StoredSave = { changes: [], replacedChangeIds: [] };
  let items = queue.getItems();
  let stockShortage: StockShortage | null = null;

  async function applySave(write: Write): Promise<void> {
    const previousItems = items;
    items = addSave(queue.getItems(), save);
    // Fixing a rejected create also releases the changes that waited for it, which a later write may edit.
    const ids = [getWriteRecordId(write), ...findAffectedRecordIds(previousItems, items)];
    const { closedPeriodIds } = saveContext;
    await applyQueue(database, ids, items, { currency, closedPeriodIds });
  }

  for (const write of writes) {
    const context = await loadRuleContext(database, write, saveContext);
    const { changes, replacedChangeIds } = planWrite(write, items, context);
    save.changes.push(...changes);
    save.replacedChangeIds.push(...replacedChangeIds);
    await applySave(write);

    for (const change of changes) {
      assertReferencesExist(change, context);
      await assertBalancesAllowed(database, change, context);
      if (!movesSoldStock(change, context)) continue;

      const shortage = await findStockShortage(database, change.record, context);
      stockShortage ??= shortage;
      if (change.record.negativeStock === (shortage !== null)) continue;
      // The server sets the flag too. Setting it here shows it while the sale is pending.
      replaceChange(save, { ...change, record: { ...change.record, negativeStock: shortage !== null } });
      await applySave(write);
    }
  }
  if (writes.every(({ action }) => action === 'create')) linkPartPayment(save);
  return { save, stockShortage };
}

/**
 * Checks `writes` against the replica and queues all of them or none. Once they are queued, it does not reject.
 * @throws RuleError, StockShortageError or StorageError
 */
export async function saveWrites(
  context: SyncContext,
  writes: readonly Write[],
  { refusesStockShortage = false }: SaveOptions = {},
): Promise<void> {
  const { localData } = context;
  let isQueued = false;
  try {
    await localData.run((stores) =>
      runInTransaction(stores.database, async () => {
        const { save, stockShortage } = await applyWrites(stores, writes, context);
        if (stockShortage && refusesStockShortage) throw new StockShortageError(stockShortage);
        await stores.queue.append(save);
        isQueued = true;
      }),
    );
  } catch (error) {
    // If only COMMIT failed, the writes are safe in the queue, and the next read applies them again.
    if (!isQueued) throw error;
  }
  await localData.notifyReaders();
}
