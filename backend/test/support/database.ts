import { randomUUID } from 'node:crypto';

import pg from 'pg';
import { vi } from 'vitest';

import { DEFAULT_DATABASE_URL, executeStatement, replaceDatabaseName } from '../../dev/databaseSetup';
import { loadEnvironment } from '../../src/config/config';

export const ADMIN_DATABASE_URL = replaceDatabaseName(
  loadEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL,
  'postgres',
);

export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 60_000, interval: 20 });
}

/** Creates an empty database, with connections that are independent of the server's. */
export async function createTestDatabase() {
  const name = `toshdaftar_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(ADMIN_DATABASE_URL, name);
  await executeStatement(ADMIN_DATABASE_URL, `create database ${name}`);

  async function connectClient() {
    const newClient = new pg.Client({ connectionString: url, application_name: 'test' });
    await newClient.connect();
    return newClient;
  }
  const client = await connectClient();
  const query = async (text, values = []) => (await client.query(text, values)).rows;

  return {
    name,
    url,
    query,

    /** Blocks the business's writes, and returns a function that lets them go on. */
    async lockBusiness(businessId) {
      const lockClient = await connectClient();
      await lockClient.query('begin');
      await lockClient.query('select from businesses where id = $1 for no key update', [businessId]);
      return () => lockClient.end();
    },

    waitForBlockedWrites: (writeCount) =>
      waitUntil(async () => {
        const rows = await query(
          `select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'`,
          [name],
        );
        return rows.length === writeCount;
      }),

    dropServerConnections: () =>
      query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = $1 and backend_type = 'client backend' and application_name <> 'test'`,
        [name],
      ),

    /** Returns a value that changes when any stored row does, sign-in counters excepted. */
    async getChecksums() {
      const tables = await query(
        `select tablename from pg_tables where schemaname = 'public' and tablename <> 'password_attempts'`,
      );
      // xmin is the id of the transaction that last wrote the row.
      const columns = tables.map(
        ({ tablename }) => `(select sum(xmin::text::bigint) from ${tablename}) as ${tablename}`,
      );
      return (await query(`select ${columns.join(', ')}`))[0];
    },

    async drop() {
      await client.end();
      await executeStatement(ADMIN_DATABASE_URL, `drop database ${name} with (force)`);
    },
  };
}
