import { selectJson } from '../sql';
import type { SqlDatabase } from '../sqlDatabase';

export type RecordNames = Readonly<Record<string, string>>;

/** Returns the name of every master record and member by id, deleted records included. */
export function getRecordNames(database: SqlDatabase): Promise<RecordNames> {
  return selectJson(
    database,
    `SELECT json_group_object(id, name) AS json
     FROM (SELECT id, name FROM master_records UNION ALL SELECT uid, record ->> 'name' FROM members)`,
  );
}
