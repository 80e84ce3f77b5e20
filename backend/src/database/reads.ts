// A read describes a query without running it, so that independent queries can share one round trip. That
// matters most in a write, which holds the lock of its business while it waits.
import { sql, type RawBuilder } from 'kysely';

import type { Database } from './connection';

export interface Read<Result> {
  query: RawBuilder<unknown>;
  toResult: (rows: never[]) => Result;
}

/** `runReads` passes the rows through JSON, so `toResult` must apply `parseTimestamp` to any timestamp. */
export function createRead<Row, Result>(
  query: RawBuilder<Row>,
  toResult: (rows: Row[]) => Result,
): Read<Result> {
  return { query, toResult };
}

export function createConstantRead<Result>(result: Result): Read<Result> {
  return createRead(sql`select where false`, () => result);
}

export async function runRead<Result>(
  database: Database,
  { query, toResult }: Read<Result>,
): Promise<Result> {
  const { rows } = await query.execute(database);
  return toResult(rows as never[]);
}

/** Returns the result of each read under its name. All of them see the same snapshot. */
export async function runReads<Results>(
  database: Database,
  reads: { [Name in keyof Results]: Read<Results[Name]> },
): Promise<Results> {
  const namedReads = Object.entries<Read<unknown>>(reads);
  const columns = namedReads.map(
    ([name, { query }]) => sql`(select json_agg(result) from (${query}) as result) as ${sql.id(name)}`,
  );
  const { rows } = await sql<Record<string, never[] | null>>`select ${sql.join(columns)}`.execute(database);
  const results = namedReads.map(([name, { toResult }]) => [name, toResult(rows[0]?.[name] ?? [])]);
  return Object.fromEntries(results) as Results;
}
