import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS, getDocumentReference } from '../collections';
import type { ServerContext } from '../dependencies';
import { isActiveSeller } from '../sellers';
import { computeKeyedHash } from './keyedHash';

function buildSellerQuery(firestore: Firestore, phone: string) {
  return firestore.collection(COLLECTIONS.sellers).where('phone', '==', phone).limit(1);
}

/** The record that carries a suspension over the deletion of its account. */
export function getSuspendedNumberReference({ firestore, settings }: ServerContext, phone: string) {
  return getDocumentReference(firestore, 'suspendedNumbers', computeKeyedHash(settings, phone));
}

export async function findSellerId(
  { firestore }: ServerContext,
  phone: string,
): Promise<string | null> {
  return (await buildSellerQuery(firestore, phone).get()).docs[0]?.id ?? null;
}

export function findOrCreateSeller(
  context: ServerContext,
  phone: string,
): Promise<{ id: string; isActive: boolean }> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const [seller] = (await transaction.get(buildSellerQuery(firestore, phone))).docs;
    if (seller) return { id: seller.id, isActive: isActiveSeller(seller) };

    const suspendedNumber = await transaction.get(getSuspendedNumberReference(context, phone));
    const id = randomUUID();
    transaction.create(getDocumentReference(firestore, 'sellers', id), {
      phone,
      suspended: suspendedNumber.exists,
      created_at: Date.now(),
    });
    if (suspendedNumber.exists) transaction.delete(suspendedNumber.ref);
    return { id, isActive: !suspendedNumber.exists };
  });
}
