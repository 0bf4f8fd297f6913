import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSyncRefresh } from '@/components/seller/useSyncRefresh';
import { useSyncSummary, type SyncStatus } from '@/components/seller/useSyncSummary';
import { Button, Icon, Panel, Text } from '@/components/ui';
import { useExternalLinks } from '@/components/useExternalLinks';
import { spacing, tones } from '@/constants/theme';
import { formatTimestamp } from '@/domain/dayFormat';
import { useSellerState } from '@/hooks/seller/useSellerState';
import { useLanguage } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';

function BackupActions({ status }: { status: SyncStatus }) {
  const { t } = useTranslation();
  const { contactSupport } = useExternalLinks();
  const { refreshing, onRefresh } = useSyncRefresh();

  if (status === 'rejected') return null;
  if (status === 'sign_in_required') {
    return (
      <Button label={t('seller.signIn.againHeader')} onPress={() => router.push('/open-store')} />
    );
  }
  if (status === 'unreadable') {
    return <Button label={t('seller.myStore.settings')} onPress={() => router.push('/settings')} />;
  }
  const hasNothingToSend = status === 'backed_up' || status === 'suspended';
  return (
    <>
      {status === 'suspended' && (
        <Button label={t('seller.backup.contactSupport')} onPress={contactSupport} />
      )}
      <Button
        label={t(hasNothingToSend ? 'seller.backup.checkNow' : 'seller.backup.sendNow')}
        icon="refresh"
        variant={hasNothingToSend ? 'outline' : 'primary'}
        isLoading={refreshing}
        onPress={onRefresh}
      />
    </>
  );
}

export function BackupSummary({ timeZone }: { timeZone: string }) {
  const { t } = useTranslation();
  const { config } = useServices();
  const language = useLanguage();
  const { status, tone, icon } = useSyncSummary();
  // A sync before the store reached the server backed up nothing.
  const lastSyncedAt = useSellerState((state) => (state.isStoreSynced ? state.lastSyncedAt : null));
  const { text: color, background } = tones[tone];

  return (
    <Panel background={background} style={styles.panel}>
      <Icon name={icon} size={32} color={color} />
      <Text variant="heading" color={color} role="heading" aria-live="polite">
        {t(`seller.backup.headings.${status}`)}
      </Text>
      <Text style={styles.explanation}>
        {t(`seller.backup.explanations.${status}`, { email: config.supportEmail })}
      </Text>
      <BackupActions status={status} />
      {lastSyncedAt !== null && (
        <Text variant="caption" color="textSecondary">
          {t('seller.backup.lastBackup', {
            time: formatTimestamp(lastSyncedAt, timeZone, language),
          })}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, margin: spacing.lg, marginBottom: spacing.xs },
  explanation: { marginBottom: spacing.xs },
});
