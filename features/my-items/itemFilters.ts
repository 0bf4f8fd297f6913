import { getItemStatus, type Item } from '@/domain/item';
import { isLowStock } from '@/domain/stock';

/** In the order of the chips: what needs the seller's attention is visible without scrolling. */
const ITEM_FILTERS = [
  'all',
  'low_stock',
  'hidden',
  'pending_upload',
  'sold_out',
  'active',
  'draft',
] as const;
export type ItemFilter = (typeof ITEM_FILTERS)[number];

export function matchesItemFilter(item: Item, filter: ItemFilter): boolean {
  if (filter === 'all') return true;
  return filter === 'low_stock' ? isLowStock(item) : getItemStatus(item) === filter;
}

export function countItemsByFilter(items: readonly Item[]) {
  return ITEM_FILTERS.map((filter) => ({
    filter,
    itemCount: items.filter((item) => matchesItemFilter(item, filter)).length,
  }));
}
