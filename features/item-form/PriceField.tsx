import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/AmountField';
import { formatAmountInput, parseAmount } from '@/domain/money';

import type { ItemFormControl } from './itemResolver';

/** The most that fits in the large face at 320 dp with 130% text. */
const MAX_LARGE_CHARACTER_COUNT = 7;

export function PriceField({ control, currency }: { control: ItemFormControl; currency: string }) {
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
      variant={value.length > MAX_LARGE_CHARACTER_COUNT ? 'title' : 'figureLarge'}
      currency={currency}
      value={value}
      onChangeText={onChange}
      onBlur={groupDigits}
      error={error?.message}
    />
  );
}
