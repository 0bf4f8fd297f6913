import type { Language } from '@/domain/language';

import type { ServiceContext } from '../serviceContext';
import { createTaskQueue } from '../taskQueue';
import type { AccountSession } from './accountSession';
import * as cashier from './actions/cashierActions';
import { loadCustomers, updateCustomer } from './actions/customerActions';
import { discardChange } from './actions/discardChange';
import * as items from './actions/itemActions';
import { createStore, updateStore } from './actions/storeActions';
import * as history from './cashierHistory';
import { requestSignInCode } from './remote/accountRequests';
import { getPhotoUri } from './sellerState';
import { createSessionLifecycle } from './sessionLifecycle';

type SessionFunction<Arguments extends unknown[], Result> = (
  session: AccountSession,
  ...functionArguments: Arguments
) => Promise<Result>;

export type SellerSession = ReturnType<typeof createSellerSession>;

/** Everything that the seller and cashier screens read and do. See docs/offline.md. */
export function createSellerSession(context: ServiceContext) {
  const { state, getAccountSession, controls } = createSessionLifecycle(context);
  const runAction = createTaskQueue();

  /** Actions run one at a time, so that each is validated against the result of the last. */
  function bindAction<Arguments extends unknown[], Result>(
    action: SessionFunction<Arguments, Result>,
  ) {
    return (...actionArguments: Arguments) =>
      runAction(async () => {
        const session = getAccountSession();
        return session ? action(session, ...actionArguments) : { errorCode: 'no_store' as const };
      }).catch(() => ({ errorCode: 'storage_failed' as const }));
  }

  function bindQuery<Arguments extends unknown[], Result>(
    query: SessionFunction<Arguments, Result>,
    signedOutResult: NoInfer<Result>,
  ) {
    return async (...queryArguments: Arguments) => {
      const session = getAccountSession();
      return session ? query(session, ...queryArguments) : signedOutResult;
    };
  }

  return {
    state,
    ...controls,
    requestCode: (phone: string, language: Language) => requestSignInCode(context, phone, language),
    /** Sends every pending change, rejected ones too, then pulls. Never rejects. */
    syncNow: async () => getAccountSession()?.syncNow(),
    discardChange: bindAction(discardChange),
    /** The current time, corrected when the phone's clock is wrong. */
    getNow: () => getAccountSession()?.clock.getNow() ?? Date.now(),

    createStore: bindAction(createStore),
    updateStore: bindAction(updateStore),
    importPhoto: bindAction(items.importPhoto),
    getPhotoUri: (reference: string) => getPhotoUri(state.getState(), reference),
    createItem: bindAction(items.createItem),
    updateItem: bindAction(items.updateItem),
    restockItem: bindAction(items.restockItem),
    deleteItem: bindAction(items.deleteItem),
    requestReview: bindAction(items.requestReview),

    recordSale: bindAction(cashier.recordSale),
    addOpeningBalance: bindAction(cashier.addOpeningBalance),
    recordPayment: bindAction(cashier.recordPayment),
    cancelSale: bindAction(cashier.cancelSale),
    cancelPayment: bindAction(cashier.cancelPayment),
    updateCustomer: bindAction(updateCustomer),

    loadCustomers: bindQuery(loadCustomers, []),
    loadStatement: bindQuery(history.loadStatement, null),
    loadEntry: bindQuery(history.loadEntry, null),
    loadHistoryPage: bindQuery(history.loadHistoryPage, { days: [], cursor: null }),
    loadAllEntries: bindQuery(history.loadAllEntries, []),
  };
}
