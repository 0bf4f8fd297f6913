import { signInWithCustomToken, type Auth } from 'firebase/auth';

import { COLLECTIONS } from '@/domain/collections';
import type { KeyValueStorage } from '@/services/dependencies';
import { writeSessionRecord } from '@/services/seller/local/sessionRecord';

import { getAdminClient } from '../emulators/adminClient';

/** Leaves a phone as `verifyCode` does, without the code and its limit of one a minute. */
export async function signInAsSeller(
  phone: { auth: Auth; storage: KeyValueStorage; projectId?: string },
  sellerId: string,
): Promise<void> {
  const token = await getAdminClient().auth.createCustomToken(sellerId, { seller: true });
  await signInWithCustomToken(phone.auth, token);
  const { firestore } = getAdminClient(phone.projectId);
  const seller = await firestore.collection(COLLECTIONS.sellers).doc(sellerId).get();
  if (!seller.exists) throw new Error(`sellerId "${sellerId}" has no sellers record`);
  const account = { id: sellerId, phone: seller.get('phone') as string };
  await writeSessionRecord(phone.storage, { account, erasure: null });
}
