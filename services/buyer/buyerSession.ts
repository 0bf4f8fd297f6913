import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ReportReason } from '@/domain/engagement';
import type { Language } from '@/domain/language';
import type { Listing, PublicStore } from '@/domain/listing';
import {
  createSavedFavourite,
  getFavouriteStoreId,
  type FavouriteKind,
} from '@/domain/savedFavourite';

import { createOutbox } from '../outbox/outbox';
import type { ServiceContext } from '../serviceContext';
import { createTaskQueue } from '../taskQueue';
import { loadConfirmedRecords } from './confirmedRecords';
import { createDeviceIdentity } from './deviceIdentity';
import {
  buyerOperationSchema,
  buyerResultSchema,
  getOrderingKey,
  type BuyerOperation,
} from './operations';
import { loadPriceAlerts, type PriceAlerts } from './priceAlerts';
import { applyBuyerOperation, EMPTY_BUYER_RECORDS, type BuyerRecords } from './records';
import { refreshFavouriteTargets } from './refreshFavourites';
import { refreshUnreadNotices } from './refreshNotices';
import { sendBuyerOperation } from './sendOperation';

/** A write resolves once it is stored on the phone, and rejects only when that fails. */
export interface BuyerSession {
  /** The confirmed records with the pending operations applied. */
  state: StoreApi<BuyerRecords>;
  priceAlerts: PriceAlerts;
  /** Saves the item or follows the store, or undoes that. */
  toggleFavourite(target: Listing | PublicStore): Promise<void>;
  removeFavourite(targetId: string): Promise<void>;
  /** Unfollows the store and removes its saved items. */
  removeStoreFavourites(storeId: string): Promise<void>;
  reportItem(itemId: string, reason: ReportReason): Promise<void>;
  /** Marks the notices of `itemId` as read, or all notices without it. */
  markNoticesRead(itemId?: string): Promise<void>;
  refreshFavourites(kind: FavouriteKind): Promise<void>;
  /** Resolves to whether a new notice arrived. */
  refreshNotices(): Promise<boolean>;
  /** Sends the pending operations and the push registration. Never rejects. */
  syncNow(): Promise<void>;
  stop(): void;
}

/** Reads only local storage. Nothing is requested for a buyer who never saved or reported. */
export async function startBuyerSession(
  context: ServiceContext,
  getLanguage: () => Language,
): Promise<BuyerSession> {
  const identity = createDeviceIdentity(context.buyerClient.auth);
  const confirmed = await loadConfirmedRecords(context.storage);
  const outbox = createOutbox({
    storage: context.storage,
    keyPrefix: 'buyer/outbox/',
    operationSchema: buyerOperationSchema,
    resultSchema: buyerResultSchema,
    send: (operation) => sendBuyerOperation(context, identity, operation),
    saveResult: ({ operation, device_id }) =>
      confirmed.update((current) => ({
        ...applyBuyerOperation(current, operation),
        deviceId: current.deviceId ?? device_id,
      })),
    dependsOn: (operation, earlierOperation) =>
      getOrderingKey(operation) !== null &&
      getOrderingKey(operation) === getOrderingKey(earlierOperation),
  });

  const state = createStore(() => EMPTY_BUYER_RECORDS);
  function publishRecords() {
    const operations = outbox.state.getState().entries.map(({ operation }) => operation);
    state.setState(operations.reduce(applyBuyerOperation, confirmed.state.getState()));
  }
  confirmed.state.subscribe(publishRecords);
  outbox.state.subscribe(publishRecords);
  await outbox.load();

  const getFavourites = () => Object.values(state.getState().favourites);
  const enqueue = (operation: BuyerOperation) => outbox.enqueue(context.generateUuid(), operation);
  const enqueueRemoval = (targetId: string) =>
    enqueue({ type: 'remove_favourite', target_id: targetId });
  // An action reads the state that the previous one left, so a double tap saves and then removes.
  const runAction = createTaskQueue();

  const priceAlerts = await loadPriceAlerts(context, {
    getRecords: state.getState,
    getLanguage,
    registerDevice: (device) => enqueue({ type: 'register_device', device }),
  });

  /** Firebase can delete an anonymous account. Alerts resume once the next one has the records. */
  async function resendRecordsAfterAccountLoss() {
    const deviceId = await identity.findDeviceId();
    await runAction(async () => {
      const confirmedDeviceId = confirmed.state.getState().deviceId;
      if (confirmedDeviceId === null || confirmedDeviceId === deviceId) return;
      for (const favourite of getFavourites()) await enqueue({ type: 'save_favourite', favourite });
      await confirmed.update(() => ({ deviceId, device: null }));
    });
  }

  return {
    state,
    priceAlerts,

    toggleFavourite: (target) =>
      runAction(async () => {
        if (target.id in state.getState().favourites) return enqueueRemoval(target.id);
        const favourite = createSavedFavourite(target, Date.now());
        await enqueue({ type: 'save_favourite', favourite });
        void priceAlerts.syncDevice();
      }),

    removeFavourite: (targetId) => runAction(() => enqueueRemoval(targetId)),

    removeStoreFavourites: (storeId) =>
      runAction(async () => {
        for (const favourite of getFavourites()) {
          if (getFavouriteStoreId(favourite) === storeId) await enqueueRemoval(favourite.target.id);
        }
      }),

    reportItem: (itemId, reason) =>
      runAction(async () => {
        if (state.getState().reportedItemIds.includes(itemId)) return;
        const report = { item_id: itemId, reason, created_at: Date.now() };
        await enqueue({ type: 'report_item', report });
      }),

    markNoticesRead: (itemId) =>
      runAction(async () => {
        const noticeIds = state
          .getState()
          .notices.filter((notice) => !notice.read && (!itemId || notice.item_id === itemId))
          .map(({ id }) => id);
        if (noticeIds.length > 0) await enqueue({ type: 'read_notices', notice_ids: noticeIds });
      }),

    refreshFavourites(kind) {
      const favourites = getFavourites().filter((favourite) => favourite.kind === kind);
      // In the order of the list, so that its first rows are refreshed first.
      favourites.sort((first, second) => second.created_at - first.created_at);
      const targetIds = favourites.map(({ target }) => target.id);
      return refreshFavouriteTargets(context, confirmed, kind, targetIds);
    },

    async refreshNotices() {
      const deviceId = await identity.findDeviceId();
      return deviceId !== null && refreshUnreadNotices(context, confirmed, deviceId);
    },

    async syncNow() {
      // The outbox does not wait for the push token, which comes from another service.
      await Promise.allSettled([
        outbox.syncNow(),
        resendRecordsAfterAccountLoss().then(priceAlerts.syncDevice),
      ]);
    },

    stop: outbox.stop,
  };
}
