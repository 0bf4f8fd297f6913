import { useMemo } from 'react';

import { normalizeBarcode } from '@/domain/barcode';
import { sortRankedItemsFirst } from '@/domain/cart';
import type { Item } from '@/domain/item';
import { filterByTypedText } from '@/domain/search';
import { useBestSellers } from '@/hooks/seller/useCashierFigures';
import { useSellerItems } from '@/hooks/seller/useSellerItems';

/**
 * Returns the items whose barcode or name matches `queryText`, most sold first. Without a query,
 * those of `pinnedItemIds` precede them.
 */
export function useSaleItems(queryText: string, pinnedItemIds: readonly string[]): Item[] {
  const items = useSellerItems();
  const bestSellers = useBestSellers();

  // The items are ranked once, not on each keystroke.
  const rankedItems = useMemo(() => {
    const rankedItemIds = bestSellers.map(({ itemId }) => itemId);
    return sortRankedItemsFirst(items, rankedItemIds);
  }, [items, bestSellers]);

  if (queryText.trim() === '') return sortRankedItemsFirst(rankedItems, pinnedItemIds);
  // Two offline phones can give the same barcode to different items.
  const typedBarcode = normalizeBarcode(queryText);
  const barcodeMatches = items.filter(({ barcode }) => barcode === typedBarcode);
  return barcodeMatches.length > 0 ? barcodeMatches : filterByTypedText(rankedItems, queryText);
}
