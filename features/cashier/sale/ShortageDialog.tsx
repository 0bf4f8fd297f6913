import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui';
import { formatCount } from '@/domain/money';

import type { ShortagePrompt } from './useCheckout';

const MAX_LISTED_SHORTAGE_COUNT = 4;

export function ShortageDialog({ shortages, onConfirm, onCancel }: ShortagePrompt) {
  const { t } = useTranslation();
  const shortageLines = shortages
    .slice(0, MAX_LISTED_SHORTAGE_COUNT)
    .map(({ name, quantity, stock }) =>
      t('cashier.sale.shortageLine', {
        name,
        quantity: formatCount(quantity),
        stock: formatCount(stock),
      }),
    );
  const unlistedCount = shortages.length - shortageLines.length;
  const unlistedLines =
    unlistedCount > 0 ? [t('cashier.sale.moreShortages', { count: unlistedCount })] : [];

  return (
    <ConfirmDialog
      title={t('cashier.sale.shortageTitle')}
      message={[...shortageLines, ...unlistedLines, '', t('cashier.sale.shortageMessage')].join(
        '\n',
      )}
      confirmLabel={t('cashier.sale.sellAnyway')}
      isDestructive={false}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
