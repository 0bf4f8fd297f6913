import { itemSchema } from '@/domain/item';

import { INITIAL_STOCK } from './userSteps';

function sumSoldUnits(model, itemId, isCounted) {
  return [...model.sales.values()]
    .filter((sale) => sale.itemId === itemId && isCounted(sale))
    .reduce((sum, sale) => sum + sale.quantity, 0);
}

/** Holds after every step: a stock outside these bounds has a movement applied twice. */
export function expectNoDoubleCount(model, sellerPhone) {
  for (const { id, stock } of Object.values(sellerPhone.getState().items)) {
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

  const records = [...(await readRecords('sales')), ...(await readRecords('payments'))];
  const modelRecords = [...model.sales, ...model.payments];
  expect(indexById(records, (record) => record.cancelled_at !== null)).toEqual(
    Object.fromEntries(modelRecords.map(([id, record]) => [id, record.isCancelled])),
  );

  for (const { session, getState } of sellerPhones) {
    const { pendingChanges, hasSyncFailed, items, debts } = getState();
    expect({ pendingChanges, hasSyncFailed }).toEqual({ pendingChanges: [], hasSyncFailed: false });
    expect(items).toEqual(indexById(liveItems));
    const balances = Object.entries(debts).map(([id, debt]) => [id, debt.balanceMinor]);
    expect(Object.fromEntries(balances)).toEqual(getExpectedBalances(model));

    const entries = await session.loadAllEntries();
    expect(entries).toHaveLength(records.length);
    expect(indexById(entries.map((entry) => entry.sale ?? entry.payment))).toEqual(
      indexById(records, ({ synced_at: _syncedAt, ...record }) => record),
    );
  }
  expect(sellerPhones[0].getState().debts).toEqual(sellerPhones[1].getState().debts);
}
