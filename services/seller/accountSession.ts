import { sellerOperationSchema, type SellerOperation } from '@/domain/operations/operation';
import { getNextTimestamp } from '@/domain/operations/timestamps';

import type { ServiceContext } from '../serviceContext';
import { createTaskQueue } from '../taskQueue';
import { openAccountParts } from './accountParts';
import { derivePendingChanges, deriveSyncState } from './deriveState';
import { reconcilePhotos } from './reconcilePhotos';
import type { DeletionNotice, SellerAccount, SellerState } from './sellerState';
import { loadRecordsFor } from './view/loadRecords';
import { buildView } from './view/sellerView';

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
  let view = buildView(replica, getEntries());

  /** A failure here is a failed local write, which the next change or sync repeats. */
  function schedulePhotoSteps() {
    return runPhotoTask(() => reconcilePhotos(parts, view)).catch(() => undefined);
  }

  function publishSyncState() {
    listeners.onStateChange(deriveSyncState(parts, view));
  }

  function publishPendingChanges() {
    listeners.onStateChange({
      ...deriveSyncState(parts, view),
      pendingChanges: derivePendingChanges(parts, view),
    });
  }

  function publishRecords() {
    listeners.onRecordsChange({
      ...view.getDisplayedRecords(),
      ...deriveSyncState(parts, view),
      pendingChanges: derivePendingChanges(parts, view),
      account,
    });
    void schedulePhotoSteps();
  }

  function rebuildView() {
    view = buildView(replica, getEntries(), view.getDisplayedRecords());
    publishRecords();
  }

  const unsubscribeFunctions = [
    parts.findings.subscribe(publishSyncState),
    replica.state.subscribe((state, previous) => {
      const isStoreChanged = state.metadata.store !== previous.metadata.store;
      if (isStoreChanged || state.revision !== previous.revision) rebuildView();
      else publishPendingChanges();
    }),
    outbox.state.subscribe(({ entries, lastChange }, previous) => {
      if (entries === previous.entries) publishSyncState();
      else if (lastChange && view.tryEntryChange(lastChange)) publishRecords();
      else rebuildView();
    }),
    uploads.state.subscribe((state, previous) => {
      publishPendingChanges();
      if (state.entries.length < previous.entries.length) void schedulePhotoSteps();
    }),
  ];

  return {
    ...parts,
    context,
    account,
    getView: () => view,
    publishRecords,
    publishSyncState,

    /** Resolves to false when `draft` is invalid, and rejects when it cannot be stored. */
    async submitOperation(draft: WithoutIdentity<SellerOperation>, id = context.generateUuid()) {
      const operation = sellerOperationSchema.safeParse({ ...draft, id, timestamp: 0 }).data;
      if (!operation) return false;
      await loadRecordsFor(replica, operation);
      const afterLastEntry = (getEntries().at(-1)?.operation.timestamp ?? 0) + 1;
      const nowMs = Math.max(clock.createTimestamp(), afterLastEntry);
      const timestamp = getNextTimestamp(view.records, operation, nowMs);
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
      const usedPhotoIds = view.listPendingPhotos().map(({ photoId }) => photoId);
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
