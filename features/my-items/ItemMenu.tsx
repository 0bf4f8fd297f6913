import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet } from '@/components/ui';
import { useShareMessage } from '@/components/useShareMessage';
import { getItemStatus, type Item } from '@/domain/item';
import { buildItemUrl } from '@/domain/links';
import { formatAmount, formatCount } from '@/domain/money';
import { useSellerState } from '@/hooks/seller/useSellerState';
import { useServices } from '@/hooks/useServices';

import { ModerationNotice } from './ModerationNotice';

interface ItemMenuProps {
  item: Item;
  onSelect: (type: 'price' | 'stock' | 'delete') => void;
  onClose: () => void;
}

export function ItemMenu({ item, onSelect, onClose }: ItemMenuProps) {
  const { t } = useTranslation();
  const { config } = useServices();
  const { openShareSheet } = useShareMessage();
  const storeName = useSellerState((state) => state.store?.name);
  const status = getItemStatus(item);
  const price = formatAmount(item.price_minor, item.currency);

  function editItem() {
    onClose();
    router.push(`/items/${item.id}`);
  }

  function shareItem() {
    onClose();
    const url = buildItemUrl(config.publicBaseUrl, item.id);
    const message = t('catalogue.item.shareMessage', {
      name: item.name,
      price,
      store: storeName,
      url,
    });
    openShareSheet(message);
  }

  return (
    <Sheet title={item.name} isPadded={false} onClose={onClose}>
      {status === 'hidden' && <ModerationNotice item={item} />}
      <ListRow
        icon="create-outline"
        title={t(status === 'draft' ? 'items.actions.publish' : 'items.actions.edit')}
        onPress={editItem}
      />
      <ListRow
        icon="pricetag-outline"
        title={t('items.actions.editPrice')}
        onPress={() => onSelect('price')}
      />
      <ListRow
        icon="cube-outline"
        title={t('items.actions.editStock')}
        value={item.stock === null ? undefined : formatCount(item.stock)}
        onPress={() => onSelect('stock')}
      />
      {status === 'active' && (
        <ListRow icon="share-social-outline" title={t('common.share')} onPress={shareItem} />
      )}
      <ListRow
        icon="trash-outline"
        color="errorText"
        title={t('items.actions.delete')}
        hasChevron={false}
        onPress={() => onSelect('delete')}
      />
    </Sheet>
  );
}
