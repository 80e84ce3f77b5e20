import { createAppStore } from '../store/store';
import { connectivityChanged } from '../store/syncSlice';
import { wrapKeyValueStorage } from '../sync/keyValueStorage';
import type { SyncServices } from '../sync/services';
import type { RuntimeDependencies } from './memberSession';
import { restorePreferences } from './preferences';
import { createQueryClient } from './queryClient';
import { createSessionManager, type SessionManager } from './sessionManager';
import { startTodayTracker } from './todayTracker';

/** The app without its interface. It runs on plain Node too. */
export interface AppRuntime
  extends RuntimeDependencies, Pick<SessionManager, 'signIn' | 'signOut' | 'getSession'> {
  /** Resolves when the session's status is no longer `restoring`. */
  ready: Promise<void>;
  /** Cancels timers and requests, and closes the replica. Stored data is kept. */
  stop(): Promise<void>;
}

export function createAppRuntime(platformServices: SyncServices): AppRuntime {
  const services = { ...platformServices, storage: wrapKeyValueStorage(platformServices.storage) };
  const store = createAppStore();
  const queryClient = createQueryClient();
  const sessionManager = createSessionManager({ services, store, queryClient });
  const todayTracker = startTodayTracker(store, services.clock);

  const unsubscribeFromNetwork = services.network.subscribe((isOnline) => {
    const { session, sync } = store.getState();
    store.dispatch(connectivityChanged(isOnline));
    if (isOnline && !sync.isOnline && session.status === 'signed_in') void sessionManager.getSession().sync();
  });
  const unsubscribeFromAppState = services.appState.subscribe((isForeground) => {
    todayTracker.updateToday();
    sessionManager.setForeground(isForeground);
  });

  // The defaults apply if the preferences cannot be read.
  const ready = Promise.allSettled([restorePreferences(services.storage, store)]).then(
    sessionManager.restore,
  );

  return {
    services,
    store,
    queryClient,
    ready,
    signIn: sessionManager.signIn,
    signOut: sessionManager.signOut,
    getSession: sessionManager.getSession,
    async stop() {
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
      await ready;
      todayTracker.stop();
      await sessionManager.stop();
      queryClient.clear();
    },
  };
}
