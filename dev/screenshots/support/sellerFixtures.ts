import { randomInt } from 'node:crypto';

import type { Page } from 'playwright-core';

import { createCity } from '@/domain/city';
import { COLLECTIONS } from '@/domain/collections';
import type { Item } from '@/domain/item';

import { renderPicture } from '../../demo/renderPicture';
import { writeItem, writePhoto, writeStore } from '../../demo/writeRecords';
import { createDevServerContext } from '../../functions/createDevServerContext';
import type { ScenarioContext } from './scenario';

// The names have the maximum length, 80 characters.
export const LONG_STORE_NAME =
  'Établissements Kouassi N’Guessan & Frères, couture, broderie et pagnes très chic';
export const LONG_ITEM_NAME =
  'Ensemble trois pièces en bazin riche brodé à la main avec foulard assorti en XXL';
export const LARGE_PRICE_MINOR = 2_500_000_000;

export function createPhoneNumber(): string {
  return `+22507${randomInt(1e7, 1e8)}`;
}

export function readSellerId(page: Page): Promise<string> {
  return page.evaluate(() => {
    const userKey = Object.keys(localStorage).find((key) => key.endsWith(':seller')) ?? '';
    return (JSON.parse(localStorage.getItem(userKey) ?? '') as { uid: string }).uid;
  });
}

export async function suspendSeller(page: Page): Promise<void> {
  const sellers = createDevServerContext().firestore.collection(COLLECTIONS.sellers);
  await sellers.doc(await readSellerId(page)).update({ suspended: true });
}

/**
 * Gives a scenario's "new" seller a store of long names and large prices, then opens `path`. The
 * store is outside the demo's cities, so changing it affects no other picture.
 */
export async function openLongNamedStore(
  { page, openPath }: ScenarioContext,
  path: string,
  items: Partial<Item>[] = [],
): Promise<void> {
  const context = createDevServerContext();
  const seller = { id: await readSellerId(page), phone: createPhoneNumber() };
  const store = await writeStore(context, seller, createCity('BF', 'Bobo-Dioulasso'), {
    name: LONG_STORE_NAME,
    slug: `etablissements-kouassi-${seller.id.slice(0, 8)}`,
    business_type: 'tailor',
    district: 'Grand marché, allée des tisserands',
  });
  for (const [index, fields] of items.entries()) {
    const photoUrl = await writePhoto(context, store, await renderPicture('kimono', index));
    const defaults = { name: LONG_ITEM_NAME, price_minor: LARGE_PRICE_MINOR };
    await writeItem(context, store, { ...defaults, photo_urls: [photoUrl], ...fields });
  }
  await openPath(path);
}
