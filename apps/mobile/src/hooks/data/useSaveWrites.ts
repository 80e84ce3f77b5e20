import { useCallback } from 'react';
import { v4 as createUuid } from 'uuid';

import type { SaveOptions, SaveResult, StockShortage, Write } from '../../sync/save/writes';
import { useRuntime } from './useRuntime';

export type { SaveOptions, SaveResult, StockShortage, Write };

export type SaveWrites = (writes: readonly Write[], options?: SaveOptions) => Promise<SaveResult>;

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

/**
 * Returns the below-zero check of a sale. Call it with the writes that are about to be saved. It stores
 * nothing, and throws the RuleError that the Save would throw, so that errors come before the confirmation.
 */
export function useFindStockShortage(): (writes: readonly Write[]) => Promise<StockShortage | null> {
  const saveWrites = useSaveWrites();
  return useCallback(
    async (writes) => (await saveWrites(writes, { validateOnly: true })).stockShortage,
    [saveWrites],
  );
}
