import { z } from 'zod';

import { MAX_AMOUNT_MINOR, MAX_NAME_LENGTH, MAX_SEARCH_TEXT_LENGTH } from './limits';
import { listingSchema, publicStoreSchema, type Listing } from './listing';
import { CATEGORIES } from './taxonomy';

export const SEARCH_SORTS = ['newest', 'price_ascending', 'price_descending'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

const MAX_CURSOR_LENGTH = 1000;

/** Firestore reserves the ids of the form `__name__`. */
export const documentIdSchema = z
  .string()
  .regex(/^(?!_)[\w-]{1,128}$/, 'must be 1 to 128 letters, digits, _ or -, and not start with _');
const priceSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);
const textSchema = z.string().max(MAX_SEARCH_TEXT_LENGTH);
const cursorSchema = z.string().max(MAX_CURSOR_LENGTH).nullable().default(null);

export const searchCriteriaSchema = z.object({
  cityId: documentIdSchema,
  text: textSchema.default(''),
  category: z.enum(CATEGORIES).nullable().default(null),
  minPriceMinor: priceSchema.nullable().default(null),
  maxPriceMinor: priceSchema.nullable().default(null),
  sort: z.enum(SEARCH_SORTS).default('newest'),
});
export type SearchCriteria = z.infer<typeof searchCriteriaSchema>;

/** The request of the callable `searchListings`. */
export const searchRequestSchema = z.discriminatedUnion('scope', [
  /** A page of listings. The first page also has the first matching stores. */
  searchCriteriaSchema
    .extend({ scope: z.literal('listings').optional(), cursor: cursorSchema })
    .refine(
      ({ minPriceMinor, maxPriceMinor }) => (minPriceMinor ?? 0) <= (maxPriceMinor ?? Infinity),
      {
        path: ['minPriceMinor'],
        message: 'must not exceed maxPriceMinor',
      },
    ),
  /** A further page of stores. */
  z.object({
    scope: z.literal('stores'),
    cityId: documentIdSchema,
    text: textSchema,
    cursor: cursorSchema,
  }),
  /** The listings of other stores that are closest to one listing, cheapest first. */
  z.object({
    scope: z.literal('similar'),
    cityId: documentIdSchema,
    storeId: documentIdSchema,
    name: z.string().max(MAX_NAME_LENGTH),
    category: z.enum(CATEGORIES),
    priceMinor: priceSchema,
  }),
]);
export type SearchRequest = z.input<typeof searchRequestSchema>;
export type SimilarListingsRequest = Extract<SearchRequest, { scope: 'similar' }>;

export function buildSimilarListingsRequest(listing: Listing): SimilarListingsRequest {
  return {
    scope: 'similar',
    cityId: listing.city_id,
    storeId: listing.store.id,
    name: listing.name,
    category: listing.category,
    priceMinor: listing.price_minor,
  };
}

export const searchResponseSchema = z.object({
  listings: z.array(listingSchema),
  /** Null after the last page. A page can be short, or empty, and still have a cursor. */
  cursor: z.string().nullable(),
  stores: z.array(publicStoreSchema),
  storeCursor: z.string().nullable(),
  /** Set when the request's text matched nothing and the results are for this text instead. */
  correctedText: z.string().nullable(),
});
export type SearchResponse = z.infer<typeof searchResponseSchema>;
