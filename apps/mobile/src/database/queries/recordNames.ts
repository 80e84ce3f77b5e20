import type { SqlDatabase } from '../sqlDatabase';

export type RecordNames = Readonly<Record<string, string>>;

/** Returns the name of every master record and member by id, deleted records included. */
export async function getRecordNames(database: SqlDatabase): Promise<RecordNames> {
  const rows = await database.getAllAsync<{ id: string; name: string }>(
    `SELECT id, name FROM master_records UNION ALL SELECT uid, record ->> 'name' FROM members`,
    [],
  );
  return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
}
