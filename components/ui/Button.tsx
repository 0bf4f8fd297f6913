import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, sizes, spacing, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'textPrimary', border: 'textPrimary', text: 'textOnFill' },
  accent: { background: 'accentFill', border: 'accentFill', text: 'textOnFill' },
  danger: { background: 'errorText', border: 'errorText', text: 'textOnFill' },
  outline: { background: 'transparent', border: 'textPrimary', text: 'textPrimary' },
  link: { background: 'transparent', border: 'transparent', text: 'textPrimary' },
} as const satisfies Record<string, Record<'background' | 'border' | 'text', ColorName>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shown at the far end of the button, such as a total. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  trailing,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const { background, border, text } = VARIANTS[variant];
  const isLink = variant === 'link';

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        isLink && styles.link,
        trailing !== undefined && styles.spread,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[text]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={text} />}
      <Text
        variant={isLink ? 'smallMedium' : 'bodyMedium'}
        color={text}
        align="center"
        style={[styles.label, isLink && styles.underlined]}
      >
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  spread: { justifyContent: 'space-between' },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
