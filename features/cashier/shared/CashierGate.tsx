import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SellerGate } from '@/components/seller/SellerGate';
import { Header } from '@/components/ui';
import type { Store } from '@/domain/store';

interface CashierGateProps {
  isTab?: boolean;
  children: (store: Store) => ReactNode;
}

/** Renders a cashier screen once the phone has a store. */
export function CashierGate({ isTab = false, children }: CashierGateProps) {
  const { t } = useTranslation();
  return (
    <SellerGate
      tab="cashier"
      syncsOnFocus={isTab}
      header={<Header title={t('cashier.title')} hasBackButton={!isTab} />}
    >
      {children}
    </SellerGate>
  );
}
