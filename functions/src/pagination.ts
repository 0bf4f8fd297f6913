import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const DEFAULT_PAGE_SIZE = 200;

/**
 * Yields the results of `query` in pages, which the caller may change or delete. A query with a
 * range filter must select that filter's field, because the cursor is built from it.
 */
export async function* paginateQuery(
  query: Query,
  pageSize = DEFAULT_PAGE_SIZE,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  let pageQuery = query;
  for (;;) {
    const { docs } = await pageQuery.limit(pageSize).get();
    if (docs.length > 0) yield docs;
    if (docs.length < pageSize) return;
    pageQuery = query.startAfter(docs.at(-1));
  }
}

export async function deleteQueryResults(query: Query, pageSize?: number): Promise<void> {
  for await (const page of paginateQuery(query, pageSize)) {
    const batch = query.firestore.batch();
    page.forEach((snapshot) => batch.delete(snapshot.ref));
    await batch.commit();
  }
}
