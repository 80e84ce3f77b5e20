import type { Entry, MasterEntity, VisibleRecordMap } from '@toshdaftar/domain';

import type { ApiErrorCode } from '../api/types';

export interface RecordMap extends VisibleRecordMap {
  entry: Entry;
}

/** The six kinds of record that go through the queue. */
export type Entity = keyof RecordMap;
export type AnyRecord = RecordMap[Entity];
export type MasterRecord = RecordMap[MasterEntity];

export interface RecordKey {
  entity: Entity;
  id: string;
}

export interface Rejection {
  /** `dependency_rejected` marks a change that waits for a rejected one. */
  code: ApiErrorCode | 'dependency_rejected';
  field?: string;
  /** The `ValidationReason` of `field`. */
  reason?: string;
}

export type SyncStatus = 'synced' | 'pending' | 'rejected';

export interface SyncState<Target = AnyRecord> {
  /** The status of the record's latest queued change. */
  syncStatus: SyncStatus;
  rejection: Rejection | null;
  /** The id of the first rejected or waiting change, for Retry and Discard; otherwise of the latest. */
  changeId: string | null;
  /** The values of a rejected create or edit, with which a form opens to fix it. */
  draft: Target | null;
  /** `false` for a rejected create, which is listed but is in no total. */
  isCounted: boolean;
}

export type WithSyncState<Target> = Target & SyncState<Target>;

const SYNCED_STATE: SyncState<never> = {
  syncStatus: 'synced',
  rejection: null,
  changeId: null,
  draft: null,
  isCounted: true,
};

/** The columns that `parseRecordColumns` needs, from `entries` or `master_records`. */
export interface RecordColumns {
  record: string;
  sync_state: string | null;
}

/** Mutates `record`. A spread would copy every field, which dominates the time and the garbage of a long export. */
export function addSyncState<Target>(
  record: Target,
  syncState: SyncState<Target> | null,
): WithSyncState<Target> {
  return Object.assign(record as Target & object, syncState ?? SYNCED_STATE);
}

export function parseRecordColumns<Target>(row: RecordColumns): WithSyncState<Target> {
  const syncState = row.sync_state === null ? null : (JSON.parse(row.sync_state) as SyncState<Target>);
  return addSyncState(JSON.parse(row.record) as Target, syncState);
}

export function isEntry(record: AnyRecord): record is Entry {
  return 'kind' in record;
}

export function getRecordName(record: MasterRecord): string {
  return 'lender' in record ? record.lender : record.name;
}
