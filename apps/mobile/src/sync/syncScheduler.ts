const SYNC_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface SyncScheduler {
  /** Resolves when a cycle that started after this call has ended, whatever its outcome. */
  requestSync(): Promise<void>;
  /** In the background no timer runs, but a requested cycle does. */
  setForeground(isForeground: boolean): void;
  stop(): void;
}

function getDelayMs(failureCount: number): number {
  if (failureCount === 0) return SYNC_INTERVAL_MS;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** @param runCycle Resolves to whether the cycle succeeded. It never rejects. */
export function createSyncScheduler(runCycle: () => Promise<boolean>): SyncScheduler {
  let latestCycle = Promise.resolve();
  let isCycleWaiting = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isForeground = true;
  let isStopped = false;

  async function runAndReschedule(): Promise<void> {
    isCycleWaiting = false;
    clearTimeout(timer);
    if (isStopped) return;
    failureCount = (await runCycle()) ? 0 : failureCount + 1;
    if (isForeground && !isStopped) timer = setTimeout(requestSync, getDelayMs(failureCount));
  }

  function requestSync(): Promise<void> {
    // All requests made during a cycle share the one cycle that follows it.
    if (!isCycleWaiting) latestCycle = latestCycle.then(runAndReschedule);
    isCycleWaiting = true;
    return latestCycle;
  }

  return {
    requestSync,
    setForeground(value) {
      isForeground = value;
      if (!isForeground) clearTimeout(timer);
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
