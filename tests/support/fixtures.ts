import { randomInt, randomUUID } from 'node:crypto';

import sharp from 'sharp';

import {
  updateRecord,
  writeItem,
  writePhoto,
  writeSeller,
  writeStore,
} from '@/dev/demo/writeRecords';
import { listPushMessages, takeSignInCode } from '@/dev/fakes/fakeSenders';
import { createDevServerContext } from '@/dev/functions/createDevServerContext';
import { createCity, type City } from '@/domain/city';
import { COLLECTIONS } from '@/domain/collections';
import type { Item } from '@/domain/item';
import { listingSchema, type Listing } from '@/domain/listing';
import type { Store } from '@/domain/store';
import type { SellerAccount } from '@/services/seller/sellerState';
import { createTaskQueue } from '@/services/taskQueue';

import { getAdminClient } from './admin';
import { waitUntil } from './waitUntil';

// Test files share the emulators, so each fixture has its own city, number and ids.

function createRandomLetters(letterCount: number): string {
  return Array.from({ length: letterCount }, () => String.fromCharCode(randomInt(97, 123))).join(
    '',
  );
}

export function createUniqueCity(countryCode = 'CI'): City {
  return createCity(countryCode, `Ville${createRandomLetters(8)}`);
}

/** Returns a valid mobile number of Côte d'Ivoire in E.164 form. */
export function createUniquePhoneNumber(): string {
  return `+22507${randomInt(10_000_000, 100_000_000)}`;
}

export function createJpeg(width = 400, height = 300): Promise<Buffer> {
  const background = { r: randomInt(256), g: randomInt(256), b: randomInt(256) };
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Creates a seller who has no store. */
export async function seedSeller(projectId?: string): Promise<SellerAccount> {
  const seller = { id: randomUUID(), phone: createUniquePhoneNumber() };
  await writeSeller(createDevServerContext(projectId), seller);
  return seller;
}

/** Creates a seller and a store, by default in a new city whose currency is XOF. */
export async function seedStore(
  options: Partial<Store> & { city?: City; projectId?: string } = {},
): Promise<{ seller: SellerAccount; store: Store; city: City }> {
  const { city = createUniqueCity(), projectId, ...fields } = options;
  const seller = await seedSeller(projectId);
  const store = await writeStore(createDevServerContext(projectId), seller, city, {
    name: 'Chez Awa',
    slug: `chez-awa-${createRandomLetters(8)}`,
    ...fields,
  });
  return { seller, store, city };
}

// A seller's uploads share one rate-limit document, so they run one at a time, as on a phone.
const runUpload = createTaskQueue();

/** Creates an item, by default active and with one stored photo. */
export async function seedItem(store: Store, options: Partial<Item> & { projectId?: string } = {}) {
  const { projectId, ...fields } = options;
  const context = createDevServerContext(projectId);
  const photoUrls = fields.photo_urls ?? [
    await runUpload(async () => writePhoto(context, store, await createJpeg())),
  ];
  return writeItem(context, store, {
    name: 'Robe wax',
    price_minor: 5000,
    ...fields,
    photo_urls: photoUrls,
  });
}

/** Edits a seeded store or item on the server, as another phone of its seller would. */
export function updateSeededRecord(record: Store | Item, changes: Partial<Store> | Partial<Item>) {
  return updateRecord(createDevServerContext(), record, changes);
}

export async function readListing(itemId: string): Promise<Listing | null> {
  const snapshot = await getAdminClient().firestore.doc(`${COLLECTIONS.listings}/${itemId}`).get();
  return snapshot.exists ? listingSchema.parse(snapshot.data()) : null;
}

/** Creates an item and resolves once the triggers have published it. */
export async function seedListedItem(store: Store, fields: Partial<Item> = {}): Promise<Item> {
  const item = await seedItem(store, fields);
  await waitUntil(() => readListing(item.id));
  return item;
}

/** Waits for the next sign-in code that the functions send to `phone`. */
export function readSignInCode(phone: string): Promise<string> {
  return takeSignInCode(getAdminClient().firestore, phone);
}

export function readPushMessages(token: string) {
  return listPushMessages(getAdminClient().firestore, token);
}
