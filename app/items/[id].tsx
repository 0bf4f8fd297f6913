import { useLocalSearchParams } from 'expo-router';

import { SellerGate } from '@/components/seller/SellerGate';
import { EditItemScreen } from '@/features/item-form';

export default function EditItemRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SellerGate tab="myStore">{(store) => <EditItemScreen store={store} itemId={id} />}</SellerGate>
  );
}
