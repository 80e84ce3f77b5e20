import { createMutex } from '../database/mutex';
import { listIdsWithChanges } from '../database/recordRows';
import { createReplica, runInTransaction } from '../database/replica';
import { getReplicaState, type ReplicaState } from '../database/replicaState';
import type { ReplicaStorage, SqlDatabase } from '../database/sqlDatabase';
import { StorageError } from '../database/storageError';
import { applyQueue, findAffectedRecordIds } from './overlay';
import { loadPendingQueue, type PendingQueue, type QueueSnapshot } from './queue/pendingQueue';
import type { QueueItem } from './queue/queuedChange';
import type { KeyValueStorage } from './services';
import { getReplicaScope, type Session } from './session';

export interface LocalStores {
  database: SqlDatabase;
  queue: PendingQueue;
}

/** One member's queue and replica. */
export interface LocalData {
  /**
   * Runs `task` alone, on a replica that includes the whole queue. So a task that changes the queue need not
   * change the replica, and a reader gets either whole figures or an error.
   */
  run<Result>(task: (stores: LocalStores) => Promise<Result>): Promise<Result>;
  /** Resolves when the screens have read the replica again. Call it outside `run`. */
  notifyReaders(): Promise<void>;
  /** The next pull then starts from the beginning. The queue is kept. */
  deleteReplica(): Promise<void>;
  /** Ends access after the running task. */
  close(options: { shouldDeleteReplica: boolean }): Promise<void>;
}

export interface LocalDataOptions {
  storage: KeyValueStorage;
  replicaStorage: ReplicaStorage;
  session: Session;
  notifyReaders: () => Promise<void>;
  onQueueChange: (snapshot: QueueSnapshot) => void;
  /** Called when the replica is opened, and with `null` when it is deleted. */
  onReplicaState: (state: ReplicaState | null) => void;
  onReplicaDamage: () => void;
}

function isReplicaDamage(error: unknown): boolean {
  // SQLite does not notice damage inside a text value. JSON.parse does.
  return error instanceof SyntaxError || (error instanceof StorageError && error.isFileDamaged);
}

export function createLocalData(options: LocalDataOptions): LocalData {
  const { storage, session } = options;
  const replica = createReplica(options.replicaStorage);
  const runExclusively = createMutex();
  let queue: PendingQueue | null = null;
  /** The state of the queue that the replica includes, or `null` if that is not known. */
  let appliedItems: readonly QueueItem[] | null = null;
  let isScopeChecked = false;
  let isClosed = false;

  async function deleteReplica(): Promise<void> {
    options.onReplicaState(null);
    appliedItems = null;
    await replica.deleteFile();
  }

  async function openDatabase(): Promise<SqlDatabase> {
    if (!isScopeChecked) {
      const state = await getReplicaState(await replica.getDatabase());
      if (state?.scope === getReplicaScope(session.get().member)) options.onReplicaState(state);
      else await deleteReplica();
      isScopeChecked = true;
    }
    return replica.getDatabase();
  }

  async function applyQueueChanges(database: SqlDatabase, items: readonly QueueItem[]): Promise<void> {
    if (items === appliedItems) return;
    const ids = appliedItems
      ? findAffectedRecordIds(appliedItems, items)
      : [...items.map(({ record }) => record.id), ...(await listIdsWithChanges(database))];
    const { currency } = session.get().business;
    await runInTransaction(database, () => applyQueue(database, ids, items, { currency }));
    appliedItems = items;
  }

  async function runTask<Result>(task: (stores: LocalStores) => Promise<Result>): Promise<Result> {
    queue ??= await loadPendingQueue(storage, session.get().member.uid, options.onQueueChange);
    try {
      const database = await openDatabase();
      await applyQueueChanges(database, queue.getItems());
      return await task({ database, queue });
    } catch (error) {
      if (isReplicaDamage(error)) {
        await deleteReplica();
        options.onReplicaDamage();
      }
      throw error;
    }
  }

  function runUnlessClosed<Result>(task: () => Promise<Result>): Promise<Result> {
    return runExclusively(() => {
      if (isClosed) throw new Error(`the session of member ${session.get().member.uid} has ended`);
      return task();
    });
  }

  return {
    run: (task) => runUnlessClosed(() => runTask(task)),
    notifyReaders: options.notifyReaders,
    deleteReplica: () => runUnlessClosed(deleteReplica),
    close({ shouldDeleteReplica }) {
      isClosed = true;
      return runExclusively(shouldDeleteReplica ? replica.deleteFile : replica.close);
    },
  };
}
