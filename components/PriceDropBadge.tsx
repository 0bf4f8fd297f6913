import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';
import { formatAmount } from '@/domain/money';

import { Amount, Icon, Text } from './ui';

interface PriceDrop {
  oldMinor: number;
  newMinor: number;
  currency: string;
}

/** The badge's content for a screen reader. */
export function describePriceDrop(t: TFunction, { oldMinor, newMinor, currency }: PriceDrop) {
  return t('favourites.priceDrop', {
    oldPrice: formatAmount(oldMinor, currency),
    newPrice: formatAmount(newMinor, currency),
  });
}

/** "15 000 F → 12 500 F". The new price moves to a second line when both do not fit. */
export function PriceDropBadge({ oldMinor, newMinor, currency }: PriceDrop) {
  return (
    <View style={styles.badge}>
      <View style={styles.price}>
        <Icon name="arrow-down" size={14} color="successText" />
        <Amount
          amountMinor={oldMinor}
          currency={currency}
          variant="caption"
          color="successText"
          isStruckThrough
          style={styles.amount}
        />
      </View>
      <View style={styles.price}>
        <Text variant="captionMedium" color="successText">
          →
        </Text>
        <Amount
          amountMinor={newMinor}
          currency={currency}
          variant="smallBold"
          color="successText"
          style={styles.amount}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.field,
    backgroundColor: colors.successTint,
  },
  price: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  amount: { flexShrink: 1 },
});
