import {
  closePages,
  openPage,
  readOpenGraphProperty,
  readStructuredData,
  readWhatsAppLink,
} from './support/browser';
import { publishCatalogue } from './support/publishCatalogue';
import { startWebSite } from './support/webSite';

let site;
let catalogue;

beforeAll(async () => {
  site = await startWebSite();
  // Equal times make the cursor depend on the id.
  const dresses = Array.from({ length: 48 }, () => ({ listed_at: 1 }));
  catalogue = await publishCatalogue(site, {
    store: { business_type: 'tailor', district: 'Cocody' },
    listings: [
      { name: 'Réfrigérateur 2 portes', category: 'appliances', price_minor: 150_000 },
      ...dresses,
    ],
  });
});
afterEach(closePages);

function readItemNames(page) {
  return page.getByRole('heading', { level: 3 }).allTextContents();
}

async function readEveryPage(page) {
  const pages = [await readItemNames(page)];
  const nextLink = page.getByRole('link', { name: 'More items' });
  while (await nextLink.count()) {
    await nextLink.click();
    await page.waitForLoadState();
    pages.push(await readItemNames(page));
  }
  return pages;
}

async function searchStore(searchText) {
  const page = await openPage(catalogue.storeUrl);
  await page.getByRole('searchbox').fill(searchText);
  await page.getByRole('button', { name: 'Search' }).click();
  await page.waitForURL(/q=/);
  return page;
}

test('the page links reach every item once', async () => {
  const pages = await readEveryPage(await openPage(catalogue.storeUrl));
  expect(pages.flat().sort()).toEqual(catalogue.listings.map(({ name }) => name).sort());
});

test('a category pages through its own items and ends without an empty page', async () => {
  const page = await openPage(catalogue.storeUrl);
  await page.getByRole('link', { name: 'Fashion' }).click();
  await page.waitForURL(/category=/);
  expect((await readEveryPage(page)).map((names) => names.length)).toEqual([24, 24]);
});

test('the search box finds an item by a synonym', async () => {
  expect(await readItemNames(await searchStore('frigo'))).toEqual(['Réfrigérateur 2 portes']);
});

test('search results page through every match', async () => {
  const pages = await readEveryPage(await searchStore('robes'));
  expect(new Set(pages.flat()).size).toBe(48);
});

test("a search omits other stores' items", async () => {
  await publishCatalogue(site, { listings: [{ name: 'Ventilateur' }] });
  const page = await searchStore('ventilateur');
  expect(await page.getByRole('heading', { name: 'Nothing found' }).count()).toBe(1);
});

test('a search above the length limit names the limit', async () => {
  const response = await fetch(`${catalogue.storeUrl}?q=${'a'.repeat(101)}`);
  expect(await response.text()).toContain('100 characters at most');
});

test("an item's WhatsApp button prefills its name, price and link", async () => {
  const page = await openPage(catalogue.storeUrl);
  expect(await readWhatsAppLink(page, /Order Réfrigérateur/)).toEqual({
    chatUrl: `https://wa.me/${catalogue.store.whatsapp.slice(1)}`,
    text: expect.stringMatching(
      `Réfrigérateur 2 portes.*150\u00a0000\u00a0F.*\n${catalogue.itemUrl}$`,
    ),
  });
});

test("the link preview has the store's name, a price and a JPEG", async () => {
  const page = await openPage(catalogue.storeUrl);
  expect(await readOpenGraphProperty(page, 'og:title')).toBe('Chez Awa');
  expect(await readOpenGraphProperty(page, 'og:description')).toContain('150\u00a0000\u00a0F');
  expect(await readOpenGraphProperty(page, 'og:image')).toBe(catalogue.listings[0].photo_urls[0]);
});

test('the structured data describes a local business', async () => {
  expect(await readStructuredData(await openPage(catalogue.storeUrl))).toMatchObject({
    '@type': 'LocalBusiness',
    name: 'Chez Awa',
    url: catalogue.storeUrl,
    address: { addressCountry: 'CI', streetAddress: 'Cocody' },
  });
});

test('"Open in the app" links to the same store', async () => {
  const page = await openPage(catalogue.storeUrl);
  const href = await page.getByRole('link', { name: 'Open in the app' }).getAttribute('href');
  expect(href).toBe(`etala://s/${catalogue.store.slug}`);
});

test('a store without items invites a message', async () => {
  const page = await openPage((await publishCatalogue(site, { listings: [] })).storeUrl);
  expect(await page.getByRole('main').textContent()).toContain('No items online yet');
});

test("a store without a photo previews with the app's icon", async () => {
  const page = await openPage((await publishCatalogue(site, { listings: [] })).storeUrl);
  const response = await fetch(await readOpenGraphProperty(page, 'og:image'));
  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
});

test("the page follows the browser's language", async () => {
  const page = await openPage(catalogue.storeUrl, { locale: 'fr-CI' });
  expect(await page.getByRole('link', { name: 'Écrire sur WhatsApp' }).count()).toBe(1);
});

test('a chosen language persists on the next page', async () => {
  const page = await openPage(catalogue.storeUrl);
  await page.getByRole('link', { name: 'Français' }).click();
  await page.getByRole('heading', { name: 'Réfrigérateur 2 portes' }).click();
  await page.waitForURL(/\/i\//);
  expect(await page.locator('html').getAttribute('lang')).toBe('fr');
});

test.each(['/', '.', '?fbclid=abc', '?category=unknown', '?after=truncated'])(
  'a link that ends with %j opens the first page',
  async (ending) => {
    const response = await fetch(catalogue.storeUrl + ending);
    expect(await response.text()).toContain('Réfrigérateur 2 portes');
  },
);

test('a slug typed in capitals opens the store', async () => {
  const response = await fetch(`${site.baseUrl}/s/${catalogue.store.slug.toUpperCase()}`);
  expect(response.status).toBe(200);
});
