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

/** The item fields that the seller edits, each resolved by its own newest edit. */
export const itemFieldsSchema = z.object({
  name: z.string().min(MIN_ITEM_NAME_LENGTH).max(MAX_NAME_LENGTH),
  price_minor: z.int().min(1).max(MAX_AMOUNT_MINOR),
  category: z.enum(CATEGORIES).nullable(),
  description: z.string().max(MAX_DESCRIPTION_LENGTH).nullable(),
  photo_urls: z.array(z.string()).max(MAX_PHOTO_COUNT),
  low_stock_threshold: z.int().min(0).max(MAX_STOCK),
  barcode: z.string().max(MAX_BARCODE_LENGTH).nullable(),
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

/** `items/{id}`. Times are epoch milliseconds. */
export const itemSchema = itemFieldsSchema.extend({
  id: z.string(),
  store_id: z.string(),
  owner_id: z.string(),
  currency: z.string().length(3),
  /** Null when the seller does not track the item's stock. */
  stock: z.int().min(0).max(MAX_STOCK).nullable(),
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
