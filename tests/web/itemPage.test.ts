import {
  closePages,
  openPage,
  readOpenGraphProperty,
  readStructuredData,
  readWhatsAppLink,
} from './support/browser';
import { publishCatalogue } from './support/publishCatalogue';
import { startWebSite } from './support/webSite';

const ITEM_NAME = 'Riz & huile 5L + 1 savon #2 (50%) ?';

let site;
let catalogue;

beforeAll(async () => {
  site = await startWebSite();
  const listing = {
    name: ITEM_NAME,
    currency: 'TND',
    price_minor: 1_469_500,
    previous_price_minor: 2_000_000,
  };
  catalogue = await publishCatalogue(site, { listings: [listing, { name: 'Sucre 1 kg' }] });
});
afterEach(closePages);

test('the WhatsApp message contains the whole name', async () => {
  const link = await readWhatsAppLink(await openPage(catalogue.itemUrl), 'Message on WhatsApp');
  expect(link.text).toContain(ITEM_NAME);
});

test('the price and the WhatsApp button show without scrolling at 360 × 640', async () => {
  const page = await openPage(catalogue.itemUrl);
  const price = await page.getByText('1 469,500 DT').boundingBox();
  const button = await page.getByRole('link', { name: 'Message on WhatsApp' }).boundingBox();
  expect(price.y + price.height).toBeLessThan(button.y);
  expect(button.y + button.height).toBeLessThanOrEqual(640);
});

test('a recent drop shows the previous price', async () => {
  const page = await openPage(catalogue.itemUrl);
  expect(await page.locator('s').textContent()).toBe('2\u00a0000\u00a0DT');
});

test('the link preview has the name, the price and the JPEG', async () => {
  const page = await openPage(catalogue.itemUrl);
  expect(await readOpenGraphProperty(page, 'og:title')).toBe(
    `${ITEM_NAME} · 1\u00a0469,500\u00a0DT`,
  );
  expect(await readOpenGraphProperty(page, 'product:price:amount')).toBe('1469.500');
  expect(await readOpenGraphProperty(page, 'og:image')).toBe(catalogue.listings[0].photo_urls[0]);
});

test('the structured data offers the product in major units', async () => {
  expect(await readStructuredData(await openPage(catalogue.itemUrl))).toMatchObject({
    '@type': 'Product',
    name: ITEM_NAME,
    offers: { price: '1469.500', priceCurrency: 'TND', url: catalogue.itemUrl },
  });
});

test("the page lists the store's other items", async () => {
  const page = await openPage(catalogue.itemUrl);
  expect(await page.getByRole('heading', { level: 3 }).allTextContents()).toEqual(['Sucre 1 kg']);
});

test('a thumbnail selects its photo', async () => {
  const photoUrls = ['first', 'second'].map((name) => `${site.baseUrl}/m/store/${name}.jpg`);
  const { itemUrl } = await publishCatalogue(site, {
    listings: [{ name: 'Pagne', photo_urls: photoUrls }],
  });
  const page = await openPage(itemUrl);
  await page.getByRole('link', { name: 'Open photo 2 of 2' }).click();
  await page.waitForURL(/photo=/);
  expect(await page.getByAltText('Pagne').getAttribute('src')).toBe(photoUrls[1]);
});

test.each(['a%2Fb', '__id__', '%2E%2E%2F', '%E0', 'x'.repeat(2000)])(
  'malformed id %# gives 404',
  async (itemId) => {
    expect((await fetch(`${site.baseUrl}/i/${itemId}`)).status).toBe(404);
  },
);
