import { deriveItemStatus, type Item } from '../item';
import { buildLocalPhotoReference, getLocalPhotoId } from '../photoReference';
import { moveStock, replayMovements } from '../stock';
import { selectNewestChanges } from './fieldEdits';
import type { OperationOf } from './operation';
import { getStore, type RecordChanges, type SellerRecords } from './records';

/** Publishes the uploaded `photos`. Until one is uploaded, buyers keep seeing `previousUrls`. */
function resolvePhotos(photos: string[], previousUrls: string[]) {
  const urls = photos.filter((reference) => getLocalPhotoId(reference) === null);
  if (urls.length === photos.length) return { photo_urls: urls, pending_photos: null };
  return { photo_urls: urls.length > 0 ? urls : previousUrls, pending_photos: photos };
}

function updateStatus(item: Item, isDraft = item.status === 'draft'): Item {
  return { ...item, status: deriveItemStatus(item, isDraft) };
}

export function createItem(
  records: SellerRecords,
  { item_id, input, timestamp }: OperationOf<'create_item'>,
): RecordChanges {
  const store = getStore(records);
  if (!store || records.items.has(item_id)) return {};
  const { photos, is_draft, ...fields } = input;
  const item: Item = {
    ...fields,
    ...resolvePhotos(photos, []),
    id: item_id,
    store_id: store.id,
    owner_id: store.owner_id,
    currency: store.currency,
    status: 'pending_upload',
    created_at: timestamp,
    updated_at: timestamp,
    field_updated_at: {},
    deleted_at: null,
    review_requested_at: null,
    moderation_status: 'visible',
    moderation_reason: null,
    listed_at: null,
  };
  return { items: [updateStatus(item, is_draft)] };
}

export function updateItem(
  records: SellerRecords,
  item: Item,
  { id, changes, timestamp }: OperationOf<'update_item'>,
): RecordChanges {
  const edit = selectNewestChanges(item, changes, timestamp);
  if (!edit || records.stock_adjustments.has(id)) return {};
  const { photos, is_draft, stock, ...fields } = edit.changes;
  const editedItem = {
    ...item,
    ...fields,
    ...edit.timestamps,
    ...(photos && resolvePhotos(photos, item.photo_urls)),
  };
  if (stock === undefined) return { items: [updateStatus(editedItem, is_draft)] };

  const replay =
    stock === null
      ? { stock, updatedAt: timestamp, changedSales: [] }
      : replayMovements(
          { itemId: item.id, stock, timestamp },
          records.sales.values(),
          records.stock_adjustments.values(),
        );
  const updated_at = Math.max(editedItem.updated_at, replay.updatedAt);
  return {
    items: [updateStatus({ ...editedItem, stock: replay.stock, updated_at }, is_draft)],
    sales: replay.changedSales,
    stock_adjustments: [
      { id, item_id: item.id, kind: 'recount', quantity: stock, created_at: timestamp },
    ],
  };
}

export function attachPhoto(
  item: Item,
  { photo_id, url }: OperationOf<'attach_photo'>,
): RecordChanges {
  const localReference = buildLocalPhotoReference(photo_id);
  if (!item.pending_photos?.includes(localReference)) return {};
  const photos = item.pending_photos.map((photo) => (photo === localReference ? url : photo));
  return { items: [updateStatus({ ...item, ...resolvePhotos(photos, item.photo_urls) })] };
}

export function restockItem(
  records: SellerRecords,
  item: Item,
  { id, quantity, timestamp }: OperationOf<'restock_item'>,
): RecordChanges {
  if (records.stock_adjustments.has(id)) return {};
  const movement = moveStock(item, quantity, timestamp);
  return {
    items: movement ? [movement.item] : [],
    stock_adjustments: [{ id, item_id: item.id, kind: 'restock', quantity, created_at: timestamp }],
  };
}

export function requestReview(item: Item, timestamp: number): RecordChanges {
  if (item.moderation_status !== 'hidden' || item.review_requested_at !== null) return {};
  return { items: [{ ...item, review_requested_at: timestamp }] };
}

/** Leaves a tombstone, so that a late replay cannot create the item again. */
export function deleteItem(item: Item, timestamp: number): RecordChanges {
  const tombstone = { ...item, photo_urls: [], pending_photos: null, deleted_at: timestamp };
  return { items: [updateStatus(tombstone, true)] };
}
