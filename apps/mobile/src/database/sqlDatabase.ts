export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the replica uses. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** The SQLite file that holds the replica. */
export interface ReplicaStorage {
  /** Creates the file if it does not exist. */
  openDatabase(): Promise<SqlDatabase>;
  /** Called only after the database has been opened and closed. */
  deleteDatabase(): Promise<void>;
}
