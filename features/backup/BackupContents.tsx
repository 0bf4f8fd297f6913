import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';

const CONTENTS = [
  { key: 'store', icon: 'storefront-outline' },
  { key: 'items', icon: 'pricetags-outline' },
  { key: 'sales', icon: 'receipt-outline' },
  { key: 'debts', icon: 'people-outline' },
] as const;

/** What the backup holds, shown while no change is pending. */
export function BackupContents() {
  const { t } = useTranslation();
  return CONTENTS.map(({ key, icon }) => (
    <View key={key} style={styles.row}>
      <Icon name={icon} />
      <Text style={styles.label}>{t(`seller.backup.contents.${key}`)}</Text>
      <Icon name="checkmark" size={20} color="successText" />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  label: { flex: 1 },
});
