import fc from 'fast-check';

import { createWebApp } from '@/functions/src/http/web/createWebApp';

import { createServerWithListing } from '../functions/testServer';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };
const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('__id__', 'a/b', 'a'.repeat(10_000)),
);

let server, store, item, app;
beforeAll(async () => {
  ({ server, store, item } = await createServerWithListing());
  app = createWebApp(server.context);
});

test.each(['/s/', '/i/', '/m/', '/m/store/', '/assets/'])(
  'an arbitrary name under %s is not found',
  async (prefix) => {
    const name = fc.oneof(anyText.map(encodeURIComponent), fc.constantFrom('%', '%E0%A4%A'));
    await fc.assert(
      fc.asyncProperty(name, async (value) => {
        expect((await app.request(`${prefix}x${value}`)).status).toBe(404);
      }),
      PROPERTY_OPTIONS,
    );
  },
);

test('arbitrary query parameters cause no server error', async () => {
  const path = fc.constantFrom(`/s/${store.slug}`, `/i/${item.id}`);
  const query = fc.dictionary(fc.constantFrom('q', 'category', 'after', 'lang', 'photo'), anyText);
  await fc.assert(
    fc.asyncProperty(path, query, async (pagePath, parameters) => {
      const { status } = await app.request(`${pagePath}?${new URLSearchParams(parameters)}`);
      expect(status).toBeLessThan(500);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a cursor with an id that Firestore reserves leads to the first page', async () => {
  const position = { id: '__id__', listed_at: 1, price_minor: 1 };
  const cursor = Buffer.from(JSON.stringify(position)).toString('base64url');
  expect((await app.request(`/s/${store.slug}?after=${cursor}`)).status).toBe(302);
});

describe.each(['/delete-account', '/delete-account/confirm'])('a POST to %s', (path) => {
  test('with arbitrary fields is rejected and changes nothing', async () => {
    const pathsBefore = await server.listAllPaths();
    const form = fc.dictionary(fc.constantFrom('country', 'phone', 'code'), anyText);
    await fc.assert(
      fc.asyncProperty(form, async (fields) => {
        const body = new URLSearchParams(fields);
        expect((await app.request(path, { method: 'POST', body })).status).toBe(400);
      }),
      PROPERTY_OPTIONS,
    );
    expect(await server.listAllPaths()).toEqual(pathsBefore);
  });

  test.each(['multipart/form-data; boundary=x', 'application/json', 'image/jpeg'])(
    'with a malformed %s body is rejected',
    async (contentType) => {
      const request = { method: 'POST', headers: { 'Content-Type': contentType }, body: '{--' };
      expect((await app.request(path, request)).status).toBe(400);
    },
  );
});
