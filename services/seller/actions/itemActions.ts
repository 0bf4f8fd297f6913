import { getItemPhotos, type ItemInput } from '@/domain/item';
import { MAX_STOCK } from '@/domain/limits';
import { getLiveItem, getStore } from '@/domain/operations/records';

import type { AccountSession } from '../accountSession';
import { isEmpty, omitUnchanged, submitAction, type ActionResult } from './actionResult';

export async function importPhoto(
  session: AccountSession,
  sourceUri: string,
): Promise<ActionResult<string>> {
  const reference = await session.photoFiles.importPhoto(sourceUri, session.clock.getNow());
  session.publishSyncState();
  return { value: reference };
}

export async function createItem(
  session: AccountSession,
  id: string,
  input: ItemInput,
): Promise<ActionResult<null, 'photo_required'>> {
  const { records } = session.getView();
  if (!getStore(records)) return { errorCode: 'no_store' };
  if (records.items.has(id)) return { value: null };
  if (!input.is_draft && input.photos.length === 0) return { errorCode: 'photo_required' };
  return submitAction(session, { type: 'create_item', item_id: id, input });
}

export async function updateItem(
  session: AccountSession,
  id: string,
  input: Partial<ItemInput>,
): Promise<ActionResult<null, 'item_missing' | 'photo_required'>> {
  const item = getLiveItem(session.getView().records, id);
  if (!item) return { errorCode: 'item_missing' };
  const resolvePhotos = (photos: string[]) => photos.map(session.photoFiles.resolveReference);
  const current = {
    ...item,
    photos: resolvePhotos(getItemPhotos(item)),
    is_draft: item.status === 'draft',
    // A count is recorded even when it confirms the stock: it overrides earlier unsent movements.
    stock: item.stock === null ? null : undefined,
  };
  const changes = omitUnchanged<ItemInput>(
    { ...input, photos: input.photos && resolvePhotos(input.photos) },
    current,
  );
  if (isEmpty(changes)) return { value: null };
  const { photos, is_draft } = { ...current, ...changes };
  const affectsPublication = changes.photos !== undefined || changes.is_draft !== undefined;
  if (affectsPublication && !is_draft && photos.length === 0) {
    return { errorCode: 'photo_required' };
  }
  return submitAction(session, { type: 'update_item', item_id: id, changes });
}

export async function restockItem(
  session: AccountSession,
  id: string,
  quantity: number,
): Promise<ActionResult<null, 'item_missing' | 'stock_limit'>> {
  const item = getLiveItem(session.getView().records, id);
  if (!item) return { errorCode: 'item_missing' };
  if ((item.stock ?? 0) + quantity > MAX_STOCK) return { errorCode: 'stock_limit' };
  if (item.stock !== null) {
    return submitAction(session, { type: 'restock_item', item_id: id, quantity });
  }
  return submitAction(session, { type: 'update_item', item_id: id, changes: { stock: quantity } });
}

export async function deleteItem(session: AccountSession, id: string): Promise<ActionResult> {
  const item = getLiveItem(session.getView().records, id);
  if (!item) return { value: null };
  return submitAction(session, { type: 'delete_item', item_id: id, item_name: item.name });
}

export async function requestReview(
  session: AccountSession,
  id: string,
): Promise<ActionResult<null, 'item_missing'>> {
  if (!getLiveItem(session.getView().records, id)) return { errorCode: 'item_missing' };
  return submitAction(session, { type: 'request_review', item_id: id });
}
