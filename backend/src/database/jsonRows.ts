// Rows travel as one JSON parameter, so a statement has one text and one plan whatever their number. Kysely's
// `values()` makes a parameter of every value, and PostgreSQL plans `unnest` again for each array length.
import { sql, type Insertable, type RawBuilder } from 'kysely';

import type { Tables } from './tables';

type Row<TableName extends keyof Tables> = Insertable<Tables[TableName]>;

const columnsByField = new Map<string, string>();

function getColumnName(field: string): string {
  const column = columnsByField.get(field) ?? field.replace(/[A-Z]/g, '_$&').toLowerCase();
  columnsByField.set(field, column);
  return column;
}

/** All `rows` have the fields of the first one. */
function listColumns(rows: readonly object[]): { field: string; column: string }[] {
  return Object.keys(rows[0] ?? {})
    .sort()
    .map((field) => ({ field, column: getColumnName(field) }));
}

/** Builds a FROM item that has the columns of the table and the values of `rows`. */
export function buildRowSource<TableName extends keyof Tables>(
  tableName: TableName,
  rows: readonly Partial<Row<TableName>>[],
): RawBuilder<unknown> {
  const columns = listColumns(rows);
  const jsonRows = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(columns.map(({ field, column }) => [column, row[field]])),
  );
  return sql`json_populate_recordset(null::${sql.table(tableName)}, ${JSON.stringify(jsonRows)})`;
}

/** With no rows, the statement does nothing. */
export function buildInsert<TableName extends keyof Tables>(
  tableName: TableName,
  rows: readonly Row<TableName>[],
): RawBuilder<unknown> {
  if (rows.length === 0) return sql`select`;
  const columnNames = listColumns(rows).map(({ column }) => column);
  const columnList = sql.raw(columnNames.join(', '));
  return sql`
    insert into ${sql.table(tableName)} (${columnList})
    select ${columnList} from ${buildRowSource(tableName, rows)}
  `;
}

/** Builds the assignments of an `on conflict do update` that replaces every field of `rows`. */
export function buildReplacements(rows: readonly object[]): RawBuilder<unknown> {
  const assignments = listColumns(rows).map(({ column }) => `${column} = excluded.${column}`);
  return sql.raw(assignments.join(', '));
}
