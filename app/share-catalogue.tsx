import { SellerGate } from '@/components/seller/SellerGate';
import { ShareCatalogueScreen } from '@/features/share';

export default function ShareCatalogueRoute() {
  return <SellerGate tab="myStore">{(store) => <ShareCatalogueScreen store={store} />}</SellerGate>;
}
