import { useFocusEffect } from 'expo-router';
import { Fragment, useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Store } from '@/domain/store';
import { useSellerState } from '@/hooks/seller/useSellerState';
import { useServices } from '@/hooks/useServices';

import { Header, Screen } from '../ui';
import { RestoreProgress } from './RestoreProgress';
import { SellerOffer, type SellerTab } from './SellerOffer';

interface SellerGateProps {
  /** Selects the wording of the offer. */
  tab: SellerTab;
  /** Shown only while there is no store. */
  header?: ReactNode;
  syncsOnFocus?: boolean;
  children: (store: Store) => ReactNode;
}

/** Renders `children` when the seller has a store, else the restore progress or the offer. */
export function SellerGate({ tab, header, syncsOnFocus = false, children }: SellerGateProps) {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const status = useSellerState((state) => state.status);
  const store = useSellerState((state) => state.store);

  useFocusEffect(
    useCallback(() => {
      if (syncsOnFocus) void sellerSession.syncNow();
    }, [sellerSession, syncsOnFocus]),
  );

  if (status === 'ready' && store) return <Fragment key={store.id}>{children(store)}</Fragment>;
  return (
    <Screen header={header ?? <Header title={t('common.appName')} />}>
      {status === 'restoring' ? <RestoreProgress /> : <SellerOffer tab={tab} />}
    </Screen>
  );
}
