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
  /** Secondary text at the end of the title's line, or under it when both do not fit. */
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
        <View style={styles.titleLine}>
          <Text color={color} numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {value ? (
            <Text variant="small" color="textSecondary">
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: spacing.sm },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
