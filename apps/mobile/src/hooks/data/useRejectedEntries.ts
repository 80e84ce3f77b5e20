import type { UseQueryResult } from '@tanstack/react-query';
import type { DateRange } from '@toshdaftar/domain';

import type { ListedEntry } from '../../database/queries/entryPages';
import { listRejectedEntries } from '../../database/queries/postedEntries';
import { useReplicaQuery } from './useReplicaQuery';

/** Returns the rejected creates within `range` that would post to the subject, newest first. */
export function useRejectedEntries(subjectId: string, range: DateRange): UseQueryResult<ListedEntry[]> {
  return useReplicaQuery(['rejectedEntries', subjectId, range], (database) =>
    listRejectedEntries(database, subjectId, range),
  );
}
