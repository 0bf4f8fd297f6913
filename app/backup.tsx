import { SellerGate } from '@/components/seller/SellerGate';
import { BackupScreen } from '@/features/backup';

export default function BackupRoute() {
  return <SellerGate tab="myStore">{(store) => <BackupScreen store={store} />}</SellerGate>;
}
