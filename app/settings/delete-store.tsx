import { DeletionScreen } from '@/features/settings';

export default function DeleteStoreRoute() {
  return <DeletionScreen scope="store" />;
}
