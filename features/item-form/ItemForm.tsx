import { useState, type ReactNode } from 'react';
import { useController, useFormState, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountField } from '@/components/AmountField';
import { FormTextField } from '@/components/forms/FormTextField';
import { LeaveGuard } from '@/components/forms/LeaveGuard';
import { PriceChangeDialog } from '@/components/seller/PriceChangeDialog';
import { Button, ErrorMessage, FormScreen, useToast } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { ItemInput } from '@/domain/item';
import { isLargePriceChange, type ItemFormValues } from '@/domain/itemForm';
import { formatAmountInput, parseAmount } from '@/domain/money';

import { CategoryField } from './CategoryField';
import { DetailFields } from './DetailFields';
import type { ItemFormControl } from './itemResolver';
import { PhotosField } from './PhotosField';
import { useItemForm, type ItemFormOptions } from './useItemForm';

function PriceField({ control, currency }: { control: ItemFormControl; currency: string }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'price' });

  function groupDigits() {
    const result = parseAmount(value, currency);
    if ('value' in result) onChange(formatAmountInput(result.value, currency));
  }

  return (
    <AmountField
      ref={ref}
      label={t('items.form.price')}
      variant="figureLarge"
      currency={currency}
      value={value}
      onChangeText={onChange}
      onBlur={groupDigits}
      error={error?.message}
    />
  );
}

interface ItemFormProps extends ItemFormOptions {
  header: ReactNode;
  /** Shown above the fields. */
  notice: ReactNode;
}

export function ItemForm({ header, notice, ...options }: ItemFormProps) {
  const { store, initialState, unfinishedForm } = options;
  const { original, values } = initialState;
  const { t } = useTranslation();
  const showToast = useToast();
  const { form, hasChanges, photoImport, saveItem, saveError, isSavedRef } = useItemForm(options);
  const { control, handleSubmit, setValue } = form;
  const { isSubmitting } = useFormState({ control });
  const [areDetailsOpen, setAreDetailsOpen] = useState(
    Boolean(values.stock || values.description || values.barcode),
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

  function submit(isDraft: boolean) {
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
          onPress={() => submit(false)}
        />
        <Button
          label={t('items.form.keepAsDraft')}
          variant="link"
          isDisabled={isBusy}
          onPress={() => submit(true)}
        />
      </View>
    </>
  );

  return (
    <FormScreen header={header} actions={actions}>
      {notice}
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
      <LeaveGuard
        hasChanges={hasChanges}
        isSavedRef={isSavedRef}
        onDiscard={unfinishedForm.clear}
        keepLabel={original ? undefined : t('items.form.finishLater')}
      />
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
