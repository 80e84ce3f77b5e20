import { DEFAULT_TIME_ZONE, getDateInTimeZone } from '@toshdaftar/domain';

import type { AppStore } from '../store/store';
import { todayChanged } from '../store/todaySlice';
import type { Clock } from '../sync/services';

const MINUTE_MS = 60_000;

export interface TodayTracker {
  /** Timers do not run in the background, so call this on return to the foreground. */
  updateToday(): void;
  stop(): void;
}

/** Keeps `today` in the store equal to the date in the time zone of the business. */
export function startTodayTracker(store: AppStore, clock: Clock): TodayTracker {
  const getTimeZone = (): string => store.getState().session.profile?.business.timeZone ?? DEFAULT_TIME_ZONE;
  let timeZone = getTimeZone();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateToday(): void {
    const now = clock.now();
    timeZone = getTimeZone();
    store.dispatch(todayChanged(getDateInTimeZone(now, timeZone)));
    // Midnight falls on a whole minute in every time zone.
    clearTimeout(timer);
    timer = setTimeout(updateToday, MINUTE_MS - (now.getTime() % MINUTE_MS));
  }

  updateToday();
  const unsubscribe = store.subscribe(() => {
    if (getTimeZone() !== timeZone) updateToday();
  });

  return {
    updateToday,
    stop() {
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
