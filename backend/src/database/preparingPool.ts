import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounds the plans that each connection keeps. Further statements are planned on every execution. */
const MAX_STATEMENT_COUNT = 500;

/**
 * Returns `pool` with a name on every statement, so that PostgreSQL parses it once per connection and can
 * reuse its plan. Kysely itself sends unnamed statements.
 */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (!namesByText.has(text) && namesByText.size < MAX_STATEMENT_COUNT) {
      namesByText.set(text, `statement_${namesByText.size}`);
    }
    return namesByText.get(text);
  }

  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        client.query({ name: getStatementName(text), text, values });
      // The other overload of `query` takes a cursor, and the dialect is configured without one.
      return { query, release: (shouldDestroy) => client.release(shouldDestroy) } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
