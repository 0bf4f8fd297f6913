import { SellerGate } from '@/components/seller/SellerGate';
import { EditStoreScreen } from '@/features/store-setup';

export default function EditStoreRoute() {
  return <SellerGate tab="myStore">{(store) => <EditStoreScreen store={store} />}</SellerGate>;
}
