import {
  closePages,
  openPage,
  readOpenGraphProperty,
  readStructuredData,
  readWhatsAppLink,
} from './support/browser';
import { publishCatalogue } from './support/publishCatalogue';
import { startWebSite } from './support/webSite';

// Without the policy, only the escaping stands between these texts and the browser.
const UNPROTECTED_BROWSER = { javaScriptEnabled: true, bypassCSP: true };

let site;
beforeAll(async () => {
  site = await startWebSite();
});
afterEach(closePages);

describe.each([
  '</script></title><script id=injected>document.title=1</script>',
  `"'><img id=injected src=x onerror=alert(1)>`,
  '<!--<script> &amp; {{url}} $& \\u003c',
])('the text %s', (text) => {
  let catalogue;
  beforeAll(async () => {
    const fields = { name: text, description: text };
    catalogue = await publishCatalogue(site, {
      store: { ...fields, district: text },
      listings: [fields],
    });
  });

  test.each(['storeUrl', 'itemUrl'])('stays text in the HTML of %s', async (urlName) => {
    const page = await openPage(catalogue[urlName], UNPROTECTED_BROWSER);
    expect(await page.locator('h1').textContent()).toBe(text);
    expect(await page.locator('#injected').count()).toBe(0);
  });

  test.each(['storeUrl', 'itemUrl'])('stays text in the metadata of %s', async (urlName) => {
    const page = await openPage(catalogue[urlName], UNPROTECTED_BROWSER);
    expect(await page.title()).toContain(text);
    expect(await readOpenGraphProperty(page, 'og:title')).toContain(text);
    expect(await readStructuredData(page)).toMatchObject({ name: text, description: text });
  });

  test('arrives whole in the WhatsApp message', async () => {
    const link = await readWhatsAppLink(await openPage(catalogue.itemUrl), 'Message on WhatsApp');
    expect(link.text).toContain(text);
  });

  test('stays text as a search', async () => {
    const page = await openPage(
      `${catalogue.storeUrl}?q=${encodeURIComponent(text)}`,
      UNPROTECTED_BROWSER,
    );
    expect(await page.getByRole('searchbox').inputValue()).toBe(text);
    expect(await page.locator('#injected').count()).toBe(0);
  });
});

test('the content security policy blocks an inline script', async () => {
  const page = await openPage((await publishCatalogue(site)).storeUrl, { javaScriptEnabled: true });
  await expect(page.addScriptTag({ content: 'window.hasRun = true' })).rejects.toThrow(
    'Content Security Policy',
  );
});

test("the content security policy allows the page's style, fonts and photos", async () => {
  const page = await openPage((await publishCatalogue(site)).storeUrl, { javaScriptEnabled: true });
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await page.reload({ waitUntil: 'networkidle' });
  expect(errors).toEqual([]);
});
