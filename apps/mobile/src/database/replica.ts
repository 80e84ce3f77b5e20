import { SCHEMA_SQL, SCHEMA_VERSION } from './schema';
import type { ReplicaStorage, SqlDatabase } from './sqlDatabase';
import { wrapStorageErrors } from './storageError';

/** The connection to the replica file. The caller runs one operation at a time. */
export interface Replica {
  /** Opens the file on first use. A file with another schema version is replaced by an empty one. */
  getDatabase(): Promise<SqlDatabase>;
  close(): Promise<void>;
  deleteFile(): Promise<void>;
}

function wrapDatabaseErrors(database: SqlDatabase): SqlDatabase {
  return {
    execAsync: (source) => wrapStorageErrors('SQL script', database.execAsync(source)),
    runAsync: (source, values) => wrapStorageErrors('SQL write', database.runAsync(source, values)),
    getAllAsync: (source, values) => wrapStorageErrors('SQL read', database.getAllAsync(source, values)),
    closeAsync: () => wrapStorageErrors('closing the replica', database.closeAsync()),
  };
}

export async function runInTransaction<Result>(
  database: SqlDatabase,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    await database.execAsync('BEGIN');
    const result = await task();
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and refuses to do it again.
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createReplica(storage: ReplicaStorage): Replica {
  let connection: SqlDatabase | null = null;
  let hasCurrentSchema = false;

  async function connect(): Promise<SqlDatabase> {
    connection ??= wrapDatabaseErrors(await wrapStorageErrors('opening the replica', storage.openDatabase()));
    return connection;
  }

  async function close(): Promise<void> {
    const database = connection;
    connection = null;
    hasCurrentSchema = false;
    await database?.closeAsync();
  }

  async function deleteFile(): Promise<void> {
    // Deleting a file that does not exist is an error, and connecting creates it.
    await connect();
    await close();
    await wrapStorageErrors('deleting the replica', storage.deleteDatabase());
  }

  async function getDatabase(): Promise<SqlDatabase> {
    const database = await connect();
    if (hasCurrentSchema) return database;

    const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
    const isNewFile = row?.user_version === 0;
    if (!isNewFile && row?.user_version !== SCHEMA_VERSION) {
      await deleteFile();
      return getDatabase();
    }

    // A power cut can then undo the last transactions, cursor included, but cannot damage the file.
    await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
    // A sync page writes more than the default cache of 2 MB holds. A negative size is in kB.
    await database.execAsync('PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY');
    if (isNewFile) {
      await runInTransaction(database, () =>
        database.execAsync(`${SCHEMA_SQL} PRAGMA user_version = ${SCHEMA_VERSION}`),
      );
    }
    hasCurrentSchema = true;
    return database;
  }

  return { getDatabase, close, deleteFile };
}
