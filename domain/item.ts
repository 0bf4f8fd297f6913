import { z } from 'zod';

import {
  MAX_AMOUNT_MINOR,
  MAX_BARCODE_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_STOCK,
  MIN_ITEM_NAME_LENGTH,
} from './limits';
import { CATEGORIES } from './taxonomy';

export const DEFAULT_LOW_STOCK_THRESHOLD = 3;

const photosSchema = z.array(z.string()).max(MAX_PHOTO_COUNT);
const stockSchema = z.int().min(0).max(MAX_STOCK);

const itemFieldsSchema = z.object({
  name: z.string().min(MIN_ITEM_NAME_LENGTH).max(MAX_NAME_LENGTH),
  price_minor: z.int().min(1).max(MAX_AMOUNT_MINOR),
  category: z.enum(CATEGORIES).nullable(),
  description: z.string().max(MAX_DESCRIPTION_LENGTH).nullable(),
  low_stock_threshold: stockSchema,
  barcode: z.string().max(MAX_BARCODE_LENGTH).nullable(),
});

/** What the seller edits. Each field is resolved by its own newest edit. */
export const itemInputSchema = itemFieldsSchema.extend({
  /** Photo references, cover first. */
  photos: photosSchema,
  /** A count of the units on hand, or null for an item whose stock is not tracked. */
  stock: stockSchema.nullable(),
  is_draft: z.boolean(),
});
export type ItemInput = z.infer<typeof itemInputSchema>;

/** `items/{id}`. Times are epoch milliseconds. */
export const itemSchema = itemFieldsSchema.extend({
  id: z.string(),
  store_id: z.string(),
  owner_id: z.string(),
  currency: z.string().length(3),
  photo_urls: photosSchema,
  /** The seller's photo references while any of them is not uploaded, and null otherwise. */
  pending_photos: photosSchema.nullable().default(null),
  /** Null when the seller does not track the item's stock. */
  stock: stockSchema.nullable(),
  status: z.enum(['draft', 'pending_upload', 'active', 'sold_out']),
  created_at: z.number(),
  updated_at: z.number(),
  field_updated_at: z.record(z.string(), z.number()),
  /** Set on the tombstone of a deleted item. */
  deleted_at: z.number().nullable(),
  review_requested_at: z.number().nullable(),
  /** Server-only. */
  moderation_status: z.enum(['visible', 'hidden']).default('visible'),
  /** Server-only. The most frequent report reason, or null when a moderator hid the item. */
  moderation_reason: z.string().nullable().default(null),
  /** Server-only. The time of first publication. */
  listed_at: z.number().nullable().default(null),
});
export type Item = z.infer<typeof itemSchema>;

export type ItemStatus = Item['status'] | 'hidden';

export function getItemStatus(item: Item): ItemStatus {
  return item.moderation_status === 'hidden' ? 'hidden' : item.status;
}

/** Returns the item's photo references, cover first, including those not uploaded yet. */
export function getItemPhotos(item: Item): string[] {
  return item.pending_photos ?? item.photo_urls;
}

export function deriveItemStatus(
  item: Pick<Item, 'photo_urls' | 'stock'>,
  isDraft: boolean,
): Item['status'] {
  if (isDraft) return 'draft';
  if (item.photo_urls.length === 0) return 'pending_upload';
  return item.stock === 0 ? 'sold_out' : 'active';
}
