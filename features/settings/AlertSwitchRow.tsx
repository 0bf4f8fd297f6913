import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useAlertSwitch } from '@/components/useAlertSwitch';
import { colors, radius, spacing } from '@/constants/theme';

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
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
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
  track: { width: 46, padding: 3, borderRadius: radius.full, backgroundColor: colors.inputBorder },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.full,
    backgroundColor: colors.inputBackground,
  },
});
