import { DAY_MS, MINUTE_MS } from './duration';

// A business day is a calendar date in the store's time zone, written as YYYY-MM-DD.

/** An upper bound on a day's length, which a daylight saving change extends. */
const MAX_DAY_MINUTES = 27 * 60;

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

// Hermes has no "longOffset" time zone name, which time zone libraries rely on. Numeric en-GB
// fields have the same order and 24-hour clock on every engine; punctuation and padding differ.
function getDateTimeFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

function getLocalFields(timestampMs: number, timeZone: string) {
  const fields = getDateTimeFormat(timeZone).format(timestampMs).match(/\d+/g) ?? [];
  const [day, month, year, hour, minute] = fields.map((field) => field.padStart(2, '0'));
  return { year, month, day, hour, minute };
}

export function getBusinessDay(timestampMs: number, timeZone: string): string {
  const { year, month, day } = getLocalFields(timestampMs, timeZone);
  return `${year}-${month}-${day}`;
}

/** Returns the 24-hour time in `timeZone` as HH:mm. */
export function getLocalTime(timestampMs: number, timeZone: string): string {
  const { hour, minute } = getLocalFields(timestampMs, timeZone);
  return `${hour}:${minute}`;
}

export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 0 for the same day, and a negative count when `lastDay` precedes `firstDay`. */
export function countDaysBetween(firstDay: string, lastDay: string): number {
  return (Date.parse(lastDay) - Date.parse(firstDay)) / DAY_MS;
}

/** Finds the day's end by binary search, since some zones skip midnight for daylight saving. */
export function getMsUntilNextBusinessDay(nowMs: number, timeZone: string): number {
  const today = getBusinessDay(nowMs, timeZone);
  let lowMinute = Math.floor(nowMs / MINUTE_MS);
  let highMinute = lowMinute + MAX_DAY_MINUTES;
  while (highMinute - lowMinute > 1) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (getBusinessDay(middleMinute * MINUTE_MS, timeZone) > today) highMinute = middleMinute;
    else lowMinute = middleMinute;
  }
  return highMinute * MINUTE_MS - nowMs;
}
