import { getDateInTimeZone, type Business, type Member, type WriteContext } from '@toshdaftar/domain';

import type { Database } from '../../database/connection';
import type { LogItemRow, RecordEntity, RecordMap } from '../../database/tables';
import { runInTransaction } from '../../database/transactions';
import type { CoreDependencies } from '../../dependencies';
import { lockBusiness } from '../../repositories/businesses';
import { appendLogItems } from '../../repositories/logItems';
import { upsertRecord } from '../../repositories/upsertRecord';
import { reloadMember } from '../members/access';
import { formatVersion, getNextVersion } from './versions';

export interface RecordChange<Entity extends RecordEntity> {
  entity: Entity;
  /** `null` for a new record. */
  before: RecordMap[Entity] | null;
  after: RecordMap[Entity];
  /** The version that the member edited. If it is not that of `before`, the change is logged as a conflict. */
  baseVersion?: number;
  idempotencyKey?: string;
  hasPasswordChange?: boolean;
  reason?: string | null;
}

/** A transaction that holds the lock of its business. */
export interface Write extends WriteContext {
  transaction: Database;
  business: Business;
  /** Stores `after` with the next version, logs the change and returns the stored record. */
  saveRecord: <Entity extends RecordEntity>(change: RecordChange<Entity>) => Promise<RecordMap[Entity]>;
}

function getAction({ before, after }: RecordChange<RecordEntity>): LogItemRow['action'] {
  if (before === null) return 'create';
  return 'deleted' in after && after.deleted ? 'delete' : 'update';
}

export function createLogItem(change: RecordChange<RecordEntity>, member: Member): LogItemRow {
  const { entity, before, after, baseVersion } = change;
  return {
    businessId: member.businessId,
    version: after.version,
    uid: member.uid,
    at: formatVersion(after.version),
    entity,
    entityId: 'uid' in after ? after.uid : after.id,
    action: getAction(change),
    before,
    after,
    hasConflict: baseVersion !== undefined && baseVersion !== before?.version,
    hasPasswordChange: change.hasPasswordChange ?? false,
    reason: change.reason ?? null,
    idempotencyKey: change.idempotencyKey ?? null,
  };
}

/**
 * The only way to change a business's records. Versions are assigned while the business is locked, so
 * commit order is version order and a reader that follows a version cursor misses nothing.
 * If `callback` throws, nothing is stored.
 */
export async function runWrite<Result>(
  { database, clock, logger }: CoreDependencies,
  caller: Member,
  callback: (write: Write) => Promise<Result>,
): Promise<Result> {
  const logItems: LogItemRow[] = [];

  const committedResult = await runInTransaction(database, async (transaction) => {
    const { business, lastVersion } = await lockBusiness(transaction, caller.businessId);
    // The owner may have disabled the caller or revoked a grant while this write waited for the lock.
    const member = await reloadMember(transaction, caller);
    const firstVersion = getNextVersion(lastVersion, clock.now());

    const result = await callback({
      transaction,
      business,
      member,
      today: getDateInTimeZone(clock.now(), business.timeZone),
      now: formatVersion(firstVersion),
      saveRecord: async (change) => {
        const after = { ...change.after, version: firstVersion + logItems.length };
        logItems.push(createLogItem({ ...change, after }, member));
        await upsertRecord(transaction, change.entity, after);
        return after;
      },
    });

    const lastItem = logItems.at(-1);
    if (lastItem) await appendLogItems(transaction, business.id, logItems, lastItem.version);
    return result;
  });

  for (const { entity, action, businessId, uid, entityId, version } of logItems) {
    logger.info({ businessId, uid, entityId, version }, `${entity}.${action}d`);
  }
  return committedResult;
}
