import { screen } from '@testing-library/react-native';

import { createAppPhone } from '@/tests/support/appPhone';
import {
  refreshFavouriteList,
  saveItemOnNewPhone,
  seedStoreWithItem,
  waitForUnlisting,
} from '@/tests/support/buyerActions';
import { waitForDeviceDocuments } from '@/tests/support/buyerFixtures';
import { readListing, seedListedItem, updateSeededRecord } from '@/tests/support/fixtures';
import { press, waitForAbsence } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

const UNSAVE_LABEL = 'Remove Robe wax from favourites';

let city;
let store;
let item;

beforeAll(async () => {
  ({ city, store, item } = await seedStoreWithItem());
  await seedListedItem(store, { name: 'Foulard' });
});

async function launchWithPushes(path = '/') {
  const phone = await createAppPhone({ city });
  phone.push.permission = 'granted';
  await phone.launch(path);
  return phone;
}

test('browsing without saving creates no account and reads no buyer data', async () => {
  const phone = await launchWithPushes();
  await screen.findByText('Robe wax');

  await press('Favourites');
  await screen.findByText('No saved items yet');
  await press('Browse items');
  await press('Notifications');
  await screen.findByText('No price drops yet');

  const requests = phone.network.requests.map(({ path, body }) => `${path} ${body}`);
  expect(requests.filter((text) => /accounts:|notices|favourites|devices/.test(text))).toEqual([]);
});

test('FavouriteButton is selected while the network is stalled, with a haptic', async () => {
  const phone = await launchWithPushes();
  await screen.findByText('Robe wax');
  phone.setNetwork('stalled');

  await press('Save Robe wax');

  expect(await screen.findByRole('button', { name: UNSAVE_LABEL })).toBeSelected();
  expect(phone.device.hapticCount).toBe(1);
});

test('tapping a FavouriteButton re-renders only that button', async () => {
  const phone = await launchWithPushes();
  await screen.findByText('Robe wax');
  // A render gives a host element a new props object.
  const listProps = () =>
    [/^Robe wax/, /^Foulard/, 'Save Foulard'].map(
      (name) => screen.getByRole('button', { name }).props,
    );
  const propsBeforeTap = listProps();

  await press('Save Robe wax');
  await waitForDeviceDocuments(phone, 'favourites');

  expect(listProps().map((props, index) => props === propsBeforeTap[index])).toEqual([
    true,
    true,
    true,
  ]);
});

test('an item saved offline is listed after a restart, and is sent on reconnect', async () => {
  const phone = await launchWithPushes(`/i/${item.id}`);
  await screen.findByText('Robe wax');
  phone.setNetwork('offline');
  await press('Save Robe wax');
  await screen.findByRole('button', { name: UNSAVE_LABEL });

  await phone.launch('/favourites');
  expect(await screen.findByText('Robe wax')).toBeOnTheScreen();

  phone.setNetwork('online');
  expect(await waitForDeviceDocuments(phone, 'favourites')).toMatchObject([{ target_id: item.id }]);
});

test('a failed refresh shows the saved item, and not "No longer available"', async () => {
  const phone = await saveItemOnNewPhone(city, item);
  phone.setNetwork('offline');

  await phone.launch('/favourites');

  expect(await screen.findByText('Showing saved results')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Robe wax/ })).toBeOnTheScreen();
  expect(screen.queryByText('No longer available')).toBeNull();
});

test('a saved item opens offline, with its WhatsApp button', async () => {
  const phone = await saveItemOnNewPhone(city, item);
  phone.setNetwork('offline');
  await phone.launch('/favourites');

  await press(/^Robe wax/);

  expect(await screen.findByRole('button', { name: 'Message on WhatsApp' })).toBeOnTheScreen();
});

test('a save on a full phone says that it failed', async () => {
  const phone = await launchWithPushes();
  await screen.findByText('Robe wax');
  phone.storage.onBeforeWrite = () => {
    throw new Error('disk full');
  };

  await press('Save Robe wax');

  expect(await screen.findByText(/could not be saved on your phone/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: UNSAVE_LABEL })).toBeNull();
});

test('a followed store is listed under Shops and opens from there', async () => {
  const phone = await launchWithPushes(`/s/${store.slug}`);
  await press('Follow');
  await screen.findByRole('button', { name: 'Following' });

  await phone.launch('/favourites');
  await press('Shops');
  await press(/^Chez Awa, 2 items/);

  expect(await screen.findByRole('button', { name: 'Following' })).toBeOnTheScreen();
});

test('Favourites says that uninstalling loses them', async () => {
  await saveItemOnNewPhone(city, item);

  await press('Favourites');

  expect(await screen.findByText(/You lose them if you uninstall the app/)).toBeOnTheScreen();
});

describe('a saved item that sells out', () => {
  async function showSoldOutFavourite() {
    const seeded = await seedStoreWithItem({ stock: 1 });
    const phone = await saveItemOnNewPhone(seeded.city, seeded.item);
    await updateSeededRecord(seeded.item, { stock: 0, status: 'sold_out' });
    await waitForUnlisting(seeded.item);
    await press('Favourites');
    await screen.findByText('No longer available');
    return { phone, soldOutItem: seeded.item };
  }

  test('is available again after a restock', async () => {
    const { soldOutItem } = await showSoldOutFavourite();
    await updateSeededRecord(soldOutItem, { stock: 5, status: 'active' });
    await waitUntil(() => readListing(soldOutItem.id));

    await refreshFavouriteList();

    await waitForAbsence('No longer available');
    expect(screen.getByRole('button', { name: /^Robe wax/ })).toBeOnTheScreen();
  });

  test('leaves the phone and the server with Remove', async () => {
    const { phone } = await showSoldOutFavourite();

    await press('Remove');

    expect(await screen.findByText('No saved items yet')).toBeOnTheScreen();
    expect(await waitForDeviceDocuments(phone, 'favourites', 0)).toEqual([]);
  });
});
