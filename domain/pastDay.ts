import type { ParseResult } from './parseResult';
import { normalizeTypedText } from './typedText';

const MIN_YEAR = 2000;

// A numeric keypad has no slash, so any separator is accepted, or none.
const DAY_PATTERNS = [
  /^(\d{1,2})[ .,/-]+(\d{1,2})(?:[ .,/-]+(\d{2}|\d{4}))?$/,
  /^(\d{2})(\d{2})(\d{2}|\d{4})?$/,
];

function isCalendarDay(day: string): boolean {
  const timestampMs = Date.parse(day);
  return !Number.isNaN(timestampMs) && new Date(timestampMs).toISOString().startsWith(day);
}

/**
 * Parses a typed day, month and optional year to YYYY-MM-DD. A blank `text` is `today`, and a date
 * without a year is its latest occurrence up to `today`.
 */
export function parsePastDay(
  text: string,
  today: string,
): ParseResult<string, 'invalid_day' | 'future_day'> {
  const typedText = normalizeTypedText(text);
  if (typedText === '') return { value: today };
  const [, dayOfMonth, month, typedYear] =
    DAY_PATTERNS.map((pattern) => pattern.exec(typedText)).find(Boolean) ?? [];
  if (!dayOfMonth || !month) return { errorCode: 'invalid_day' };

  const monthAndDay = `${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  const latestYear = Number(today.slice(0, 4)) - (monthAndDay > today.slice(5) ? 1 : 0);
  const year = typedYear ? Number(typedYear.padStart(4, '20')) : latestYear;
  const day = `${year}-${monthAndDay}`;
  if (year < MIN_YEAR || !isCalendarDay(day)) return { errorCode: 'invalid_day' };
  return day > today ? { errorCode: 'future_day' } : { value: day };
}
