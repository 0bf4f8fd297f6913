import { sellerOperationSchema, type SellerOperation } from '@/domain/operations/operation';
import { getNextTimestamp } from '@/domain/operations/timestamps';

import type { ServiceContext } from '../serviceContext';
import { createTaskQueue } from '../taskQueue';
import { openAccountParts } from './accountParts';
import { derivePendingChanges, deriveSyncState } from './deriveState';
import { reconcilePhotos } from './reconcilePhotos';
import type { DeletionNotice, SellerAccount, SellerState } from './sellerState';
import { createLiveView } from './view/liveView';
import { loadOperationRecords } from './view/loadRecords';

type WithoutIdentity<Operation> = Operation extends unknown
  ? Omit<Operation, 'id' | 'timestamp'>
  : never;

interface AccountListeners {
  onStateChange(changes: Partial<SellerState>): void;
  onRecordsChange(changes: Partial<SellerState>): void;
  onDeleted(notice: DeletionNotice): void;
}

export type AccountSession = Awaited<ReturnType<typeof openAccountSession>>;

/** One signed-in account: it keeps the view current and reports each change of state. */
export async function openAccountSession(
  context: ServiceContext,
  account: SellerAccount,
  listeners: AccountListeners,
) {
  const parts = await openAccountParts(context, account.id, listeners.onDeleted);
  const { replica, outbox, uploads, photoFiles, clock } = parts;
  const getEntries = () => outbox.state.getState().entries;
  const runPhotoTask = createTaskQueue();
  const { getView, stop: stopView } = createLiveView(replica, outbox, publishRecords);

  /** A failure here is a failed local write, which the next change or sync repeats. */
  function schedulePhotoSteps() {
    return runPhotoTask(() => reconcilePhotos(parts, getView())).catch(() => undefined);
  }

  function publishSyncState() {
    listeners.onStateChange(deriveSyncState(parts, getView()));
  }

  function publishPendingChanges() {
    listeners.onStateChange({
      ...deriveSyncState(parts, getView()),
      pendingChanges: derivePendingChanges(parts, getView()),
    });
  }

  function publishRecords() {
    listeners.onRecordsChange({
      ...getView().getDisplayedRecords(),
      ...deriveSyncState(parts, getView()),
      pendingChanges: derivePendingChanges(parts, getView()),
      account,
    });
    void schedulePhotoSteps();
  }

  const unsubscribeFunctions = [
    stopView,
    parts.diagnostics.subscribe(publishSyncState),
    replica.state.subscribe(publishPendingChanges),
    outbox.state.subscribe(publishSyncState),
    uploads.state.subscribe((state, previous) => {
      publishPendingChanges();
      if (state.entries.length < previous.entries.length) void schedulePhotoSteps();
    }),
  ];

  return {
    ...parts,
    context,
    account,
    getView,
    publishRecords,
    publishSyncState,

    /** Resolves to false when `draft` is invalid, and rejects when it cannot be stored. */
    async submitOperation(draft: WithoutIdentity<SellerOperation>, id = context.generateUuid()) {
      const operation = sellerOperationSchema.safeParse({ ...draft, id, timestamp: 0 }).data;
      if (!operation) return false;
      await loadOperationRecords(replica, operation);
      const afterLastEntry = (getEntries().at(-1)?.operation.timestamp ?? 0) + 1;
      const nowMs = Math.max(clock.createTimestamp(), afterLastEntry);
      const timestamp = getNextTimestamp(getView().records, operation, nowMs);
      await outbox.enqueue(id, { ...operation, timestamp });
      return true;
    },

    /** Resolves once everything that can be sent has been tried. Never rejects. */
    async syncNow() {
      await Promise.all([outbox.syncNow(), uploads.syncNow()]);
      // Each of the two outboxes can add work to the other.
      await schedulePhotoSteps();
      await uploads.waitUntilIdle();
      await schedulePhotoSteps();
      await outbox.waitUntilIdle();
      const usedPhotoIds = getView()
        .listPendingPhotos()
        .map(({ photoId }) => photoId);
      await photoFiles.deleteUnusedPhotos(usedPhotoIds, clock.getNow()).catch(() => undefined);
    },

    async close() {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      outbox.stop();
      uploads.stop();
      await parts.storage.close();
    },
  };
}
