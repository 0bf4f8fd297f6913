import { router } from 'expo-router';

import { Avatar, Text } from '@/components/ui';
import type { SavedStore } from '@/domain/savedFavourite';
import { useLabels } from '@/hooks/useLabels';

import { FavouriteRow } from './FavouriteRow';

export function SavedStoreRow({ savedStore }: { savedStore: SavedStore }) {
  const { describeStore, formatItemCount } = useLabels();
  const store = savedStore.target;
  const itemCount = formatItemCount(store.item_count);

  return (
    <FavouriteRow
      favourite={savedStore}
      thumbnail={<Avatar name={store.name} logoUri={store.logo_url} size={60} />}
      subtitle={describeStore(store, store.city_name)}
      detailLabel={itemCount}
      onPress={() => router.push(`/s/${store.slug}`)}
    >
      <Text variant="captionMedium" color="accentText">
        {itemCount}
      </Text>
    </FavouriteRow>
  );
}
