import { StyleSheet } from 'react-native';

import { typography } from '@/constants/theme';
import { formatAmount } from '@/domain/money';

import { Text, type TextProps } from './Text';

const FULL_SIZE_CHARACTER_COUNT = 12;
const MIN_INITIAL_FONT_SIZE = 13;

interface AmountProps extends Omit<TextProps, 'children'> {
  amountMinor: number | bigint;
  currency: string;
  isStruckThrough?: boolean;
}

/** An amount on one line. It shrinks instead of wrapping or truncating. */
export function Amount({
  amountMinor,
  currency,
  isStruckThrough = false,
  variant = 'price',
  style,
  ...props
}: AmountProps) {
  const text = formatAmount(amountMinor, currency);
  // adjustsFontSizeToFit acts only after the amount has taken its neighbours' width, so a long
  // amount starts smaller.
  const scale = Math.min(1, FULL_SIZE_CHARACTER_COUNT / text.length);
  const fontSize = Math.max(MIN_INITIAL_FONT_SIZE, typography[variant].fontSize * scale);

  return (
    <Text
      {...props}
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.amount, { fontSize }, isStruckThrough && styles.struckThrough, style]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'], maxWidth: '100%' },
  struckThrough: { textDecorationLine: 'line-through' },
});
