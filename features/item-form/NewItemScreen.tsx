import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Header, navigateBack } from '@/components/ui';
import { EMPTY_ITEM_FORM } from '@/domain/itemForm';
import type { Store } from '@/domain/store';
import { useServices } from '@/hooks/useServices';

import { ItemFormLoader } from './ItemFormLoader';

interface NewItemScreenProps {
  store: Store;
  /** A code that the cashier scanned. The form then returns to the cashier after saving. */
  barcode?: string;
}

export function NewItemScreen({ store, barcode }: NewItemScreenProps) {
  const { t } = useTranslation();
  const { generateUuid } = useServices();

  function leaveForm(itemId: string) {
    if (barcode) navigateBack();
    else router.dismissTo({ pathname: '/items', params: { added: itemId } });
  }

  return (
    <ItemFormLoader
      header={<Header title={t('items.form.newTitle')} />}
      store={store}
      formKey={`new/${barcode ?? ''}`}
      createBlankState={() => ({
        itemId: generateUuid(),
        original: null,
        values: { ...EMPTY_ITEM_FORM, barcode: barcode ?? '' },
        isGalleryOpen: false,
      })}
      onSaved={leaveForm}
    />
  );
}
