import { sortByName, type VisibleMember } from '@toshdaftar/domain';

import type { SqlDatabase } from '../sqlDatabase';

export async function listMembers(database: SqlDatabase): Promise<VisibleMember[]> {
  const rows = await database.getAllAsync<{ record: string }>('SELECT record FROM members', []);
  return sortByName(rows.map(({ record }) => JSON.parse(record) as VisibleMember));
}
