import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text, useToast } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function TermsNotice() {
  const { t } = useTranslation();
  const { config } = useServices();
  const language = useLanguage();
  const showToast = useToast();

  function openPage(page: string) {
    const url = `${config.publicBaseUrl}/${page}?lang=${language}`;
    Linking.openURL(url).catch(() => showToast(url));
  }

  return (
    <View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('seller.storeForm.acceptance')}
      </Text>
      <View style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <Button
            key={page}
            label={t(`seller.storeForm.${page}`)}
            variant="link"
            onPress={() => openPage(page)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
});
