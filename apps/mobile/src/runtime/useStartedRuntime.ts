import { useEffect, useState } from 'react';

import type { SyncServices } from '../sync/services';
import { createAppRuntime, type AppRuntime } from './createAppRuntime';

// Android mounts the app again when the font or display size changes, possibly in the middle of a sync. A new
// runtime waits until the previous one has stopped, because the two would share the queue and the SQLite connection.
let previousStop: Promise<unknown> = Promise.resolve();

/** Runs the app's runtime while the component is mounted. It is `null` until it has started. */
export function useStartedRuntime(services: SyncServices): AppRuntime | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    const start = previousStop.then(() => createAppRuntime(services));
    void start.then(setRuntime);
    return () => {
      previousStop = Promise.allSettled([start.then((startedRuntime) => startedRuntime.stop())]);
    };
  }, [services]);

  return runtime;
}
