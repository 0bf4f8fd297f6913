import { useTranslation } from 'react-i18next';

import { ResumableForm } from '@/components/forms/ResumableForm';
import { Button, Header, useToast } from '@/components/ui';
import type { StoreInput } from '@/domain/store';
import { createStoreForm } from '@/domain/storeForm';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';
import type { SellerAccount } from '@/services/seller/sellerState';

import { StoreForm } from './StoreForm';
import { getStoreFormsKey, newStoreStateSchema } from './storeFormState';
import { TermsNotice } from './TermsNotice';

interface StoreSetupProps {
  account: SellerAccount;
  /** Called just before the store is created, which unmounts this component. */
  onSubmit: () => void;
  onSaved: () => void;
}

export function StoreSetup({ account, onSubmit, onSaved }: StoreSetupProps) {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const city = usePreferences((state) => state.city);
  const showToast = useToast();
  const header = <Header title={t('seller.signIn.header')} />;

  function createStore(input: StoreInput) {
    onSubmit();
    return sellerSession.createStore(input);
  }

  async function signOut() {
    const result = await sellerSession.signOut({ discardUnsentChanges: false });
    if ('errorCode' in result) showToast(t('common.saveFailed'));
  }

  return (
    <ResumableForm
      header={header}
      storageKey={getStoreFormsKey(account.id, 'new')}
      formKey={account.id}
      schema={newStoreStateSchema}
      createBlankState={() => ({
        values: createStoreForm(account.phone, city),
        isGalleryOpen: false,
      })}
    >
      {(session) => (
        <StoreForm
          header={header}
          session={session}
          pristineValues={session.blankState.values}
          currency={null}
          savedNumber={account.phone}
          submitLabel={t('seller.storeForm.submit')}
          termsNotice={<TermsNotice />}
          onSave={createStore}
          onSaved={onSaved}
        >
          <Button
            label={t('seller.storeForm.otherNumber')}
            variant="link"
            onPress={() => void signOut()}
          />
        </StoreForm>
      )}
    </ResumableForm>
  );
}
