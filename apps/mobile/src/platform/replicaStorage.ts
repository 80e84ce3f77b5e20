import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { ReplicaStorage } from '../database/sqlDatabase';

const DATABASE_NAME = 'replica.db';

export const sqliteReplicaStorage: ReplicaStorage = {
  openDatabase: () => openDatabaseAsync(DATABASE_NAME),
  deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME),
};
