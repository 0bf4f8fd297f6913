import { randomUUID } from 'node:crypto';

import { getPublicBaseUrl, readEmulatorAddress } from '@/dev/emulators/emulatorAddress';
import { buildItemUrl, buildStoreUrl } from '@/domain/links';
import {
  readListing,
  readSignInCode,
  seedListedItem,
  seedStore,
  updateSeededRecord,
} from '@/tests/support/fixtures';
import { waitUntil } from '@/tests/support/waitUntil';

import { closePages, openPage } from './support/browser';

// These tests go through the deployed function and its triggers, under a base URL with a path.
const BASE_URL = getPublicBaseUrl(readEmulatorAddress());

afterEach(closePages);

async function describeResponse(url) {
  const response = await fetch(url);
  return {
    status: response.status,
    cacheControl: response.headers.get('Cache-Control'),
    html: await response.text(),
  };
}

test("a store's page leads to a published item and its photo", async () => {
  const { store } = await seedStore();
  await seedListedItem(store, { name: 'Pagne kita' });
  const storeUrl = buildStoreUrl(BASE_URL, store.slug);
  await waitUntil(async () => (await fetch(storeUrl)).ok);

  const page = await openPage(storeUrl);
  await page.getByRole('heading', { name: 'Pagne kita' }).click();
  await page.waitForURL(/\/i\//);
  expect(await page.evaluate('document.querySelector(".photo img").naturalWidth')).toBe(400);
});

test.each([
  ['hidden', { moderation_status: 'hidden' }],
  ['deleted', { deleted_at: Date.now() }],
  ['sold out', { status: 'sold_out', stock: 0 }],
])('a %s item gives the same uncached 404 as one that never existed', async (_state, changes) => {
  const item = await seedListedItem((await seedStore()).store);
  await updateSeededRecord(item, changes);
  await waitUntil(async () => (await readListing(item.id)) === null);

  const { html } = await describeResponse(buildItemUrl(BASE_URL, randomUUID()));
  expect(await describeResponse(buildItemUrl(BASE_URL, item.id))).toEqual({
    status: 404,
    cacheControl: 'no-store',
    html,
  });
});

test("deleting an account on the web takes its store's page offline", async () => {
  const { store, seller } = await seedStore();
  const storeUrl = buildStoreUrl(BASE_URL, store.slug);
  await waitUntil(async () => (await fetch(storeUrl)).ok);

  const page = await openPage(`${BASE_URL}/delete-account`);
  await page.getByLabel('phone number').fill(seller.phone);
  await page.getByRole('button').click();
  await page.getByLabel('Your code').fill(await readSignInCode(seller.phone));
  await page.getByRole('button').click();
  await page.getByRole('heading', { name: 'Your account is deleted' }).waitFor();

  expect(await describeResponse(storeUrl)).toMatchObject({ status: 404, cacheControl: 'no-store' });
});
