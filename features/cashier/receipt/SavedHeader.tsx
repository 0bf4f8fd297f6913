import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, IconButton, Text } from '@/components/ui';
import { colors, radius, spacing } from '@/constants/theme';

/** Confirms the sale that was just recorded. */
export function SavedHeader() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <View style={styles.circle}>
        <Icon name="checkmark" size={30} color="successText" />
      </View>
      <Text variant="heading" role="heading" align="center">
        {t('cashier.receipt.saved')}
      </Text>
      <IconButton
        icon="close"
        accessibilityLabel={t('common.close')}
        onPress={() => router.dismissTo('/cashier')}
        style={styles.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.successTint,
  },
  close: { position: 'absolute', top: 6, left: spacing.md },
});
