import { z } from 'zod';

import { citySchema } from '@/domain/city';
import { LANGUAGES } from '@/domain/language';

import type { PersistedStoreDefinition } from './persistedStore';

const preferencesSchema = z.object({
  city: citySchema.nullable(),
  /** Null follows the phone's language. */
  language: z.enum(LANGUAGES).nullable(),
  blockedStores: z.array(z.object({ id: z.string(), name: z.string() })),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesDefinition: PersistedStoreDefinition<Preferences> = {
  key: 'preferences',
  schema: preferencesSchema,
  initialState: { city: null, language: null, blockedStores: [] },
};
