// Each statement crosses the native bridge, so lists travel as one JSON parameter instead of row by row.
import type { SqlDatabase, SqlValue } from './sqlDatabase';

/** The right side of `IN`, for a parameter that is a JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Returns a SELECT over a parameter that is a JSON array of rows, each an array of values. */
export function selectJsonRows(columnNames: readonly string[]): string {
  const columns = columnNames.map((name, index) => `json_row ->> ${index} AS ${name}`);
  // OFFSET stops SQLite from inlining the subquery, which would parse each row once per column.
  return `SELECT ${columns.join(', ')}
    FROM (SELECT jsonb(value) AS json_row FROM json_each(?) LIMIT -1 OFFSET 0)`;
}

/** Inserts `rows`, or updates those whose first column matches a stored row. Objects are stored as JSON. */
export async function upsertRows(
  database: SqlDatabase,
  table: string,
  columnNames: readonly [string, ...string[]],
  rows: readonly unknown[][],
): Promise<void> {
  if (rows.length === 0) return;
  const [keyColumn, ...valueColumns] = columnNames;
  const assignments = valueColumns.map((name) => `${name} = excluded.${name}`);
  // Without a WHERE clause SQLite parses ON as the start of a join constraint.
  await database.runAsync(
    `INSERT INTO ${table} (${columnNames.join(', ')}) ${selectJsonRows(columnNames)} WHERE true
     ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(', ')}`,
    [JSON.stringify(rows)],
  );
}

/** An SQL condition and its parameters. It is left out if a parameter is `undefined`. */
export type Condition = [sql: string, ...parameters: (SqlValue | undefined)[]];

export function joinConditions(conditions: readonly Condition[]): { sql: string; parameters: SqlValue[] } {
  const usedConditions = conditions.filter((condition) => !condition.includes(undefined));
  return {
    sql: usedConditions.map(([sql]) => sql).join(' AND '),
    parameters: usedConditions.flatMap(([, ...parameters]) => parameters as SqlValue[]),
  };
}

/** Runs a query whose result is one JSON value, named `json`. Hundreds of short rows are read faster this way. */
export async function selectJson<Value>(
  database: SqlDatabase,
  source: string,
  parameters: SqlValue[] = [],
): Promise<Value> {
  const [row] = await database.getAllAsync<{ json: string }>(source, parameters);
  return JSON.parse(row?.json ?? 'null') as Value;
}
