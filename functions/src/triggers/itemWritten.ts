import type { Firestore } from 'firebase-admin/firestore';

import type { ServerContext } from '../dependencies';
import { getStoreMediaPaths } from '../media/mediaStorage';
import { deleteUnusedPhotos, scheduleOrphanCheck } from '../media/photoCleanup';
import {
  applyModeratorEdit,
  hasModerationStatusChanged,
  isModeratorEdit,
} from '../moderation/moderatorEdits';
import { handlePriceChange } from '../priceAlerts/priceChanges';
import { recountCityItems, recountStoreItems } from '../projection/itemCounts';
import { projectItems } from '../projection/projectItems';
import { sourceItemSchema } from '../projection/sourceDocuments';
import { findChangedFields, type DocumentChange } from './documentChange';

// The first publication writes these two fields, which must not start a second projection.
const PROJECTED_FIELDS = Object.keys(
  sourceItemSchema.omit({ listed_at: true, moderation_status: true }).shape,
);
const UNCOUNTED_FIELDS = ['price_minor', 'description'];

async function updateListing(context: ServerContext, storeId: string, change: DocumentChange) {
  const changedFields = findChangedFields(change, PROJECTED_FIELDS);
  if (hasModerationStatusChanged(change)) changedFields.push('moderation_status');
  if (changedFields.length === 0) return;

  const store = await projectItems(context, storeId, [change.after.id]);
  // Decided from the event, not from what was written, so that a retry still recounts.
  if (store && changedFields.some((field) => !UNCOUNTED_FIELDS.includes(field))) {
    await Promise.all([
      recountStoreItems(context.firestore, storeId),
      recountCityItems(context.firestore, store.city.id),
    ]);
  }
}

async function releasePhotos(firestore: Firestore, storeId: string, change: DocumentChange) {
  const { before, after } = change;
  const previousUrls: string[] = before.get('photo_urls') ?? [];
  const currentUrls: string[] = after.get('photo_urls') ?? [];
  if (!after.exists || after.get('deleted_at')) {
    const urls = [...new Set([...previousUrls, ...currentUrls])];
    await deleteUnusedPhotos(firestore, getStoreMediaPaths(storeId, urls));
  } else {
    const replacedUrls = previousUrls.filter((url) => !currentUrls.includes(url));
    await scheduleOrphanCheck(firestore, storeId, replacedUrls);
  }
}

export async function handleItemWritten(
  context: ServerContext,
  change: DocumentChange,
): Promise<void> {
  const storeId: string = change.after.get('store_id') ?? change.before.get('store_id');
  if (isModeratorEdit(change)) await applyModeratorEdit(context.firestore, change.after);
  await updateListing(context, storeId, change);
  await releasePhotos(context.firestore, storeId, change);
  await handlePriceChange(context, change);
}
