import { getItemStatus, type Item } from '@/domain/item';
import { isLowStock } from '@/domain/stock';

export const ITEM_FILTERS = [
  'all',
  'hidden',
  'pending_upload',
  'active',
  'low_stock',
  'sold_out',
  'draft',
] as const;
export type ItemFilter = (typeof ITEM_FILTERS)[number];

/** Reads the route's `filter` parameter. An unknown value is "all". */
export function parseItemFilter(parameter: string | undefined): ItemFilter {
  return ITEM_FILTERS.find((filter) => filter === parameter) ?? 'all';
}

export function matchesFilter(item: Item, filter: ItemFilter): boolean {
  if (filter === 'all') return true;
  return filter === 'low_stock' ? isLowStock(item) : getItemStatus(item) === filter;
}
