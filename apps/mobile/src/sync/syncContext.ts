import type { ApiClient } from '../api/apiClient';
import type { ReplicaState } from '../database/replicaState';
import type { LocalData } from './localData';
import type { Clock, KeyValueStorage } from './services';
import type { Session } from './session';

/** What the steps of a sync share. It belongs to one sign-in, so a change is sent only with its member's token. */
export interface SyncContext {
  api: ApiClient;
  session: Session;
  localData: LocalData;
  storage: KeyValueStorage;
  clock: Clock;
  onReplicaState: (state: ReplicaState | null) => void;
}
