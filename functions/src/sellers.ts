import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from './collections';

/** Any value of `suspended` but false suspends, so that a mistyped console edit fails closed. */
export function isActiveSeller(seller: DocumentSnapshot): boolean {
  return seller.get('suspended') === false;
}

export function buildSellerQuery(firestore: Firestore, phone: string) {
  return firestore.collection(COLLECTIONS.sellers).where('phone', '==', phone).limit(1);
}
