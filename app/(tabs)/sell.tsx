import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SellerGate } from '@/components/seller/SellerGate';
import { Header } from '@/components/ui';

// With a store, pressing this tab opens the item form instead: see _layout.tsx.
export default function SellRoute() {
  const { t } = useTranslation();
  return (
    <SellerGate tab="sell" header={<Header title={t('common.tabs.sell')} hasBackButton={false} />}>
      {() => <Redirect href="/my-store" />}
    </SellerGate>
  );
}
