import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, ErrorMessage, useToast } from '@/components/ui';
import { useSellerState } from '@/hooks/seller/useSellerState';
import { useServices } from '@/hooks/useServices';

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const showToast = useToast();
  const unsentCount = useSellerState((state) => state.pendingChanges.length);
  const [status, setStatus] = useState<'idle' | 'signing_out' | 'rejected' | 'failed'>('idle');
  // The session also rejects a sign-out for stored changes that it cannot read, which have no count.
  const hasUnsentChanges = unsentCount > 0 || status === 'rejected';

  async function signOut() {
    setStatus('signing_out');
    const result = await sellerSession.signOut({ discardUnsentChanges: hasUnsentChanges });
    if ('errorCode' in result) {
      setStatus(result.errorCode === 'unsent_changes' ? 'rejected' : 'failed');
      return;
    }
    showToast(t('settings.signOut.done'));
    onClose();
  }

  function openBackup() {
    onClose();
    router.push('/backup');
  }

  const unsentMessage =
    unsentCount > 0
      ? t('settings.signOut.unsentMessage', { count: unsentCount })
      : t('settings.signOut.uncountedMessage');

  return (
    <ConfirmDialog
      title={t(hasUnsentChanges ? 'settings.signOut.unsentTitle' : 'settings.signOut.title')}
      message={hasUnsentChanges ? unsentMessage : t('settings.signOut.message')}
      confirmLabel={t(hasUnsentChanges ? 'settings.signOut.discard' : 'settings.signOut.confirm')}
      isDestructive={hasUnsentChanges}
      isLoading={status === 'signing_out'}
      onConfirm={() => void signOut()}
      onCancel={onClose}
    >
      {status === 'failed' && <ErrorMessage message={t('settings.signOut.failed')} />}
      {hasUnsentChanges && (
        <Button
          label={t('settings.signOut.openBackup')}
          icon="cloud-upload-outline"
          onPress={openBackup}
        />
      )}
    </ConfirmDialog>
  );
}
