import { useState, type ReactNode } from 'react';
import { useFormState, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { LeaveGuard } from '@/components/forms/LeaveGuard';
import { PriceChangeDialog } from '@/components/seller/PriceChangeDialog';
import { Button, ErrorMessage, FormScreen, useToast } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { ItemInput } from '@/domain/item';
import { isLargePriceChange, type ItemFormValues } from '@/domain/itemForm';
import { useSellerState } from '@/hooks/seller/useSellerState';

import { CategoryField } from './CategoryField';
import { DetailFields } from './DetailFields';
import { PhotosField } from './PhotosField';
import { PriceField } from './PriceField';
import { useItemForm, type ItemFormOptions } from './useItemForm';

interface ItemFormProps extends ItemFormOptions {
  header: ReactNode;
}

export function ItemForm({ header, ...options }: ItemFormProps) {
  const { store, session } = options;
  const { original, values } = session.initialState;
  const { t } = useTranslation();
  const showToast = useToast();
  const { form, photoImport, saveItem, saveError, leaveGuardProps } = useItemForm(options);
  const { control, handleSubmit, setValue } = form;
  const { isSubmitting } = useFormState({ control });
  const isStoreTrackingStock = useSellerState((state) =>
    [...state.items.values()].some(({ stock }) => stock !== null),
  );
  const [areDetailsOpen, setAreDetailsOpen] = useState(
    isStoreTrackingStock || Boolean(values.stock || values.description || values.barcode),
  );
  const [unconfirmedInput, setUnconfirmedInput] = useState<ItemInput | null>(null);
  const isBusy = isSubmitting || photoImport.pendingCount > 0;

  async function handleValid(input: ItemInput) {
    if (original && isLargePriceChange(original.price_minor, input.price_minor)) {
      setUnconfirmedInput(input);
    } else {
      await saveItem(input);
    }
  }

  function handleInvalid({ photos, price, name, ...detailErrors }: FieldErrors<ItemFormValues>) {
    // The photos take no focus, so their error can be scrolled out of view.
    if (photos?.message && areDetailsOpen) showToast(photos.message);
    if (Object.keys(detailErrors).length > 0) setAreDetailsOpen(true);
  }

  function submitForm(isDraft: boolean) {
    setValue('is_draft', isDraft);
    void handleSubmit(handleValid, handleInvalid)();
  }

  const actions = (
    <>
      {saveError && <ErrorMessage message={saveError} />}
      <View style={styles.buttons}>
        <Button
          label={t(original && !original.is_draft ? 'common.save' : 'items.form.publish')}
          isLoading={isBusy}
          onPress={() => submitForm(false)}
        />
        <Button
          label={t('items.form.keepAsDraft')}
          variant="link"
          isDisabled={isBusy}
          onPress={() => submitForm(true)}
        />
      </View>
    </>
  );

  return (
    <FormScreen header={header} actions={actions}>
      {session.restoredBanner}
      <PhotosField control={control} photoImport={photoImport} />
      <PriceField control={control} currency={store.currency} />
      <FormTextField control={control} name="name" label={t('items.form.name')} />
      <CategoryField control={control} businessType={store.business_type} />
      <DetailFields
        control={control}
        isOpen={areDetailsOpen}
        onToggle={() => setAreDetailsOpen(!areDetailsOpen)}
        onScan={(barcode) => setValue('barcode', barcode, { shouldValidate: true })}
      />
      <LeaveGuard {...leaveGuardProps} canFinishLater={original === null} />
      {original && unconfirmedInput && (
        <PriceChangeDialog
          oldPriceMinor={original.price_minor}
          newPriceMinor={unconfirmedInput.price_minor}
          currency={store.currency}
          onConfirm={() => {
            setUnconfirmedInput(null);
            void saveItem(unconfirmedInput);
          }}
          onCancel={() => setUnconfirmedInput(null)}
        />
      )}
    </FormScreen>
  );
}

// The link's touch target supplies the footer's bottom padding.
const styles = StyleSheet.create({ buttons: { marginBottom: -spacing.md } });
