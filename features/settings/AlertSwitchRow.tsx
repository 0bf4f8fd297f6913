import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui';
import { useAlertSwitch } from '@/components/useAlertSwitch';
import { colors, radius } from '@/constants/theme';

export function AlertSwitchRow() {
  const { t } = useTranslation();
  const { isOn, isBlocked, setIsOn } = useAlertSwitch();
  const hint = t(isBlocked ? 'settings.alerts.blocked' : 'settings.alerts.hint');

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={t('settings.alerts.title')}
      accessibilityHint={hint}
      icon="notifications-outline"
      title={t('settings.alerts.title')}
      subtitle={hint}
      hasChevron={false}
      onPress={() => setIsOn(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radius.full, backgroundColor: colors.inputBorder },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.full,
    backgroundColor: colors.inputBackground,
  },
});
