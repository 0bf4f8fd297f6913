import { z } from 'zod';

import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from './limits';
import { BUSINESS_TYPES } from './taxonomy';

const storeCitySchema = z.object({
  city_id: z.string(),
  city_name: z.string().min(1).max(MAX_NAME_LENGTH),
  country_code: z.string().length(2),
  time_zone: z.string(),
});

const storeFieldsSchema = z.object({
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  business_type: z.enum(BUSINESS_TYPES),
  district: z.string().max(MAX_NAME_LENGTH).nullable(),
  whatsapp: z.e164(),
  description: z.string().max(MAX_DESCRIPTION_LENGTH).nullable(),
});

/** What the seller edits. Each field is resolved by its own newest edit. */
export const storeInputSchema = storeFieldsSchema.extend({
  city: storeCitySchema,
  /** A photo reference. */
  logo: z.string().nullable(),
});
export type StoreInput = z.infer<typeof storeInputSchema>;

/** `stores/{id}`. Times are epoch milliseconds. */
export const storeSchema = storeFieldsSchema.extend({
  ...storeCitySchema.shape,
  logo_url: z.string().nullable(),
  /** The reference of a new logo that is not uploaded yet. */
  pending_logo: z.string().nullable().default(null),
  id: z.string(),
  owner_id: z.string(),
  slug: z.string(),
  currency: z.string().length(3),
  terms_accepted_at: z.number(),
  created_at: z.number(),
  updated_at: z.number(),
  field_updated_at: z.record(z.string(), z.number()),
  /** Server-only. Set by `deleteStore` until the deletion job removes the document. */
  deleted_at: z.number().nullable().default(null),
});
export type Store = z.infer<typeof storeSchema>;

/** Returns the reference of the store's logo, which may not be uploaded yet. */
export function getStoreLogo(store: Store): string | null {
  return store.pending_logo ?? store.logo_url;
}
