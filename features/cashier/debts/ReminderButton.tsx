import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { Customer } from '@/domain/customer';
import { formatAmount } from '@/domain/money';
import type { Store } from '@/domain/store';

import { useCustomerBalance } from '../shared/useCustomerBalance';
import { useSendMessage } from '../shared/useSendMessage';

export function ReminderButton({ store, customer }: { store: Store; customer: Customer }) {
  const { t } = useTranslation();
  const sendMessage = useSendMessage();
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
      onPress={() => sendMessage(customer.phone, message)}
    />
  );
}
