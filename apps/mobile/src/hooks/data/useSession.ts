import { createSelector } from '@reduxjs/toolkit';

import type { SignOutReason } from '../../store/sessionSlice';
import type { RootState } from '../../store/store';
import type { ErrorCode } from '../../sync/errorCodes';
import type { Profile } from '../../sync/session';
import { useAppSelector } from './useRuntime';

export type { Profile, SignOutReason };

export interface FirstSync {
  /** Until then no figure is whole. It becomes `false` again while the replica is rebuilt. */
  isComplete: boolean;
  recordCount: number;
  /** Why it is interrupted. It resumes by itself, or at once with `useRefresh`. */
  errorCode: ErrorCode | null;
}

/** `restoring` lasts for the few storage reads after the app starts. */
export type SessionState =
  | { status: 'restoring' }
  | { status: 'signed_out'; reason: SignOutReason | null }
  | { status: 'signed_in'; firstSync: FirstSync };

const selectSessionState = createSelector(
  [
    ({ session }: RootState) => session.status,
    ({ session }: RootState) => session.signOutReason,
    ({ sync }: RootState) => sync.isFirstSyncComplete,
    ({ sync }: RootState) => sync.firstSyncRecordCount,
    ({ sync }: RootState) => (sync.isFirstSyncComplete ? null : sync.errorCode),
  ],
  (status, reason, isComplete, recordCount, errorCode): SessionState => {
    if (status === 'signed_in') return { status, firstSync: { isComplete, recordCount, errorCode } };
    return status === 'signed_out' ? { status, reason } : { status };
  },
);

/** Tells the root navigator which screens to show. */
export function useSessionState(): SessionState {
  return useAppSelector(selectSessionState);
}

/** Returns the member and the business. Only for screens that need a signed-in member. */
export function useSession(): Profile {
  const profile = useAppSelector(({ session }) => session.profile);
  if (!profile) throw new Error('useSession requires a signed-in member');
  return profile;
}
