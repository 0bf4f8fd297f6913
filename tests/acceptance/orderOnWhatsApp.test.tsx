import { buildItemUrl } from '@/domain/links';
import { formatAmount } from '@/domain/money';
import { createAppPhone } from '@/tests/support/appPhone';
import { seedListedItem, seedStore } from '@/tests/support/fixtures';
import { press } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

const ITEM_NAME = 'Riz & huile 5L + 1 savon #2 (50%) ?';

let city;
let store;
let item;

beforeAll(async () => {
  ({ city, store } = await seedStore());
  item = await seedListedItem(store, { name: ITEM_NAME, price_minor: 12_500 });
});

async function launchWithoutWhatsApp() {
  const phone = await createAppPhone({ city });
  phone.device.isWhatsAppInstalled = false;
  await phone.launch(`/i/${item.id}`);
  await press('Message on WhatsApp');
  return phone;
}

test("acceptance 4: Message opens WhatsApp at the seller's number with the item's name and price", async () => {
  const phone = await createAppPhone({ city });
  await phone.launch();

  await press(/^Riz & huile/);
  await press('Message on WhatsApp');

  const url = new URL(await waitUntil(() => phone.device.openedUrls[0] ?? null));
  expect(url.origin + url.pathname).toBe(`https://wa.me/${store.whatsapp.slice(1)}`);
  const message = url.searchParams.get('text');
  expect(message).toContain(ITEM_NAME);
  expect(message).toContain(formatAmount(12_500, 'XOF'));
  expect(message).toContain(buildItemUrl(phone.dependencies.config.publicBaseUrl, item.id));
});

test("without WhatsApp, Call dials the seller's number", async () => {
  const phone = await launchWithoutWhatsApp();

  await press('Call');

  expect(phone.device.openedUrls).toEqual([`tel:${store.whatsapp}`]);
});

test("without WhatsApp, Copy number copies the seller's number", async () => {
  const phone = await launchWithoutWhatsApp();

  await press('Copy number');

  expect(phone.device.clipboardText).toBe(store.whatsapp);
});
