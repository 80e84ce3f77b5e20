// Constructing a formatter is slow, and every write needs today's date.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

function createDateFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
}

/** Accepts IANA names only: Hermes cannot format with an offset such as `+05:00`. */
export function isTimeZone(timeZone: string): boolean {
  try {
    createDateFormatter(timeZone);
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

/** Returns the calendar date that `instant` has in `timeZone`. */
export function getDateInTimeZone(instant: Date, timeZone: string): string {
  const formatter = dateFormatters.get(timeZone) ?? createDateFormatter(timeZone);
  dateFormatters.set(timeZone, formatter);
  const [month, day, year] = formatter.format(instant).split('/');
  return `${year}-${month}-${day}`;
}
