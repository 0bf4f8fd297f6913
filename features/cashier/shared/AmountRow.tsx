import { StyleSheet, View } from 'react-native';

import { Amount, Text } from '@/components/ui';
import { spacing, type ColorName, type TextVariant } from '@/constants/theme';

interface AmountRowProps {
  label: string;
  amountMinor: number;
  currency: string;
  caption?: string;
  maxLabelLineCount?: number;
  variant?: TextVariant;
  amountVariant?: TextVariant;
  color?: ColorName;
  isStruckThrough?: boolean;
}

/** A label with its amount at the far end, which a screen reader announces together. */
export function AmountRow({
  label,
  caption,
  maxLabelLineCount,
  variant = 'body',
  amountVariant = variant,
  color,
  ...amountProps
}: AmountRowProps) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.label}>
        <Text variant={variant} color={color} numberOfLines={maxLabelLineCount}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </View>
      <Amount {...amountProps} variant={amountVariant} color={color} style={styles.amount} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  amount: { maxWidth: '70%' },
});
