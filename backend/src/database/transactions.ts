import type { Database } from './connection';

type TransactionCallback<Result> = (transaction: Database) => Promise<Result>;

/** Joins `database` if it is a transaction already, so that several writes can commit together. */
export function runInTransaction<Result>(
  database: Database,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  return database.isTransaction ? callback(database) : database.transaction().execute(callback);
}

/** Every query of `callback` sees the same committed state. */
export function runInSnapshot<Result>(
  database: Database,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(callback);
}
