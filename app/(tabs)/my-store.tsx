import { SellerGate } from '@/components/seller/SellerGate';
import { MyStoreHeader, MyStoreScreen } from '@/features/my-store';

export default function MyStoreRoute() {
  return (
    <SellerGate tab="myStore" header={<MyStoreHeader />} syncsOnFocus>
      {(store) => <MyStoreScreen store={store} />}
    </SellerGate>
  );
}
