import { useTranslation } from 'react-i18next';

import { describeSaveError } from '@/components/forms/formErrors';
import { ConfirmDialog, useToast } from '@/components/ui';
import type { Item } from '@/domain/item';
import { useSellerItem } from '@/hooks/seller/useSellerItems';
import { useServices } from '@/hooks/useServices';

import { ItemMenu } from './ItemMenu';
import { PriceSheet } from './PriceSheet';
import { StockSheet } from './StockSheet';

export interface ItemActionRequest {
  itemId: string;
  type: 'menu' | 'price' | 'stock' | 'delete';
}

function DeleteDialog({ item, onClose }: { item: Item; onClose: () => void }) {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const showToast = useToast();

  async function deleteItem() {
    onClose();
    const result = await sellerSession.deleteItem(item.id);
    showToast(
      'value' in result ? t('items.actions.deleted') : describeSaveError(t, result.errorCode),
    );
  }

  return (
    <ConfirmDialog
      title={t('items.actions.deleteTitle')}
      message={t('items.actions.deleteMessage', { name: item.name })}
      confirmLabel={t('items.actions.delete')}
      onConfirm={() => void deleteItem()}
      onCancel={onClose}
    />
  );
}

interface ItemActionProps {
  request: ItemActionRequest;
  /** Receives the next action, or null to close. */
  onChange: (request: ItemActionRequest | null) => void;
}

/** The one sheet or dialog that is open over the list. */
export function ItemAction({ request: { itemId, type }, onChange }: ItemActionProps) {
  const item = useSellerItem(itemId);
  if (!item) return null;
  const props = { item, onClose: () => onChange(null) };

  switch (type) {
    case 'menu':
      return <ItemMenu {...props} onSelect={(nextType) => onChange({ itemId, type: nextType })} />;
    case 'price':
      return <PriceSheet {...props} />;
    case 'stock':
      return <StockSheet {...props} />;
    case 'delete':
      return <DeleteDialog {...props} />;
  }
}
