import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ListRow, Photo } from '@/components/ui';
import type { CartLine } from '@/domain/cart';
import { useSellerState } from '@/hooks/seller/useSellerState';

import { ITEM_PHOTO_SIZE } from '../shared/ItemPhoto';
import type { SaleProps } from './cartStore';
import { SaleRow } from './SaleRow';

interface FreeAmountRowsProps extends SaleProps {
  onAdd: () => void;
  onEdit: (line: CartLine) => void;
}

/** The row that adds a free amount, then the cart's free amounts and lines of deleted items. */
export function FreeAmountRows({ store, cart, onAdd, onEdit }: FreeAmountRowsProps) {
  const { t } = useTranslation();
  const items = useSellerState((state) => state.items);
  const lines = useStore(
    cart,
    useShallow((state) => state.lines.filter(({ id }) => !items.has(id))),
  );

  return (
    <>
      <ListRow
        title={t('cashier.otherAmount')}
        leading={<Photo uri={null} size={ITEM_PHOTO_SIZE} placeholderIcon="keypad-outline" />}
        onPress={onAdd}
      />
      {lines.map((line) => (
        <SaleRow key={line.id} store={store} cart={cart} defaultLine={line} onEdit={onEdit} />
      ))}
    </>
  );
}
