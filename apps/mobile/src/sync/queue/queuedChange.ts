import { getEntryReferences, getMonth, getPeriodId } from '@toshdaftar/domain';

import type { Entity, RecordMap, Rejection } from '../../database/records';

export const CHANGE_ACTIONS = ['create', 'update', 'delete'] as const;
export type ChangeAction = (typeof CHANGE_ACTIONS)[number];

/** `record` is the whole record as the member saw it after the change. */
export type EntityRecord = { [Name in Entity]: { entity: Name; record: RecordMap[Name] } }[Entity];

export interface ChangeDetails {
  action: ChangeAction;
  /** On an update of a master record: the fields of `record` that it sets. An entry's update sets all. */
  changedFields?: string[];
  /** On a change of pay terms. It is fixed when the change is saved, which may be days before it is sent. */
  effectiveFrom?: string;
  /** On an update: the server's version that the member had seen. */
  baseVersion?: number;
  /** On an update that moves an entry to another date. */
  previousDate?: string;
  /** On the create of a part-paid sale: the id of its payment, which is sent whatever happens to the sale. */
  partPaymentId?: string;
}

export type QueuedChange = EntityRecord &
  ChangeDetails & {
    /** Also the `Idempotency-Key` of the request. */
    id: string;
    sequence: number;
    queuedAt: string;
    rejection?: Rejection;
  };

/** A `waiting` change depends on a rejected change. Like a rejected one, it is in no total. */
export type QueueItemStatus = 'pending' | 'waiting' | 'rejected';
export type QueueItem = QueuedChange & { status: QueueItemStatus };

/** Returns the ids of the records that must exist on the server before `change` is sent. */
export function getRequiredRecordIds(change: QueuedChange): string[] {
  const ownIds = change.action === 'create' ? [] : [change.record.id];
  if (change.entity !== 'entry' || change.action === 'delete') return ownIds;
  return [...ownIds, ...getEntryReferences(change.record).map(({ id }) => id)];
}

/** Returns the periods that an entry's change writes to: that of its date, and that of the date it left. */
export function getChangePeriodIds(change: QueuedChange): string[] {
  if (change.entity !== 'entry') return [];
  const { division, date } = change.record;
  const months = new Set([date, change.previousDate ?? date].map(getMonth));
  return [...months].map((month) => getPeriodId(division, month));
}
