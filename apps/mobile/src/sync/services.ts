import type { AxiosAdapter } from 'axios';

import type { ReplicaStorage } from '../database/sqlDatabase';

/** The part of AsyncStorage that holds the session, the preferences and the queue. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
}

export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again after each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  /** Calls `listener` after each change. The app starts in the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  now(): Date;
}

/** Everything that the offline core needs from the platform. */
export interface SyncServices {
  apiUrl: string;
  /** Replaces axios's own transport. */
  httpAdapter?: AxiosAdapter;
  storage: KeyValueStorage;
  replicaStorage: ReplicaStorage;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  clock: Clock;
}
