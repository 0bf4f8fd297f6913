import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '@/components/seller/useSyncSummary';
import { Banner } from '@/components/ui';
import { getItemStatus } from '@/domain/item';
import { useSellerItem } from '@/hooks/seller/useSellerItems';

const MESSAGE_KEYS = {
  active: 'online',
  pending_upload: 'waiting',
  draft: 'private',
  sold_out: 'private',
  hidden: 'private',
} as const;

/** Follows a new item until it is online. It yields to the sync banner. */
export function AddedItemBanner({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const item = useSellerItem(itemId);
  const { needsAttention } = useSyncSummary();
  if (!item || needsAttention) return null;
  return (
    <Banner
      tone="success"
      icon="checkmark-circle-outline"
      message={t(`items.list.added.${MESSAGE_KEYS[getItemStatus(item)]}`, { name: item.name })}
    />
  );
}
