import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount, Icon, Panel, Text, type IconName } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/domain/money';
import type { Store } from '@/domain/store';
import { useDebtTotals } from '@/hooks/seller/useCashierFigures';
import { useSellerState } from '@/hooks/seller/useSellerState';

export function DeletedDataRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} color="textSecondary" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

export function DeletedDataSummary({ store }: { store: Store }) {
  const { t } = useTranslation();
  const itemCount = useSellerState((state) => state.items.size);
  const { debtorCount, outstandingBalanceMinor } = useDebtTotals();

  return (
    <>
      {debtorCount > 0 && (
        <Panel background="errorTint" style={styles.debts}>
          <Text variant="smallMedium" color="errorText">
            {t('settings.deletion.summary.owed', { count: debtorCount })}
          </Text>
          <Amount
            amountMinor={outstandingBalanceMinor}
            currency={store.currency}
            variant="figure"
            color="errorText"
          />
          <Text variant="small" color="errorText">
            {t('settings.deletion.summary.debts')}
          </Text>
        </Panel>
      )}
      <DeletedDataRow
        icon="storefront-outline"
        text={t('settings.deletion.summary.store', { name: store.name })}
      />
      {itemCount > 0 && (
        <DeletedDataRow
          icon="pricetags-outline"
          text={t('settings.deletion.summary.items', {
            count: itemCount,
            formattedCount: formatCount(itemCount),
          })}
        />
      )}
      <DeletedDataRow icon="receipt-outline" text={t('settings.deletion.summary.cashier')} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  debts: { gap: spacing.xs },
});
