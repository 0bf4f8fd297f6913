import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, Text } from '@/components/ui';
import { useExternalLinks } from '@/components/useExternalLinks';
import { spacing } from '@/constants/theme';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

/** Hidden while the keyboard is open, when a small phone has no room for it and the field. */
export function TermsNotice() {
  const { t } = useTranslation();
  const { openLegalPage } = useExternalLinks();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;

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
            onPress={() => openLegalPage(page)}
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
