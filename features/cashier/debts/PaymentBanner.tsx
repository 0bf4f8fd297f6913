import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { formatAmount } from '@/domain/money';
import { useSellerState } from '@/hooks/seller/useSellerState';

import { openReceipt } from '../shared/openReceipt';

/** Confirms the payment just recorded and offers its receipt, until the payment is cancelled. */
export function PaymentBanner({ paymentId, currency }: { paymentId: string; currency: string }) {
  const { t } = useTranslation();
  const payment = useSellerState((state) => state.payments.get(paymentId));
  if (!payment || payment.cancelled_at !== null) return null;
  return (
    <Banner
      tone="success"
      icon="checkmark-circle-outline"
      message={t('cashier.debts.paymentRecorded', {
        amount: formatAmount(payment.amount_minor, currency),
        name: payment.customer.name,
      })}
      action={{ label: t('cashier.debts.seeReceipt'), onPress: () => openReceipt(payment) }}
    />
  );
}
