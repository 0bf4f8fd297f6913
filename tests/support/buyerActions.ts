import { fireEvent, screen } from '@testing-library/react-native';

import type { City } from '@/domain/city';
import type { Item } from '@/domain/item';
import { formatAmount } from '@/domain/money';

import { createAppPhone } from './appPhone';
import { waitForDeviceDocuments } from './buyerFixtures';
import { readListing, seedListedItem, seedStore, updateSeededRecord } from './fixtures';
import { fill, press } from './userActions';
import { waitUntil } from './waitUntil';

export async function seedStoreWithItem(fields: Partial<Item> = {}) {
  const seeded = await seedStore();
  return {
    ...seeded,
    item: await seedListedItem(seeded.store, { price_minor: 10_000, ...fields }),
  };
}

/** Saves `item` from Home on a new phone that allows pushes, and waits until the server has it. */
export async function saveItemOnNewPhone(city: City, item: Item) {
  const phone = await createAppPhone({ city });
  phone.push.permission = 'granted';
  await phone.launch();
  await press(`Save ${item.name}`);
  await waitForDeviceDocuments(phone, 'favourites');
  await waitForDeviceDocuments(phone, 'devices');
  return phone;
}

export function waitForListedPrice(item: Item, priceMinor: number) {
  return waitUntil(async () => (await readListing(item.id))?.price_minor === priceMinor);
}

export function waitForUnlisting(item: Item) {
  return waitUntil(async () => (await readListing(item.id)) === null);
}

export async function changeSeededPrice(item: Item, priceMinor: number) {
  await updateSeededRecord(item, { price_minor: priceMinor });
  await waitForListedPrice(item, priceMinor);
}

/** The accessible name of a drop, as a favourite's row and a notice have it. */
export function matchPriceDrop(oldMinor: number, newMinor: number): RegExp {
  const text = `from ${formatAmount(oldMinor, 'XOF')} to ${formatAmount(newMinor, 'XOF')}`;
  return new RegExp(text.replace(/\s/g, '\\s'));
}

export async function searchFromHome(text: string) {
  await press(/^Search in /);
  await fill(/^Search in /, text);
  await press(`Search for “${text}”`);
}

export async function refreshFavouriteList() {
  fireEvent(await screen.findByTestId('favourite-list'), 'refresh');
}
