import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Awning, Header, Screen, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { PreferencesSection } from './PreferencesSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <PreferencesSection />
        <AboutSection />
        <AccountSection />
        <View style={styles.version}>
          <View style={styles.mark}>
            <Awning stripeCount={5} height={16} />
          </View>
          <Text variant="caption" color="textSecondary">
            {t('settings.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  mark: { width: 60 },
});
