import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField, useToast } from '@/components/ui';
import type { Item } from '@/domain/item';
import { formatCount } from '@/domain/money';
import { useServices } from '@/hooks/useServices';

import { useQuantityInput } from '../shared/useQuantityInput';
import { useSave } from '../shared/useSave';

interface RestockSheetProps {
  item: Item;
  onClose: () => void;
}

function RestockForm({ item, onClose }: RestockSheetProps) {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const showToast = useToast();
  const { save, isSaving, saveError, clearSaveError } = useSave(item.currency);
  const quantity = useQuantityInput('');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const formattedCount = formatCount((item.stock ?? 0) + (quantity.value ?? 0));
  const stockText = t(`cashier.stock.${quantity.value ? 'newStock' : 'currentStock'}`, {
    formattedCount,
  });

  function submitQuantity() {
    setHasSubmitted(true);
    const addedCount = quantity.value;
    if (addedCount === null) return;
    save(
      () => sellerSession.restockItem(item.id, addedCount),
      () => {
        showToast(stockText);
        onClose();
      },
    );
  }

  return (
    <>
      <TextField
        label={t('cashier.stock.quantityAdded')}
        variant="title"
        value={quantity.text}
        onChangeText={(text) => {
          quantity.setText(text);
          clearSaveError();
        }}
        onSubmitEditing={submitQuantity}
        inputMode="numeric"
        autoFocus
        hint={stockText}
        error={(hasSubmitted && quantity.errorText) || saveError}
      />
      <Button label={t('cashier.stock.addToStock')} isLoading={isSaving} onPress={submitQuantity} />
    </>
  );
}

export function RestockSheet(props: RestockSheetProps) {
  return (
    <Sheet title={props.item.name} onClose={props.onClose}>
      <RestockForm {...props} />
    </Sheet>
  );
}
