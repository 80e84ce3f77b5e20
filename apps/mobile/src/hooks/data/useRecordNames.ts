import { getRecordNames, type RecordNames } from '../../database/queries/recordNames';
import { useReplicaQuery } from './useReplicaQuery';

export type { RecordNames };

const NO_NAMES: RecordNames = {};

/** Returns the name of every master record and member by id, deleted ones included. Empty while loading. */
export function useRecordNames(): RecordNames {
  return useReplicaQuery(['recordNames'], getRecordNames).data ?? NO_NAMES;
}
