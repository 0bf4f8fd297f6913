import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Amount, Avatar, ListRow } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Debt } from '@/domain/ledger';
import { formatAmount } from '@/domain/money';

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
    openingBalanceCount > 0 && t('cashier.debts.oldCount', { count: openingBalanceCount }),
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
  const amountMinor = Math.abs(balanceMinor);
  const subtitle = isOverpaid ? t('cashier.customer.overpaid') : describeDebt(t, debt);

  return (
    <ListRow
      title={customer.name}
      subtitle={subtitle}
      accessibilityLabel={[customer.name, formatAmount(amountMinor, currency), subtitle].join(', ')}
      leading={<Avatar name={customer.name} />}
      trailing={
        <Amount
          amountMinor={amountMinor}
          currency={currency}
          variant="bodyBold"
          color={isOverpaid ? 'successText' : 'textPrimary'}
          style={styles.amount}
        />
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ amount: { maxWidth: '45%', marginVertical: spacing.md } });
