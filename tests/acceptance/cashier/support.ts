import { randomUUID } from 'node:crypto';

import { screen, waitFor, within } from '@testing-library/react-native';
import { FieldValue } from 'firebase-admin/firestore';

import { getBusinessDay } from '@/domain/businessDay';
import { DAY_MS } from '@/domain/duration';
import { createAppPhone } from '@/tests/support/appPhone';
import { getAdminClient } from '@/tests/support/admin';
import { seedItem, seedStore } from '@/tests/support/fixtures';
import { buildSaleInput, createSellerPhone, getValue } from '@/tests/support/sellerPhone';
import { press } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

export const NETWORK_MODES = ['online', 'offline'] as const;

export const CHARGER = { name: 'Charger', price_minor: 7500, stock: 10 };
export const MARIAM = { name: 'Mariam', phone: '+2250701234567' };

/** Returns the input of a sale of a free amount, of which `customer` paid `paidMinor`. */
export function buildCreditSale(customer, totalMinor: number, paidMinor = 0) {
  return buildSaleInput({ label: 'Dress', unit_minor: totalMinor }, { customer, paidMinor });
}

/** Seeds a store with `items`, and with `sales` as recorded on another phone of its seller. */
export async function seedCashier({ items = [CHARGER], sales = [] } = {}) {
  const seeded = await seedStore();
  const seededItems = [];
  for (const fields of items) seededItems.push(await seedItem(seeded.store, fields));
  if (sales.length > 0) {
    const otherPhone = await createSellerPhone(seeded.seller);
    for (const sale of sales) await getValue(otherPhone.session.recordSale(sale));
    await otherPhone.session.syncNow();
    await otherPhone.close();
  }
  return { ...seeded, items: seededItems };
}

/** Opens the Cashier tab of a seeded store, and switches to `network` once it is restored. */
export async function launchCashier({ seller, city }, network = 'online') {
  const phone = await createAppPhone({ city, sellerId: seller.id });
  await phone.launch('/cashier');
  await screen.findByText('Today’s takings');
  phone.setNetwork(network);
  return phone;
}

export async function openCashier({ network = 'online', ...records } = {}) {
  const seeded = await seedCashier(records);
  return { ...seeded, phone: await launchCashier(seeded, network) };
}

/** Each of `names` is one tap. */
export async function pressInOrder(names: (string | RegExp)[]) {
  for (const name of names) await press(name);
}

/** Starts a sale from the Cashier tab, with `quantity` chargers. */
export async function startSale(quantity = 1) {
  await press('New sale');
  for (let count = 0; count < quantity; count += 1) await press(/^Add Charger/);
}

/** Leaves the receipt of the sale just saved, for the Cashier tab. */
export async function closeReceipt() {
  await screen.findByText('Sale saved');
  await press('Close');
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Waits for a label and its amount, which a screen reader announces as one element. */
export async function expectFigure(label: string | RegExp, amount: string) {
  await waitFor(() => {
    let element = screen.getByText(label).parent;
    while (!(element.type === 'View' && element.props.accessible)) element = element.parent;
    expect(within(element).getByText(amount)).toBeOnTheScreen();
  });
}

/** Waits for the WhatsApp link that the phone opened. Spaces in its text are made ordinary. */
export async function readWhatsAppChat(phone) {
  const url = new URL(await waitUntil(() => phone.device.openedUrls[0] ?? null));
  const text = url.searchParams.get('text').replaceAll('\u00a0', ' ');
  return { recipient: url.pathname.slice(1), text };
}

export function getBackupCollection(store, name: 'sales' | 'payments') {
  return getAdminClient().firestore.collection(`stores/${store.id}/${name}`);
}

/** Writes a paid sale of 500 F to the backup. */
export function seedCashSale(store, label: string, daysAgo: number, id = randomUUID()) {
  const createdAt = Date.now() - daysAgo * DAY_MS;
  return getBackupCollection(store, 'sales')
    .doc(id)
    .set({
      id,
      kind: 'sale',
      created_at: createdAt,
      business_day: getBusinessDay(createdAt, store.time_zone),
      cancelled_at: null,
      lines: [{ item_id: null, label, qty: 1, unit_minor: 500 }],
      total_minor: 500,
      paid_minor: 500,
      customer: null,
      stock_removed: {},
      stock_removed_at: createdAt,
      synced_at: FieldValue.serverTimestamp(),
    });
}
