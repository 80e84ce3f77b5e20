import type { SqlDatabase } from './sqlDatabase';

/** Describes the pages that the replica holds. It is stored in the same transaction as each page. */
export interface ReplicaState {
  /** Identifies the member and the `view` grants for which the pages were read. */
  scope: string;
  syncEpoch: string;
  cursor: number;
  /** The currency in which the stored wages were rounded. */
  currency: string;
  /** `false` until the last page of the first sync. */
  isComplete: boolean;
  /** The number of records that the first sync has stored. */
  recordCount: number;
  /** When the last page of a sync arrived, by the phone's clock. */
  lastSyncedAt: string | null;
}

/** Returns `null` before the first page. */
export async function getReplicaState(database: SqlDatabase): Promise<ReplicaState | null> {
  const [row] = await database.getAllAsync<{ state: string }>('SELECT state FROM replica_state', []);
  return row ? (JSON.parse(row.state) as ReplicaState) : null;
}

export async function setReplicaState(database: SqlDatabase, state: ReplicaState): Promise<void> {
  await database.runAsync('REPLACE INTO replica_state (id, state) VALUES (1, ?)', [JSON.stringify(state)]);
}
