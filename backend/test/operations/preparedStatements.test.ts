import { sql } from 'kysely';
import { describe, expect } from 'vitest';

import { it } from '../support/fixtures';

async function listPreparedStatements(connection) {
  const { rows } = await sql`
    select statement, generic_plans + custom_plans as execution_count from pg_prepared_statements
  `.execute(connection);
  return rows;
}

describe('a database connection', () => {
  it('prepares a repeated statement once', async ({ startServer }) => {
    const { database } = (await startServer()).dependencies;

    const statements = await database.connection().execute(async (connection) => {
      for (const value of [1, 2, 3]) await sql`select ${value}::integer`.execute(connection);
      return listPreparedStatements(connection);
    });

    expect(statements).toContainEqual({ statement: 'select $1::integer', executionCount: 3 });
  });

  it('keeps at most 500 statements', async ({ startServer }) => {
    const { database } = (await startServer()).dependencies;

    const statements = await database.connection().execute(async (connection) => {
      for (let index = 0; index < 510; index++) await sql`select ${sql.lit(index)}`.execute(connection);
      return listPreparedStatements(connection);
    });

    expect(statements).toHaveLength(500);
  });
});
