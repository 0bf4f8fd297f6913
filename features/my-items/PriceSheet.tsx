import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/AmountField';
import { PriceChangeDialog } from '@/components/seller/PriceChangeDialog';
import { Button, Sheet } from '@/components/ui';
import type { Item } from '@/domain/item';
import { isLargePriceChange } from '@/domain/itemForm';
import { formatAmount, formatAmountInput, parseAmount } from '@/domain/money';

import { useItemUpdate } from './useItemUpdate';

interface PriceSheetProps {
  item: Item;
  onClose: () => void;
}

function PriceEditor({ item, onClose }: PriceSheetProps) {
  const { t } = useTranslation();
  const { price_minor: oldPriceMinor, currency } = item;
  const { updateItem, error, setError } = useItemUpdate(item.id, onClose);
  const [text, setText] = useState(formatAmountInput(oldPriceMinor, currency));
  const [unconfirmedPriceMinor, setUnconfirmedPriceMinor] = useState<number | null>(null);

  function submitPrice() {
    const result = parseAmount(text, currency);
    if ('errorCode' in result) setError(t(`inputErrors.amount.${result.errorCode}`));
    else if (result.value === oldPriceMinor) onClose();
    else if (isLargePriceChange(oldPriceMinor, result.value))
      setUnconfirmedPriceMinor(result.value);
    else void updateItem({ price_minor: result.value });
  }

  return (
    <>
      <AmountField
        autoFocus
        label={t('items.actions.newPrice')}
        currency={currency}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setError(null);
        }}
        onSubmitEditing={submitPrice}
        hint={t('items.actions.currentPrice', { price: formatAmount(oldPriceMinor, currency) })}
        error={error}
      />
      <Button label={t('common.save')} onPress={submitPrice} />
      {unconfirmedPriceMinor !== null && (
        <PriceChangeDialog
          oldPriceMinor={oldPriceMinor}
          newPriceMinor={unconfirmedPriceMinor}
          currency={currency}
          onConfirm={() => {
            setUnconfirmedPriceMinor(null);
            void updateItem({ price_minor: unconfirmedPriceMinor });
          }}
          onCancel={() => setUnconfirmedPriceMinor(null)}
        />
      )}
    </>
  );
}

// The text's state lives inside the sheet: state above a portal reaches the input a render late.
export function PriceSheet(props: PriceSheetProps) {
  return (
    <Sheet title={props.item.name} onClose={props.onClose}>
      <PriceEditor {...props} />
    </Sheet>
  );
}
