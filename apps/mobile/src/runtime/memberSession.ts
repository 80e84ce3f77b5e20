import type { QueryClient } from '@tanstack/react-query';
import type { BusinessChanges, PasswordChange, VisibleBusiness } from '@toshdaftar/domain';

import { createApiClient, type ApiClient } from '../api/apiClient';
import { isSessionError, UnreachableError } from '../api/errors';
import type { ReplicaState } from '../database/replicaState';
import type { SqlDatabase } from '../database/sqlDatabase';
import { queueChanged } from '../store/queueSlice';
import { profileChanged, type SignOutReason } from '../store/sessionSlice';
import type { AppStore } from '../store/store';
import { clockCompared, replicaStateChanged, syncEnded } from '../store/syncSlice';
import { isClockWrong } from '../sync/clockError';
import { verifyDebts } from '../sync/debtComparison';
import { getErrorCode } from '../sync/errorCodes';
import { createLocalData } from '../sync/localData';
import { discardChange, discardUnreadableKey, retryChange } from '../sync/queue/queueActions';
import { saveWrites } from '../sync/save/saveWrites';
import type { SaveOptions, Write } from '../sync/save/writes';
import type { SyncServices } from '../sync/services';
import { createSession, isSessionExpired, type StoredSession } from '../sync/session';
import type { SyncContext } from '../sync/syncContext';
import { runSyncCycle } from '../sync/syncCycle';
import { createSyncScheduler } from '../sync/syncScheduler';
import { invalidateReplicaQueries, REPLICA_QUERY_KEY } from './queryClient';

/** What a signed-in member can do. It lasts from sign-in to sign-out. */
export interface MemberSession {
  api: ApiClient;
  readReplica<Result>(read: (database: SqlDatabase) => Promise<Result>): Promise<Result>;
  saveWrites(writes: readonly Write[], options?: SaveOptions): Promise<void>;
  retryChange(changeId: string): Promise<void>;
  discardChange(changeId: string): Promise<void>;
  discardUnreadableKey(key: string): Promise<void>;
  updateBusiness(changes: BusinessChanges): Promise<VisibleBusiness>;
  changePassword(change: PasswordChange): Promise<void>;
  /** Resolves after one sync cycle. A failure goes to the store. */
  sync(): Promise<void>;
  /** Like `sync`, and also compares the debts with the server's. */
  refresh(): Promise<void>;
  setForeground(isForeground: boolean): void;
  isExpired(): boolean;
  close(options: { shouldDeleteReplica: boolean }): Promise<void>;
}

export interface RuntimeDependencies {
  services: SyncServices;
  store: AppStore;
  queryClient: QueryClient;
}

function createSyncContext(
  { services, store, queryClient }: RuntimeDependencies,
  storedSession: StoredSession,
  signal: AbortSignal,
  onReplicaDamage: () => void,
): SyncContext {
  const { apiUrl, httpAdapter, storage, replicaStorage, clock } = services;

  /** A task that was running at sign-out must not put its member's data back into the store. */
  function dispatch(action: { type: string }): void {
    if (!signal.aborted) store.dispatch(action);
  }

  function onReplicaState(state: ReplicaState | null): void {
    dispatch(replicaStateChanged(state));
    if (!state) queryClient.removeQueries({ queryKey: [REPLICA_QUERY_KEY] });
  }

  const session = createSession(storedSession, storage, signal, (profile) =>
    dispatch(profileChanged(profile)),
  );
  const api = createApiClient({
    apiUrl,
    httpAdapter,
    signal,
    getToken: () => session.get().token,
    onServerTime: (serverTime) => dispatch(clockCompared(isClockWrong(clock.now(), serverTime))),
  });
  const localData = createLocalData({
    storage,
    replicaStorage,
    session,
    notifyReaders: () => invalidateReplicaQueries(queryClient),
    onQueueChange: (snapshot) => dispatch(queueChanged(snapshot)),
    onReplicaState,
    onReplicaDamage,
  });
  return { api, session, localData, storage, clock, onReplicaState };
}

export function createMemberSession(
  dependencies: RuntimeDependencies,
  storedSession: StoredSession,
  onTokenRefused: (reason: SignOutReason) => Promise<void>,
): MemberSession {
  const { store } = dependencies;
  const abortController = new AbortController();
  const { signal } = abortController;
  const scheduler = createSyncScheduler(runCycle);
  const startSync = (): void => void scheduler.requestSync();
  const context = createSyncContext(dependencies, storedSession, signal, startSync);
  const { api, session, localData, clock } = context;
  let isDebtComparisonDue = true;
  let passwordChange: Promise<unknown> = Promise.resolve();

  async function handleCycleError(error: unknown, usedToken: string): Promise<void> {
    // Changing the password invalidates the token of a cycle in progress, but also brings a new one.
    await Promise.allSettled([passwordChange]);
    if (signal.aborted) return;
    if (!isSessionError(error)) store.dispatch(syncEnded(getErrorCode(error)));
    else if (session.get().token !== usedToken) startSync();
    else await onTokenRefused(error.code === 'disabled' ? 'disabled' : 'expired');
  }

  async function runCycle(): Promise<boolean> {
    const { token } = session.get();
    const { reconnectionCount } = store.getState().sync;
    try {
      await runSyncCycle(context);
      if (isDebtComparisonDue) isDebtComparisonDue = !(await verifyDebts(context));
      store.dispatch(syncEnded(null));
      return true;
    } catch (error) {
      // A request of the lost connection can time out after a reconnection, which has requested its own cycle.
      const hasReconnected = store.getState().sync.reconnectionCount !== reconnectionCount;
      if (!(hasReconnected && error instanceof UnreachableError)) await handleCycleError(error, token);
      return false;
    }
  }

  async function changePassword(change: PasswordChange): Promise<void> {
    const { token, member } = await api.changePassword(change);
    await session.update({
      token,
      tokenReceivedAt: clock.now().toISOString(),
      // New grants are taken from a sync page only, together with the records that they allow.
      member: { ...session.get().member, hasTemporaryPassword: member.hasTemporaryPassword },
    });
  }

  return {
    api,
    readReplica: (read) => localData.run(({ database }) => read(database)),
    saveWrites: (writes, options) => saveWrites(context, writes, options).then(startSync),
    retryChange: (changeId) => retryChange(localData, changeId).then(startSync),
    discardChange: (changeId) => discardChange(localData, changeId).then(startSync),
    discardUnreadableKey: (key) => discardUnreadableKey(localData, key),
    async updateBusiness(changes) {
      const business = await api.updateBusiness(changes);
      await session.update({ business });
      startSync();
      return business;
    },
    async changePassword(change) {
      passwordChange = changePassword(change);
      await passwordChange;
    },
    sync: scheduler.requestSync,
    refresh() {
      isDebtComparisonDue = true;
      return scheduler.requestSync();
    },
    setForeground: scheduler.setForeground,
    isExpired: () => isSessionExpired(session.get(), clock.now()),
    close(options) {
      scheduler.stop();
      abortController.abort();
      return localData.close(options);
    },
  };
}
