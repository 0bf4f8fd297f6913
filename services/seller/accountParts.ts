import { createStore } from 'zustand/vanilla';

import { dependsOn, sellerOperationSchema } from '@/domain/operations/operation';
import { recordChangesSchema } from '@/domain/operations/records';

import { createOutbox } from '../outbox/outbox';
import type { ServiceContext } from '../serviceContext';
import { createAccountStorage } from './local/accountStorage';
import { recordUnreadablePages } from './local/pageRepairs';
import { openPhotoFiles } from './local/photoFiles';
import { openReplica } from './local/replica';
import { createAccountAccess } from './remote/accountAccess';
import { createPhotoUploads } from './remote/photoUploads';
import { createServerClock } from './remote/serverClock';
import { createSynchronizer } from './remote/synchronizer';
import type { DeletionNotice } from './sellerState';
import { loadCustomerLedgers, loadOperationRecords } from './view/loadRecords';

export type AccountParts = Awaited<ReturnType<typeof openAccountParts>>;

/** Loads one account's local data and connects it to the server. It makes no request. */
export async function openAccountParts(
  context: ServiceContext,
  accountId: string,
  onDeleted: (notice: DeletionNotice) => void,
) {
  const diagnostics = createStore(() => ({
    hasUnreadableData: false,
    isSignInRequired: false,
    restoreTotalCount: null as number | null,
  }));
  const reportUnreadableData = () => diagnostics.setState({ hasUnreadableData: true });

  const storage = createAccountStorage(context.storage, accountId);
  const [replica, photoFiles] = await Promise.all([
    openReplica(storage),
    openPhotoFiles(context, { storage, reportUnreadableData }),
  ]);
  // Stored, because the next start-up pulls no document behind the cursors.
  diagnostics.subscribe(({ hasUnreadableData }) => {
    if (!hasUnreadableData || replica.getMetadata().has_unreadable_data) return;
    replica.updateMetadata(() => ({ has_unreadable_data: true })).catch(() => undefined);
  });
  const clock = createServerClock(context, accountId, replica);
  const access = createAccountAccess(context, accountId, replica, {
    onDeleted,
    onSignInRequired: () => diagnostics.setState({ isSignInRequired: true }),
  });
  const synchronizer = createSynchronizer({
    context,
    replica,
    clock,
    access,
    reportUnreadableData,
    onRestoreCounted: (restoreTotalCount) => diagnostics.setState({ restoreTotalCount }),
  });
  const uploads = createPhotoUploads(context, storage, photoFiles);
  const outbox = createOutbox({
    storage,
    keyPrefix: 'outbox/',
    operationSchema: sellerOperationSchema,
    resultSchema: recordChangesSchema,
    dependsOn,
    saveResult: replica.saveResult,
    pull: synchronizer.pull,
    async send(operation, replaceOperation) {
      const result = await synchronizer.send(operation, replaceOperation);
      await loadCustomerLedgers(replica, result);
      const isStoreAdopted =
        operation.type === 'create_store' && result.stores?.[0]?.id !== operation.store_id;
      if (isStoreAdopted) requestPull();
      return result;
    },
  });

  function requestPull(): void {
    void outbox.syncNow();
  }

  await Promise.all([outbox.load(), uploads.load(), replica.loadRecentDays(clock.getNow())]);
  for (const { operation, result } of outbox.state.getState().entries) {
    await (result
      ? loadCustomerLedgers(replica, result)
      : loadOperationRecords(replica, operation));
  }

  /** After a failed write, the next pull records the pages. */
  function requestRepair() {
    recordUnreadablePages(replica).then(
      (hasNewPage) => hasNewPage && requestPull(),
      () => undefined,
    );
  }
  replica.state.subscribe((state, previous) => {
    if (state.unreadablePageKeys !== previous.unreadablePageKeys) requestRepair();
  });
  return { diagnostics, storage, replica, photoFiles, clock, uploads, outbox };
}
