import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeSaveError } from '@/components/forms/formErrors';
import { hasChangedFields, selectChangedFields } from '@/domain/formFields';
import type { ItemInput } from '@/domain/item';
import type { ItemFormValues } from '@/domain/itemForm';
import { MAX_PHOTO_COUNT } from '@/domain/limits';
import type { Store } from '@/domain/store';
import { usePhotoImport } from '@/hooks/seller/usePhotoImport';
import { useServices } from '@/hooks/useServices';
import { recoverGalleryPhotos } from '@/services/device/gallery';

import { createItemResolver } from './itemResolver';
import type { FormState, UnfinishedForm } from './useUnfinishedForm';

export interface ItemFormOptions {
  store: Store;
  initialState: FormState;
  /** The values of the form before the seller changed anything, in this run or an earlier one. */
  pristineValues: ItemFormValues;
  unfinishedForm: UnfinishedForm;
  onSaved: () => void;
}

/** The item form's state. Every change is also written to `unfinishedForm`. */
export function useItemForm(options: ItemFormOptions) {
  const { store, initialState, pristineValues, unfinishedForm, onSaved } = options;
  const { itemId, original } = initialState;
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const [saveError, setSaveError] = useState<string | null>(null);
  const isSavedRef = useRef(false);

  const getOtherItems = () =>
    Object.values(sellerSession.state.getState().items).filter((item) => item.id !== itemId);
  const form = useForm({
    defaultValues: initialState.values,
    resolver: createItemResolver(t, store.currency, getOtherItems),
  });
  const { control, getValues, setValue, clearErrors, subscribe } = form;

  // `is_draft` records which button was pressed last, so it is not an edit.
  const isEdited = (values: ItemFormValues) =>
    hasChangedFields(pristineValues, { ...values, is_draft: pristineValues.is_draft });
  const hasChanges = useWatch({ control, compute: isEdited });

  function storeForm(isGalleryOpen: boolean) {
    const values = getValues();
    if (!isSavedRef.current && (isGalleryOpen || isEdited(values))) {
      unfinishedForm.write({ itemId, original, values, isGalleryOpen });
    } else {
      unfinishedForm.clear();
    }
  }

  const photoImport = usePhotoImport((reference) => {
    setValue('photos', [...getValues('photos'), reference].slice(0, MAX_PHOTO_COUNT));
    clearErrors('photos');
  });

  async function pickPhotos(maxCount: number) {
    storeForm(true);
    await photoImport.pickPhotos(maxCount);
    storeForm(false);
  }

  const handleValuesChange = useEffectEvent(() => storeForm(false));
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => handleValuesChange() }),
    [subscribe],
  );

  const importRecoveredPhotos = useEffectEvent(async () => {
    if (!initialState.isGalleryOpen) return;
    storeForm(false);
    await photoImport.importPhotos(await recoverGalleryPhotos());
  });
  useEffect(() => void importRecoveredPhotos(), []);

  async function saveItem(input: ItemInput) {
    const result = original
      ? await sellerSession.updateItem(itemId, selectChangedFields(original, input))
      : await sellerSession.createItem(itemId, input);
    if ('errorCode' in result) return setSaveError(describeSaveError(t, result.errorCode));
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    unfinishedForm.clear();
    onSaved();
  }

  return {
    form,
    hasChanges,
    photoImport: { ...photoImport, pickPhotos },
    saveItem,
    saveError,
    isSavedRef,
  };
}
