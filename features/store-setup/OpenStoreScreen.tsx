import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreProgress } from '@/components/seller/RestoreProgress';
import { Header, navigateBack, Screen, useToast } from '@/components/ui';
import { useSellerState } from '@/hooks/seller/useSellerState';

import { SignIn } from './SignIn';
import { StoreSetup } from './StoreSetup';

interface OpenStoreScreenProps {
  /** Whether a new store leads to the item form, instead of back to the previous screen. */
  opensItemForm: boolean;
}

/** Sign-in, then the restore of an existing store or the setup of a new one. */
export function OpenStoreScreen({ opensItemForm }: OpenStoreScreenProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const status = useSellerState((state) => state.status);
  const account = useSellerState((state) => state.account);
  const isSignInRequired = useSellerState((state) => state.accessIssue === 'sign_in_required');
  const [isNewStore, setIsNewStore] = useState(false);
  const isFinished = status === 'ready' && !isSignInRequired;

  useEffect(() => {
    if (!isFinished) return;
    if (isNewStore && opensItemForm) router.replace('/items/new');
    else navigateBack();
  }, [isFinished, isNewStore, opensItemForm]);

  if (!account || isSignInRequired) return <SignIn accountPhone={account?.phone ?? null} />;
  if (status === 'no_store') {
    return (
      <StoreSetup
        account={account}
        onSubmit={() => setIsNewStore(true)}
        onSaved={() =>
          showToast(t(`seller.storeForm.${opensItemForm ? 'openedAddItem' : 'opened'}`))
        }
      />
    );
  }
  return (
    <Screen header={<Header title={t('seller.signIn.header')} />}>
      {status === 'restoring' && <RestoreProgress />}
    </Screen>
  );
}
