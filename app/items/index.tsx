import { useLocalSearchParams } from 'expo-router';

import { SellerGate } from '@/components/seller/SellerGate';
import { MyItemsScreen } from '@/features/my-items';

export default function MyItemsRoute() {
  const { added } = useLocalSearchParams<{ added?: string }>();
  // The key clears the search and the filter, which could hide a new item.
  return (
    <SellerGate tab="myStore">{() => <MyItemsScreen key={added} addedItemId={added} />}</SellerGate>
  );
}
