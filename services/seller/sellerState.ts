import type { Item } from '@/domain/item';
import type { Debt } from '@/domain/ledger';
import { getLocalPhotoId } from '@/domain/photoReference';
import type { Payment, Sale } from '@/domain/sale';
import type { Store } from '@/domain/store';

export type RejectionCode =
  | 'permission_denied'
  | 'suspended'
  | 'item_missing'
  | 'store_exists'
  | 'invalid_data'
  | 'photo_rejected'
  | 'upload_limit';

export type DeletionNotice = 'store_deleted' | 'account_deleted';

/** An action that the server has not confirmed. */
export interface PendingChange {
  id: string;
  type:
    | 'create_store'
    | 'update_store'
    | 'create_item'
    | 'update_item'
    | 'delete_item'
    | 'restock_item'
    | 'request_review'
    | 'upload_photo'
    | 'record_sale'
    | 'add_opening_balance'
    | 'cancel_sale'
    | 'record_payment'
    | 'cancel_payment'
    | 'update_customer';
  /** The name of the store, item or customer. */
  subject: string | null;
  amountMinor: number | null;
  itemId: string | null;
  createdAt: number;
  /** Null while the change is waiting to be sent. */
  rejectionCode: RejectionCode | null;
}

export interface SellerAccount {
  id: string;
  phone: string;
}

/** The confirmed records with the pending operations applied. Unchanged records keep identity. */
export interface SellerState {
  status: 'signed_out' | 'restoring' | 'no_store' | 'ready';
  account: SellerAccount | null;
  restoreProgress: { restoredCount: number; totalCount: number } | null;
  /** While set, the phone keeps recording and nothing reaches the server. */
  accessIssue: 'suspended' | 'sign_in_required' | null;
  /** Set when a deletion on another phone erased this phone's data. */
  deletionNotice: DeletionNotice | null;
  store: Store | null;
  /** The store's slug is final only once this is true. */
  isStoreSynced: boolean;
  items: ReadonlyMap<string, Item>;
  /** The sales of at least the last 7 days, and those with a pending operation. */
  sales: ReadonlyMap<string, Sale>;
  payments: ReadonlyMap<string, Payment>;
  /** By customer id, for each balance other than 0. */
  debts: ReadonlyMap<string, Debt>;
  /** The URI to display for each local photo reference that this phone holds. */
  localPhotoUris: Record<string, string>;
  pendingChanges: PendingChange[];
  /** Changes whenever a record may have changed, including those outside this state. */
  revision: number;
  isSyncing: boolean;
  hasSyncFailed: boolean;
  lastSyncedAt: number | null;
  hasUnreadableData: boolean;
}

export const SIGNED_OUT_STATE: SellerState = {
  status: 'signed_out',
  account: null,
  restoreProgress: null,
  accessIssue: null,
  deletionNotice: null,
  store: null,
  isStoreSynced: false,
  items: new Map(),
  sales: new Map(),
  payments: new Map(),
  debts: new Map(),
  localPhotoUris: {},
  pendingChanges: [],
  revision: 0,
  isSyncing: false,
  hasSyncFailed: false,
  lastSyncedAt: null,
  hasUnreadableData: false,
};

/** Returns null for a photo that another phone has yet to upload. */
export function getPhotoUri(state: SellerState, reference: string): string | null {
  return getLocalPhotoId(reference) === null
    ? reference
    : (state.localPhotoUris[reference] ?? null);
}
