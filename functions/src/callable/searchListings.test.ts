import fc from 'fast-check';

import { createIsolatedProject } from '@/tests/support/admin';
import { countOperations } from '@/tests/support/countOperations';
import { buildListing, buildPublicStore, writeSearchRecords } from '@/tests/support/searchFixtures';

import { searchListings } from './searchListings';

/** Fills the city of a new project, and returns a function that searches it. */
async function seedCity({ listings = [], stores = [] }) {
  const { firestore } = createIsolatedProject();
  await writeSearchRecords(firestore, {
    listings: listings.map((fields) => buildListing(fields)),
    stores: stores.map((fields) => buildPublicStore(fields)),
  });
  return (request) => searchListings(firestore, { cityId: 'abidjan', ...request });
}

const listNames = (records) => records.map(({ name }) => name);

test('a response omits the search keys', async () => {
  const search = await seedCity({ listings: [{ name: 'Robe' }], stores: [{ name: 'Robes Awa' }] });
  const { listings, stores } = await search({ text: 'robe' });
  expect([...listings, ...stores].map((record) => 'search_keys' in record)).toEqual([false, false]);
});

test('a query of symbols alone finds nothing', async () => {
  const search = await seedCity({ listings: [{ name: 'Robe' }] });
  expect((await search({ text: '?!' })).listings).toEqual([]);
});

test("a category's name finds its items, and the items named after it", async () => {
  const search = await seedCity({
    listings: [
      { name: 'Robe wax', category: 'fashion' },
      { name: 'Meuble à chaussures', category: 'furniture' },
      { name: 'Air Force 1', category: 'shoes' },
    ],
  });
  const { listings } = await search({ text: 'Chaussures' });
  expect(listNames(listings)).toEqual(['Air Force 1', 'Meuble à chaussures']);
});

describe('stores', () => {
  test.each([
    ['tailleur', 'Chez Awa'],
    ['seamstress', 'Chez Awa'],
    ['awa', 'Chez Awa'],
    ['couture cocody', 'Chez Awa'],
    ['mechanic', 'Koné et fils'],
    ['garagiste', 'Koné et fils'],
  ])('%s finds %s, which has no item', async (text, expectedName) => {
    const search = await seedCity({
      stores: [
        { name: 'Chez Awa', business_type: 'tailor', district: 'Cocody' },
        { name: 'Koné et fils', business_type: 'mechanic' },
      ],
    });
    expect(listNames((await search({ text })).stores)).toEqual([expectedName]);
  });

  test('storeCursor reaches the stores past the first page', async () => {
    const names = [...'ABCDEFGH'].map((letter) => `Atelier ${letter}`);
    const search = await seedCity({ stores: names.map((name) => ({ name })) });
    const firstPage = await search({ text: 'atelier' });
    const secondPage = await search({
      scope: 'stores',
      text: 'atelier',
      cursor: firstPage.storeCursor,
    });
    expect(listNames([...firstPage.stores, ...secondPage.stores]).sort()).toEqual(names);
  });
});

describe('typo correction', () => {
  test('a typo returns the results of its correction', async () => {
    const search = await seedCity({ listings: [{ name: 'Samsung A15' }] });
    expect(await search({ text: 'samsumg' })).toMatchObject({
      correctedText: 'samsung',
      listings: [{ name: 'Samsung A15' }],
    });
  });

  test('a text that matches is not corrected', async () => {
    const search = await seedCity({ listings: [{ name: 'Samsumg A15' }, { name: 'Samsung A15' }] });
    expect((await search({ text: 'samsumg' })).correctedText).toBeNull();
  });

  test('a correction without results is not reported', async () => {
    const search = await seedCity({ listings: [{ name: 'Robe' }] });
    expect((await search({ text: 'samsumg' })).correctedText).toBeNull();
  });

  test("a brand that only the city's listings know is corrected", async () => {
    const search = await seedCity({ listings: [{ name: 'Eau Kirène 1,5L' }] });
    expect((await search({ text: 'kirenne' })).correctedText).toBe('kirène');
  });

  test('a typo is corrected although more listings share its prefixes than one request reads', async () => {
    const search = await seedCity({ listings: Array(501).fill({ name: 'Samsung Galaxy' }) });
    expect((await search({ text: 'samsumg galaxy' })).correctedText).toBe('samsung galaxy');
  });

  test('the cursor continues with the correction', async () => {
    const search = await seedCity({ listings: Array(23).fill({ name: 'Samsung A15' }) });
    const { cursor } = await search({ text: 'samsumg' });
    expect((await search({ text: 'samsumg', cursor })).listings).toHaveLength(3);
  });
});

describe('similar listings', () => {
  const ownStore = buildPublicStore();
  const request = {
    scope: 'similar',
    storeId: ownStore.id,
    name: 'iPhone 13 128Go',
    category: 'phones',
    priceMinor: 300_000,
  };

  async function findSimilarNames(listings, changes = {}) {
    const search = await seedCity({ listings });
    return listNames((await search({ ...request, ...changes })).listings);
  }

  test('the closest listings come cheapest first, and displace looser ones', async () => {
    const names = await findSimilarNames([
      { name: 'iPhone 13 128 GB', price_minor: 320_000 },
      { name: 'iPhone 13 256Go', price_minor: 350_000 },
      { name: 'Apple iPhone 13', price_minor: 280_000 },
      { name: 'iPhone 8', price_minor: 90_000 },
    ]);
    expect(names).toEqual(['Apple iPhone 13', 'iPhone 13 128 GB', 'iPhone 13 256Go']);
  });

  test("the listing's own store is left out", async () => {
    const listings = [{ name: 'iPhone 13', price_minor: 290_000, store: ownStore }];
    expect(await findSimilarNames(listings)).toEqual([]);
  });

  test("another store's listing is found behind many cheaper ones of the own store", async () => {
    const ownListing = { name: 'iPhone 13', price_minor: 100_000, store: ownStore };
    const listings = [...Array(25).fill(ownListing), { name: 'iPhone 13', price_minor: 290_000 }];
    expect(await findSimilarNames(listings)).toEqual(['iPhone 13']);
  });

  test('the same model is found behind many cheaper models of its range', async () => {
    const cheaperModels = Array(12).fill({ name: 'Samsung Galaxy A03', price_minor: 70_000 });
    const listings = [...cheaperModels, { name: 'Samsung Galaxy A15', price_minor: 290_000 }];
    const names = await findSimilarNames(listings, { name: 'Samsung Galaxy A15' });
    expect(names).toContain('Samsung Galaxy A15');
  });

  test('wider queries do not read again what a narrow one has read', async () => {
    const search = await seedCity({
      listings: Array(3).fill({ name: 'iPhone 13 128Go', price_minor: 290_000 }),
    });
    const { readCount } = await countOperations(() =>
      search({ ...request, name: 'iPhone 13 128Go noir' }),
    );
    expect(readCount).toBe(3);
  });

  test('an accessory for the product is left out', async () => {
    expect(await findSimilarNames([{ name: 'Écran iPhone 13', price_minor: 90_000 }])).toEqual([]);
  });

  test('a product whose name only starts the same is left out', async () => {
    const listings = [{ name: 'Tablette Tecno', price_minor: 90_000 }];
    expect(await findSimilarNames(listings, { name: 'Table en bois' })).toEqual([]);
  });

  test('a name in the other language is found', async () => {
    const listings = [{ name: 'Hisense fridge', price_minor: 250_000 }];
    const names = await findSimilarNames(listings, { name: 'Joli réfrigérateur Hisense' });
    expect(names).toEqual(['Hisense fridge']);
  });
});

describe('invalid requests', () => {
  const { firestore } = createIsolatedProject();
  const COMPARISON_REQUEST = {
    scope: 'similar',
    cityId: 'empty',
    storeId: 'store',
    name: 'Robe',
    category: 'fashion',
    priceMinor: 5000,
  };
  const notInteger = fc.oneof(
    fc.string(),
    fc.integer().map((value) => value + 0.5),
  );

  test.each([
    ['text', fc.oneof(fc.string({ minLength: 101, maxLength: 5000 }), fc.integer())],
    ['cityId', fc.oneof(fc.constantFrom('', 'a/b', null), fc.integer())],
    ['category', fc.oneof(fc.string(), fc.integer())],
    ['sort', fc.string()],
    ['scope', fc.string()],
    ['minPriceMinor', fc.oneof(notInteger, fc.integer({ max: -1 }))],
    ['maxPriceMinor', fc.oneof(notInteger, fc.constantFrom(1e12 + 1, NaN))],
    [
      'cursor',
      fc.oneof(
        fc.string(),
        fc.json().map((json) => Buffer.from(json).toString('base64url')),
      ),
    ],
  ])('an invalid %s is rejected by name', async (field, invalidValue) => {
    await fc.assert(
      fc.asyncProperty(invalidValue, (value) =>
        expect(
          searchListings(firestore, { cityId: 'abidjan', [field]: value }),
        ).rejects.toMatchObject({
          code: 'invalid-argument',
          message: expect.stringContaining(field),
        }),
      ),
      { seed: 1 },
    );
  });

  test.each([
    ['storeId', 'a/b'],
    ['name', 'a'.repeat(100_000)],
    ['category', 'weapons'],
    ['priceMinor', 1e13],
  ])('an invalid %s of a comparison is rejected by name', async (field, value) => {
    const request = { ...COMPARISON_REQUEST, [field]: value };
    await expect(searchListings(firestore, request)).rejects.toThrow(field);
  });

  test('any name within the limit gets a comparison', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 40 }), async (name) => {
        const response = await searchListings(firestore, { ...COMPARISON_REQUEST, name });
        expect(response.listings).toEqual([]);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test('data of any other shape is rejected', async () => {
    await fc.assert(
      fc.asyncProperty(fc.jsonValue(), (data) =>
        expect(searchListings(firestore, data)).rejects.toMatchObject({ code: 'invalid-argument' }),
      ),
      { seed: 1 },
    );
  });

  test('a text of exactly 100 characters gets a response', async () => {
    const request = { cityId: 'empty', text: 'robe '.repeat(20) };
    expect((await searchListings(firestore, request)).listings).toEqual([]);
  });

  test('a minimum price above the maximum is rejected', async () => {
    const request = { cityId: 'abidjan', minPriceMinor: 2, maxPriceMinor: 1 };
    await expect(searchListings(firestore, request)).rejects.toThrow(
      'must not exceed maxPriceMinor',
    );
  });

  test('any text within the limit gets a response', async () => {
    const text = fc.string({ unit: 'binary', maxLength: 50 });
    await fc.assert(
      fc.asyncProperty(text, async (value) => {
        const response = await searchListings(firestore, { cityId: 'empty', text: value });
        expect(response.listings).toEqual([]);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});
