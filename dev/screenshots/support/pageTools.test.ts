import { closePages, openPage } from '@/tests/web/support/browser';

import { injectPageTools } from './pageTools';

afterEach(closePages);

async function findDefectKinds(html, textScale = 1) {
  const page = await openPage('about:blank', { javaScriptEnabled: true });
  const pageTools = await injectPageTools(page);
  await page.goto(`data:text/html,<body style="font: 16px monospace">${html}`);
  await pageTools.applyTextScale(textScale);
  return (await pageTools.findLayoutDefects()).map(({ kind }) => kind);
}

const TARGET = 'style="width: 48px; height: 48px"';
const TEN_CHARACTER_LINE =
  '<div dir="auto" style="width: 100px; overflow: hidden">1234567890</div>';

test.each([
  ['small target', '<button aria-label="Pay" style="width: 47px; height: 48px"></button>'],
  ['no label', `<button ${TARGET}></button>`],
  ['no role', `<div tabindex="0" aria-label="Pay" ${TARGET}></div>`],
  ['truncated', '<div dir="auto" style="width: 40px; overflow: hidden">1234567890</div>'],
  ['clipped amount', `<input inputmode="decimal" aria-label="Price" value="2500000000" ${TARGET}>`],
  ['split word', '<div dir="auto" style="width: 40px; overflow-wrap: anywhere">Partager</div>'],
  ['small text', '<div dir="auto" style="font-size: 9px">Pay</div>'],
  ['off screen', '<div dir="auto" style="width: 400px">Pay</div>'],
])('findLayoutDefects reports "%s"', async (expectedKind, html) => {
  expect(await findDefectKinds(html)).toEqual([expectedKind]);
});

test('findLayoutDefects accepts a labelled 48 dp control and text that fits', async () => {
  const html = `<button aria-label="Pay" ${TARGET}></button>${TEN_CHARACTER_LINE}`;

  expect(await findDefectKinds(html)).toEqual([]);
});

test('applyTextScale enlarges text', async () => {
  expect(await findDefectKinds(TEN_CHARACTER_LINE, 1.3)).toEqual(['truncated']);
});
