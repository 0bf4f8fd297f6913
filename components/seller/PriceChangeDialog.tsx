import { useTranslation } from 'react-i18next';

import { formatAmount } from '@/domain/money';

import { ConfirmDialog } from '../ui';

interface PriceChangeDialogProps {
  oldPriceMinor: number;
  newPriceMinor: number;
  currency: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms a change for which `isLargePriceChange` is true. */
export function PriceChangeDialog({
  oldPriceMinor,
  newPriceMinor,
  currency,
  ...handlers
}: PriceChangeDialogProps) {
  const { t } = useTranslation();
  const direction = newPriceMinor < oldPriceMinor ? 'drop' : 'rise';
  return (
    <ConfirmDialog
      {...handlers}
      title={t('items.priceChange.title')}
      message={t(`items.priceChange.${direction}`, {
        oldPrice: formatAmount(oldPriceMinor, currency),
        newPrice: formatAmount(newPriceMinor, currency),
      })}
      confirmLabel={t('items.priceChange.confirm')}
      cancelLabel={t('items.priceChange.correct')}
      isDestructive={false}
    />
  );
}
