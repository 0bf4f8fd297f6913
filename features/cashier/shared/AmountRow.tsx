import type { StyleProp, ViewStyle } from 'react-native';

import { Amount, Text } from '@/components/ui';
import type { ColorName, TextVariant } from '@/constants/theme';

import { SplitLine } from './SplitLine';

interface AmountRowProps {
  label: string;
  amountMinor: number | bigint;
  currency: string;
  caption?: string;
  maxLabelLineCount?: number;
  variant?: TextVariant;
  amountVariant?: TextVariant;
  color?: ColorName;
  isStruckThrough?: boolean;
  /** False inside a control, whose own label is announced instead. */
  accessible?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A label with its amount at the far end, which a screen reader announces together. */
export function AmountRow({
  label,
  caption,
  maxLabelLineCount,
  variant = 'body',
  amountVariant = variant,
  color,
  accessible = true,
  style,
  ...amountProps
}: AmountRowProps) {
  return (
    <SplitLine
      accessible={accessible}
      style={style}
      trailing={<Amount {...amountProps} variant={amountVariant} color={color} />}
    >
      <Text variant={variant} color={color} numberOfLines={maxLabelLineCount}>
        {label}
      </Text>
      {caption ? (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      ) : null}
    </SplitLine>
  );
}
