import { StyleSheet, View } from 'react-native';

import { Amount, Icon, Text, Touchable } from '@/components/ui';
import { colors, radius, spacing } from '@/constants/theme';
import { formatAmount } from '@/domain/money';

interface FigureCardProps {
  title: string;
  caption: string;
  amountMinor: number | bigint;
  currency: string;
  onPress: () => void;
}

export function FigureCard({ title, caption, amountMinor, currency, onPress }: FigureCardProps) {
  return (
    <Touchable
      accessibilityLabel={[title, formatAmount(amountMinor, currency), caption].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.labels}>
        <Text variant="smallMedium">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      <Amount amountMinor={amountMinor} currency={currency} variant="title" style={styles.amount} />
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.panelBackground,
  },
  labels: { flex: 1, marginRight: spacing.xs },
  amount: { maxWidth: '65%' },
});
