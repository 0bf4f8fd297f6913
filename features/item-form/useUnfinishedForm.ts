import { z } from 'zod';

import { itemInputSchema } from '@/domain/item';
import { itemFormSchema } from '@/domain/itemForm';
import type { Store } from '@/domain/store';
import { usePersistedStore } from '@/hooks/usePersistedStore';
import { getAccountKeyPrefix } from '@/services/storageKeys';

const formStateSchema = z.object({
  itemId: z.string(),
  /** The item when the form opened, or null for a new item. Only changes from it are saved. */
  original: itemInputSchema.nullable(),
  values: itemFormSchema,
  /** Android can kill the app while this is true. */
  isGalleryOpen: z.boolean(),
});
export type FormState = z.infer<typeof formStateSchema>;

const unfinishedFormsSchema = z.record(z.string(), formStateSchema);

export interface UnfinishedForm {
  read(): FormState | undefined;
  write(state: FormState): void;
  clear(): void;
}

/** Returns the stored state of the item form named `formKey`, or undefined while it loads. */
export function useUnfinishedForm(store: Store, formKey: string): UnfinishedForm | undefined {
  const forms = usePersistedStore({
    key: `${getAccountKeyPrefix(store.owner_id)}item-forms/${store.id}`,
    schema: unfinishedFormsSchema,
    initialState: {},
  });
  if (!forms) return undefined;
  return {
    read: () => forms.getState()[formKey],
    write: (state) => forms.setState({ [formKey]: state }),
    clear() {
      const { [formKey]: state, ...otherForms } = forms.getState();
      if (state) forms.setState(otherForms, true);
    },
  };
}
