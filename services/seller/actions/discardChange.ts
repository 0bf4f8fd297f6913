import { getItemPhotos } from '@/domain/item';
import { getLiveItem, getStore } from '@/domain/operations/records';
import { buildLocalPhotoReference } from '@/domain/photoReference';

import type { AccountSession } from '../accountSession';
import { PHOTO_CHANGE_PREFIX } from '../pendingChanges';
import { submitAction, type ActionResult } from './actionResult';

/** Takes a photo off its item. An item left without any photo becomes a draft. */
async function discardPhoto(session: AccountSession, photoId: string): Promise<ActionResult> {
  const { records, listPendingPhotos } = session.getView();
  const pendingPhoto = listPendingPhotos().find((photo) => photo.photoId === photoId);
  if (!pendingPhoto) return { value: null };
  const item = pendingPhoto.itemId === null ? undefined : getLiveItem(records, pendingPhoto.itemId);
  if (!item) {
    const logo = getStore(records)?.logo_url ?? null;
    return submitAction(session, { type: 'update_store', changes: { logo } });
  }
  const discardedReference = buildLocalPhotoReference(photoId);
  const otherPhotos = getItemPhotos(item).filter((photo) => photo !== discardedReference);
  const photos = otherPhotos.length > 0 ? otherPhotos : item.photo_urls;
  const changes = photos.length > 0 ? { photos } : { photos, is_draft: true };
  return submitAction(session, { type: 'update_item', item_id: item.id, changes });
}

/** Drops a pending change and the changes that depend on it. */
export async function discardChange(session: AccountSession, id: string): Promise<ActionResult> {
  if (id.startsWith(PHOTO_CHANGE_PREFIX)) {
    return discardPhoto(session, id.slice(PHOTO_CHANGE_PREFIX.length));
  }
  await session.outbox.discard(id);
  return { value: null };
}
