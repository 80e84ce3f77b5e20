import { normalizeSearchText, UNSYNCED_VERSION, type Entry } from '@toshdaftar/domain';

import {
  getRecordName,
  isEntry,
  type AnyRecord,
  type RecordColumns,
  type RecordKey,
  type SyncState,
} from './records';
import { JSON_LIST, upsertRows } from './sql';
import type { SqlDatabase } from './sqlDatabase';

/** A row of `entries` or `master_records`. */
export interface RecordRow extends RecordKey {
  /** `serverRecord` with the queued changes applied. */
  record: AnyRecord;
  /** `null` until the server has accepted the create. */
  serverRecord: AnyRecord | null;
  /** `null` when the record has no queued change. */
  syncState: SyncState | null;
}

/** `null` means that the row does not exist. */
export interface RowChange {
  before: RecordRow | null;
  after: RecordRow | null;
}

const SHARED_COLUMNS = ['deleted', 'sync_state', 'server_record', 'record'] as const;
const ENTRY_COLUMNS = ['id', 'kind', 'division', 'date', 'created_order', 'search_text'] as const;
const MASTER_RECORD_COLUMNS = ['id', 'entity', 'name'] as const;

/** An entry that the server has not accepted is the newest of its date, whatever the phone's clock says. */
function getCreatedOrder(entry: Entry): number {
  return entry.version === UNSYNCED_VERSION ? Number.MAX_SAFE_INTEGER : Date.parse(entry.createdAt);
}

function getSearchText({ note, reason, vehiclePlate }: Entry): string {
  const texts = [note, reason, vehiclePlate, vehiclePlate?.replace(/\s/g, '')].filter(Boolean);
  return texts.length === 0 ? '' : normalizeSearchText(texts.join(' '));
}

/** Returns the stored rows of `ids`, by id. */
export async function getRecordRows(
  database: SqlDatabase,
  ids: readonly string[],
): Promise<Map<string, RecordRow>> {
  if (ids.length === 0) return new Map();
  const idList = JSON.stringify(ids);
  const rows = await database.getAllAsync<RecordKey & RecordColumns & { server_record: string | null }>(
    `SELECT id, 'entry' AS entity, record, server_record, sync_state FROM entries WHERE id IN ${JSON_LIST}
     UNION ALL
     SELECT id, entity, record, server_record, sync_state FROM master_records WHERE id IN ${JSON_LIST}`,
    [idList, idList],
  );
  return new Map(
    rows.map(({ id, entity, ...columns }) => {
      const record = JSON.parse(columns.record) as AnyRecord;
      const syncState = JSON.parse(columns.sync_state ?? 'null') as SyncState | null;
      const serverRecord = JSON.parse(columns.server_record ?? 'null') as AnyRecord | null;
      return [id, { id, entity, record, syncState, serverRecord: syncState ? serverRecord : record }];
    }),
  );
}

export async function listIdsWithChanges(database: SqlDatabase): Promise<string[]> {
  const rows = await database.getAllAsync<{ id: string }>(
    `SELECT id FROM entries WHERE sync_state IS NOT NULL
     UNION ALL
     SELECT id FROM master_records WHERE sync_state IS NOT NULL`,
    [],
  );
  return rows.map(({ id }) => id);
}

export async function upsertRecordRows(database: SqlDatabase, rows: readonly RecordRow[]): Promise<void> {
  const entryValues: unknown[][] = [];
  const masterValues: unknown[][] = [];
  for (const { id, entity, record, serverRecord, syncState } of rows) {
    const sharedValues = [record.deleted, syncState, syncState && serverRecord, record];
    if (isEntry(record)) {
      const { kind, division, date } = record;
      entryValues.push([
        id,
        kind,
        division,
        date,
        getCreatedOrder(record),
        getSearchText(record),
        ...sharedValues,
      ]);
    } else {
      masterValues.push([id, entity, getRecordName(record), ...sharedValues]);
    }
  }
  await upsertRows(database, 'entries', [...ENTRY_COLUMNS, ...SHARED_COLUMNS], entryValues);
  await upsertRows(database, 'master_records', [...MASTER_RECORD_COLUMNS, ...SHARED_COLUMNS], masterValues);
}

export async function deleteRecordRows(database: SqlDatabase, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await database.runAsync(`DELETE FROM entries WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
  await database.runAsync(`DELETE FROM master_records WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}
