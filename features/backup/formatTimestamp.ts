import { getBusinessDay, getLocalTime } from '@/domain/businessDay';
import { formatBusinessDay } from '@/domain/dayFormat';
import type { Language } from '@/domain/language';

/** Formats a time in the store's zone as "10 January 2027, 09:41". */
export function formatTimestamp(timestampMs: number, timeZone: string, language: Language): string {
  const day = formatBusinessDay(getBusinessDay(timestampMs, timeZone), language, 'full');
  return `${day}, ${getLocalTime(timestampMs, timeZone)}`;
}
