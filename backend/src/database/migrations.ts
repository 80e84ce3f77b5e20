import { runner } from 'node-pg-migrate';

import { MIGRATIONS_DIRECTORY } from '../paths';

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map(({ name }) => name);
}
