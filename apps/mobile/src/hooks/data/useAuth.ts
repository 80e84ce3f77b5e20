import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { PasswordChange } from '@toshdaftar/domain';

import type { Credentials } from '../../runtime/sessionManager';
import { listUnsentChangeCounts, type UnsentChangeCount } from '../../sync/queue/unsentChangeCounts';
import { useRuntime } from './useRuntime';

export type { Credentials, UnsentChangeCount };

/** Needs the server. On success `useSessionState` becomes `signed_in`. */
export function useSignIn(): UseMutationResult<void, Error, Credentials> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (credentials) => runtime.signIn(credentials) });
}

/** Deletes the token and the replica. Unsent changes stay on the phone for the member's next sign-in. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: () => runtime.signOut() });
}

/** Needs the server. This phone stays signed in; the member's other phones do not. */
export function useChangePassword(): UseMutationResult<void, Error, PasswordChange> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (change) => runtime.getSession().changePassword(change) });
}

/** Returns the members who have unsent changes on this phone, for Sign-in. */
export function useUnsentChangeCounts(): UnsentChangeCount[] {
  const { storage } = useRuntime().services;
  const query = useQuery({
    queryKey: ['unsentChangeCounts'],
    queryFn: () => listUnsentChangeCounts(storage),
  });
  return query.data ?? [];
}
