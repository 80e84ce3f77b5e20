import type { PeriodClose } from '@toshdaftar/domain';

import type { SqlDatabase } from '../sqlDatabase';

export async function listPeriods(database: SqlDatabase): Promise<PeriodClose[]> {
  const rows = await database.getAllAsync<{ record: string }>('SELECT record FROM periods ORDER BY id', []);
  return rows.map(({ record }) => JSON.parse(record) as PeriodClose);
}

export async function listClosedPeriodIds(database: SqlDatabase): Promise<string[]> {
  const rows = await database.getAllAsync<{ id: string }>(
    `SELECT id FROM periods WHERE status = 'closed'`,
    [],
  );
  return rows.map(({ id }) => id);
}
