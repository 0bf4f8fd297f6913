import { useLocalSearchParams } from 'expo-router';

import { ItemDetailScreen } from '@/features/item-detail';

export default function ItemRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ItemDetailScreen itemId={id} />;
}
