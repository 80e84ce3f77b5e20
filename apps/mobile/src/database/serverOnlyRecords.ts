// What a sync page holds besides the records that go through the queue.
import { toHundredths, toThousandths } from '@toshdaftar/domain';

import type { SyncPage } from '../api/types';
import { selectJson, selectJsonRows, upsertRows } from './sql';
import type { SqlDatabase } from './sqlDatabase';

export function storeMembers(database: SqlDatabase, members: SyncPage['members']): Promise<void> {
  const rows = members.map((member) => [member.uid, member]);
  return upsertRows(database, 'members', ['uid', 'record'], rows);
}

export function storePeriods(database: SqlDatabase, periods: SyncPage['periods']): Promise<void> {
  const rows = periods.map((period) => [period.id, period.status, period]);
  return upsertRows(database, 'periods', ['id', 'status', 'record'], rows);
}

/** Returns whether the totals differ from the stored ones. */
export async function replaceHiddenTotals(
  database: SqlDatabase,
  hiddenTotals: SyncPage['hiddenTotals'],
): Promise<boolean> {
  const rows = hiddenTotals.map(({ ledger, subjectId, total }) => {
    return [ledger, subjectId, ledger === 'stock' ? toThousandths(total) : toHundredths(total)];
  });
  const storedRows = await selectJson<unknown[][]>(
    database,
    'SELECT json_group_array(json_array(ledger, subject_id, total)) AS json FROM hidden_totals',
  );
  const storedKeys = new Set(storedRows.map((row) => row.join()));
  if (rows.length === storedKeys.size && rows.every((row) => storedKeys.has(row.join()))) return false;

  await database.runAsync('DELETE FROM hidden_totals', []);
  await database.runAsync(`INSERT INTO hidden_totals ${selectJsonRows(['ledger', 'subject_id', 'total'])}`, [
    JSON.stringify(rows),
  ]);
  return true;
}
