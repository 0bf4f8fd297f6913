import {
  doc,
  getDocs,
  query,
  where,
  type Firestore,
  type Transaction,
} from 'firebase/firestore/lite';

import { COLLECTIONS } from '@/domain/collections';
import {
  getReadIds,
  isRecount,
  isStoreEdit,
  type OperationOf,
  type SellerOperation,
} from '@/domain/operations/operation';
import {
  createRecords,
  getLiveItem,
  mergeChanges,
  type RecordKind,
  type SellerRecords,
} from '@/domain/operations/records';
import { getQuantitiesByItemId } from '@/domain/sale';
import { buildSlugCandidates } from '@/domain/slug';
import { canHaveMovedAfter } from '@/domain/stock';

import { getCollection, getReference, parseRecord } from './documents';

export interface TransactionScope {
  firestore: Firestore;
  transaction: Transaction;
  storeId: string;
}

async function readRecords(
  { firestore, transaction, storeId }: TransactionScope,
  records: SellerRecords,
  idsByKind: Partial<Record<RecordKind, string[]>>,
) {
  const entries = Object.entries(idsByKind) as [RecordKind, string[]][];
  const reads = entries.flatMap(([kind, ids]) =>
    ids.map(async (id) => {
      const snapshot = await transaction.get(getReference(firestore, kind, storeId, id));
      const record = parseRecord(kind, snapshot);
      if (record) mergeChanges(records, { [kind]: [record] });
    }),
  );
  await Promise.all(reads);
}

/**
 * Reads the sales and restocks that can follow a count. A transaction cannot hold a query, but a
 * movement that commits meanwhile changes the item, which fails the transaction.
 */
async function readMovementsAfter(
  scope: TransactionScope,
  records: SellerRecords,
  { item_id, timestamp: countedAt }: OperationOf<'update_item'>,
) {
  async function findLaterRecords<Kind extends RecordKind>(kind: Kind, timeField: string) {
    const collection = getCollection(scope.firestore, kind, scope.storeId);
    const { docs } = await getDocs(query(collection, where(timeField, '>', countedAt)));
    return docs.flatMap((snapshot) => parseRecord(kind, snapshot) ?? []);
  }

  const item = getLiveItem(records, item_id);
  if (!item || !canHaveMovedAfter(item, countedAt)) return;
  const [laterSales, cancelledSales, stock_adjustments] = await Promise.all([
    findLaterRecords('sales', 'stock_removed_at'),
    findLaterRecords('sales', 'cancelled_at'),
    findLaterRecords('stock_adjustments', 'created_at'),
  ]);
  mergeChanges(records, { stock_adjustments });
  const saleIds = [...laterSales, ...cancelledSales]
    .filter((sale) => getQuantitiesByItemId(sale).has(item_id))
    .map((sale) => sale.id);
  await readRecords(scope, records, { sales: [...new Set(saleIds)] });
}

/** Reads what `operation` needs, in one round trip unless it is a recount. */
export async function readOperationRecords(
  scope: TransactionScope,
  operation: SellerOperation,
): Promise<SellerRecords> {
  const records = createRecords();
  const stores = isStoreEdit(operation) ? [scope.storeId] : [];
  await readRecords(scope, records, { ...getReadIds(operation), stores });
  if (isRecount(operation)) await readMovementsAfter(scope, records, operation);
  return records;
}

/** Resolves to the account's store if it already has one, and to the first free slug. */
export async function readStoreClaims(
  scope: TransactionScope,
  { owner_id, store_id, input }: OperationOf<'create_store'>,
) {
  const { firestore, transaction } = scope;
  const slugs = buildSlugCandidates(input.name, store_id);
  const [ownerClaim, ...slugClaims] = await Promise.all([
    transaction.get(doc(firestore, COLLECTIONS.storeOwners, owner_id)),
    ...slugs.map((slug) => transaction.get(doc(firestore, COLLECTIONS.storeSlugs, slug))),
  ]);
  const records = createRecords();
  const stores: string[] = ownerClaim.exists() ? [ownerClaim.get('store_id')] : [];
  await readRecords(scope, records, { stores });
  return { records, freeSlug: slugClaims.find((claim) => !claim.exists())?.id };
}
