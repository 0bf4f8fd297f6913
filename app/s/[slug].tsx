import { useLocalSearchParams } from 'expo-router';

import { FollowButton } from '@/features/favourites';
import { StoreMenuButton } from '@/features/safety';
import { StorePageScreen } from '@/features/store-page';

export default function StoreRoute() {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  return (
    <StorePageScreen
      slug={slug}
      renderHeaderAction={(store) => <StoreMenuButton store={store} />}
      renderFollowAction={(store) => <FollowButton store={store} />}
    />
  );
}
