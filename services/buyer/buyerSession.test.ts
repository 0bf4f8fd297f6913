import { getAdminClient } from '@/tests/support/admin';
import {
  createBuyer,
  listDeviceDocuments,
  waitForDeviceDocuments,
  waitForDeviceId,
} from '@/tests/support/buyerFixtures';
import { buildListing } from '@/tests/support/searchFixtures';

const countSignUps = (phone) =>
  phone.network.requests.filter(({ path }) => path.includes('accounts:signUp')).length;

test('a buyer who never saved or reported makes no request', async () => {
  const { session, phone } = await createBuyer();
  phone.push.permission = 'granted';

  await session.syncNow();
  await session.refreshNotices();
  await session.refreshFavourites('item');
  await session.markNoticesRead();

  expect(phone.network.requests).toEqual([]);
});

test('a save stores the favourite with its price under the anonymous uid', async () => {
  const buyer = await createBuyer();

  const listing = await buyer.saveListing({ price_minor: 10_000 });

  expect(await listDeviceDocuments(buyer.phone, 'favourites')).toEqual([
    {
      device_id: await waitForDeviceId(buyer.phone),
      kind: 'item',
      target_id: listing.id,
      saved_price_minor: 10_000,
      created_at: expect.any(Number),
    },
  ]);
});

test('saves before and after a restart share one account', async () => {
  const buyer = await createBuyer();
  await buyer.saveListing();

  await buyer.restart();
  await buyer.saveListing();

  expect(countSignUps(buyer.phone)).toBe(1);
});

test('an offline save survives a restart and is sent once online', async () => {
  const buyer = await createBuyer();
  const listing = buildListing();
  buyer.phone.network.setMode('offline');
  await buyer.session.toggleFavourite(listing);

  await buyer.restart();
  expect(buyer.getRecords().favourites).toHaveProperty([listing.id]);

  buyer.phone.network.setMode('online');
  await buyer.session.syncNow();
  expect(await listDeviceDocuments(buyer.phone, 'favourites')).toHaveLength(1);
});

test('a confirmed favourite survives an offline restart', async () => {
  const buyer = await createBuyer();
  const listing = await buyer.saveListing();

  buyer.phone.network.setMode('offline');
  await buyer.restart();

  expect(buyer.getRecords().favourites[listing.id].target).toEqual(listing);
});

test('a double tap leaves no favourite on the phone or the server', async () => {
  const { session, phone, getRecords } = await createBuyer();
  const listing = buildListing();

  await Promise.all([session.toggleFavourite(listing), session.toggleFavourite(listing)]);
  await session.syncNow();

  expect(getRecords().favourites).toEqual({});
  expect(await listDeviceDocuments(phone, 'favourites')).toEqual([]);
});

test('a removed favourite stays removed after a restart', async () => {
  const buyer = await createBuyer();
  const listing = await buyer.saveListing();

  await buyer.session.removeFavourite(listing.id);
  await buyer.session.syncNow();
  await buyer.restart();

  expect(buyer.getRecords().favourites).toEqual({});
});

test('a save on a full disk rejects and shows no favourite', async () => {
  const { session, phone, getRecords } = await createBuyer();
  phone.storage.onBeforeWrite = () => {
    throw new Error('disk full');
  };

  await expect(session.toggleFavourite(buildListing())).rejects.toThrow('disk full');

  expect(getRecords().favourites).toEqual({});
});

test("removeStoreFavourites keeps other stores' items", async () => {
  const buyer = await createBuyer();
  const { store } = await buyer.saveListing();
  const otherListing = await buyer.saveListing({ store: { ...store, id: 'other-store' } });

  await buyer.session.removeStoreFavourites(store.id);

  expect(Object.keys(buyer.getRecords().favourites)).toEqual([otherListing.id]);
});

test('a report whose response is lost completes on retry, without a second write', async () => {
  const { session, phone } = await createBuyer();
  phone.network.setMode(({ path }) => (path.includes(':commit') ? 'response_lost' : 'online'));
  await session.reportItem('item-1', 'scam');
  await session.syncNow();

  phone.network.setMode('online');
  await session.syncNow();

  expect(phone.network.requests.filter(({ path }) => path.includes(':commit'))).toHaveLength(1);
  expect(phone.storage.values.get('buyer/reported-items')).toContain('item-1');
});

test('a second report of the same item keeps the first reason', async () => {
  const { session, phone } = await createBuyer();

  await session.reportItem('item-1', 'scam');
  await session.reportItem('item-1', 'other');
  await session.syncNow();

  expect(await listDeviceDocuments(phone, 'reports')).toMatchObject([{ reason: 'scam' }]);
});

test('favourites are sent under a new account when Firebase has deleted the old one', async () => {
  const buyer = await createBuyer();
  const listing = await buyer.saveListing();
  const deletedDeviceId = await waitForDeviceId(buyer.phone);
  await getAdminClient().auth.deleteUser(deletedDeviceId);
  // The SDK reloads the user at each start, and signs out when the account is gone.
  const { currentUser } = buyer.phone.dependencies.buyerClient.auth;
  await expect(currentUser.reload()).rejects.toThrow('auth/user-token-expired');

  await buyer.session.syncNow();

  const [favourite] = await waitForDeviceDocuments(buyer.phone, 'favourites');
  expect(favourite.target_id).toBe(listing.id);
  expect(favourite.device_id).not.toBe(deletedDeviceId);
});
