import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { sortByName, type Member, type StaffChanges, type StaffInput } from '@toshdaftar/domain';

import type { QueryState } from '../../components/states/QueryContent';
import { useApi } from './useApi';
import { useRefetchOnChange } from './useRefetchOnChange';
import { useSyncNow } from './useRefresh';
import { useLastSyncedAt, useSyncStatus } from './useSyncStatus';

const STAFF_QUERY_KEY = ['staff'];

interface StaffWrites {
  createStaff: (input: StaffInput) => Promise<void>;
  updateStaff: (uid: string, changes: StaffChanges) => Promise<void>;
}

/** Returns the members by name, the owner included. It reads the server, where `lastSyncedAt` is current. */
export function useStaff(): UseQueryResult<Member[]> {
  const api = useApi();
  const { isOnline } = useSyncStatus();
  const query = useQuery({ queryKey: STAFF_QUERY_KEY, queryFn: () => api.listStaff(), enabled: isOnline });
  useRefetchOnChange(useLastSyncedAt(), query.refetch);
  return query;
}

/** `data` is `null` if no member has this `uid`. */
export function useStaffMember(uid: string): QueryState<Member | null> {
  const { data: members, error, refetch } = useStaff();
  return { data: members && (members.find((member) => member.uid === uid) ?? null), error, refetch };
}

/** Needs the server. `useStaff` has the saved member when a write resolves. */
export function useStaffWrites(): StaffWrites {
  const api = useApi();
  const queryClient = useQueryClient();
  const syncNow = useSyncNow();

  const storeMember = async (member: Member): Promise<void> => {
    // A list that is still on its way may be older than the write.
    await queryClient.cancelQueries({ queryKey: STAFF_QUERY_KEY });
    queryClient.setQueryData<Member[]>(
      STAFF_QUERY_KEY,
      (members) => members && sortByName([...members.filter(({ uid }) => uid !== member.uid), member]),
    );
    void syncNow();
  };

  return {
    createStaff: (input) => api.createStaff(input).then(storeMember),
    updateStaff: (uid, changes) => api.updateStaff(uid, changes).then(storeMember),
  };
}
