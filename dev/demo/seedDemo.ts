import { createCity } from '@/domain/city';
import { COLLECTIONS } from '@/domain/collections';
import { getCurrency } from '@/domain/currency';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/duration';
import type { Item } from '@/domain/item';
import type { Store } from '@/domain/store';
import type { ServerContext } from '@/functions/src/dependencies';

import { createDevServerContext } from '../functions/createDevServerContext';
import { waitUntil } from '../scripts/waitUntil';
import { DEMO_CITIES } from './demoCities';
import { buildDemoId, getDemoItemId, getDemoSellerId } from './demoIds';
import type { DemoCity, DemoItem, DemoStore } from './demoTypes';
import { renderPicture } from './renderPicture';
import { seedCashier } from './seedCashier';
import { updateRecord, writeItem, writePhoto, writeSeller, writeStore } from './writeRecords';

const STORE_AGE_MS = 60 * DAY_MS;
const PROJECTION_TIMEOUT_MS = 10 * MINUTE_MS;
const CASHIER_STORE_SLUG = 'chez-awa';
const COMPLETION_MARKER_PATH = 'dev_state/demo';

interface SeededItem {
  item: Item;
  /** The price to drop to once the item is listed, or null. */
  reducedPriceMinor: number | null;
}

async function seedItem(
  context: ServerContext,
  store: Store,
  [name, price, category, picture, options = {}]: DemoItem,
  { tintIndex, createdAt }: { tintIndex: number; createdAt: number },
): Promise<SeededItem> {
  const { status = 'active', previousPrice, extraPictures = [] } = options;
  const toMinor = (amount: number) =>
    Math.round(amount * 10 ** getCurrency(store.currency).exponent);
  const hasPhotos = status !== 'draft' && status !== 'pending_upload';
  const photoUrls: string[] = [];
  for (const pictureName of hasPhotos ? [picture, ...extraPictures] : []) {
    photoUrls.push(await writePhoto(context, store, await renderPicture(pictureName, tintIndex)));
  }
  const item = await writeItem(context, store, {
    id: getDemoItemId(store.slug, name),
    name,
    price_minor: toMinor(previousPrice ?? price),
    category,
    description: options.description ?? null,
    stock: options.stock ?? null,
    barcode: options.barcode ?? null,
    photo_urls: photoUrls,
    created_at: createdAt,
    ...(hasPhotos && { listed_at: createdAt, moderation_status: 'visible' }),
    ...(status === 'hidden'
      ? { moderation_status: 'hidden', moderation_reason: 'scam' }
      : { status }),
  });
  return { item, reducedPriceMinor: previousPrice ? toMinor(price) : null };
}

async function seedStore(
  context: ServerContext,
  city: DemoCity,
  demoStore: DemoStore,
  storeIndex: number,
): Promise<SeededItem[]> {
  const seller = { id: getDemoSellerId(demoStore.slug), phone: demoStore.phone };
  await writeSeller(context, seller);
  const store = await writeStore(context, seller, createCity(city.countryCode, city.name), {
    id: buildDemoId(demoStore.slug),
    slug: demoStore.slug,
    name: demoStore.name,
    business_type: demoStore.businessType,
    district: demoStore.district,
    description: demoStore.description,
    created_at: Date.now() - STORE_AGE_MS,
  });
  if (demoStore.logoPicture) {
    const logoBytes = await renderPicture(demoStore.logoPicture, storeIndex);
    await updateRecord(context, store, { logo_url: await writePhoto(context, store, logoBytes) });
  }

  const seededItems: SeededItem[] = [];
  for (const [itemIndex, demoItem] of demoStore.items.entries()) {
    // Interleaves the stores of a city on Home, one item every three hours.
    const createdAt = Date.now() - (itemIndex * city.stores.length + storeIndex + 1) * 3 * HOUR_MS;
    const tintIndex = itemIndex + storeIndex;
    seededItems.push(await seedItem(context, store, demoItem, { tintIndex, createdAt }));
  }
  if (store.slug === CASHIER_STORE_SLUG) {
    await seedCashier(
      context,
      store,
      seededItems.map(({ item }) => item),
    );
  }
  return seededItems;
}

async function waitForListing({ firestore }: ServerContext, itemId: string, priceMinor: number) {
  const reference = firestore.collection(COLLECTIONS.listings).doc(itemId);
  await waitUntil(
    async () => (await reference.get()).get('price_minor') === priceMinor,
    PROJECTION_TIMEOUT_MS,
  );
}

export async function isDemoSeeded(): Promise<boolean> {
  return (await createDevServerContext().firestore.doc(COMPLETION_MARKER_PATH).get()).exists;
}

/** Writes the demo catalogue to empty emulators, and resolves once the triggers have listed it. */
export async function seedDemo(): Promise<void> {
  const context = createDevServerContext();
  const cities: DemoCity[] = Object.values(DEMO_CITIES);
  const storeSeedings = cities.flatMap((city) =>
    city.stores.map((store, storeIndex) => seedStore(context, city, store, storeIndex)),
  );
  const listedItems = (await Promise.all(storeSeedings))
    .flat()
    .filter(({ item }) => item.status === 'active' && item.moderation_status === 'visible');

  for (const { item, reducedPriceMinor } of listedItems) {
    await waitForListing(context, item.id, item.price_minor);
    if (reducedPriceMinor) await updateRecord(context, item, { price_minor: reducedPriceMinor });
  }
  for (const { item, reducedPriceMinor } of listedItems) {
    if (reducedPriceMinor) await waitForListing(context, item.id, reducedPriceMinor);
  }
  await context.firestore.doc(COMPLETION_MARKER_PATH).set({ seeded_at: Date.now() });
}
