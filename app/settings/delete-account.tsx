import { DeletionScreen } from '@/features/settings';

export default function DeleteAccountRoute() {
  return <DeletionScreen scope="account" />;
}
