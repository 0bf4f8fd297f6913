import { getStore } from '@/domain/operations/records';

import type { AccountParts } from './accountParts';
import { hasUnrepairedPages } from './local/pageRepairs';
import { listPendingChanges, type QueuedPhoto } from './pendingChanges';
import type { SellerState } from './sellerState';
import type { SellerView } from './view/sellerView';

function listQueuedPhotos({ photoFiles, uploads }: AccountParts, view: SellerView) {
  const { entries } = uploads.state.getState();
  const rejectionCodes = new Map(entries.map((entry) => [entry.id, entry.rejection_code]));
  return view.listPendingPhotos().flatMap(({ photoId, itemId }): QueuedPhoto[] => {
    const photo = photoFiles.getPhoto(photoId);
    const rejectionCode = rejectionCodes.get(photoId) ?? null;
    return photo ? [{ photoId, itemId, createdAt: photo.created_at, rejectionCode }] : [];
  });
}

export function derivePendingChanges(parts: AccountParts, view: SellerView) {
  return listPendingChanges(
    view.records,
    view.listQueuedChanges(),
    listQueuedPhotos(parts, view),
    parts.replica.getMetadata().is_suspended,
  );
}

export function deriveSyncState(parts: AccountParts, view: SellerView): Partial<SellerState> {
  const metadata = parts.replica.getMetadata();
  const outbox = parts.outbox.state.getState();
  const uploads = parts.uploads.state.getState();
  const { hasUnreadableData, isSignInRequired, restoreTotalCount } = parts.diagnostics.getState();
  const storeStatus = getStore(view.records) ? 'ready' : 'no_store';
  const suspension = metadata.is_suspended ? 'suspended' : null;

  return {
    status: metadata.is_restored ? storeStatus : 'restoring',
    restoreProgress:
      metadata.is_restored || restoreTotalCount === null
        ? null
        : {
            restoredCount: Math.min(metadata.restored_count, restoreTotalCount),
            totalCount: restoreTotalCount,
          },
    accessIssue: isSignInRequired ? 'sign_in_required' : suspension,
    isStoreSynced: metadata.store !== null,
    localPhotoUris: parts.photoFiles.getDisplayUris(),
    isSyncing: outbox.isSyncing || uploads.isSyncing,
    hasSyncFailed: outbox.hasFailed || uploads.hasFailed,
    lastSyncedAt: metadata.last_synced_at,
    hasUnreadableData:
      hasUnreadableData ||
      metadata.has_unreadable_data ||
      hasUnrepairedPages(parts.replica) ||
      outbox.unreadableCount > 0,
  };
}
