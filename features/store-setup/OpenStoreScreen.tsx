import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreProgress } from '@/components/seller/RestoreProgress';
import { Header, navigateBack, Screen } from '@/components/ui';
import { useSellerState } from '@/hooks/seller/useSellerState';

import { SignIn } from './SignIn';
import { StoreSetup } from './StoreSetup';

/** Sign-in, then the restore of an existing store or the setup of a new one. */
export function OpenStoreScreen() {
  const { t } = useTranslation();
  const status = useSellerState((state) => state.status);
  const account = useSellerState((state) => state.account);
  const isSignInRequired = useSellerState((state) => state.accessIssue === 'sign_in_required');
  const [isNewStore, setIsNewStore] = useState(false);
  const isFinished = status === 'ready' && !isSignInRequired;

  useEffect(() => {
    if (!isFinished) return;
    if (isNewStore) router.replace('/items/new');
    else navigateBack();
  }, [isFinished, isNewStore]);

  if (!account || isSignInRequired) return <SignIn accountPhone={account?.phone ?? null} />;
  if (status === 'no_store') {
    return <StoreSetup signInNumber={account.phone} onSubmit={() => setIsNewStore(true)} />;
  }
  return (
    <Screen header={<Header title={t('seller.signIn.header')} />}>
      {status === 'restoring' && <RestoreProgress />}
    </Screen>
  );
}
