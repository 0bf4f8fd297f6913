import { randomUUID } from 'node:crypto';

import { DEFAULT_LOW_STOCK_THRESHOLD, type ItemInput } from '@/domain/item';
import type { ParseResult } from '@/domain/parseResult';
import { calculateSaleTotal, type SaleLine } from '@/domain/sale';
import { NetworkError } from '@/services/connectivity';
import type { SaleInput } from '@/services/seller/actions/cashierActions';
import { createSellerSession, type SellerSession } from '@/services/seller/sellerSession';
import type { SellerAccount } from '@/services/seller/sellerState';

import { createPhone, type PhoneOptions, type SimulatedPhone } from './simulatedPhone';
import { addTeardownTask } from './teardown';

/** A simulated phone that runs the seller session without any screen. */
export interface SellerPhone {
  phone: SimulatedPhone;
  /** `restart` replaces it. */
  session: SellerSession;
  getState: SellerSession['state']['getState'];
  /** Waits for the sync in progress, then cuts the network. */
  goOffline(): Promise<void>;
  /** Restores the network and syncs. */
  goOnline(): Promise<void>;
  /** Fails the requests in flight as their timeout would. They can still reach the server. */
  expireRequests(): void;
  restart(): Promise<void>;
  close(): Promise<void>;
}

export async function startSellerPhone(phone: SimulatedPhone): Promise<SellerPhone> {
  const expireFunctions = new Set<() => void>();

  function createExpiry() {
    return new Promise<never>((_resolve, reject) => {
      expireFunctions.add(() => reject(new NetworkError('request expired by the test')));
    });
  }

  function createSession() {
    const { store, runRequest } = phone.context.connectivity;
    const runExpirableRequest: typeof runRequest = (request, timeoutMs) =>
      runRequest(() => Promise.race([request(), createExpiry()]), timeoutMs);
    const connectivity = { store, runRequest: runExpirableRequest };
    return createSellerSession({ ...phone.context, connectivity });
  }

  const sellerPhone: SellerPhone = {
    phone,
    session: createSession(),
    expireRequests() {
      for (const expireRequest of expireFunctions) expireRequest();
      expireFunctions.clear();
    },
    getState: () => sellerPhone.session.state.getState(),
    async goOffline() {
      await sellerPhone.session.syncNow();
      phone.network.setMode('offline');
    },
    async goOnline() {
      phone.network.setMode('online');
      await sellerPhone.session.syncNow();
    },
    async restart() {
      sellerPhone.session.stop();
      await phone.restart();
      sellerPhone.session = createSession();
      await sellerPhone.session.start();
    },
    async close() {
      sellerPhone.session.stop();
      await phone.close();
    },
  };
  addTeardownTask(() => sellerPhone.session.stop());
  await sellerPhone.session.start();
  return sellerPhone;
}

/** Resolves to a phone that is signed in as `seller` and has restored the account. */
export async function createSellerPhone(seller: SellerAccount, options?: PhoneOptions) {
  const phone = await createPhone(options);
  await phone.signInAsSeller(seller.id);
  const sellerPhone = await startSellerPhone(phone);
  await sellerPhone.session.syncNow();
  return sellerPhone;
}

/** Resolves to the value of an action, and throws its error code. */
export async function getValue<Value>(action: Promise<ParseResult<Value>>): Promise<Value> {
  const result = await action;
  if ('errorCode' in result) throw new Error(`action failed with ${result.errorCode}`);
  return result.value;
}

/** Returns the input of a draft, which needs no photo. */
export function buildItemInput(fields: Partial<ItemInput> = {}): ItemInput {
  return {
    name: 'Savon',
    price_minor: 1500,
    category: null,
    description: null,
    barcode: null,
    low_stock_threshold: DEFAULT_LOW_STOCK_THRESHOLD,
    photos: [],
    stock: null,
    is_draft: true,
    ...fields,
  };
}

/** Returns the input of a one-line sale, by default of a free amount and paid in full. */
export function buildSaleInput(
  line: Partial<SaleLine>,
  fields: Partial<SaleInput> = {},
): SaleInput {
  const lines = [{ item_id: null, label: 'Savon', qty: 1, unit_minor: 1500, ...line }];
  return {
    id: randomUUID(),
    lines,
    paidMinor: calculateSaleTotal(lines),
    customer: null,
    ...fields,
  };
}
