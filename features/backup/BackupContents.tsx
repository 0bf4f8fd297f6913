import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSyncSummary } from '@/components/seller/useSyncSummary';
import { Icon, sharedStyles, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

const CONTENTS = [
  { key: 'store', icon: 'storefront-outline' },
  { key: 'items', icon: 'pricetags-outline' },
  { key: 'sales', icon: 'receipt-outline' },
  { key: 'debts', icon: 'people-outline' },
] as const;

/** What the backup holds, shown only while everything is backed up. */
export function BackupContents() {
  const { t } = useTranslation();
  const { status } = useSyncSummary();
  if (status !== 'backed_up') return null;
  return CONTENTS.map(({ key, icon }) => (
    <View key={key} style={[sharedStyles.listRow, styles.row]}>
      <Icon name={icon} />
      <Text style={styles.label}>{t(`seller.backup.contents.${key}`)}</Text>
      <Icon name="checkmark" size={20} color="successText" />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
  label: { flex: 1 },
});
