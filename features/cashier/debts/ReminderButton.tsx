import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useShareMessage } from '@/components/useShareMessage';
import type { Customer } from '@/domain/customer';
import { formatAmount } from '@/domain/money';
import type { Store } from '@/domain/store';

import { useCustomerBalance } from '../shared/useCustomerBalance';

export function ReminderButton({ store, customer }: { store: Store; customer: Customer }) {
  const { t } = useTranslation();
  const { shareOnWhatsApp } = useShareMessage();
  const message = t('cashier.debts.reminder', {
    name: customer.name,
    storeName: store.name,
    amount: formatAmount(useCustomerBalance(customer.id), store.currency),
  });

  return (
    <Button
      label={t('cashier.debts.remind')}
      icon="logo-whatsapp"
      variant="outline"
      onPress={() => shareOnWhatsApp(customer.phone, message)}
    />
  );
}
