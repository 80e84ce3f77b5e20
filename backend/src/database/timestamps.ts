/** Returns ISO 8601 in UTC with the microseconds that a `Date` would drop. */
export function parseTimestamp(text: string): string {
  const fraction = /\.(\d+)/.exec(text)?.[1] ?? '';
  return `${new Date(text).toISOString().slice(0, 19)}.${fraction.padEnd(6, '0')}Z`;
}
