import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, sizes, spacing, tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** For a banner that the caller makes pressable as a whole. */
  hasChevron?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A full-width status line that takes space in the layout and covers nothing. */
export function Banner({ message, icon, tone = 'dark', action, hasChevron, style }: BannerProps) {
  const { text, background } = tones[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={18} color={text} />
      <Text variant="small" color={text} style={styles.message}>
        {message}
      </Text>
      {hasChevron && <Icon name="chevron-forward" size={18} color={text} />}
      {action && (
        <Touchable accessibilityLabel={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="smallMedium" color={text} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
