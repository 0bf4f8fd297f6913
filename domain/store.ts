import { z } from 'zod';

import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from './limits';
import { BUSINESS_TYPES } from './taxonomy';

/** The store fields that the seller edits. */
export const storeFieldsSchema = z.object({
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  business_type: z.enum(BUSINESS_TYPES),
  city_id: z.string(),
  city_name: z.string().min(1).max(MAX_NAME_LENGTH),
  country_code: z.string().length(2),
  time_zone: z.string(),
  district: z.string().max(MAX_NAME_LENGTH).nullable(),
  whatsapp: z.e164(),
  logo_url: z.string().nullable(),
  description: z.string().max(MAX_DESCRIPTION_LENGTH).nullable(),
});
export type StoreFields = z.infer<typeof storeFieldsSchema>;

/** `stores/{id}`. Times are epoch milliseconds. */
export const storeSchema = storeFieldsSchema.extend({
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
