import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { createPreparingPool } from './preparingPool';
import type { Tables } from './tables';
import { parseTimestamp } from './timestamps';

/** A connection pool, or a transaction on one of its connections. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);
// A calendar date must not pass through a time zone.
types.setTypeParser(pg.types.builtins.DATE, String);
// Versions, and totals within MAX_BALANCE, are below 2⁵³.
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    keepAlive: true,
    allowExitOnIdle: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Releases the lock of a business if the process that holds it hangs.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });

  // Without these listeners, a dropped connection is an uncaught exception.
  pool.on('connect', (client) => client.on('error', (err) => logger.warn({ err }, 'connection.dropped')));
  pool.on('error', (err) => logger.debug({ err }, 'connection.discarded'));

  const dialect = new PostgresDialect({ pool: createPreparingPool(pool) });
  return new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}
