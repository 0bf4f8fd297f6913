import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getMediaStoreId, MediaRejectedError } from '@/domain/media';

import { getDocumentReference } from '../collections';
import { isActiveSeller } from '../sellers';

/** Throws unless `sellerId` is active and owns the store that `mediaPath` names. */
export async function verifyMediaOwner(
  firestore: Firestore,
  reader: Firestore | Transaction,
  sellerId: string,
  mediaPath: string,
): Promise<void> {
  const [seller, claim] = await reader.getAll(
    getDocumentReference(firestore, 'sellers', sellerId),
    getDocumentReference(firestore, 'storeOwners', sellerId),
  );
  if (!seller || !isActiveSeller(seller)) {
    throw new MediaRejectedError('account_inactive', 'the seller account is suspended or deleted');
  }
  if (claim?.get('store_id') !== getMediaStoreId(mediaPath)) {
    throw new MediaRejectedError(
      'not_store_owner',
      `the seller does not own the store of ${mediaPath}`,
    );
  }
}
