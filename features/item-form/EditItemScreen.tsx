import { useTranslation } from 'react-i18next';

import { Header, navigateBack, useToast } from '@/components/ui';
import { UnavailableScreen } from '@/components/UnavailableScreen';
import { formatItemForm, getItemInput } from '@/domain/itemForm';
import type { Store } from '@/domain/store';
import { useSellerItem } from '@/hooks/seller/useSellerItems';

import { ItemFormLoader } from './ItemFormLoader';

export function EditItemScreen({ store, itemId }: { store: Store; itemId: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const item = useSellerItem(itemId);

  if (!item) {
    return (
      <UnavailableScreen
        icon="pricetag-outline"
        title={t('items.form.missingTitle')}
        message={t('items.form.missingMessage')}
      />
    );
  }

  const original = getItemInput(item);
  return (
    <ItemFormLoader
      header={<Header title={t('items.form.editTitle')} />}
      store={store}
      formKey={itemId}
      createBlankState={() => ({
        itemId,
        original,
        values: formatItemForm(original, store.currency),
        isGalleryOpen: false,
      })}
      onSaved={() => {
        showToast(t('items.form.saved'));
        navigateBack();
      }}
    />
  );
}
