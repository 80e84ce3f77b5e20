import { useCallback } from 'react';
import { v4 as createUuid } from 'uuid';

import { StockShortageError, type SaveOptions, type StockShortage, type Write } from '../../sync/save/writes';
import { useRuntime } from './useRuntime';

export { StockShortageError };
export type { StockShortage, Write };

export type SaveWrites = (writes: readonly Write[], options?: SaveOptions) => Promise<void>;

/** Make the id when the form opens: saving the same input twice then creates one record. */
export function createRecordId(): string {
  return createUuid();
}

/**
 * Returns the function behind every Save, online or not. It queues all of `writes` or none, and a later write
 * may refer to an earlier one. It throws the domain's RuleError or a storage error before anything is queued,
 * and resolves when the screens show the result. An update or delete of a rejected record replaces the
 * rejected change.
 */
export function useSaveWrites(): SaveWrites {
  const runtime = useRuntime();
  return useCallback((writes, options) => runtime.getSession().saveWrites(writes, options), [runtime]);
}
