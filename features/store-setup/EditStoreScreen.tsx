import { useTranslation } from 'react-i18next';

import { ResumableForm } from '@/components/forms/ResumableForm';
import { Header, navigateBack, useToast } from '@/components/ui';
import { selectChangedFields } from '@/domain/formFields';
import type { Store, StoreInput } from '@/domain/store';
import { formatStoreForm, getStoreInput } from '@/domain/storeForm';
import { useServices } from '@/hooks/useServices';

import { StoreForm } from './StoreForm';
import { editedStoreStateSchema, getStoreFormsKey } from './storeFormState';

export function EditStoreScreen({ store }: { store: Store }) {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const showToast = useToast();
  const header = <Header title={t('seller.storeForm.editHeader')} />;

  function saveChanges(original: Store, input: StoreInput) {
    return sellerSession.updateStore(selectChangedFields(getStoreInput(original), input));
  }

  function leaveForm() {
    showToast(t('seller.storeForm.saved'));
    navigateBack();
  }

  return (
    <ResumableForm
      header={header}
      storageKey={getStoreFormsKey(store.owner_id, 'edited')}
      formKey={store.id}
      schema={editedStoreStateSchema}
      createBlankState={() => ({
        original: store,
        values: formatStoreForm(store),
        isGalleryOpen: false,
      })}
    >
      {(session) => (
        <StoreForm
          header={header}
          session={session}
          pristineValues={formatStoreForm(session.initialState.original)}
          currency={store.currency}
          savedNumber={session.initialState.original.whatsapp}
          submitLabel={t('common.save')}
          onSave={(input) => saveChanges(session.initialState.original, input)}
          onSaved={leaveForm}
        />
      )}
    </ResumableForm>
  );
}
