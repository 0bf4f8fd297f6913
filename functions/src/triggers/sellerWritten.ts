import { COLLECTIONS } from '../collections';
import type { ServerContext } from '../dependencies';
import { projectCatalogue } from '../projection/projectStore';
import { isActiveSeller } from '../sellers';
import type { DocumentChange } from './documentChange';

/** Takes a suspended seller's store and listings out of view, or puts them back. */
export async function handleSellerWritten(
  context: ServerContext,
  { before, after }: DocumentChange,
): Promise<void> {
  if (isActiveSeller(before) === isActiveSeller(after)) return;

  const stores = await context.firestore
    .collection(COLLECTIONS.stores)
    .where('owner_id', '==', after.id)
    .get();
  for (const store of stores.docs.filter((snapshot) => !snapshot.get('deleted_at'))) {
    await projectCatalogue(context, store.id, [store.get('city_id')]);
  }
}
