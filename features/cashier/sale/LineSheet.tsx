import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/AmountField';
import { Button, ErrorMessage, Sheet, TextField } from '@/components/ui';
import type { CartLine } from '@/domain/cart';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { formatAmount, formatAmountInput, parseAmount } from '@/domain/money';
import { useSellerItem } from '@/hooks/seller/useSellerItems';

import { useCashierLabels } from '../shared/useCashierLabels';
import { useErrorText } from '../shared/useErrorText';
import { useQuantityInput } from '../shared/useQuantityInput';
import type { SaleProps } from './cartStore';
import { useCartActions } from './useCartActions';

interface LineSheetProps extends SaleProps {
  /** A `unit_minor` of 0 stands for a free amount that has not been typed yet. */
  line: CartLine;
  onClose: () => void;
}

function LineForm({ store, cart, line, onClose }: LineSheetProps) {
  const { t } = useTranslation();
  const { currency } = store;
  const getErrorText = useErrorText(currency);
  const { setLine } = useCartActions({ store, cart });
  const item = useSellerItem(line.id);
  const isNew = line.unit_minor === 0;

  const [priceText, setPriceText] = useState(
    isNew ? '' : formatAmountInput(line.unit_minor, currency),
  );
  const [label, setLabel] = useState(line.label);
  const quantity = useQuantityInput(String(line.qty));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [limitError, setLimitError] = useState<string | null>(null);
  const price = parseAmount(priceText, currency);

  function applyLine(nextLine: CartLine) {
    const errorText = setLine(nextLine);
    setLimitError(errorText);
    if (!errorText) onClose();
  }

  function submitLine() {
    setHasSubmitted(true);
    if ('errorCode' in price || quantity.value === null) return;
    applyLine({ ...line, label: label.trim(), qty: quantity.value, unit_minor: price.value });
  }

  return (
    <>
      <AmountField
        label={t(isNew ? 'cashier.sale.amount' : 'cashier.sale.unitPrice')}
        currency={currency}
        value={priceText}
        onChangeText={setPriceText}
        autoFocus={isNew}
        onSubmitEditing={submitLine}
        hint={
          item && t('cashier.sale.priceHint', { amount: formatAmount(item.price_minor, currency) })
        }
        error={hasSubmitted && 'errorCode' in price ? getErrorText(price.errorCode) : null}
      />
      {line.item_id === null && (
        <TextField
          label={t('cashier.sale.label')}
          value={label}
          onChangeText={setLabel}
          onSubmitEditing={submitLine}
          maxLength={MAX_NAME_LENGTH}
        />
      )}
      {!isNew && (
        <TextField
          label={t('cashier.sale.quantity')}
          value={quantity.text}
          onChangeText={quantity.setText}
          inputMode="numeric"
          selectTextOnFocus
          error={hasSubmitted ? quantity.errorText : null}
        />
      )}
      {limitError && <ErrorMessage message={limitError} />}
      <Button label={t(isNew ? 'cashier.sale.addToSale' : 'common.save')} onPress={submitLine} />
      {!isNew && (
        <Button
          label={t('cashier.sale.removeLine')}
          variant="link"
          onPress={() => applyLine({ ...line, qty: 0 })}
        />
      )}
    </>
  );
}

/** Sets a line's price and quantity for this sale, and the label of a free amount. */
export function LineSheet(props: LineSheetProps) {
  const { t } = useTranslation();
  const { getLineName } = useCashierLabels();
  const { line, onClose } = props;
  const title = line.unit_minor === 0 ? t('cashier.otherAmount') : getLineName(line);
  return (
    <Sheet title={title} onClose={onClose}>
      <LineForm {...props} />
    </Sheet>
  );
}
