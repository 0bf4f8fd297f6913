import { z } from 'zod';

import { itemInputSchema } from '@/domain/item';
import { itemFormSchema } from '@/domain/itemForm';

export const itemFormStateSchema = z.object({
  itemId: z.string(),
  /** The item when the form opened, or null for a new item. Only changes from it are saved. */
  original: itemInputSchema.nullable(),
  values: itemFormSchema,
  isGalleryOpen: z.boolean(),
});
export type ItemFormState = z.infer<typeof itemFormStateSchema>;
