import type { ApiClient } from '../../api/apiClient';
import { useRuntime } from './useRuntime';

export type { ApiSchemas, LogQuery } from '../../api/types';

/**
 * Returns the client for what needs the server: staff, periods, the change log and Telegram. After a write,
 * await `useSyncNow` to bring the result into the replica. Records are written with `useSaveWrites`.
 */
export function useApi(): ApiClient {
  return useRuntime().getSession().api;
}
