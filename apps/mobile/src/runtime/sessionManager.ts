import { createApiClient } from '../api/apiClient';
import type { ApiSchemas } from '../api/types';
import { createMutex } from '../database/mutex';
import { signedIn, signedOut, type SignOutReason } from '../store/sessionSlice';
import { syncEnded } from '../store/syncSlice';
import { getErrorCode } from '../sync/errorCodes';
import { storeMemberName } from '../sync/queue/unsentChangeCounts';
import {
  isSessionExpired,
  loadSession,
  removeSession,
  storeSession,
  type StoredSession,
} from '../sync/session';
import { createMemberSession, type MemberSession, type RuntimeDependencies } from './memberSession';

export type Credentials = ApiSchemas['Credentials'];

export interface SessionManager {
  /** Opens the stored session, if there is one. It waits for no network and never rejects. */
  restore(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Deletes the token and the replica. The queue stays on the phone. */
  signOut(): Promise<void>;
  /** Returns the latest session. After sign-out its operations fail. */
  getSession(): MemberSession;
  setForeground(isForeground: boolean): void;
  stop(): Promise<void>;
}

export function createSessionManager(dependencies: RuntimeDependencies): SessionManager {
  const { services, store, queryClient } = dependencies;
  const { apiUrl, httpAdapter, storage, clock } = services;
  // A sign-in must not open the replica while the previous sign-out is still deleting it.
  const runExclusively = createMutex();
  let latestSession: MemberSession | null = null;
  let openSession: MemberSession | null = null;
  let isForeground = true;

  async function endSession(session: MemberSession, reason: SignOutReason | null): Promise<void> {
    openSession = null;
    store.dispatch(signedOut(reason));
    queryClient.removeQueries();
    // After an expiry the same member usually signs in again, and is spared a first sync.
    // A replica that cannot be deleted now is deleted when another member signs in.
    await Promise.allSettled([session.close({ shouldDeleteReplica: reason !== 'expired' })]);
  }

  function endRefusedSession(session: MemberSession, reason: SignOutReason): Promise<void> {
    return runExclusively(async () => {
      if (session !== openSession) return;
      // The token no longer works, so failing to remove it is harmless.
      await Promise.allSettled([endSession(session, reason), removeSession(storage)]);
    });
  }

  async function startSession(storedSession: StoredSession): Promise<void> {
    const session = createMemberSession(dependencies, storedSession, (reason) =>
      endRefusedSession(session, reason),
    );
    latestSession = session;
    openSession = session;
    // The first read opens the replica and the queue, so that the first screen knows if the figures are whole.
    await session
      .readReplica(() => Promise.resolve())
      .catch((error: unknown) => store.dispatch(syncEnded(getErrorCode(error))));
    store.dispatch(signedIn({ member: storedSession.member, business: storedSession.business }));
    session.setForeground(isForeground);
    void session.sync();
  }

  async function restoreSession(): Promise<void> {
    try {
      const storedSession = await loadSession(storage);
      if (!storedSession) store.dispatch(signedOut(null));
      else if (isSessionExpired(storedSession, clock.now())) store.dispatch(signedOut('expired'));
      else await startSession(storedSession);
    } catch {
      // Signing in again replaces a session that cannot be read. The queue does not depend on it.
      store.dispatch(signedOut(null));
    }
  }

  async function signIn(credentials: Credentials): Promise<void> {
    const { token, member } = await createApiClient({ apiUrl, httpAdapter }).signIn(credentials);
    const business = await createApiClient({ apiUrl, httpAdapter, getToken: () => token }).getBusiness();
    const storedSession = { token, tokenReceivedAt: clock.now().toISOString(), member, business };

    await runExclusively(async () => {
      if (openSession) await endSession(openSession, null);
      await storeMemberName(storage, member);
      await storeSession(storage, storedSession);
      await startSession(storedSession);
    });
  }

  return {
    restore: () => runExclusively(restoreSession),
    signIn,
    signOut: () =>
      runExclusively(async () => {
        if (openSession) await Promise.all([endSession(openSession, null), removeSession(storage)]);
      }),
    getSession() {
      if (!latestSession) throw new Error('no member has signed in');
      return latestSession;
    },
    setForeground(value) {
      isForeground = value;
      openSession?.setForeground(isForeground);
      if (!openSession || !isForeground) return;
      void (openSession.isExpired() ? endRefusedSession(openSession, 'expired') : openSession.sync());
    },
    stop: () =>
      runExclusively(async () => {
        await openSession?.close({ shouldDeleteReplica: false });
        openSession = null;
      }),
  };
}
