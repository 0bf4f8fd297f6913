import {
  documentId,
  getCount,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  startAt,
  Timestamp,
  where,
  type Firestore,
} from 'firebase/firestore/lite';

import type { Store } from '@/domain/store';

import type { ServiceContext } from '../../serviceContext';
import type { PullCursor, Replica } from '../local/replica';
import { getCollection, parseRecord } from './documents';
import { FIRST_PAGE_SIZE, getNextPageSize, PAGE_TIMEOUT_MS } from './pageSize';

const PULLED_KINDS = ['items', 'customers', 'sales', 'payments'] as const;
type PulledKind = (typeof PULLED_KINDS)[number];

/** `synced_at` precedes its commit, so a query can miss a document stamped this recently. */
const COMMIT_DELAY_MARGIN_MS = 30_000;

function buildQuery(firestore: Firestore, kind: PulledKind, store: Store) {
  const filters =
    kind === 'items'
      ? [where('owner_id', '==', store.owner_id), where('store_id', '==', store.id)]
      : [];
  const order = [orderBy('synced_at'), orderBy(documentId())];
  return query(getCollection(firestore, kind, store.id), ...filters, ...order);
}

function toCursor({ seconds, nanoseconds }: Timestamp, document_id: string | null): PullCursor {
  return { seconds, nanoseconds, document_id };
}

function toStartConstraint({ seconds, nanoseconds, document_id }: PullCursor) {
  const time = new Timestamp(seconds, nanoseconds);
  return document_id === null ? startAt(time) : startAfter(time, document_id);
}

/** Resolves to the number of documents that a restore reads. */
export async function countRecords(context: ServiceContext, store: Store): Promise<number> {
  const snapshots = await Promise.all(
    PULLED_KINDS.map((kind) =>
      context.connectivity.runRequest(() =>
        getCount(buildQuery(context.sellerClient.firestore, kind, store)),
      ),
    ),
  );
  return snapshots.reduce((sum, snapshot) => sum + snapshot.data().count, 0);
}

/** Copies the documents written since the stored cursors, saving a cursor after each page. */
export async function pullRecords(
  { sellerClient, connectivity }: ServiceContext,
  replica: Replica,
  store: Store,
  reportUnreadableData: () => void,
): Promise<void> {
  const safeMs = replica.getMetadata().clock_measured_at - COMMIT_DELAY_MARGIN_MS;
  const safeCursor = toCursor(Timestamp.fromMillis(safeMs), null);
  const { is_restored: isRestored } = replica.getMetadata();
  const saveChanges = isRestored ? replica.saveChanges : replica.saveRestoredChanges;

  async function pullCollection(kind: PulledKind) {
    const baseQuery = buildQuery(sellerClient.firestore, kind, store);
    let cursor = replica.getMetadata().cursors[kind];
    let pageSize = FIRST_PAGE_SIZE;
    for (;;) {
      const start = cursor ? [toStartConstraint(cursor)] : [];
      const pageQuery = query(baseQuery, ...start, limit(pageSize));
      const startMs = performance.now();
      const { docs } = await connectivity.runRequest(() => getDocs(pageQuery), PAGE_TIMEOUT_MS);
      const lastDocument = docs[pageSize - 1];
      pageSize = getNextPageSize(pageSize, performance.now() - startMs);

      const records = docs.flatMap((snapshot) => parseRecord(kind, snapshot) ?? []);
      if (records.length < docs.length) reportUnreadableData();
      if (records.length > 0) await saveChanges({ [kind]: records });

      cursor = lastDocument && toCursor(lastDocument.get('synced_at'), lastDocument.id);
      const resumeCursor = cursor && cursor.seconds < safeCursor.seconds ? cursor : safeCursor;
      await replica.updateMetadata(({ cursors, restored_count }) => ({
        cursors: { ...cursors, [kind]: resumeCursor },
        restored_count: isRestored ? restored_count : restored_count + docs.length,
      }));
      if (!cursor) return;
    }
  }

  // Every collection ends before a failure is thrown, so no pull overlaps the next operation.
  const pulls = PULLED_KINDS.map(pullCollection);
  await Promise.allSettled(pulls);
  await Promise.all(pulls);
}
