import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useAlertSwitch } from '@/components/useAlertSwitch';
import { colors, spacing } from '@/constants/theme';

/** The whole row is the control, because the switch alone is smaller than a touch target. */
export function AlertSwitchRow() {
  const { t } = useTranslation();
  const { isOn, isBlocked, setIsOn } = useAlertSwitch();
  const hint = t(isBlocked ? 'settings.alerts.blocked' : 'settings.alerts.hint');

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={t('settings.alerts.title')}
      accessibilityHint={hint}
      onPress={() => setIsOn(!isOn)}
      style={styles.row}
    >
      <Icon name="notifications-outline" />
      <View style={styles.text}>
        <Text>{t('settings.alerts.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          trackColor={{ false: colors.inputBorder, true: colors.accentFill }}
          thumbColor={colors.inputBackground}
          ios_backgroundColor={colors.inputBorder}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
