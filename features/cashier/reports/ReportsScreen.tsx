import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncBadge, SyncBanner } from '@/components/seller/SyncStatus';
import { useSyncRefresh } from '@/components/seller/useSyncRefresh';
import { Button, Header, RecordList, Screen, SectionTitle } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import type { Item } from '@/domain/item';
import { formatCount } from '@/domain/money';
import { compareOldestFirst } from '@/domain/sale';
import { isLowStock } from '@/domain/stock';
import type { Store } from '@/domain/store';
import { useSellerState } from '@/hooks/seller/useSellerState';

import { NewSaleButton } from '../shared/NewSaleButton';
import { BestSellers } from './BestSellers';
import { KeyFigures } from './KeyFigures';
import { LowStockRow } from './LowStockRow';
import { RestockSheet } from './RestockSheet';

const COLLAPSED_LOW_STOCK_COUNT = 5;

/** Lowest stock first, then newest first. */
function listLowStockItems(items: ReadonlyMap<string, Item>): Item[] {
  return [...items.values()]
    .filter(isLowStock)
    .sort(
      (first, second) =>
        (first.stock ?? 0) - (second.stock ?? 0) || compareOldestFirst(second, first),
    );
}

function ReportActions() {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <Button
        label={t('cashier.history.title')}
        icon="receipt-outline"
        variant="outline"
        onPress={() => router.navigate('/sales')}
      />
      <NewSaleButton style={styles.primaryAction} />
    </View>
  );
}

export function ReportsScreen({ store }: { store: Store }) {
  const { t } = useTranslation();
  const refreshProps = useSyncRefresh();
  const items = useSellerState((state) => state.items);
  const [isExpanded, setIsExpanded] = useState(false);
  const [restockedItem, setRestockedItem] = useState<Item | null>(null);
  const lowStockItems = listLowStockItems(items);
  const listedItems = isExpanded
    ? lowStockItems
    : lowStockItems.slice(0, COLLAPSED_LOW_STOCK_COUNT);

  return (
    <Screen
      header={<Header title={t('cashier.title')} hasBackButton={false} actions={<SyncBadge />} />}
      footer={<ReportActions />}
    >
      <SyncBanner />
      <RecordList
        data={listedItems}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <LowStockRow item={item} onRestock={setRestockedItem} />}
        {...refreshProps}
        ListHeaderComponent={
          <>
            <KeyFigures currency={store.currency} />
            {lowStockItems.length > 0 && <SectionTitle title={t('cashier.stock.title')} />}
          </>
        }
        ListFooterComponent={
          <>
            {listedItems.length < lowStockItems.length && (
              <Button
                label={t('cashier.stock.seeAll', {
                  formattedCount: formatCount(lowStockItems.length),
                })}
                variant="link"
                onPress={() => setIsExpanded(true)}
              />
            )}
            <BestSellers currency={store.currency} />
          </>
        }
      />
      {restockedItem && (
        <RestockSheet item={restockedItem} onClose={() => setRestockedItem(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The bottom padding clears the tab bar's raised Sell button.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  primaryAction: { flexGrow: 1, flexBasis: '50%' },
});
