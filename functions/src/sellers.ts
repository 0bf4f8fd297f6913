import type { DocumentSnapshot } from 'firebase-admin/firestore';

/** Any value of `suspended` but false suspends, so that a mistyped console edit fails closed. */
export function isActiveSeller(seller: DocumentSnapshot): boolean {
  return seller.get('suspended') === false;
}
