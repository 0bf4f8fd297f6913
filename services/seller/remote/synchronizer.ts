import { getDoc } from 'firebase/firestore/lite';

import { getReadIds, type SellerOperation } from '@/domain/operations/operation';
import { createRecords, type RecordChanges } from '@/domain/operations/records';
import { clampOperation } from '@/domain/operations/timestamps';
import type { Store } from '@/domain/store';

import { hasErrorCode } from '../../firebase/errorCode';
import { OperationRejectedError } from '../../outbox/outbox';
import type { ServiceContext } from '../../serviceContext';
import { pullWithRepairs } from '../local/pageRepairs';
import type { Replica } from '../local/replica';
import type { RejectionCode } from '../sellerState';
import type { AccountAccess } from './accountAccess';
import { commitOperation } from './commitOperation';
import { getReference, parseRecord } from './documents';
import { countRecords, pullRecords } from './pullRecords';
import type { ServerClock } from './serverClock';

const MAX_CLOCK_AGE_TO_SEND_MS = 10 * 60_000;
const MAX_CLOCK_AGE_TO_PULL_MS = 60_000;

type ReplaceOperation = (operation: SellerOperation) => Promise<void>;

interface SynchronizerOptions {
  context: ServiceContext;
  replica: Replica;
  clock: ServerClock;
  access: AccountAccess;
  onRestoreCounted(totalCount: number): void;
  reportUnreadableData(): void;
}

/** The two network steps of a seller's outbox. */
export function createSynchronizer(options: SynchronizerOptions) {
  const { context, replica, clock, access } = options;

  async function pullStore(): Promise<Store | null> {
    const storeId = await access.checkAccount();
    if (!storeId) return null;
    const reference = getReference(context.sellerClient.firestore, 'stores', storeId, storeId);
    const snapshot = await context.connectivity.runRequest(() => getDoc(reference));
    const store = parseRecord('stores', snapshot);
    if (!store) throw new Error(`stores/${storeId} is missing or invalid`);
    await replica.updateMetadata((metadata) => ({
      store,
      is_restored: metadata.is_restored && metadata.store !== null,
    }));
    return store;
  }

  /** A suspension stops the whole outbox, so it is thrown as a failure and not as a rejection. */
  function assertNotSuspended() {
    if (replica.getMetadata().is_suspended) throw new Error('the seller is suspended');
  }

  function getConfirmedRecords(operation: SellerOperation) {
    const { store } = replica.getMetadata();
    const readIds = getReadIds(operation);
    return createRecords({
      stores: store ? [store] : [],
      items: readIds.items.flatMap((id) => replica.getItem(id) ?? []),
      customers: readIds.customers.flatMap((id) => replica.getLoadedCustomer(id) ?? []),
    });
  }

  async function prepareAndCommit(operation: SellerOperation, replaceOperation: ReplaceOperation) {
    if (replica.getMetadata().is_suspended) await access.checkAccount();
    assertNotSuspended();
    await clock.measureOffset(MAX_CLOCK_AGE_TO_SEND_MS);
    const needsStore = operation.type !== 'create_store';
    const store = replica.getMetadata().store ?? (needsStore ? await pullStore() : null);
    const clampedOperation = clampOperation(
      getConfirmedRecords(operation),
      operation,
      clock.createTimestamp(),
    );
    // Stored first, because a replay clamped to a later time would override the edits made since.
    if (clampedOperation !== operation) await replaceOperation(clampedOperation);
    return commitOperation(context, clampedOperation, store);
  }

  async function send(
    operation: SellerOperation,
    replaceOperation: ReplaceOperation,
  ): Promise<RecordChanges> {
    try {
      return await access.runAsAccount(() => prepareAndCommit(operation, replaceOperation));
    } catch (error) {
      assertNotSuspended();
      if (hasErrorCode(error, 'permission-denied')) {
        throw new OperationRejectedError<RejectionCode>('permission_denied');
      }
      if (hasErrorCode(error, 'failed-precondition', 'invalid-argument')) {
        throw new OperationRejectedError<RejectionCode>('invalid_data');
      }
      throw error;
    }
  }

  async function pull() {
    await clock.measureOffset(MAX_CLOCK_AGE_TO_PULL_MS);
    await replica.loadRecentDays(clock.getNow());
    const store = await pullStore();
    if (store) {
      if (!replica.getMetadata().is_restored) {
        options.onRestoreCounted(await countRecords(context, store));
      }
      await pullWithRepairs(replica, () =>
        pullRecords(context, replica, store, options.reportUnreadableData),
      );
    }
    if (!replica.getMetadata().is_restored) await replica.finishRestore();
    await replica.updateMetadata(() => ({ last_synced_at: clock.getNow() }));
  }

  return { send, pull: () => access.runAsAccount(pull) };
}
