import { getBusinessDay, getLocalTime } from '@/domain/businessDay';

/** Formats a time in the store's zone as "10/01 09:41", day first. */
export function formatTimestamp(timestampMs: number, timeZone: string): string {
  const [, month, day] = getBusinessDay(timestampMs, timeZone).split('-');
  return `${day}/${month} ${getLocalTime(timestampMs, timeZone)}`;
}
