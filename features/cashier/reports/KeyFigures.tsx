import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Note } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { calculateStockValue } from '@/domain/stock';
import { useDailyTotals, useDebtTotals } from '@/hooks/seller/useCashierFigures';
import { useSellerState } from '@/hooks/seller/useSellerState';

import { DailyTotalsPanel } from './DailyTotalsPanel';
import { FigureCard } from './FigureCard';

export function KeyFigures({ currency }: { currency: string }) {
  const { t } = useTranslation();
  const itemsById = useSellerState((state) => state.items);
  const { debtorCount, outstandingBalanceMinor } = useDebtTotals();
  const dayTotals = useDailyTotals();

  const items = [...itemsById.values()];
  const hasRecentSales = dayTotals.some(({ saleCount }) => saleCount > 0);
  const isStockTracked = items.some(({ stock }) => stock !== null);

  return (
    <View style={styles.figures}>
      <DailyTotalsPanel currency={currency} />
      <FigureCard
        label={t('cashier.reports.outstandingBalance')}
        caption={
          debtorCount > 0
            ? t('cashier.reports.customerCount', { count: debtorCount })
            : t('cashier.reports.noDebts')
        }
        amountMinor={outstandingBalanceMinor}
        currency={currency}
        onPress={() => router.navigate('/debts')}
      />
      {items.length > 0 && (
        <FigureCard
          label={t('cashier.reports.stockValue')}
          caption={t(`cashier.reports.${isStockTracked ? 'atSellingPrice' : 'stockUntracked'}`)}
          amountMinor={calculateStockValue(items)}
          currency={currency}
          onPress={() => router.navigate('/items')}
        />
      )}
      {!hasRecentSales && <Note icon="bulb-outline" message={t('cashier.reports.firstSaleHint')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
