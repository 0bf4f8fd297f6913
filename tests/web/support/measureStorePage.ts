import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

import { countOperations } from '@/tests/support/countOperations';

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

export async function measurePage(url: string) {
  let body: Buffer = Buffer.alloc(0);
  const { readCount } = await countOperations(async () => (body = await downloadGzip(url)));
  return { html: gunzipSync(body).toString(), byteCount: body.length, readCount };
}

/** Publishes one listing per name, then measures the request for the store's first page. */
export async function measureStorePage(site: WebSite, itemNames: string[], description: string) {
  const listings = itemNames.map((name, index) => ({ name, price_minor: 1000 + index * 375 }));
  const catalogue = await publishCatalogue(site, {
    store: { description },
    listings,
    isPhotoStored: false,
  });
  return { catalogue, ...(await measurePage(catalogue.storeUrl)) };
}
