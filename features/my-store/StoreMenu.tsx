import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '@/components/seller/useSyncSummary';
import { useWhatsAppTest } from '@/components/seller/useWhatsAppTest';
import { Badge, ListRow, useToast } from '@/components/ui';
import { getItemStatus, type Item, type ItemStatus } from '@/domain/item';
import { formatCount } from '@/domain/money';
import type { Store } from '@/domain/store';
import { useSellerState } from '@/hooks/seller/useSellerState';

function MyItemsRow({ items }: { items: readonly Item[] }) {
  const { t } = useTranslation();
  const countItems = (status: ItemStatus) =>
    items.filter((item) => getItemStatus(item) === status).length;
  const badge = (
    [
      { count: countItems('hidden'), key: 'hiddenItems', tone: 'error' },
      { count: countItems('pending_upload'), key: 'pendingItems', tone: 'warning' },
    ] as const
  ).find(({ count }) => count > 0);
  const badgeLabel = badge ? t(`seller.myStore.${badge.key}`, { count: badge.count }) : '';
  const title = t('items.list.title');
  const value = formatCount(items.length);

  return (
    <ListRow
      icon="pricetags-outline"
      title={title}
      value={value}
      trailing={badge && <Badge label={badgeLabel} tone={badge.tone} />}
      accessibilityLabel={[title, value, badgeLabel].filter(Boolean).join(', ')}
      onPress={() => router.push('/items')}
    />
  );
}

export function StoreMenu({ store, items }: { store: Store; items: readonly Item[] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const testWhatsApp = useWhatsAppTest();
  const sync = useSyncSummary();
  const isStoreSynced = useSellerState((state) => state.isStoreSynced);

  function viewAsBuyer() {
    if (isStoreSynced) router.push(`/s/${store.slug}`);
    else showToast(t('seller.myStore.notOnlineYet'));
  }

  return (
    <>
      <MyItemsRow items={items} />
      {items.length === 0 && (
        <ListRow
          icon="share-social-outline"
          title={t('seller.myStore.share')}
          onPress={() => router.push('/share-catalogue')}
        />
      )}
      <ListRow icon="eye-outline" title={t('seller.myStore.viewAsBuyer')} onPress={viewAsBuyer} />
      <ListRow
        icon="logo-whatsapp"
        title={t('seller.whatsappTest.label')}
        onPress={() => void testWhatsApp(store.whatsapp)}
      />
      <ListRow
        icon={sync.icon}
        title={t('seller.backup.title')}
        value={sync.label}
        onPress={() => router.push('/backup')}
      />
    </>
  );
}
