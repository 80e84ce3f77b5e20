import type { UseQueryResult } from '@tanstack/react-query';

import { listDayWorkerIds } from '../../database/queries/dayWorkers';
import { useReplicaQuery } from './useReplicaQuery';

/** Returns the workers for whom `date` is a day worked even without the entry `excludedEntryId`. */
export function useDayWorkerIds(date: string, excludedEntryId: string): UseQueryResult<string[]> {
  return useReplicaQuery(['dayWorkerIds', date, excludedEntryId], (database) =>
    listDayWorkerIds(database, date, excludedEntryId),
  );
}
