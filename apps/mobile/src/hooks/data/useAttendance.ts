import type { UseQueryResult } from '@tanstack/react-query';
import { planAttendanceMarks, type AttendanceRemoval, type DateRange, type Entry } from '@toshdaftar/domain';

import { listAttendanceEntries } from '../../database/queries/attendance';
import { listWorkEntries } from '../../database/queries/workEntries';
import { useReadReplica, useReplicaQuery } from './useReplicaQuery';
import { createRecordId, useSaveWrites, type Write } from './useSaveWrites';

type AttendanceFields = Pick<Entry, 'division' | 'workerIds' | 'note'>;

interface AttendanceWrites {
  /** Saves one entry for each date of `range`, leaving out the workers who are already marked on it. */
  markDays: (fields: AttendanceFields, range: DateRange) => Promise<void>;
  removeMarks: (removals: readonly AttendanceRemoval[]) => Promise<void>;
}

export function useAttendanceEntries(range: DateRange): UseQueryResult<Entry[]> {
  return useReplicaQuery(['attendanceEntries', range], (database) => listAttendanceEntries(database, range));
}

/** Returns the entries on this phone that give the worker a day in `month`. */
export function useWorkerMonthEntries(workerId: string, month: string): UseQueryResult<Entry[]> {
  return useReplicaQuery(['workerMonthEntries', workerId, month], (database) =>
    listWorkEntries(database, [workerId], month),
  );
}

function buildRemovalWrite({ entryId: id, remainingWorkerIds: workerIds }: AttendanceRemoval): Write {
  if (workerIds.length === 0) return { entity: 'entry', action: 'delete', id };
  return { entity: 'entry', action: 'update', id, changes: { workerIds } };
}

export function useAttendanceWrites(): AttendanceWrites {
  const readReplica = useReadReplica();
  const saveWrites = useSaveWrites();
  return {
    markDays: async ({ division, workerIds, note }, range) => {
      const existingMarks = await readReplica((database) => listAttendanceEntries(database, range));
      const writes = planAttendanceMarks(workerIds, range, existingMarks).map((mark): Write => ({
        entity: 'entry',
        action: 'create',
        input: { ...mark, id: createRecordId(), kind: 'attendance', division, note },
      }));
      if (writes.length > 0) await saveWrites(writes);
    },
    removeMarks: async (removals) => {
      await saveWrites(removals.map(buildRemovalWrite));
    },
  };
}
