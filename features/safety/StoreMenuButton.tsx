import Clipboard from '@react-native-clipboard/clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, IconButton, ListRow, Sheet, useToast } from '@/components/ui';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { buildStoreUrl } from '@/domain/links';
import type { PublicStore } from '@/domain/listing';
import { useServices } from '@/hooks/useServices';
import { useStoreBlocking } from '@/hooks/useStoreBlocking';

export function StoreMenuButton({ store }: { store: PublicStore }) {
  const { t } = useTranslation();
  const { config } = useServices();
  const showToast = useToast();
  const showSaveFeedback = useSaveFeedback();
  const { isBlocked, blockStore, unblockStore } = useStoreBlocking();
  const [overlay, setOverlay] = useState<'menu' | 'confirmation' | null>(null);
  const closeOverlay = () => setOverlay(null);

  function copyLink() {
    Clipboard.setString(buildStoreUrl(config.publicBaseUrl, store.slug));
    showToast(t('favourites.storeMenu.linkCopied'));
    closeOverlay();
  }

  function handleBlockConfirm() {
    showSaveFeedback(blockStore(store));
    closeOverlay();
  }

  function handleUnblockPress() {
    unblockStore(store.id);
    closeOverlay();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('favourites.storeMenu.open')}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <Sheet title={store.name} onClose={closeOverlay} isPadded={false}>
          <ListRow
            title={t('favourites.storeMenu.copyLink')}
            icon="link-outline"
            hasChevron={false}
            onPress={copyLink}
          />
          {isBlocked(store.id) ? (
            <ListRow
              title={t('favourites.storeMenu.unblock')}
              icon="eye-outline"
              hasChevron={false}
              onPress={handleUnblockPress}
            />
          ) : (
            <ListRow
              title={t('favourites.storeMenu.block')}
              icon="ban-outline"
              color="errorText"
              hasChevron={false}
              onPress={() => setOverlay('confirmation')}
            />
          )}
        </Sheet>
      )}
      {overlay === 'confirmation' && (
        <ConfirmDialog
          title={t('favourites.block.title', { name: store.name })}
          message={t('favourites.block.message')}
          confirmLabel={t('favourites.block.confirm')}
          onConfirm={handleBlockConfirm}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
