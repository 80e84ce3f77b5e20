import type { PeriodFindings } from '@toshdaftar/domain';

import { useApi } from './useApi';
import { listPendingEntryIds } from './useQueue';
import { useSyncNow } from './useRefresh';
import { useRuntime } from './useRuntime';
import { useSaveWrites } from './useSaveWrites';

interface PeriodWrites {
  checkPeriod: (periodId: string) => Promise<PeriodFindings>;
  closePeriod: (periodId: string) => Promise<void>;
  reopenPeriod: (periodId: string, reason: string | null) => Promise<void>;
  /** Sets the owner's price override on each sale. */
  approvePrices: (entryIds: readonly string[]) => Promise<void>;
}

/** Needs the server. A period's new status is in the replica when its write resolves. */
export function usePeriodWrites(): PeriodWrites {
  const { store } = useRuntime();
  const api = useApi();
  const syncNow = useSyncNow();
  const saveWrites = useSaveWrites();

  /** Sends what can be sent, and returns the period's entries that are still on the phone after that. */
  const flushQueue = async (periodId: string): Promise<string[]> => {
    await syncNow();
    return listPendingEntryIds(store.getState().queue.items, periodId);
  };

  return {
    async checkPeriod(periodId) {
      const { problems, warnings } = await api.checkPeriod(periodId, {
        pendingEntryIds: await flushQueue(periodId),
      });
      await syncNow();
      return { problems, warnings };
    },
    async closePeriod(periodId) {
      await api.closePeriod(periodId, { pendingEntryIds: await flushQueue(periodId) });
      await syncNow();
    },
    async reopenPeriod(periodId, reason) {
      await api.reopenPeriod(periodId, { reason });
      await syncNow();
    },
    async approvePrices(entryIds) {
      // An edit sends every field of the sale, so it must start from the latest version.
      await syncNow();
      await saveWrites(
        entryIds.map((id) => ({ entity: 'entry', action: 'update', id, changes: { priceOverride: true } })),
      );
    },
  };
}
