import type { TFunction } from 'i18next';

import { formatAmount } from '@/domain/money';
import type { SearchCriteria } from '@/domain/searchRequest';

export type PriceRange = Pick<SearchCriteria, 'minPriceMinor' | 'maxPriceMinor'>;

export const NO_PRICE_RANGE: PriceRange = { minPriceMinor: null, maxPriceMinor: null };
export const NO_FILTERS = { category: null, ...NO_PRICE_RANGE };

export function hasFilters({ category, minPriceMinor, maxPriceMinor }: SearchCriteria): boolean {
  return (category ?? minPriceMinor ?? maxPriceMinor) !== null;
}

/** "5 000 F – 9 000 F", "From 5 000 F" or "Up to 9 000 F"; null without a bound. */
export function describePriceRange(
  t: TFunction,
  { minPriceMinor, maxPriceMinor }: PriceRange,
  currency: string,
): string | null {
  const min = minPriceMinor === null ? null : formatAmount(minPriceMinor, currency);
  const max = maxPriceMinor === null ? null : formatAmount(maxPriceMinor, currency);
  if (min && max) return t('search.price.between', { min, max });
  if (min) return t('search.price.from', { min });
  return max && t('search.price.upTo', { max });
}
