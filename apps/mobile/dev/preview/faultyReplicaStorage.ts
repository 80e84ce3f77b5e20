import type { ReplicaStorage, SqlDatabase } from '../../src/database/sqlDatabase';

function addReadFaults(database: SqlDatabase): SqlDatabase {
  return {
    execAsync: (source) => database.execAsync(source),
    runAsync: (source, parameters) => database.runAsync(source, parameters),
    getAllAsync: async (source, parameters) => {
      if (sessionStorage.getItem('hasReadFault') === 'true') throw new Error('disk I/O error');
      return database.getAllAsync(source, parameters);
    },
    closeAsync: () => database.closeAsync(),
  };
}

/** Fails every read of `storage` while `sessionStorage.hasReadFault` is `'true'`, to show the error states. */
export function createFaultyReplicaStorage(storage: ReplicaStorage): ReplicaStorage {
  return { ...storage, openDatabase: async () => addReadFaults(await storage.openDatabase()) };
}
