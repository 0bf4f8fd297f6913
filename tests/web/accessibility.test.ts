import { MAX_AMOUNT_MINOR } from '@/domain/limits';
import { createUniquePhoneNumber } from '@/tests/support/fixtures';

import { closePages, findAccessibilityViolations, openPage } from './support/browser';
import { publishCatalogue } from './support/publishCatalogue';
import { startWebSite } from './support/webSite';

const LONGEST_NAME = 'W'.repeat(80);
const PAGE_NAMES = [
  'store',
  'emptyStore',
  'noResults',
  'item',
  'missing',
  'home',
  'privacy',
  'terms',
  'deletion',
];

let urls;

beforeAll(async () => {
  const site = await startWebSite({ playStoreUrl: 'https://play.example/etala' });
  const photoUrls = ['first', 'second'].map((name) => `${site.baseUrl}/m/store/${name}.jpg`);
  const longestListing = {
    name: LONGEST_NAME,
    description: LONGEST_NAME,
    price_minor: MAX_AMOUNT_MINOR * 0.9,
    previous_price_minor: MAX_AMOUNT_MINOR,
    photo_urls: photoUrls,
  };
  const { storeUrl, itemUrl } = await publishCatalogue(site, {
    store: { name: LONGEST_NAME, description: LONGEST_NAME, district: LONGEST_NAME },
    listings: [
      longestListing,
      longestListing,
      { category: 'building_materials' },
      ...Array(25).fill({}),
    ],
  });
  urls = {
    store: storeUrl,
    emptyStore: (await publishCatalogue(site, { listings: [] })).storeUrl,
    noResults: `${storeUrl}?q=ventilateur`,
    item: itemUrl,
    missing: `${site.baseUrl}/i/missing`,
    home: site.baseUrl,
    privacy: `${site.baseUrl}/privacy`,
    terms: `${site.baseUrl}/terms`,
    deletion: `${site.baseUrl}/delete-account`,
  };
});
afterEach(closePages);

describe.each([
  [360, 'fr-CI'],
  [1280, 'en-NG'],
])('at %d px in %s', (width, locale) => {
  const options = { viewport: { width, height: 740 }, locale, javaScriptEnabled: true };

  test.each(PAGE_NAMES)('the %s page has no axe violation', async (pageName) => {
    expect(await findAccessibilityViolations(await openPage(urls[pageName], options))).toEqual([]);
  });

  test('the code form with an error has no axe violation', async () => {
    const page = await openPage(urls.deletion, options);
    await page.locator('#phone').fill(createUniquePhoneNumber());
    await page.getByRole('button').click();
    await page.locator('#code').fill('12');
    await page.getByRole('button').click();
    await page.getByRole('alert').waitFor();
    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
});

test.each(PAGE_NAMES)('the %s page does not scroll sideways at 320 px', async (pageName) => {
  const page = await openPage(urls[pageName], {
    viewport: { width: 320, height: 640 },
    locale: 'fr',
  });
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
});
