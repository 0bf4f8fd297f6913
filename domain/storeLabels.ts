import { MAX_COUNTED_ITEMS } from './limits';
import { formatCount } from './money';

/** Returns the first letters of the first two words of `name`, for a store without a logo. */
export function extractInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? [];
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** Formats "Tailor · Cocody, Abidjan". */
export function formatStoreSubtitle(
  businessTypeLabel: string,
  district: string | null,
  cityName: string,
): string {
  return `${businessTypeLabel} · ${[district, cityName].filter(Boolean).join(', ')}`;
}

/** Formats "48", or "10 000+" at the cap of the server's count. */
export function formatCappedItemCount(itemCount: number): string {
  return formatCount(itemCount) + (itemCount >= MAX_COUNTED_ITEMS ? '+' : '');
}
