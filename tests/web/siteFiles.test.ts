import { startWebSite } from './support/webSite';

const SETTINGS = {
  androidPackage: 'com.example.etala',
  androidCertificateFingerprints: ['AA:BB'],
  iosAppId: 'TEAM123456.com.example.etala',
  operatorName: 'Marché SARL',
  operatorAddress: '12 rue des Jardins',
  supportEmail: 'aide@etala.example',
};

let site;
beforeAll(async () => {
  site = await startWebSite(SETTINGS);
});

test('assetlinks.json names the Android package and its certificates', async () => {
  const response = await fetch(`${site.baseUrl}/.well-known/assetlinks.json`);
  expect(await response.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.etala',
        sha256_cert_fingerprints: ['AA:BB'],
      },
    },
  ]);
});

test('apple-app-site-association claims only store and item links', async () => {
  const response = await fetch(`${site.baseUrl}/.well-known/apple-app-site-association`);
  expect((await response.json()).applinks.details).toEqual([
    { appIDs: [SETTINGS.iosAppId], components: [{ '/': '/s/*' }, { '/': '/i/*' }] },
  ]);
});

test.each(['/privacy', '/terms', '/privacy?lang=fr', '/terms?lang=fr'])(
  '%s names the operator',
  async (path) => {
    const html = await (await fetch(site.baseUrl + path)).text();
    expect(html).toMatch(/Marché SARL.*12 rue des Jardins.*mailto:aide@etala.example/s);
  },
);

test('a page is cached separately for each language and encoding', async () => {
  const { headers } = await fetch(`${site.baseUrl}/privacy`);
  expect(headers.get('Vary')).toBe('Accept-Language, Accept-Encoding');
});

test('an unknown path gives an uncached 404 page', async () => {
  const response = await fetch(`${site.baseUrl}/unknown`);
  expect([response.status, response.headers.get('Cache-Control')]).toEqual([404, 'no-store']);
});

test('an unreadable listing gives an uncached 500 page without its details', async () => {
  await site.context.firestore.doc('listings/unreadable').set({ name: 5 });
  const response = await fetch(`${site.baseUrl}/i/unreadable`);
  expect([response.status, response.headers.get('Cache-Control')]).toEqual([500, 'no-store']);
  expect(await response.text()).not.toContain('price_minor');
});
