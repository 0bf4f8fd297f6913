import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { mock } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { Firestore, Query } from 'firebase-admin/firestore';

import { publishCatalogue } from './publishCatalogue';
import type { WebSite } from './webSite';

export const MAX_STORE_PAGE_BYTES = 10_000;
export const MAX_STORE_PAGE_READ_COUNT = 26;

/** Unlike `fetch`, keeps the body as it was transferred. */
function downloadGzip(url: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const headers = { 'Accept-Encoding': 'gzip', 'Accept-Language': 'fr' };
    get(url, { headers }, (response) => resolve(buffer(response))).on('error', reject);
  });
}

/** Publishes one listing per name, then measures the request for the store's first page. */
export async function measureStorePage(site: WebSite, itemNames: string[], description: string) {
  const listings = itemNames.map((name, index) => ({ name, price_minor: 1000 + index * 375 }));
  const { storeUrl } = await publishCatalogue(site, {
    store: { description },
    listings,
    isPhotoStored: false,
  });

  const queryReads = mock.method(Query.prototype, 'get');
  const documentReads = mock.method(Firestore.prototype, 'getAll');
  const body = await downloadGzip(storeUrl);
  const snapshots = await Promise.all(queryReads.mock.calls.map(({ result }) => result!));
  const documents = await Promise.all(documentReads.mock.calls.map(({ result }) => result!));
  mock.restoreAll();

  // A query without results is billed as one read.
  const queryReadCount = snapshots.reduce((sum, { size }) => sum + Math.max(size, 1), 0);
  return {
    html: gunzipSync(body).toString(),
    byteCount: body.length,
    readCount: queryReadCount + documents.flat().length,
  };
}
