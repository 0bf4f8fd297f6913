import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/AmountField';
import { Button, Sheet } from '@/components/ui';
import { formatAmountInput, parseAmount } from '@/domain/money';

import { NO_PRICE_RANGE, type PriceRange } from './criteria';

/** A blank field and a zero both mean that the range has no such bound. */
function parseBound(text: string, currency: string) {
  const parsed = parseAmount(text, currency);
  if ('value' in parsed) return { amountMinor: parsed.value, errorCode: null };
  const isUnbounded = parsed.errorCode === 'empty' || parsed.errorCode === 'zero';
  return { amountMinor: null, errorCode: isUnbounded ? null : parsed.errorCode };
}

interface PriceRangeSheetProps {
  range: PriceRange;
  currency: string;
  onApply: (range: PriceRange) => void;
  onClose: () => void;
}

function PriceRangeForm({ range, currency, onApply, onClose }: PriceRangeSheetProps) {
  const { t } = useTranslation();
  const formatBound = (amountMinor: number | null) =>
    amountMinor === null ? '' : formatAmountInput(amountMinor, currency);
  const [minText, setMinText] = useState(formatBound(range.minPriceMinor));
  const [maxText, setMaxText] = useState(formatBound(range.maxPriceMinor));
  const [showsErrors, setShowsErrors] = useState(false);

  const min = parseBound(minText, currency);
  const max = parseBound(maxText, currency);
  const isReversed = (min.amountMinor ?? 0) > (max.amountMinor ?? Infinity);
  const minError = min.errorCode && t(`inputErrors.amount.${min.errorCode}`);
  const maxError = max.errorCode && t(`inputErrors.amount.${max.errorCode}`);
  const rangeError = isReversed ? t('search.price.reversed') : null;

  function applyRange(nextRange: PriceRange) {
    onApply(nextRange);
    onClose();
  }

  function submitRange() {
    if (minError || maxError || rangeError) setShowsErrors(true);
    else applyRange({ minPriceMinor: min.amountMinor, maxPriceMinor: max.amountMinor });
  }

  return (
    <>
      <AmountField
        label={t('search.price.minimum')}
        variant="price"
        currency={currency}
        value={minText}
        onChangeText={setMinText}
        error={(showsErrors && minError) || undefined}
      />
      <AmountField
        label={t('search.price.maximum')}
        variant="price"
        currency={currency}
        value={maxText}
        onChangeText={setMaxText}
        onSubmitEditing={submitRange}
        error={(showsErrors && (maxError ?? rangeError)) || undefined}
      />
      <Button label={t('search.price.apply')} onPress={submitRange} />
      {(range.minPriceMinor ?? range.maxPriceMinor) !== null && (
        <Button
          label={t('search.price.any')}
          variant="link"
          onPress={() => applyRange(NO_PRICE_RANGE)}
        />
      )}
    </>
  );
}

export function PriceRangeSheet(props: PriceRangeSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('search.price.title')} onClose={props.onClose}>
      <PriceRangeForm {...props} />
    </Sheet>
  );
}
