import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { MAX_SALE_LINE_COUNT } from '@/domain/limits';

import { buildItemInput, buildSaleInput, getValue } from '../support/sellerPhone';
import {
  getAmountReceived,
  loseCommitResponses,
  listBalances,
  setUpItem,
  setUpStore,
} from './support';

const ACTION_INTERVAL_MS = 10;

async function setUpOfflinePhones(stock) {
  const setup = await setUpItem(stock);
  const phoneB = await setup.addPhone();
  await setup.phoneA.goOffline();
  await phoneB.goOffline();
  return { ...setup, phoneB };
}

function sellItem({ session }, itemId, qty, fields = {}) {
  return getValue(session.recordSale(buildSaleInput({ item_id: itemId, qty }, fields)));
}

/** Two offline phones order actions only by the clock, so a count gets milliseconds of its own. */
async function recountItem({ session }, itemId, stock) {
  await delay(ACTION_INTERVAL_MS);
  await getValue(session.updateItem(itemId, { stock }));
  await delay(ACTION_INTERVAL_MS);
}

/** Syncs the phones in order, then the first again, and resolves to everyone's stock. */
async function syncStocks({ itemId, readItem }, firstPhone, lastPhone) {
  await firstPhone.goOnline();
  await lastPhone.goOnline();
  await firstPhone.goOnline();
  const phoneStocks = [firstPhone, lastPhone].map(
    (phone) => phone.getState().items.get(itemId).stock,
  );
  return [(await readItem(itemId)).stock, ...phoneStocks];
}

test('a cancellation that is replayed reverses stock, amount received and debt once', async () => {
  const { phoneA, itemId, readItem } = await setUpItem(15);
  const customer = { name: 'Yao', phone: null };
  const sale = await sellItem(phoneA, itemId, 3, { paidMinor: 1000, customer });
  await phoneA.session.syncNow();

  loseCommitResponses(phoneA);
  await getValue(phoneA.session.cancelSale(sale));
  await phoneA.session.syncNow();
  await phoneA.goOnline();
  await getValue(phoneA.session.cancelSale(sale));

  expect((await readItem(itemId)).stock).toBe(15);
  expect(phoneA.getState().items.get(itemId).stock).toBe(15);
  expect(phoneA.getState().pendingChanges).toEqual([]);
  expect(getAmountReceived(phoneA)).toBe(0);
  expect(listBalances(phoneA)).toEqual([]);
});

test('cancelling a sale above the stock returns only the units that it removed', async () => {
  const { phoneA, itemId, readItem } = await setUpItem(1);
  await phoneA.goOffline();
  const sale = await sellItem(phoneA, itemId, 3);
  expect(phoneA.getState().items.get(itemId).stock).toBe(0);

  await getValue(phoneA.session.cancelSale(sale));
  expect(phoneA.getState().items.get(itemId).stock).toBe(1);
  await phoneA.goOnline();
  expect((await readItem(itemId)).stock).toBe(1);
});

test('a count that syncs last still has the later sale of another phone applied', async () => {
  const setup = await setUpOfflinePhones(7);
  await recountItem(setup.phoneA, setup.itemId, 10);
  await sellItem(setup.phoneB, setup.itemId, 2);

  expect(await syncStocks(setup, setup.phoneB, setup.phoneA)).toEqual([8, 8, 8]);
});

test('two offline counts of 10 give a stock of 10', async () => {
  const setup = await setUpOfflinePhones(7);
  await recountItem(setup.phoneA, setup.itemId, 10);
  await recountItem(setup.phoneB, setup.itemId, 10);

  expect(await syncStocks(setup, setup.phoneA, setup.phoneB)).toEqual([10, 10, 10]);
});

test('a sale that syncs after a later count is not removed again', async () => {
  const setup = await setUpOfflinePhones(7);
  await sellItem(setup.phoneB, setup.itemId, 2);
  await recountItem(setup.phoneA, setup.itemId, 5);

  expect(await syncStocks(setup, setup.phoneA, setup.phoneB)).toEqual([5, 5, 5]);
});

test('a count that syncs last still has the later restock of another phone applied', async () => {
  const setup = await setUpOfflinePhones(7);
  await recountItem(setup.phoneA, setup.itemId, 4);
  await getValue(setup.phoneB.session.restockItem(setup.itemId, 20));

  expect(await syncStocks(setup, setup.phoneB, setup.phoneA)).toEqual([24, 24, 24]);
});

test('a count that syncs last still has the later cancellation of another phone applied', async () => {
  const setup = await setUpOfflinePhones(7);
  const sale = await sellItem(setup.phoneB, setup.itemId, 2);
  await recountItem(setup.phoneA, setup.itemId, 4);
  await getValue(setup.phoneB.session.cancelSale(sale));

  expect(await syncStocks(setup, setup.phoneB, setup.phoneA)).toEqual([6, 6, 6]);
});

test('a sale of an untracked item applies to the newer of two earlier counts', async () => {
  const setup = await setUpOfflinePhones(null);
  await recountItem(setup.phoneA, setup.itemId, 10);
  await recountItem(setup.phoneA, setup.itemId, 12);
  await sellItem(setup.phoneB, setup.itemId, 2);

  expect(await syncStocks(setup, setup.phoneB, setup.phoneA)).toEqual([10, 10, 10]);
});

test('a sale that a late count uncaps is reversed in full by its cancellation', async () => {
  const setup = await setUpOfflinePhones(1);
  await recountItem(setup.phoneA, setup.itemId, 10);
  const sale = await sellItem(setup.phoneB, setup.itemId, 3);
  expect(await syncStocks(setup, setup.phoneB, setup.phoneA)).toEqual([7, 7, 7]);

  await getValue(setup.phoneB.session.cancelSale(sale));
  expect(await syncStocks(setup, setup.phoneB, setup.phoneA)).toEqual([10, 10, 10]);
});

test('the sales of two offline phones both remove stock', async () => {
  const setup = await setUpOfflinePhones(10);
  await sellItem(setup.phoneA, setup.itemId, 2);
  await sellItem(setup.phoneB, setup.itemId, 3);

  expect(await syncStocks(setup, setup.phoneA, setup.phoneB)).toEqual([5, 5, 5]);
});

test('a sale of an item that another phone deleted is kept and removes no stock', async () => {
  const { phoneA, phoneB, itemId, readRecords } = await setUpOfflinePhones(10);
  await sellItem(phoneA, itemId, 2);
  await getValue(phoneB.session.deleteItem(itemId));
  await phoneB.goOnline();
  await phoneA.goOnline();

  expect(await readRecords('sales')).toMatchObject([{ total_minor: 3000, stock_removed: {} }]);
  expect(phoneA.getState().items).toEqual(new Map());
});

test('a sale with the maximum line count updates every item in one transaction', async () => {
  const { phoneA, readRecords } = await setUpStore();
  const itemIds = Array.from({ length: MAX_SALE_LINE_COUNT }, () => randomUUID());
  for (const id of itemIds) await phoneA.session.createItem(id, buildItemInput({ stock: 5 }));
  const lines = itemIds.map((item_id) => ({ item_id, label: 'Savon', qty: 2, unit_minor: 100 }));
  const customer = { name: 'Yao', phone: null };
  await getValue(phoneA.session.recordSale({ id: randomUUID(), lines, paidMinor: 0, customer }));
  await phoneA.session.syncNow();

  const [sale] = await readRecords('sales');
  expect(sale.stock_removed).toEqual(Object.fromEntries(itemIds.map((id) => [id, 2])));
});
