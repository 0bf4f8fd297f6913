import { StyleSheet } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { colors, radius, spacing } from '@/constants/theme';
import { formatAmount } from '@/domain/money';

import { AmountRow } from '../shared/AmountRow';

interface FigureCardProps {
  label: string;
  caption: string;
  amountMinor: number | bigint;
  currency: string;
  onPress: () => void;
}

export function FigureCard({ onPress, ...figure }: FigureCardProps) {
  const { label, caption, amountMinor, currency } = figure;
  return (
    <Touchable
      accessibilityLabel={[label, formatAmount(amountMinor, currency), caption].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <AmountRow
        {...figure}
        variant="smallMedium"
        amountVariant="title"
        accessible={false}
        style={styles.figure}
      />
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
  figure: { flex: 1, justifyContent: 'flex-start' },
});
