import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ParseResult } from '@/domain/parseResult';
import { usePhotoImport } from '@/hooks/seller/usePhotoImport';

import { describeSaveError } from './formErrors';
import type { FormSession } from './ResumableForm';

interface FormState<Values> {
  values: Values;
  /** Android can kill the app while this is true. */
  isGalleryOpen: boolean;
}

interface FormSessionOptions<Values extends FieldValues, Output, State> {
  form: UseFormReturn<Values, unknown, Output>;
  session: FormSession<State>;
  isEdited: (values: Values) => boolean;
  onPhotoImport: (reference: string) => void;
  onSaved: () => void;
}

/** Stores every change of `form` in `session` until it is saved or discarded. */
export function useFormSession<
  Values extends FieldValues,
  Output,
  State extends FormState<Values>,
>({ form, session, isEdited, onPhotoImport, onSaved }: FormSessionOptions<Values, Output, State>) {
  const { control, getValues, subscribe } = form;
  const { t } = useTranslation();
  const [saveError, setSaveError] = useState<string | null>(null);
  const isSavedRef = useRef(false);
  const photoImport = usePhotoImport(onPhotoImport);
  const isImportingPhoto = photoImport.pendingCount > 0;
  const hasChanges = useWatch({ control, compute: isEdited }) || isImportingPhoto;

  function storeForm(isGalleryOpen: boolean) {
    const values = getValues();
    if (!isSavedRef.current && (isGalleryOpen || isEdited(values))) {
      session.writeState({ ...session.initialState, values, isGalleryOpen });
    } else {
      session.clearState();
    }
  }

  async function pickPhotos(maxCount: number) {
    storeForm(true);
    await photoImport.pickPhotos(maxCount);
    storeForm(false);
  }

  function handleSaveResult(result: ParseResult<unknown>) {
    if ('errorCode' in result) return setSaveError(describeSaveError(t, result.errorCode));
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    session.clearState();
    onSaved();
  }

  const handleValuesChange = useEffectEvent(() => storeForm(false));
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => handleValuesChange() }),
    [subscribe],
  );

  const recoverPhotos = useEffectEvent(() => {
    if (!session.initialState.isGalleryOpen) return;
    storeForm(false);
    void photoImport.recoverPhotos();
  });
  useEffect(() => recoverPhotos(), []);

  return {
    photoImport: { ...photoImport, pickPhotos },
    handleSaveResult,
    saveError,
    leaveGuardProps: { hasChanges, isImportingPhoto, isSavedRef, onDiscard: session.clearState },
  };
}
