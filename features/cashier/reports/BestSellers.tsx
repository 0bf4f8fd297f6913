import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionTitle, sharedStyles } from '@/components/ui';
import { formatCount } from '@/domain/money';
import { useBestSellers } from '@/hooks/seller/useCashierFigures';
import { useSellerState } from '@/hooks/seller/useSellerState';

import { AmountRow } from '../shared/AmountRow';
import { ItemPhoto } from '../shared/ItemPhoto';

const BEST_SELLER_COUNT = 5;

export function BestSellers({ currency }: { currency: string }) {
  const { t } = useTranslation();
  const bestSellers = useBestSellers().slice(0, BEST_SELLER_COUNT);
  const items = useSellerState((state) => state.items);

  if (bestSellers.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={t('cashier.reports.bestSellers')}
        caption={t('cashier.reports.lastSevenDays')}
      />
      {bestSellers.map(({ itemId, label, quantity, amountMinor }) => (
        <View key={itemId} style={sharedStyles.listRow}>
          <ItemPhoto item={items.get(itemId)} />
          <AmountRow
            label={items.get(itemId)?.name ?? label}
            caption={t('cashier.reports.soldCount', {
              count: quantity,
              formattedCount: formatCount(quantity),
            })}
            amountMinor={amountMinor}
            currency={currency}
            amountVariant="bodyBold"
            maxLabelLineCount={2}
            style={styles.body}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
