import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { sharedStyles } from './sharedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'accessibilityHint'
> {
  title: string;
  onPress: () => void;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  color?: ColorName;
  hasChevron?: boolean;
  /** Defaults to the title, subtitle and value. Set it when `trailing` carries information. */
  accessibilityLabel?: string;
}

/** A pressable full-width row with a rule under it. It supplies its own screen gutter. */
export function ListRow({
  title,
  onPress,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  color,
  hasChevron = true,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
  ...accessibilityProps
}: ListRowProps) {
  return (
    <Touchable
      {...accessibilityProps}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[sharedStyles.listRow, styles.row]}
    >
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.text}>
        <Text color={color} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {value ? (
        <Text variant="small" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: spacing.sm },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
});
