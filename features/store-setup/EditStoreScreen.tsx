import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, navigateBack, useToast } from '@/components/ui';
import { selectChangedFields } from '@/domain/formFields';
import type { Store } from '@/domain/store';
import { formatStoreForm, getStoreInput } from '@/domain/storeForm';
import { useServices } from '@/hooks/useServices';

import { StoreForm } from './StoreForm';

export function EditStoreScreen({ store }: { store: Store }) {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const showToast = useToast();
  // Changes are relative to the store as opened, so that another phone's edit is not reverted.
  const [original] = useState(store);

  return (
    <StoreForm
      header={<Header title={t('seller.storeForm.editHeader')} />}
      initialValues={formatStoreForm(original)}
      currency={original.currency}
      savedNumber={original.whatsapp}
      submitLabel={t('common.save')}
      onSave={(input) =>
        sellerSession.updateStore(selectChangedFields(getStoreInput(original), input))
      }
      onSaved={() => {
        showToast(t('seller.storeForm.saved'));
        navigateBack();
      }}
    />
  );
}
