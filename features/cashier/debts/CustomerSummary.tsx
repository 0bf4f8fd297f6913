import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount, Avatar, Note, Panel, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Customer } from '@/domain/customer';
import { formatPhoneNumber } from '@/domain/phone';

interface CustomerSummaryProps {
  customer: Customer;
  balanceMinor: number;
  currency: string;
}

export function CustomerSummary({ customer, balanceMinor, currency }: CustomerSummaryProps) {
  const { t } = useTranslation();
  const isOwing = balanceMinor > 0;
  const isOverpaid = balanceMinor < 0;
  const noDebtKey = isOverpaid ? 'overpaid' : 'owesNothing';

  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <Avatar name={customer.name} size={56} />
        <View style={styles.names}>
          <Text variant="subtitle" role="heading">
            {customer.name}
          </Text>
          <Text variant="small" color="textSecondary">
            {customer.phone ? formatPhoneNumber(customer.phone) : t('cashier.customer.noPhone')}
          </Text>
        </View>
      </View>
      <Panel background={isOwing ? 'textPrimary' : 'successTint'}>
        <View accessible>
          <Text variant="small" color={isOwing ? 'textOnDark' : 'successText'}>
            {t(`cashier.customer.${isOwing ? 'owesYou' : noDebtKey}`)}
          </Text>
          <Amount
            amountMinor={Math.abs(balanceMinor)}
            currency={currency}
            variant="figureLarge"
            color={isOwing ? 'textOnFill' : 'successText'}
          />
        </View>
      </Panel>
      {isOverpaid && <Note message={t('cashier.customer.overpaidNote')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
