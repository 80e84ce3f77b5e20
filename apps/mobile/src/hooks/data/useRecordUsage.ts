import type { UseQueryResult } from '@tanstack/react-query';
import type { MasterEntity, RecordUsage } from '@toshdaftar/domain';

import { getRecordUsage } from '../../database/queries/recordUsage';
import { useReplicaQuery } from './useReplicaQuery';

/** Tells whether entries use a record, which decides between Delete and Deactivate and locks some fields. */
export function useRecordUsage(
  entity: MasterEntity,
  id: string | null | undefined,
): UseQueryResult<RecordUsage> {
  return useReplicaQuery(['recordUsage', entity, id], (database) => getRecordUsage(database, id ?? ''));
}
