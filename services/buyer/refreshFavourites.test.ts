import { createBuyer } from '@/tests/support/buyerFixtures';

async function createBuyerWithFavourite() {
  const buyer = await createBuyer();
  const listing = await buyer.saveListing({ price_minor: 10_000 });
  return {
    ...buyer,
    listing,
    listingReference: buyer.firestore.doc(`listings/${listing.id}`),
    getFavourite: () => buyer.getRecords().favourites[listing.id],
  };
}

test('a refresh takes the new price and keeps the saved one', async () => {
  const { session, listingReference, getFavourite } = await createBuyerWithFavourite();
  await listingReference.update({ price_minor: 8000 });

  await session.refreshFavourites('item');

  expect(getFavourite()).toMatchObject({
    saved_price_minor: 10_000,
    target: { price_minor: 8000 },
  });
});

test('an item without a listing becomes unavailable and keeps its name', async () => {
  const { session, listingReference, getFavourite } = await createBuyerWithFavourite();
  await listingReference.delete();

  await session.refreshFavourites('item');

  expect(getFavourite()).toMatchObject({ is_available: false, target: { name: 'Robe wax' } });
});

test('an item that is listed again is available again', async () => {
  const { session, listing, listingReference, getFavourite } = await createBuyerWithFavourite();
  await listingReference.delete();
  await session.refreshFavourites('item');

  await listingReference.set(listing);
  await session.refreshFavourites('item');

  expect(getFavourite().is_available).toBe(true);
});

test.each(['offline', 'response_lost'])(
  'a request that is %s leaves the item available',
  async (mode) => {
    const { session, phone, getFavourite } = await createBuyerWithFavourite();
    phone.network.setMode(mode);

    await expect(session.refreshFavourites('item')).rejects.toThrow();

    expect(getFavourite().is_available).toBe(true);
  },
);

test('a refresh without changes writes nothing to storage', async () => {
  const { session, phone } = await createBuyerWithFavourite();
  phone.storage.onBeforeWrite = jest.fn();

  await session.refreshFavourites('item');

  expect(phone.storage.onBeforeWrite).not.toHaveBeenCalled();
});

test('a favourite that is removed during a refresh stays removed', async () => {
  const { session, phone, listing, getFavourite } = await createBuyerWithFavourite();
  phone.network.setMode(({ path }) => (path.includes(':runQuery') ? 'stalled' : 'online'));
  const refresh = session.refreshFavourites('item');
  await session.removeFavourite(listing.id);
  await session.syncNow();

  phone.network.setMode('online');
  await refresh;

  expect(getFavourite()).toBeUndefined();
});

describe('with 200 favourites', () => {
  let buyer;
  const listFavourites = () => Object.values(buyer.getRecords().favourites);

  beforeAll(async () => {
    buyer = await createBuyer();
    for (let index = 0; index < 200; index++) await buyer.saveListing();
  });

  test('a refresh updates all of them in 7 requests', async () => {
    const batch = buyer.firestore.batch();
    for (const { target } of listFavourites()) {
      batch.update(buyer.firestore.doc(`listings/${target.id}`), { price_minor: 8000 });
    }
    await batch.commit();
    buyer.phone.network.requests.length = 0;

    await buyer.session.refreshFavourites('item');

    expect(buyer.phone.network.requests).toHaveLength(7);
    expect(listFavourites().filter(({ target }) => target.price_minor === 8000)).toHaveLength(200);
  });

  test('a refresh has at most 3 requests in flight', async () => {
    const { network } = buyer.phone;
    network.requests.length = 0;
    const inFlightCounts = [];
    network.setMode(() => {
      inFlightCounts.push(network.requests.filter(({ responseBody }) => !responseBody).length);
      return 'online';
    });

    await buyer.session.refreshFavourites('item');

    expect(Math.max(...inFlightCounts)).toBeLessThanOrEqual(3);
  });

  test('one failed batch marks none of them unavailable', async () => {
    const lastId = listFavourites().at(-1).target.id;
    buyer.phone.network.setMode(({ body }) => (body.includes(lastId) ? 'offline' : 'online'));

    await expect(buyer.session.refreshFavourites('item')).rejects.toThrow();

    expect(listFavourites().filter((favourite) => favourite.is_available)).toHaveLength(200);
  });
});
