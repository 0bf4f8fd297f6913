import type { Item } from '@/domain/item';
import { compareOldestFirst } from '@/domain/sale';

import { useSellerState } from './useSellerState';

/** Returns the store's items, newest first. */
export function useSellerItems(): Item[] {
  const items = useSellerState((state) => state.items);
  return [...items.values()].sort((first, second) => compareOldestFirst(second, first));
}

export function useSellerItem(id: string): Item | undefined {
  return useSellerState((state) => state.items.get(id));
}
