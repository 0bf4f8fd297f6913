import { z } from 'zod';

import {
  getPriceBeforeRecentDrop,
  listingSchema,
  publicStoreSchema,
  type Listing,
  type PublicStore,
} from './listing';

// A favourite as the phone keeps it. `target` is the last copy seen of the item or the store, so
// that the list works offline and can still name a target that was removed.

const commonFields = { created_at: z.number(), is_available: z.boolean() };

const savedItemSchema = z.object({
  ...commonFields,
  kind: z.literal('item'),
  target: listingSchema,
  saved_price_minor: z.int(),
});
export type SavedItem = z.infer<typeof savedItemSchema>;

const savedStoreSchema = z.object({
  ...commonFields,
  kind: z.literal('store'),
  target: publicStoreSchema,
  saved_price_minor: z.null(),
});
export type SavedStore = z.infer<typeof savedStoreSchema>;

export const savedFavouriteSchema = z.discriminatedUnion('kind', [
  savedItemSchema,
  savedStoreSchema,
]);
export type SavedFavourite = z.infer<typeof savedFavouriteSchema>;
export type FavouriteKind = SavedFavourite['kind'];

export function createSavedFavourite(target: Listing | PublicStore, nowMs: number): SavedFavourite {
  const fields = { created_at: nowMs, is_available: true };
  return 'price_minor' in target
    ? { ...fields, kind: 'item', target, saved_price_minor: target.price_minor }
    : { ...fields, kind: 'store', target, saved_price_minor: null };
}

/** Returns the id of the favourite store, or of the store that sells the favourite item. */
export function getFavouriteStoreId(favourite: SavedFavourite): string {
  return favourite.kind === 'item' ? favourite.target.store.id : favourite.target.id;
}

/**
 * Returns the old price of the drop badge: the price at which the item was saved when that is
 * higher, else the price before a recent drop, else null.
 */
export function getSavedItemOldPrice(savedItem: SavedItem, nowMs: number): number | null {
  return savedItem.saved_price_minor > savedItem.target.price_minor
    ? savedItem.saved_price_minor
    : getPriceBeforeRecentDrop(savedItem.target, nowMs);
}
