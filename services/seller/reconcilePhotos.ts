import type { AccountParts } from './accountParts';
import type { SellerView } from './view/sellerView';

/**
 * Queues the next step for each pending photo that this phone holds: its upload, then the
 * operation that attaches its URL. The steps follow from the view, so a kill loses none of them.
 */
export async function reconcilePhotos(
  { replica, photoFiles, uploads, outbox, clock }: AccountParts,
  view: SellerView,
): Promise<void> {
  // The media function accepts photos only for a store that exists.
  const { store } = replica.getMetadata();
  if (!store) return;

  const unusedUploadIds = new Set(uploads.state.getState().entries.map((entry) => entry.id));
  const queuedUploadIds = new Set(unusedUploadIds);
  for (const { photoId: photo_id, itemId } of view.listPendingPhotos()) {
    unusedUploadIds.delete(photo_id);
    const url = photoFiles.getPhoto(photo_id)?.url;
    if (url) {
      const id = `attach/${itemId ?? store.id}/${photo_id}`;
      const fields = { id, timestamp: clock.createTimestamp(), photo_id, url };
      await outbox.enqueue(
        id,
        itemId === null
          ? { ...fields, type: 'attach_logo' }
          : { ...fields, type: 'attach_photo', item_id: itemId },
      );
    } else if (url === null && !queuedUploadIds.has(photo_id)) {
      await uploads.enqueue(photo_id, { photo_id, store_id: store.id });
    }
  }
  for (const photoId of unusedUploadIds) await uploads.discard(photoId);
}
