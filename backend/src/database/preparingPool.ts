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
      // pg's own promise keeps each result alive until a full garbage collection, which would add about
      // 100 MB to the peak of a first sync. Its callback does not.
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        new Promise((resolve, reject) => {
          const statement = { name: getStatementName(text), text, values };
          client.query(statement, (error, result) => (error ? reject(error) : resolve(result)));
        });
      // The other overload of `query` takes a cursor, and the dialect is configured without one.
      return { query, release: (shouldDestroy) => client.release(shouldDestroy) } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
