import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormSession } from '@/components/forms/ResumableForm';
import { useFormSession } from '@/components/forms/useFormSession';
import { hasChangedFields, selectChangedFields } from '@/domain/formFields';
import type { ItemInput } from '@/domain/item';
import { formatItemForm, type ItemFormValues } from '@/domain/itemForm';
import { MAX_PHOTO_COUNT } from '@/domain/limits';
import type { Store } from '@/domain/store';
import { useServices } from '@/hooks/useServices';

import type { ItemFormState } from './itemFormState';
import { createItemResolver } from './itemResolver';

export interface ItemFormOptions {
  store: Store;
  session: FormSession<ItemFormState>;
  onSaved: () => void;
}

export function useItemForm({ store, session, onSaved }: ItemFormOptions) {
  const { itemId, original, values: initialValues } = session.initialState;
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const pristineValues = original
    ? formatItemForm(original, store.currency)
    : session.blankState.values;

  const getOtherItems = () =>
    [...sellerSession.state.getState().items.values()].filter((item) => item.id !== itemId);
  const form = useForm({
    defaultValues: initialValues,
    resolver: createItemResolver(t, store.currency, getOtherItems),
  });

  function addPhoto(reference: string) {
    form.setValue('photos', [...form.getValues('photos'), reference].slice(0, MAX_PHOTO_COUNT));
    form.clearErrors('photos');
  }

  const { handleSaveResult, ...formSession } = useFormSession({
    form,
    session,
    // `is_draft` records which button was pressed last, so it is not an edit.
    isEdited: (values: ItemFormValues) =>
      hasChangedFields(pristineValues, { ...values, is_draft: pristineValues.is_draft }),
    onPhotoImport: addPhoto,
    onSaved,
  });

  async function saveItem(input: ItemInput) {
    handleSaveResult(
      original
        ? await sellerSession.updateItem(itemId, selectChangedFields(original, input))
        : await sellerSession.createItem(itemId, input),
    );
  }

  return { ...formSession, form, saveItem };
}
