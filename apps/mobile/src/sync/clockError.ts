/** A smaller error changes the default date of an entry only around midnight. */
const MAX_CLOCK_ERROR_MS = 2 * 60 * 60 * 1000;

export function isClockWrong(phoneTime: Date, serverTime: Date): boolean {
  return Math.abs(phoneTime.getTime() - serverTime.getTime()) > MAX_CLOCK_ERROR_MS;
}
