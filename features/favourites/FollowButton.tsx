import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useFavouriteToggle } from '@/components/useFavouriteToggle';
import type { PublicStore } from '@/domain/listing';
import { useStoreBlocking } from '@/hooks/useStoreBlocking';

export function FollowButton({ store }: { store: PublicStore }) {
  const { t } = useTranslation();
  const { isFavourite, toggleFavourite } = useFavouriteToggle(store);
  const { isBlocked, unblockStore } = useStoreBlocking();

  if (isBlocked(store.id)) {
    return (
      <Button
        label={t('favourites.block.unblock')}
        variant="outline"
        onPress={() => unblockStore(store.id)}
      />
    );
  }
  return (
    <Button
      label={t(isFavourite ? 'favourites.following' : 'favourites.follow')}
      icon={isFavourite ? 'checkmark' : 'add'}
      variant="outline"
      onPress={toggleFavourite}
    />
  );
}
