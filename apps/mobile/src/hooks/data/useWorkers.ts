import type { UseQueryResult } from '@tanstack/react-query';

import { listWorkers, type WorkerWithWages } from '../../database/queries/masterRecords';
import { useRecordQuery } from './useRecordQuery';
import { useReplicaQuery } from './useReplicaQuery';

export type { WorkerWithWages };

/** Returns the workers with their wages, by name, deactivated ones included. */
export function useWorkers(): UseQueryResult<WorkerWithWages[]> {
  return useReplicaQuery(['workers'], listWorkers);
}

/** Returns one worker, even if deleted. `data` is `null` if `id` is missing or unknown. */
export function useWorker(id: string | null | undefined): UseQueryResult<WorkerWithWages | null> {
  return useRecordQuery('worker', id, listWorkers);
}
