import fc from 'fast-check';

import { MAX_NAME_LENGTH } from '@/domain/limits';
import { handleItemWritten } from '@/functions/src/triggers/itemWritten';
import { handleStoreWritten } from '@/functions/src/triggers/storeWritten';

import { createServerWithListing } from './testServer';

jest.mock('firebase-functions/logger');

// The rules check the types and lengths of these fields, but not their meaning. A trigger that
// throws is retried for a day.

const PROPERTY_OPTIONS = { seed: 1, numRuns: 25 };
const anyText = fc.string({ unit: 'binary', minLength: 2, maxLength: MAX_NAME_LENGTH });

test('onItemWritten completes for any name and description', async () => {
  const { server, item } = await createServerWithListing();
  await fc.assert(
    fc.asyncProperty(fc.record({ name: anyText, description: anyText }), async (fields) => {
      const event = await server.editAsSeller(`items/${item.id}`, fields);
      await expect(handleItemWritten(server.context, event)).resolves.toBeUndefined();
    }),
    PROPERTY_OPTIONS,
  );
});

test('onItemWritten does not list an item with arbitrary photo URLs', async () => {
  const { server, item } = await createServerWithListing();
  const photoUrls = fc.array(fc.oneof(anyText, fc.webUrl(), fc.integer()), { maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(photoUrls, async (photo_urls) => {
      await server.updateItem(item, { photo_urls });
      expect(await server.readCollection('listings')).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('onStoreWritten completes for any text fields', async () => {
  const { server, store } = await createServerWithListing();
  const edit = fc.record({ name: anyText, district: anyText, logo_url: anyText });
  await fc.assert(
    fc.asyncProperty(edit, async (fields) => {
      const event = await server.editAsSeller(`stores/${store.id}`, fields);
      await expect(handleStoreWritten(server.context, event)).resolves.toBeUndefined();
    }),
    PROPERTY_OPTIONS,
  );
});

test('onStoreWritten does not publish a store with an arbitrary city', async () => {
  const { server, store } = await createServerWithListing();
  const country_code = fc.oneof(fc.constant('CI'), fc.string({ minLength: 2, maxLength: 2 }));
  await fc.assert(
    fc.asyncProperty(fc.record({ city_name: anyText, country_code }), async (fields) => {
      const event = await server.editAsSeller(`stores/${store.id}`, fields);
      await handleStoreWritten(server.context, event);
      expect(await server.readCollection('public_stores')).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
