import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui';
import { formatCount } from '@/domain/money';

import type { ShortagePrompt } from './useCheckout';

export function ShortageDialog({ shortages, onConfirm, onCancel }: ShortagePrompt) {
  const { t } = useTranslation();
  const shortageLines = shortages.map(({ name, quantity, stock }) =>
    t('cashier.sale.shortageLine', {
      name,
      quantity: formatCount(quantity),
      stock: formatCount(stock),
    }),
  );
  return (
    <ConfirmDialog
      title={t('cashier.sale.shortageTitle')}
      message={[...shortageLines, '', t('cashier.sale.shortageMessage')].join('\n')}
      confirmLabel={t('cashier.sale.sellAnyway')}
      isDestructive={false}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
