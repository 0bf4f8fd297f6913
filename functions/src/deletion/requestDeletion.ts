import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { getDocumentReference } from '../collections';
import type { ServerContext } from '../dependencies';
import { getUploadLimitKey } from '../media/mediaStorage';
import { isActiveSeller } from '../sellers';
import { getSuspendedNumberReference } from '../signIn/sellerAccounts';
import { deleteStoreListings } from './deleteStoreListings';

/**
 * Removes the owner's claim, which stops their writes, and sets `deleted_at`, which starts
 * `purgeStore`. Resolves to the store's id, or to null when the seller has no store.
 */
async function markStoreDeleted(firestore: Firestore, transaction: Transaction, sellerId: string) {
  const claim = await transaction.get(getDocumentReference(firestore, 'storeOwners', sellerId));
  if (!claim.exists) return null;
  const storeId: string = claim.get('store_id');
  const store = await transaction.get(getDocumentReference(firestore, 'stores', storeId));

  transaction.delete(claim.ref);
  transaction.delete(getDocumentReference(firestore, 'publicStores', storeId));
  if (store.exists) {
    transaction.update(store.ref, {
      deleted_at: Date.now(),
      synced_at: FieldValue.serverTimestamp(),
    });
    // The slug stays claimed, so that a printed poster never leads to another seller's store.
    transaction.set(getDocumentReference(firestore, 'storeSlugs', store.get('slug')), {
      store_id: storeId,
      owner_id: null,
    });
  }
  return storeId;
}

export async function deleteSellerStore(
  { firestore }: ServerContext,
  sellerId: string,
): Promise<void> {
  const storeId = await firestore.runTransaction((transaction) =>
    markStoreDeleted(firestore, transaction, sellerId),
  );
  if (storeId) await deleteStoreListings(firestore, storeId);
}

/** Idempotent. The caller has verified that the request comes from the account's owner. */
export async function deleteSellerAccount(context: ServerContext, sellerId: string): Promise<void> {
  const { firestore, auth } = context;
  // First, because after a failure here the owner can sign in to the same account and try again.
  await auth.deleteUser(sellerId).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });

  const storeId = await firestore.runTransaction(async (transaction) => {
    const seller = await transaction.get(getDocumentReference(firestore, 'sellers', sellerId));
    const deletedStoreId = await markStoreDeleted(firestore, transaction, sellerId);
    if (seller.exists && !isActiveSeller(seller)) {
      transaction.set(getSuspendedNumberReference(context, seller.get('phone')), {
        created_at: Date.now(),
      });
    }
    transaction.delete(seller.ref);
    transaction.delete(getDocumentReference(firestore, 'sellerClocks', sellerId));
    transaction.delete(getDocumentReference(firestore, 'rateLimits', getUploadLimitKey(sellerId)));
    return deletedStoreId;
  });
  if (storeId) await deleteStoreListings(firestore, storeId);
}
