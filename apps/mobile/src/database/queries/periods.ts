import type { PeriodClose } from '@toshdaftar/domain';

import { selectJson } from '../sql';
import type { SqlDatabase } from '../sqlDatabase';

export async function listPeriods(database: SqlDatabase): Promise<PeriodClose[]> {
  const rows = await database.getAllAsync<{ record: string }>('SELECT record FROM periods ORDER BY id', []);
  return rows.map(({ record }) => JSON.parse(record) as PeriodClose);
}

export function listClosedPeriodIds(database: SqlDatabase): Promise<string[]> {
  return selectJson(database, `SELECT json_group_array(id) AS json FROM periods WHERE status = 'closed'`);
}
