import { randomUUID } from 'node:crypto';

import { buildItemInput, buildSaleInput } from '../../support/sellerPhone';
import { importPhoto } from '../support';

/** Large enough that no sale is capped, so that an item's stock follows from its movements. */
export const INITIAL_STOCK = 1000;

const CUSTOMERS = [
  { name: 'Yao', phone: null },
  { name: 'Mariam', phone: '+2250701234567' },
  { name: 'Rose', phone: '+2250707654321' },
];

/** What the users saw confirmed on screen. */
export function createModel() {
  return { items: new Map(), sales: new Map(), payments: new Map() };
}

export function addModelItem(model, id, hasPhoto) {
  model.items.set(id, {
    hasPhoto,
    isDeleted: false,
    isRecounted: false,
    restockedCount: 0,
    /** The last price that each phone set. */
    lastPrices: new Map(),
  });
}

/** Orders by creation, so that a seed replays the same choices despite random ids. */
function selectTarget(modelRecords, visibleRecords, targetIndex) {
  const ids = [...modelRecords.keys()].filter((id) => visibleRecords.has(id));
  return visibleRecords.get(ids[targetIndex % ids.length]);
}

/** Runs `action`, and `onConfirmed` if it succeeds. Only a failing disk may make it fail. */
async function confirmAction(action, onConfirmed) {
  const result = await action;
  if ('value' in result) onConfirmed(result.value);
  else expect(result.errorCode).toBe('storage_failed');
}

function defineItemStep(runAction, updateModelItem) {
  return async (model, sellerPhone, step) => {
    const item = selectTarget(model.items, sellerPhone.getState().items, step.targetIndex);
    if (!item) return;
    await confirmAction(runAction(sellerPhone.session, item.id, step), () =>
      updateModelItem(model.items.get(item.id), step, item),
    );
  };
}

function defineCancellation(kind, actionName) {
  return async (model, { session, getState }, { targetIndex }) => {
    const record = selectTarget(model[kind], getState()[kind], targetIndex);
    if (!record) return;
    await confirmAction(session[actionName](record), () => {
      model[kind].get(record.id).isCancelled = true;
    });
  };
}

export const USER_STEPS = {
  async sell(model, { session, getState }, { targetIndex, quantity, customerIndex }) {
    const item = selectTarget(model.items, getState().items, targetIndex);
    const credit = customerIndex !== null && { customer: CUSTOMERS[customerIndex], paidMinor: 500 };
    const input = buildSaleInput({ item_id: item?.id ?? null, qty: quantity }, credit || {});
    await confirmAction(session.recordSale(input), (sale) =>
      model.sales.set(sale.id, {
        itemId: item?.id,
        quantity,
        customerId: sale.customer?.id,
        balanceChangeMinor: quantity * 1500 - input.paidMinor,
        isCancelled: false,
      }),
    );
  },

  async pay(model, { session, getState }, step) {
    const debts = [...getState().debts.values()].filter((debt) => debt.balanceMinor > 0);
    const debt = debts[step.targetIndex % debts.length];
    if (!debt) return;
    const customerId = debt.customer.id;
    const amountMinor = Math.min(step.amountMinor, debt.balanceMinor);
    const id = randomUUID();
    await confirmAction(session.recordPayment({ id, customerId, amountMinor }), () =>
      model.payments.set(id, { customerId, balanceChangeMinor: -amountMinor, isCancelled: false }),
    );
  },

  cancel_sale: defineCancellation('sales', 'cancelSale'),
  cancel_payment: defineCancellation('payments', 'cancelPayment'),

  async create_item(model, sellerPhone, { hasPhoto }) {
    const photos = hasPhoto ? await importPhoto(sellerPhone).then(Array.of, () => []) : [];
    const id = randomUUID();
    const input = buildItemInput({ stock: INITIAL_STOCK, photos, is_draft: photos.length === 0 });
    await confirmAction(sellerPhone.session.createItem(id, input), () =>
      addModelItem(model, id, photos.length > 0),
    );
  },

  edit_price: defineItemStep(
    (session, id, step) => session.updateItem(id, { price_minor: step.amountMinor }),
    (modelItem, { phoneIndex, amountMinor }, item) => {
      if (amountMinor !== item.price_minor) modelItem.lastPrices.set(phoneIndex, amountMinor);
    },
  ),
  restock: defineItemStep(
    (session, id, step) => session.restockItem(id, step.quantity),
    (modelItem, step) => (modelItem.restockedCount += step.quantity),
  ),
  recount: defineItemStep(
    (session, id, step) => session.updateItem(id, { stock: step.quantity }),
    (modelItem) => (modelItem.isRecounted = true),
  ),
  delete_item: defineItemStep(
    (session, id) => session.deleteItem(id),
    (modelItem) => (modelItem.isDeleted = true),
  ),
};
