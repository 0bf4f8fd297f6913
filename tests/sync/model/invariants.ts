import { itemSchema } from '@/domain/item';
import { compareOldestFirst } from '@/domain/sale';

import { INITIAL_STOCK } from './userSteps';

function sumSoldUnits(model, itemId, isCounted) {
  return [...model.sales.values()]
    .filter((sale) => sale.itemId === itemId && isCounted(sale))
    .reduce((sum, sale) => sum + sale.quantity, 0);
}

/** Holds after every step: a stock outside these bounds has a movement applied twice. */
export function expectNoDoubleCount(model, sellerPhone) {
  for (const { id, stock } of sellerPhone.getState().items.values()) {
    const modelItem = model.items.get(id);
    if (modelItem.isRecounted) continue;
    expect(stock).toBeGreaterThanOrEqual(INITIAL_STOCK - sumSoldUnits(model, id, () => true));
    expect(stock).toBeLessThanOrEqual(INITIAL_STOCK + modelItem.restockedCount);
  }
}

function getExpectedBalances(model) {
  const balances = {};
  for (const record of [...model.sales.values(), ...model.payments.values()]) {
    if (!record.customerId || record.isCancelled) continue;
    balances[record.customerId] = (balances[record.customerId] ?? 0) + record.balanceChangeMinor;
  }
  return Object.fromEntries(Object.entries(balances).filter(([, balance]) => balance !== 0));
}

function expectItemMatchesModel(model, item) {
  const { hasPhoto, isRecounted, restockedCount, lastPrices } = model.items.get(item.id);
  expect(item).toMatchObject({ pending_photos: null });
  expect(item.photo_urls).toHaveLength(hasPhoto ? 1 : 0);
  expect(lastPrices.size > 0 ? [...lastPrices.values()] : [1500]).toContain(item.price_minor);
  if (isRecounted) return;
  const soldCount = sumSoldUnits(model, item.id, (sale) => !sale.isCancelled);
  expect(item.stock).toBe(INITIAL_STOCK + restockedCount - soldCount);
}

/** The stock must be the newest count plus every movement that the server dated after it. */
function expectStockFollowsCount(item, sales, allAdjustments) {
  const adjustments = allAdjustments
    .filter((adjustment) => adjustment.item_id === item.id)
    .sort(compareOldestFirst);
  const count = adjustments.findLast(({ kind }) => kind === 'recount');
  let expectedStock = count.quantity;
  for (const { created_at, quantity } of adjustments) {
    if (created_at > count.created_at) expectedStock += quantity;
  }
  for (const sale of sales.filter(({ lines }) => lines[0].item_id === item.id)) {
    // A sale after the count without a `stock_removed` entry gives NaN, and so fails.
    if (sale.stock_removed_at > count.created_at) expectedStock -= sale.stock_removed[item.id];
    if (sale.cancelled_at > count.created_at) expectedStock += sale.stock_removed[item.id] ?? 0;
  }
  expect(item.stock).toBe(expectedStock);
}

function indexById(records, getValue = (record) => record) {
  return Object.fromEntries(records.map((record) => [record.id, getValue(record)]));
}

/** Holds once the faults have ended and both phones have synced. */
export async function expectConvergence(model, { firestore, store, readRecords }, sellerPhones) {
  const itemDocuments = (
    await firestore.collection('items').where('store_id', '==', store.id).get()
  ).docs;
  const liveItems = itemDocuments
    .map((snapshot) => itemSchema.parse(snapshot.data()))
    .filter((item) => item.deleted_at === null);
  const expectedItemIds = [...model.items].filter(([, item]) => !item.isDeleted).map(([id]) => id);
  expect(liveItems.map((item) => item.id).sort()).toEqual(expectedItemIds.sort());
  for (const item of liveItems) expectItemMatchesModel(model, item);

  const sales = await readRecords('sales');
  const adjustments = await readRecords('stock_adjustments');
  for (const item of liveItems.filter(({ id }) => model.items.get(id).isRecounted)) {
    expectStockFollowsCount(item, sales, adjustments);
  }

  const records = [...sales, ...(await readRecords('payments'))];
  const modelRecords = [...model.sales, ...model.payments];
  expect(indexById(records, (record) => record.cancelled_at !== null)).toEqual(
    Object.fromEntries(modelRecords.map(([id, record]) => [id, record.isCancelled])),
  );

  for (const { session, getState } of sellerPhones) {
    const { pendingChanges, hasSyncFailed, items, debts } = getState();
    expect({ pendingChanges, hasSyncFailed }).toEqual({ pendingChanges: [], hasSyncFailed: false });
    expect(Object.fromEntries(items)).toEqual(indexById(liveItems));
    const balances = [...debts].map(([id, debt]) => [id, debt.balanceMinor]);
    expect(Object.fromEntries(balances)).toEqual(getExpectedBalances(model));

    const entries = await session.loadAllEntries();
    expect(entries).toHaveLength(records.length);
    expect(indexById(entries.map((entry) => entry.sale ?? entry.payment))).toEqual(
      indexById(records, ({ synced_at: _syncedAt, ...record }) => record),
    );
  }
  expect(sellerPhones[0].getState().debts).toEqual(sellerPhones[1].getState().debts);
}
