import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui';
import type { Debt } from '@/domain/ledger';

import { RecordRow } from '../shared/RecordRow';

interface DebtRowProps {
  debt: Debt & { ageDays: number };
  currency: string;
  onPress: () => void;
}

/** "1 sale · today", "3 sales · oldest 24 days" or "1 old debt, 1 sale · oldest 40 days". */
function describeDebt(t: TFunction, { unpaidSales, ageDays }: DebtRowProps['debt']): string {
  const saleCount = unpaidSales.filter(({ kind }) => kind === 'sale').length;
  const openingBalanceCount = unpaidSales.length - saleCount;
  const counts = [
    openingBalanceCount > 0 &&
      t('cashier.debts.openingBalanceCount', { count: openingBalanceCount }),
    saleCount > 0 && t('cashier.saleCount', { count: saleCount }),
  ]
    .filter(Boolean)
    .join(', ');
  if (ageDays <= 0) return `${counts} · ${t('cashier.debts.sinceToday')}`;
  const age = t('cashier.debts.age', { count: ageDays });
  return `${counts} · ${unpaidSales.length > 1 ? t('cashier.debts.oldest', { age }) : age}`;
}

export function DebtRow({ debt, currency, onPress }: DebtRowProps) {
  const { t } = useTranslation();
  const { customer, balanceMinor } = debt;
  const isOverpaid = balanceMinor < 0;

  return (
    <RecordRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={isOverpaid ? t('cashier.customer.overpaid') : describeDebt(t, debt)}
      amountMinor={Math.abs(balanceMinor)}
      currency={currency}
      amountColor={isOverpaid ? 'successText' : 'textPrimary'}
      onPress={onPress}
    />
  );
}
