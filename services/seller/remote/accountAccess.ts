import { doc, getDoc } from 'firebase/firestore/lite';

import { COLLECTIONS } from '@/domain/collections';

import { hasErrorCode } from '../../firebase/errorCode';
import type { ServiceContext } from '../../serviceContext';
import type { Replica } from '../local/replica';
import type { DeletionNotice } from '../sellerState';

interface AccessListeners {
  onDeleted(notice: DeletionNotice): void;
  onSignInRequired(): void;
}

export type AccountAccess = ReturnType<typeof createAccountAccess>;

/** Finds out when the account has been signed out, suspended or deleted elsewhere. */
export function createAccountAccess(
  { sellerClient: { auth, firestore }, connectivity }: ServiceContext,
  accountId: string,
  replica: Replica,
  listeners: AccessListeners,
) {
  function readDocument(collectionName: string, id: string) {
    return connectivity.runRequest(() => getDoc(doc(firestore, collectionName, id)));
  }

  function reportDeletion(notice: DeletionNotice): never {
    listeners.onDeleted(notice);
    throw new Error(`account ${accountId} can no longer sync: ${notice}`);
  }

  // Without a sign-in the rules reveal a slug only once it has no owner.
  async function isSlugOwnerless(slug: string): Promise<boolean> {
    try {
      return (await readDocument(COLLECTIONS.storeSlugs, slug)).get('owner_id') === null;
    } catch (error) {
      if (hasErrorCode(error, 'permission-denied')) return false;
      throw error;
    }
  }

  /** Firebase drops a user who is deleted, and also one whose token it merely fails to renew. */
  async function assertSignedIn() {
    await auth.authStateReady();
    if (auth.currentUser?.uid === accountId) return;
    const { store } = replica.getMetadata();
    if (store && (await isSlugOwnerless(store.slug))) reportDeletion('account_deleted');
    listeners.onSignInRequired();
    throw new Error(`account ${accountId} is not signed in to Firebase`);
  }

  /** Records a suspension, and resolves to the id of the account's store, if it has one. */
  async function checkAccount(): Promise<string | undefined> {
    const [seller, ownerClaim] = await Promise.all([
      readDocument(COLLECTIONS.sellers, accountId),
      readDocument(COLLECTIONS.storeOwners, accountId),
    ]);
    const storeId: string | undefined = ownerClaim.get('store_id');
    const { store, is_suspended } = replica.getMetadata();
    if (!seller.exists()) reportDeletion('account_deleted');
    if (store && store.id !== storeId) reportDeletion('store_deleted');
    const isSuspended = seller.get('suspended') !== false;
    if (isSuspended !== is_suspended) {
      await replica.updateMetadata(() => ({ is_suspended: isSuspended }));
    }
    return storeId;
  }

  /** Runs `task` as the account. After a denial, looks for the cause before rethrowing it. */
  async function runAsAccount<Result>(task: () => Promise<Result>): Promise<Result> {
    await assertSignedIn();
    try {
      return await task();
    } catch (error) {
      await assertSignedIn();
      if (hasErrorCode(error, 'permission-denied')) await checkAccount();
      // The SDK renews a token by the phone's clock, so it misses the expiry if that was set back.
      if (hasErrorCode(error, 'unauthenticated')) await auth.currentUser?.getIdToken(true);
      throw error;
    }
  }

  return { checkAccount, runAsAccount };
}
