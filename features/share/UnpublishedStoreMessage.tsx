import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, ScrollingStateMessage } from '@/components/ui';
import { useExternalLinks } from '@/components/useExternalLinks';
import { useSellerState } from '@/hooks/seller/useSellerState';
import { useServices } from '@/hooks/useServices';

/** Says why the store has no working link. */
export function UnpublishedStoreMessage() {
  const { t } = useTranslation();
  const { config, sellerSession } = useServices();
  const { contactSupport } = useExternalLinks();
  const accessIssue = useSellerState((state) => state.accessIssue);
  const isSyncing = useSellerState((state) => state.isSyncing);
  const isStoreRejected = useSellerState((state) =>
    state.pendingChanges.some(
      ({ type, rejectionCode }) => type === 'create_store' && rejectionCode,
    ),
  );

  if (accessIssue === 'suspended') {
    return (
      <ScrollingStateMessage
        icon="lock-closed-outline"
        title={t('share.suspended.title')}
        message={t('share.suspended.message', { email: config.supportEmail })}
      >
        <Button label={t('seller.backup.contactSupport')} onPress={contactSupport} />
      </ScrollingStateMessage>
    );
  }
  if (isStoreRejected || accessIssue === 'sign_in_required') {
    return (
      <ScrollingStateMessage
        icon="alert-circle-outline"
        title={t('share.rejected.title')}
        message={t('share.rejected.message')}
      >
        <Button label={t('share.rejected.openBackup')} onPress={() => router.push('/backup')} />
      </ScrollingStateMessage>
    );
  }
  return (
    <ScrollingStateMessage
      icon="cloud-offline-outline"
      title={t('share.unsynced.title')}
      message={t('share.unsynced.message')}
    >
      <Button
        label={t('share.unsynced.retry')}
        isLoading={isSyncing}
        onPress={() => void sellerSession.syncNow()}
      />
    </ScrollingStateMessage>
  );
}
