/** A clock that stands still until a test moves it. The default is noon on 15 April 2026 in Tashkent. */
export function createFakeClock(timestamp = '2026-04-15T07:00:00.000Z') {
  let epochMs = Date.parse(timestamp);
  return {
    now: () => new Date(epochMs),
    setTime(newTimestamp) {
      epochMs = Date.parse(newTimestamp);
    },
    advanceBy(durationMs) {
      epochMs += durationMs;
    },
  };
}
