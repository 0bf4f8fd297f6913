import { screen } from '@testing-library/react-native';

import { fill, press } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

import {
  buildCreditSale,
  expectFigure,
  MARIAM,
  NETWORK_MODES,
  openCashier,
  pressInOrder,
  readWhatsAppChat,
  startSale,
} from './support';

describe.each(NETWORK_MODES)('%s', (network) => {
  test('acceptance 9: Share on WhatsApp sends the lines, total, amount paid and balance', async () => {
    const { phone, store } = await openCashier({ network });
    await startSale(2);
    await pressInOrder(['Credit or edit', 'Partly paid']);
    await fill('Paid now', '5000');
    await fill('Customer’s name', 'Mariam');
    await fill(/^Phone number/, '07 01 23 45 67');
    await press('Save sale');

    await press('Share on WhatsApp');

    const { recipient, text } = await readWhatsAppChat(phone);
    expect(recipient).toBe('2250701234567');
    expect(text).toContain('Charger\n2 × 7 500 F = 15 000 F');
    expect(text).toContain('Total: 15 000 F\nAmount paid: 5 000 F\nBalance due: 10 000 F');
    expect(text).toContain(`/s/${store.slug}`);
  });
});

test("without the customer's number, the receipt opens the chat chooser", async () => {
  const { phone } = await openCashier();
  await startSale();

  await pressInOrder([/^Paid/, 'Share on WhatsApp']);

  expect((await readWhatsAppChat(phone)).recipient).toBe('');
});

test('without WhatsApp, the receipt opens the share sheet', async () => {
  const { phone } = await openCashier();
  phone.device.isWhatsAppInstalled = false;
  await startSale();

  await pressInOrder([/^Paid/, 'Share on WhatsApp']);

  expect(await waitUntil(() => phone.device.sharedMessages[0] ?? null)).toContain('Charger');
});

test("an item's name arrives whole in the receipt message", async () => {
  const name = 'Riz & huile 5L + 1 savon #2 (50%) ?';
  const { phone } = await openCashier({ items: [{ name }] });

  await pressInOrder(['New sale', /^Add Riz/, /^Paid/, 'Share on WhatsApp']);

  expect((await readWhatsAppChat(phone)).text).toContain(name);
});

test('a reopened receipt counts later payments as paid', async () => {
  await openCashier({ sales: [buildCreditSale(MARIAM, 15_000, 5000)] });
  await pressInOrder([/^Still owed/, /^Mariam/]);
  await fill('Payment', '4000');
  await press('Record payment');
  await screen.findByText('4 000 F received from Mariam');

  await pressInOrder(['Back', 'Sales', /^Dress/]);

  await expectFigure('Amount paid', '9 000 F');
  await expectFigure('Balance due', '6 000 F');
});

test('the link of an unknown receipt says that it was not found', async () => {
  const { phone } = await openCashier();

  await phone.launch('/receipts/unknown?day=2027-01-01');

  expect(await screen.findByText('Receipt not found')).toBeOnTheScreen();
});
