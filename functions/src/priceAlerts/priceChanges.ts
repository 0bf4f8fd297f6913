import { getDocumentReference } from '../collections';
import type { ServerContext } from '../dependencies';
import { resolvePhotoUrls } from '../media/mediaStorage';
import { buildListing } from '../projection/buildListing';
import { parseListableItem, readPublishableStore } from '../projection/sourceDocuments';
import type { DocumentChange } from '../triggers/documentChange';
import { notifyPriceDrop } from './notices';

/** Writes the history row of a price change and, for a drop of a listed item, the notices. */
export async function handlePriceChange(
  context: ServerContext,
  { before, after }: DocumentChange,
): Promise<void> {
  const { firestore } = context;
  const oldMinor: number = before.get('price_minor');
  const newMinor: number = after.get('price_minor');
  const changedAt = after.updateTime;
  if (!before.exists || !changedAt || oldMinor === newMinor) return;

  // The commit time identifies the write, and is the same in each delivery of its event.
  const changeId = `${after.id}_${changedAt.seconds}_${changedAt.nanoseconds}`;
  const storeId: string = after.get('store_id');

  const store = await firestore.runTransaction(async (transaction) => {
    const [currentItem, currentStore] = await transaction.getAll(
      after.ref,
      getDocumentReference(firestore, 'stores', storeId),
    );
    // A late event must not add documents that the store's deletion has already passed.
    if (!currentItem?.exists || currentStore?.get('deleted_at')) return null;
    const publishableStore = await readPublishableStore(firestore, transaction, storeId);

    transaction.set(getDocumentReference(firestore, 'priceHistory', changeId), {
      item_id: after.id,
      store_id: storeId,
      owner_id: after.get('owner_id'),
      old_minor: oldMinor,
      new_minor: newMinor,
      changed_at: changedAt.toMillis(),
    });
    const isWithdrawn =
      currentItem.get('deleted_at') || currentItem.get('moderation_status') === 'hidden';
    return isWithdrawn ? null : publishableStore;
  });

  // The item as the event has it, so that each of two quick drops gets its own notices.
  const item = parseListableItem(after);
  if (!store || !item || newMinor > oldMinor) return;
  const publicUrls = await resolvePhotoUrls(context, storeId, item.photo_urls);
  const listing = buildListing({ item, store, publicUrls }, changedAt.toMillis());
  if (listing) await notifyPriceDrop(context, { changeId, changedAt, listing, oldMinor });
}
