import { z } from 'zod';

import { DAY_MS } from './duration';
import { BUSINESS_TYPES, CATEGORIES } from './taxonomy';

export const LISTING_PAGE_SIZE = 20;

const RECENT_DROP_DURATION_MS = 14 * DAY_MS;

export const storeSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  slug: z.string(),
  business_type: z.enum(BUSINESS_TYPES),
  district: z.string().nullable(),
  whatsapp: z.string(),
  logo_url: z.string().nullable(),
});
export type StoreSummary = z.infer<typeof storeSummarySchema>;

/** `public_stores/{store id}`, without its `search_keys`. */
export const publicStoreSchema = storeSummarySchema.extend({
  city_id: z.string(),
  city_name: z.string(),
  country_code: z.string(),
  description: z.string().nullable(),
  item_count: z.int(),
  /** The categories in which the store has a listing. */
  categories: z.array(z.enum(CATEGORIES)),
});
export type PublicStore = z.infer<typeof publicStoreSchema>;

/** `listings/{item id}`. Times are epoch milliseconds. */
export const listingSchema = z.object({
  id: z.string(),
  name: z.string(),
  price_minor: z.int(),
  /** The price before the latest change, when that change was a drop. */
  previous_price_minor: z.int().nullable(),
  price_updated_at: z.number(),
  currency: z.string(),
  category: z.enum(CATEGORIES),
  description: z.string().nullable(),
  photo_urls: z.array(z.string()),
  listed_at: z.number(),
  city_id: z.string(),
  city_name: z.string(),
  store: storeSummarySchema,
});
export type Listing = z.infer<typeof listingSchema>;

/** Returns the price before a drop of the last 14 days, or null when there was none. */
export function getPriceBeforeRecentDrop(listing: Listing, nowMs: number): number | null {
  const isRecent = nowMs - listing.price_updated_at <= RECENT_DROP_DURATION_MS;
  return isRecent ? listing.previous_price_minor : null;
}
