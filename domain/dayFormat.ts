import { getBusinessDay, getLocalTime } from './businessDay';
import type { Language } from './language';

const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

const DAY_STYLES = {
  weekday: { weekday: 'short' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing a format is a native call on Hermes, too slow to repeat for each row of a list.
const formats = new Map<string, Intl.DateTimeFormat>();

/** Formats a YYYY-MM-DD day as "Sun", "Sunday 10 January" or "10 January 2027". */
export function formatBusinessDay(
  businessDay: string,
  language: Language,
  style: keyof typeof DAY_STYLES,
): string {
  const key = `${language}/${style}`;
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat(LOCALES[language], { ...DAY_STYLES[style], timeZone: 'UTC' });
  formats.set(key, format);
  return format.format(Date.parse(businessDay));
}

/** Formats a time in `timeZone` as "10 January 2027, 09:41". */
export function formatTimestamp(timestampMs: number, timeZone: string, language: Language): string {
  const day = formatBusinessDay(getBusinessDay(timestampMs, timeZone), language, 'full');
  return `${day}, ${getLocalTime(timestampMs, timeZone)}`;
}
