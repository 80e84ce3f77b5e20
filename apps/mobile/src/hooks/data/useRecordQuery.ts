import type { UseQueryResult } from '@tanstack/react-query';
import type { MasterEntity } from '@toshdaftar/domain';

import type { SqlDatabase } from '../../database/sqlDatabase';
import { useReplicaQuery } from './useReplicaQuery';

/** The shared body of the by-id hooks. A form for a new record has no `id`, and gets `null`. */
export function useRecordQuery<Item>(
  entity: MasterEntity,
  id: string | null | undefined,
  listRecords: (database: SqlDatabase, id: string) => Promise<Item[]>,
): UseQueryResult<Item | null> {
  return useReplicaQuery([entity, id], async (database) => {
    const [record] = id ? await listRecords(database, id) : [];
    return record ?? null;
  });
}
