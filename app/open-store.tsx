import { useLocalSearchParams } from 'expo-router';

import { OpenStoreScreen } from '@/features/store-setup';

export default function OpenStoreRoute() {
  const { from } = useLocalSearchParams<{ from?: string }>();
  // The cashier works without items, so a seller who came for it is not asked to add one.
  return <OpenStoreScreen opensItemForm={from !== 'cashier'} />;
}
