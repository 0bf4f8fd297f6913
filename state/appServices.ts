import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import { startBuyerSession, type BuyerSession } from '@/services/buyer/buyerSession';
import { createConnectivity } from '@/services/connectivity';
import type { AppDependencies } from '@/services/dependencies';
import { createI18n, getDeviceLanguage } from '@/services/i18n';
import { createSavedResults, type SavedResults } from '@/services/savedResults';
import { createSellerSession, type SellerSession } from '@/services/seller/sellerSession';
import type { ServiceContext } from '@/services/serviceContext';

import { loadPersistedStore } from './persistedStore';
import { preferencesDefinition, type Preferences } from './preferences';
import { createQueryClient, refetchFailedQueries } from './queryClient';
import { connectSellerQueries } from './sellerQueries';

/** Everything with the lifetime of the running app. */
export interface AppServices extends ServiceContext {
  i18n: i18n;
  queryClient: QueryClient;
  savedResults: SavedResults;
  preferences: StoreApi<Preferences>;
  buyerSession: BuyerSession;
  sellerSession: SellerSession;
  /** Sends pending work at once. Called on foreground and on reconnect. */
  syncNow(): void;
  stop(): void;
}

/** Reads only local storage, and rejects when that fails. The first screen awaits no request. */
export async function startAppServices(dependencies: AppDependencies): Promise<AppServices> {
  const context: ServiceContext = { ...dependencies, connectivity: createConnectivity() };
  const queryClient = createQueryClient();
  const i18n = createI18n();
  const preferences = await loadPersistedStore(context.storage, preferencesDefinition);

  const getLanguage = () => preferences.getState().language ?? getDeviceLanguage();
  const buyerSession = await startBuyerSession(context, getLanguage);

  await i18n.changeLanguage(getLanguage());
  preferences.subscribe((state, previousState) => {
    if (state.language === previousState.language) return;
    void i18n.changeLanguage(getLanguage());
    void buyerSession.priceAlerts.syncDevice();
  });

  const sellerSession = createSellerSession(context);
  connectSellerQueries(sellerSession, queryClient);

  function stop() {
    buyerSession.stop();
    sellerSession.stop();
    queryClient.clear();
  }

  try {
    await sellerSession.start();
  } catch (error) {
    // A retry starts new sessions, which must be the only ones to send the outboxes.
    stop();
    throw error;
  }
  void buyerSession.syncNow();

  return {
    ...context,
    i18n,
    queryClient,
    savedResults: createSavedResults(context.storage),
    preferences,
    buyerSession,
    sellerSession,
    syncNow() {
      void buyerSession.syncNow();
      refetchFailedQueries(queryClient);
      void sellerSession.syncNow();
    },
    stop,
  };
}
