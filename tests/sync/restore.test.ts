import { Timestamp } from 'firebase-admin/firestore';

import { getBusinessDay } from '@/domain/businessDay';
import { getReportDays } from '@/domain/salesFigures';

import { createIsolatedProject } from '../support/admin';
import { seedItem, seedStore } from '../support/fixtures';
import { generateSalesHistory, SALES_PER_DAY } from '../support/salesHistory';
import { startSellerPhone } from '../support/sellerPhone';
import { createPhone } from '../support/simulatedPhone';
import { getAmountReceived } from './support';

const DAY_COUNT = 365;
const QUERY_COUNT_BEFORE_INTERRUPTION = 30;
const RESTORE_TIMEOUT_MS = 600_000;

let history;
let item;
let today;
let phone;
let interruptedState;

const isQuery = (request) => request.path.includes(':runQuery');
const listRecords = (kind) => history.flatMap((day) => day[kind]);
const sumAmounts = (records, getAmount) =>
  records.reduce((sum, record) => sum + getAmount(record), 0);

async function seedHistory(firestore, store) {
  for (const day of history) {
    const batch = firestore.batch();
    // A whole day shares one time, so pages end between documents of equal `synced_at`.
    const synced_at = Timestamp.fromMillis(day.sales[0].created_at - 60_000);
    for (const [kind, records] of Object.entries(day)) {
      for (const record of records) {
        batch.set(firestore.doc(`stores/${store.id}/${kind}/${record.id}`), {
          ...record,
          synced_at,
        });
      }
    }
    await batch.commit();
  }
}

// The network fails partway through the restore, and the app restarts before and after the rest.
beforeAll(async () => {
  const { projectId, firestore } = createIsolatedProject();
  const { seller, store } = await seedStore({ projectId });
  item = await seedItem(store, { projectId, stock: 17, photo_urls: [], status: 'draft' });
  today = getBusinessDay(Date.now(), store.time_zone);
  history = [...generateSalesHistory({ today, dayCount: DAY_COUNT, itemIds: [item.id] })];
  await seedHistory(firestore, store);

  const emptyPhone = await createPhone({ projectId });
  const { network } = emptyPhone;
  await emptyPhone.signInAsSeller(seller.id);
  network.setMode(() =>
    network.requests.filter(isQuery).length > QUERY_COUNT_BEFORE_INTERRUPTION
      ? 'offline'
      : 'online',
  );
  phone = await startSellerPhone(emptyPhone);
  await phone.session.syncNow();
  interruptedState = phone.getState();

  await phone.restart();
  await phone.goOnline();
  network.setMode('offline');
  await phone.restart();
}, RESTORE_TIMEOUT_MS);

test('an interrupted restore reports its progress', () => {
  const { status, hasSyncFailed, restoreProgress } = interruptedState;

  expect({ status, hasSyncFailed }).toEqual({ status: 'restoring', hasSyncFailed: true });
  expect(restoreProgress.totalCount).toBeGreaterThan(DAY_COUNT * SALES_PER_DAY);
  expect(restoreProgress.restoredCount).toBeGreaterThan(0);
  expect(restoreProgress.restoredCount).toBeLessThan(restoreProgress.totalCount);
});

test('a resumed restore downloads no sale twice', () => {
  const responses = phone.phone.network.requests
    .filter(isQuery)
    .map(({ responseBody }) => String(responseBody));

  const downloadCount = sumAmounts(responses, (body) => body.split('/sales/').length - 1);

  expect(downloadCount).toBe(DAY_COUNT * SALES_PER_DAY);
});

test('all 21 900 sales are on the phone after a restart', async () => {
  const entries = await phone.session.loadAllEntries();

  expect(entries.flatMap((entry) => entry.sale ?? [])).toEqual(listRecords('sales'));
});

test("the debts equal the server's", () => {
  const expectedBalances = {};
  for (const { customer, total_minor } of listRecords('sales').filter((sale) => sale.customer)) {
    expectedBalances[customer.id] = (expectedBalances[customer.id] ?? 0) + total_minor;
  }
  for (const { customer, amount_minor } of listRecords('payments')) {
    expectedBalances[customer.id] -= amount_minor;
    if (expectedBalances[customer.id] === 0) delete expectedBalances[customer.id];
  }

  const balances = [...phone.getState().debts].map(([id, debt]) => [id, debt.balanceMinor]);

  expect(Object.fromEntries(balances)).toEqual(expectedBalances);
});

test("the stock equals the server's", () => {
  expect(phone.getState().items.get(item.id).stock).toBe(17);
});

test("the amounts received of the last 7 days equal the server's", () => {
  const expectedAmounts = history
    .slice(-7)
    .map(
      ({ sales, payments }) =>
        sumAmounts(sales, (sale) => sale.paid_minor) +
        sumAmounts(payments, (payment) => payment.amount_minor),
    );

  expect(getReportDays(today).map((day) => getAmountReceived(phone, day))).toEqual(expectedAmounts);
});

test('the history pages back to the first sale', async () => {
  const days = [];
  let cursor = null;
  do {
    const page = await phone.session.loadHistoryPage(cursor);
    days.push(...page.days.map((day) => day.businessDay));
    cursor = page.cursor;
  } while (cursor);

  expect(days).toEqual(history.map((day) => day.sales[0].business_day).reverse());
});

test('no stored value reaches a tenth of the 2 MB that Android can read', () => {
  const lengths = [...phone.phone.storage.values.values()].map((value) => Buffer.byteLength(value));

  expect(Math.max(...lengths)).toBeLessThan(200 * 1024);
});

test('start-up reads only recent days and open debts', async () => {
  const getItem = jest.spyOn(phone.phone.storage, 'getItem');
  const getAllKeys = jest.spyOn(phone.phone.storage, 'getAllKeys');

  await phone.restart();

  const keys = getItem.mock.calls.map(([key]) => key);
  expect(keys.filter((key) => /ledgers|customers|day_index/.test(key))).toEqual([]);
  expect(new Set(keys.map((key) => /days\/([\d-]+)/.exec(key)?.[1]).filter(Boolean)).size).toBe(9);
  expect(getAllKeys).not.toHaveBeenCalled();
});
