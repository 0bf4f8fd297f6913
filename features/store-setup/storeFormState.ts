import { z } from 'zod';

import { citySchema } from '@/domain/city';
import { storeSchema } from '@/domain/store';
import type { StoreFormValues } from '@/domain/storeForm';
import { BUSINESS_TYPES } from '@/domain/taxonomy';
import { getAccountKeyPrefix } from '@/services/storageKeys';

const valuesSchema = z.object({
  logo: z.string().nullable(),
  name: z.string(),
  business_type: z.enum(BUSINESS_TYPES),
  city: citySchema.nullable(),
  district: z.string(),
  whatsapp: z.string(),
  description: z.string(),
}) satisfies z.ZodType<StoreFormValues>;

export const newStoreStateSchema = z.object({ values: valuesSchema, isGalleryOpen: z.boolean() });
export type StoreFormState = z.infer<typeof newStoreStateSchema>;

export const editedStoreStateSchema = newStoreStateSchema.extend({
  /** The store when the form opened. Saving only the changes keeps another phone's edit. */
  original: storeSchema,
});

export function getStoreFormsKey(accountId: string, kind: 'new' | 'edited'): string {
  return `${getAccountKeyPrefix(accountId)}store-forms/${kind}`;
}
