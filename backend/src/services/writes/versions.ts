export function toEpochMicroseconds(instant: Date): number {
  return instant.getTime() * 1000;
}

/** Follows the clock, and still increases when the clock stands still or goes back. */
export function getNextVersion(lastVersion: number, now: Date): number {
  return Math.max(toEpochMicroseconds(now), lastVersion + 1);
}

/** Returns ISO 8601 with six fractional digits, so that timestamps sort as strings in version order. */
export function formatVersion(version: number): string {
  const timestamp = new Date(Math.floor(version / 1000)).toISOString();
  return timestamp.replace('Z', `${String(version % 1000).padStart(3, '0')}Z`);
}
