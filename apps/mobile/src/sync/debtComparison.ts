import { canViewEntity } from '@toshdaftar/domain';

import { listCustomers } from '../database/queries/masterRecords';
import { pullPages } from './pull';
import type { SyncContext } from './syncContext';

/**
 * Compares the replica's debts with the server's, and rebuilds the replica if nothing explains a difference.
 * Returns `false` if queued changes made the comparison impossible.
 */
export async function verifyDebts(context: SyncContext): Promise<boolean> {
  const { api, localData, session } = context;
  if (!canViewEntity(session.get().member, 'customer')) return true;

  const localCustomers = await localData.run(async ({ database, queue }) =>
    queue.getItems().length === 0 ? listCustomers(database) : null,
  );
  if (!localCustomers) return false;

  const serverDebts = new Map((await api.listCustomers()).map(({ id, debt }) => [id, debt]));
  const isEqual =
    localCustomers.length === serverDebts.size &&
    localCustomers.every(({ id, debt }) => serverDebts.get(id) === debt);
  if (isEqual) return true;

  const hasNewWrites = await pullPages(context);
  if (!hasNewWrites) {
    await localData.deleteReplica();
    await pullPages(context);
  }
  return true;
}
