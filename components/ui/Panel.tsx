import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, spacing, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PanelProps extends PropsWithChildren {
  background?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Panel({ background = 'panelBackground', style, children }: PanelProps) {
  return (
    <View style={[styles.panel, { backgroundColor: colors[background] }, style]}>{children}</View>
  );
}

interface NoteProps {
  message: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Note({ message, icon = 'information-circle-outline', style }: NoteProps) {
  return (
    <Panel style={[styles.note, style]}>
      <Icon name={icon} size={20} color="textSecondary" />
      <Text variant="small" color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, borderRadius: radius.panel },
  note: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  message: { flex: 1 },
});
