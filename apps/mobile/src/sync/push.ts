import { canViewWholeRecord, type Member } from '@toshdaftar/domain';

import type { ApiClient } from '../api/apiClient';
import { isRefusal } from '../api/errors';
import type { AnyRecord, Entity } from '../database/records';
import { runInTransaction } from '../database/replica';
import { getReplicaState } from '../database/replicaState';
import { storeServerRecords } from './overlay';
import { findNextItem } from './queue/dependencies';
import type { PendingQueue } from './queue/pendingQueue';
import type { QueuedChange } from './queue/queuedChange';
import { getWritableFields, pickFields } from './requestBodies';
import type { SyncContext } from './syncContext';

/** While a long queue drains, the screens read again at most this often. */
const NOTIFY_INTERVAL_MS = 1000;

const OPERATION_SUFFIXES = {
  entry: 'Entry',
  customer: 'Customer',
  worker: 'Worker',
  product: 'Product',
  account: 'Account',
  loan: 'Loan',
} as const satisfies Record<Entity, string>;

function sendChange(api: ApiClient, change: QueuedChange, member: Member): Promise<AnyRecord> {
  const { id: idempotencyKey, record, changedFields, effectiveFrom, baseVersion } = change;
  const suffix = OPERATION_SUFFIXES[change.entity];
  const fields = getWritableFields(record, member);
  switch (change.action) {
    case 'create':
      // TypeScript cannot relate the fields of `record` to the operation of its entity.
      return api[`create${suffix}`](fields as never);
    case 'update': {
      const changes = changedFields ? pickFields(fields, changedFields) : fields;
      return api[`update${suffix}`](record.id, { ...changes, effectiveFrom, baseVersion }, idempotencyKey);
    }
    case 'delete':
      return api[`delete${suffix}`](record.id, idempotencyKey);
  }
}

/** Later edits were made on top of `change`, so they must not be logged as conflicts with it. */
async function rebaseLaterUpdates(
  queue: PendingQueue,
  change: QueuedChange,
  baseVersion: number,
): Promise<void> {
  const laterItems = queue
    .getItems()
    .filter(({ record, sequence }) => record.id === change.record.id && sequence > change.sequence);
  for (const { id, action } of laterItems) {
    if (action === 'update') await queue.update(id, { baseVersion });
  }
}

function acceptChange(
  { localData, session }: SyncContext,
  change: QueuedChange,
  record: AnyRecord,
): Promise<void> {
  return localData.run(async ({ database, queue }) => {
    const { member, business } = session.get();
    // The server answers a retry even after the grant is revoked. Such an entry is already in `hiddenTotals`.
    const isVisible = canViewWholeRecord(member, change.entity, record);
    // A replica without a page has no epoch yet. Its first sync brings the record.
    if (isVisible && (await getReplicaState(database))) {
      const serverRecords = [{ entity: change.entity, record }];
      await runInTransaction(database, () =>
        storeServerRecords(database, serverRecords, queue.getItems(), { currency: business.currency }),
      );
    }
    await rebaseLaterUpdates(queue, change, record.version);
    await queue.remove(change.id);
  });
}

async function pushChange(context: SyncContext, change: QueuedChange): Promise<void> {
  try {
    await acceptChange(context, change, await sendChange(context.api, change, context.session.get().member));
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const rejection = { code: error.code, field: error.field, reason: error.reason };
    await context.localData.run(({ queue }) => queue.update(change.id, { rejection }));
  }
}

/** Sends the pending changes one at a time. Throws at the first one that gets no final answer. */
export async function pushQueue(context: SyncContext): Promise<void> {
  const { localData, clock } = context;
  const findNextChange = (): Promise<QueuedChange | undefined> =>
    localData.run(async ({ queue }) => findNextItem(queue.getItems()));
  let notifiedAt = clock.now().getTime();
  let hasUnseenOutcome = false;

  try {
    for (let change = await findNextChange(); change; change = await findNextChange()) {
      await pushChange(context, change);
      hasUnseenOutcome = clock.now().getTime() - notifiedAt < NOTIFY_INTERVAL_MS;
      if (hasUnseenOutcome) continue;
      await localData.notifyReaders();
      notifiedAt = clock.now().getTime();
    }
  } finally {
    if (hasUnseenOutcome) await localData.notifyReaders();
  }
}
