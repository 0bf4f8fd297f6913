import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { formatPhoneNumber } from '@/domain/phone';
import { useSellerState } from '@/hooks/seller/useSellerState';

import { Section } from './Section';
import { SignOutDialog } from './SignOutDialog';

export function AccountSection() {
  const { t } = useTranslation();
  const account = useSellerState((state) => state.account);
  const hasStore = useSellerState((state) => state.status === 'ready');
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  if (!account) return null;

  return (
    <Section title={t('settings.sections.account')}>
      <ListRow
        title={t('settings.signOut.action')}
        subtitle={formatPhoneNumber(account.phone)}
        icon="log-out-outline"
        hasChevron={false}
        onPress={() => setIsSignOutOpen(true)}
      />
      {hasStore && (
        <ListRow
          title={t('settings.deletion.store.title')}
          icon="storefront-outline"
          color="errorText"
          onPress={() => router.push('/settings/delete-store')}
        />
      )}
      <ListRow
        title={t('settings.deletion.account.title')}
        icon="trash-outline"
        color="errorText"
        onPress={() => router.push('/settings/delete-account')}
      />
      {isSignOutOpen && <SignOutDialog onClose={() => setIsSignOutOpen(false)} />}
    </Section>
  );
}
