import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount, Avatar, Icon, sharedStyles, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { DAY_MS } from '@/domain/duration';
import { getPriceBeforeRecentDrop, type Listing } from '@/domain/listing';
import { formatAmount } from '@/domain/money';
import { useLabels } from '@/hooks/useLabels';
import { useMountTime } from '@/hooks/useMountTime';

const DAYS_PER_MONTH = 30;

function describePriceAge(t: TFunction, ageMs: number): string {
  const dayCount = Math.floor(ageMs / DAY_MS);
  if (dayCount < 1) return t('catalogue.item.priceUpdatedToday');
  if (dayCount < DAYS_PER_MONTH) return t('catalogue.item.priceUpdatedDays', { count: dayCount });
  return t('catalogue.item.priceUpdatedMonths', { count: Math.floor(dayCount / DAYS_PER_MONTH) });
}

function StoreCard({ listing: { store, city_name } }: { listing: Listing }) {
  const description = useLabels().describeStore(store, city_name);
  return (
    <Touchable
      accessibilityLabel={`${store.name}, ${description}`}
      onPress={() => router.push(`/s/${store.slug}`)}
      style={[sharedStyles.outlinedCard, styles.storeCard]}
    >
      <Avatar name={store.name} logoUri={store.logo_url} />
      <View style={styles.fill}>
        <Text variant="bodyBold" numberOfLines={2}>
          {store.name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {description}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

interface ItemSummaryProps {
  listing: Listing;
  reportAction: ReactNode;
}

export function ItemSummary({ listing, reportAction }: ItemSummaryProps) {
  const { t } = useTranslation();
  const nowMs = useMountTime();
  const { currency } = listing;
  const previousPriceMinor = getPriceBeforeRecentDrop(listing, nowMs);
  const priceAge = describePriceAge(t, nowMs - listing.price_updated_at);

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <View style={styles.prices}>
          <Amount
            amountMinor={listing.price_minor}
            currency={currency}
            variant="figure"
            color="accentText"
          />
          {previousPriceMinor !== null && (
            <Amount
              amountMinor={previousPriceMinor}
              currency={currency}
              variant="body"
              color="textSecondary"
              isStruckThrough
              accessibilityLabel={t('catalogue.item.previousPrice', {
                price: formatAmount(previousPriceMinor, currency),
              })}
            />
          )}
        </View>
        <Text variant="subtitle" role="heading">
          {listing.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${t(`categories.${listing.category}`)} · ${priceAge}`}
        </Text>
      </View>
      <StoreCard listing={listing} />
      {listing.description ? <Text selectable>{listing.description}</Text> : null}
      <View style={styles.safety}>
        <Icon name="shield-checkmark-outline" size={18} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.fill}>
          {t('catalogue.item.safetyTip')}
        </Text>
        {reportAction}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  heading: { gap: spacing.xs },
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  storeCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  fill: { flex: 1 },
  safety: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
