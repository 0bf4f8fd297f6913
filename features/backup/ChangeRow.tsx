import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSyncRefresh } from '@/components/seller/useSyncRefresh';
import { Amount, Button, ErrorMessage, sharedStyles, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatTimestamp } from '@/domain/dayFormat';
import type { Store } from '@/domain/store';
import { useLanguage } from '@/hooks/usePreferences';
import type { PendingChange } from '@/services/seller/sellerState';

/** "New item · Robe fleurie". */
export function describeChange(t: TFunction, change: PendingChange): string {
  return [t(`seller.backup.changes.${change.type}`), change.subject].filter(Boolean).join(' · ');
}

interface ChangeRowProps {
  change: PendingChange;
  store: Store;
  onDiscard: (change: PendingChange) => void;
}

export function ChangeRow({ change, store, onDiscard }: ChangeRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { refreshing, onRefresh } = useSyncRefresh();
  const description = describeChange(t, change);

  return (
    <View style={[sharedStyles.listRow, styles.row]}>
      <View style={styles.line}>
        <View style={styles.description}>
          <Text numberOfLines={2}>{description}</Text>
          <Text variant="caption" color="textSecondary">
            {formatTimestamp(change.createdAt, store.time_zone, language)}
          </Text>
        </View>
        {change.amountMinor !== null && (
          <Amount amountMinor={change.amountMinor} currency={store.currency} />
        )}
      </View>
      {change.rejectionCode && (
        <>
          <ErrorMessage message={t(`seller.backup.reasons.${change.rejectionCode}`)} />
          <View style={styles.line}>
            <Button
              label={t('seller.backup.discard')}
              accessibilityLabel={t('seller.backup.discardLabel', { change: description })}
              variant="outline"
              onPress={() => onDiscard(change)}
              style={styles.button}
            />
            <Button
              label={t('common.retry')}
              accessibilityLabel={t('seller.backup.retryLabel', { change: description })}
              isLoading={refreshing}
              onPress={onRefresh}
              style={styles.button}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // A long amount moves under the description instead of narrowing it further.
  description: { flexGrow: 1, flexBasis: '60%' },
  button: { flexGrow: 1, minWidth: '48%' },
});
