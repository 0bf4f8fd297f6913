import { useLocalSearchParams } from 'expo-router';

import { SellerGate } from '@/components/seller/SellerGate';
import { NewItemScreen } from '@/features/item-form';

export default function NewItemRoute() {
  const { barcode } = useLocalSearchParams<{ barcode?: string }>();
  return (
    <SellerGate tab="sell">
      {(store) => <NewItemScreen store={store} barcode={barcode} />}
    </SellerGate>
  );
}
