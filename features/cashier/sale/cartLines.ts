import type { CartLine } from '@/domain/cart';
import type { Item } from '@/domain/item';

/** Returns the line that `item` has before any unit of it is added. */
export function createEmptyLine(item: Item): CartLine {
  return { id: item.id, item_id: item.id, label: item.name, qty: 0, unit_minor: item.price_minor };
}

/** Returns the line of a free amount before its price is typed. */
export function createFreeAmountLine(id: string, label: string): CartLine {
  return { id, item_id: null, label, qty: 1, unit_minor: 0 };
}
