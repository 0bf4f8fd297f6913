import { z } from 'zod';

import { deriveItemStatus, type Item } from './item';
import { MAX_STOCK } from './limits';
import { getQuantitiesByItemId, type Sale } from './sale';

/** `stores/{store id}/stock_adjustments/{operation id}`. */
export const stockAdjustmentSchema = z.object({
  id: z.string(),
  item_id: z.string(),
  kind: z.enum(['restock', 'recount']),
  /** The units added or counted. Null for a recount that stops tracking the stock. */
  quantity: z.int().min(0).max(MAX_STOCK).nullable(),
  created_at: z.number(),
});
type StockAdjustment = z.infer<typeof stockAdjustmentSchema>;

function addCapped(stock: number, delta: number): number {
  return Math.min(MAX_STOCK, Math.max(0, stock + delta));
}

/** Returns null when the stock is untracked, or when a later count already covers the movement. */
export function moveStock(item: Item, delta: number, timestamp: number) {
  if (item.stock === null || timestamp <= (item.field_updated_at.stock ?? 0)) return null;
  const stock = addCapped(item.stock, delta);
  const movedItem = { ...item, stock, updated_at: Math.max(item.updated_at, timestamp) };
  return {
    item: { ...movedItem, status: deriveItemStatus(movedItem, item.status === 'draft') },
    removedCount: item.stock - stock,
  };
}

/** False when `item` is known to have no stock movement after `timestamp`. */
export function canHaveMovedAfter(item: Item, timestamp: number): boolean {
  // Every movement of a tracked item advances `updated_at`. An untracked item is not written.
  return item.stock === null || item.updated_at > timestamp;
}

/**
 * Applies to a count the movements that happened after it but reached the server before it.
 * Also returns the sales that now remove a different number of units, and the latest time applied.
 */
export function replayMovements(
  count: { itemId: string; stock: number; timestamp: number },
  sales: Iterable<Sale>,
  adjustments: Iterable<StockAdjustment>,
) {
  const { itemId } = count;
  let { stock } = count;
  const changedSales = new Map<string, Sale>();
  const movements: { timestamp: number; apply(): void }[] = [];

  function addMovement(timestamp: number | null, apply: () => void) {
    if (timestamp !== null && timestamp > count.timestamp) movements.push({ timestamp, apply });
  }

  for (const sale of sales) {
    if ((sale.cancelled_at ?? sale.stock_removed_at) <= count.timestamp) continue;
    const quantity = getQuantitiesByItemId(sale).get(itemId);
    if (quantity === undefined) continue;
    let removedCount = sale.stock_removed[itemId] ?? 0;
    addMovement(sale.stock_removed_at, () => {
      removedCount = Math.min(stock, quantity);
      stock -= removedCount;
      if (removedCount === sale.stock_removed[itemId]) return;
      const stock_removed = { ...sale.stock_removed, [itemId]: removedCount };
      changedSales.set(sale.id, { ...sale, stock_removed });
    });
    addMovement(sale.cancelled_at, () => (stock = addCapped(stock, removedCount)));
  }
  for (const { item_id, kind, quantity, created_at } of adjustments) {
    if (item_id !== itemId || kind !== 'restock') continue;
    addMovement(created_at, () => (stock = addCapped(stock, quantity ?? 0)));
  }

  movements.sort((first, second) => first.timestamp - second.timestamp);
  for (const movement of movements) movement.apply();
  const updatedAt = (movements.at(-1) ?? count).timestamp;
  return { stock, updatedAt, changedSales: [...changedSales.values()] };
}

/** Includes an item whose stock is 0. */
export function isLowStock(item: Item): boolean {
  return item.stock !== null && item.stock <= item.low_stock_threshold;
}

/** The value at selling price, in minor units. It can exceed 2^53. */
export function calculateStockValue(items: readonly Item[]): bigint {
  return items.reduce((sum, item) => sum + BigInt(item.stock ?? 0) * BigInt(item.price_minor), 0n);
}
