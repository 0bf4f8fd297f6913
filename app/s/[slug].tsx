import { useLocalSearchParams } from 'expo-router';

import { StorePageScreen } from '@/features/store-page';

export default function StoreRoute() {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  return <StorePageScreen slug={slug} />;
}
