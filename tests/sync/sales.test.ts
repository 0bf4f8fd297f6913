import { randomUUID } from 'node:crypto';

import { getBusinessDay } from '@/domain/businessDay';
import { DAY_MS } from '@/domain/duration';
import { MAX_AMOUNT_MINOR, MAX_QUANTITY, MAX_SALE_LINE_COUNT } from '@/domain/limits';

import { createUniqueCity } from '../support/fixtures';
import { buildSaleInput, getValue } from '../support/sellerPhone';
import { waitUntil } from '../support/waitUntil';
import { getAmountReceived, isCommit, loseCommitResponses, setUpItem, setUpStore } from './support';

afterEach(() => jest.restoreAllMocks());

async function expectOneSaleOfTwoUnits({ phoneA, itemId, readItem, readRecords }) {
  expect(await readRecords('sales')).toHaveLength(1);
  expect((await readItem(itemId)).stock).toBe(8);
  expect(phoneA.getState().items.get(itemId).stock).toBe(8);
  expect(phoneA.getState().pendingChanges).toEqual([]);
  expect(getAmountReceived(phoneA)).toBe(3000);
}

async function sellWithLostResponse({ phoneA, itemId }) {
  loseCommitResponses(phoneA);
  await getValue(phoneA.session.recordSale(buildSaleInput({ item_id: itemId, qty: 2 })));
  await phoneA.session.syncNow();
}

test('a sale whose response is lost counts once when two retries fire together', async () => {
  const setup = await setUpItem(10);
  await sellWithLostResponse(setup);

  await Promise.all([setup.phoneA.goOnline(), setup.phoneA.session.syncNow()]);

  await expectOneSaleOfTwoUnits(setup);
});

test('a sale whose response is lost counts once after a restart', async () => {
  const setup = await setUpItem(10);
  await sellWithLostResponse(setup);
  setup.phoneA.phone.network.setMode('offline');

  await setup.phoneA.restart();
  expect(setup.phoneA.getState().items.get(setup.itemId).stock).toBe(8);
  await setup.phoneA.goOnline();

  await expectOneSaleOfTwoUnits(setup);
});

test('a double tap on Paid records one sale', async () => {
  const setup = await setUpItem(10);
  const { session } = setup.phoneA;
  const input = buildSaleInput({ item_id: setup.itemId, qty: 2 });

  await Promise.all([getValue(session.recordSale(input)), getValue(session.recordSale(input))]);
  await session.syncNow();

  await expectOneSaleOfTwoUnits(setup);
});

test('a commit that arrives after its timeout and its retry adds nothing', async () => {
  const setup = await setUpItem(10);
  const { phoneA, itemId } = setup;
  const { network } = phoneA.phone;
  let stalledCommit;
  network.setMode((request) => {
    if (isCommit(request)) stalledCommit ??= request;
    return request === stalledCommit ? 'stalled' : 'online';
  });

  await getValue(phoneA.session.recordSale(buildSaleInput({ item_id: itemId, qty: 2 })));
  await waitUntil(() => stalledCommit !== undefined);
  phoneA.expireRequests();
  await phoneA.session.syncNow();
  network.setMode('online');
  await waitUntil(() => stalledCommit.responseBody !== null);

  await expectOneSaleOfTwoUnits(setup);
});

test('a sale is confirmed at once while no request gets a response', async () => {
  const { phoneA } = await setUpStore();
  phoneA.phone.network.setMode('stalled');

  await getValue(phoneA.session.recordSale(buildSaleInput({ unit_minor: 700 })));

  expect(getAmountReceived(phoneA)).toBe(700);
  expect(phoneA.getState().pendingChanges).toMatchObject([
    { type: 'record_sale', amountMinor: 700, rejectionCode: null },
  ]);
});

test('a rejected item edit stays visible and does not hold back later sales', async () => {
  const { phoneA, itemId, readRecords } = await setUpItem(10);
  await phoneA.goOffline();
  // The rules bound the length of a photo list, which the phone's schema does not.
  await getValue(phoneA.session.updateItem(itemId, { photos: [`https://${'a'.repeat(3000)}`] }));
  await getValue(phoneA.session.recordSale(buildSaleInput({ item_id: itemId })));
  await getValue(phoneA.session.recordSale(buildSaleInput({ item_id: itemId })));

  await phoneA.goOnline();

  expect(await readRecords('sales')).toHaveLength(2);
  expect(phoneA.getState().pendingChanges).toMatchObject([
    { type: 'update_item', subject: 'Savon', rejectionCode: 'permission_denied' },
  ]);
});

test('a sale that cannot be stored fails and changes nothing', async () => {
  const { phoneA, itemId } = await setUpItem(10);
  phoneA.phone.storage.onBeforeWrite = () => {
    throw new Error('database or disk is full');
  };

  const result = await phoneA.session.recordSale(buildSaleInput({ item_id: itemId }));

  expect(result).toEqual({ errorCode: 'storage_failed' });
  expect(phoneA.getState().items.get(itemId).stock).toBe(10);
  expect(phoneA.getState().pendingChanges).toEqual([]);
});

test('saving a sale writes one key', async () => {
  const { phoneA, itemId } = await setUpItem(10);
  phoneA.phone.network.setMode('stalled');
  const onBeforeWrite = jest.fn();
  phoneA.phone.storage.onBeforeWrite = onBeforeWrite;
  const credit = { paidMinor: 0, customer: { name: 'Yao', phone: null } };

  await getValue(phoneA.session.recordSale(buildSaleInput({ item_id: itemId }, credit)));

  expect(onBeforeWrite).toHaveBeenCalledTimes(1);
});

test('a sale at 21:30 UTC in Nairobi counts on the next day', async () => {
  const { phoneA } = await setUpStore(createUniqueCity('KE'));
  await phoneA.goOffline();
  const year = new Date().getUTCFullYear() + 1;
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`${year}-03-01T21:30:00Z`));

  await getValue(phoneA.session.recordSale(buildSaleInput({ unit_minor: 900 })));

  expect(getAmountReceived(phoneA, `${year}-03-01`)).toBe(0);
  expect(getAmountReceived(phoneA, `${year}-03-02`)).toBe(900);
});

test('a sale made with a clock a year fast is stored on the day that it syncs', async () => {
  const { phoneA, store, readRecords } = await setUpStore();
  await phoneA.goOffline();
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 365 * DAY_MS);
  await getValue(phoneA.session.recordSale(buildSaleInput({ unit_minor: 900 })));

  await phoneA.goOnline();

  expect(getAmountReceived(phoneA)).toBe(900);
  jest.restoreAllMocks();
  const [sale] = await readRecords('sales');
  expect(sale.business_day).toBe(getBusinessDay(sale.synced_at.toMillis(), store.time_zone));
});

test('a clock that is reset to the past dates a sale no earlier than the last sync', async () => {
  const { phoneA, store } = await setUpStore();
  await phoneA.goOffline();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2010-01-01'));

  const sale = await getValue(phoneA.session.recordSale(buildSaleInput({})));

  expect(sale.created_at).toBeGreaterThanOrEqual(store.created_at);
});

test('a token that the server finds expired is renewed', async () => {
  const { phoneA, readRecords } = await setUpStore();
  const sendRequest = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const isRenewed = phoneA.phone.network.requests.some(({ path }) =>
      path.includes('securetoken'),
    );
    const isRejected = String(url).includes('/documents') && !isRenewed;
    return isRejected ? Response.json({}, { status: 401 }) : sendRequest(url, options);
  });

  await getValue(phoneA.session.recordSale(buildSaleInput({})));
  await phoneA.session.syncNow();
  await phoneA.session.syncNow();

  expect(await readRecords('sales')).toHaveLength(1);
});

describe('recordSale', () => {
  const line = { item_id: null, label: '', qty: 1, unit_minor: 100 };
  let session;
  beforeAll(async () => ({ session } = (await setUpStore()).phoneA));

  test.each([
    ['customer_required', [line], 50],
    ['amount_exceeds_total', [line], 101],
    ['too_many_lines', Array(MAX_SALE_LINE_COUNT + 1).fill(line), 0],
    ['total_too_large', [{ ...line, qty: 2, unit_minor: MAX_AMOUNT_MINOR }], 0],
    ['invalid_input', [{ ...line, qty: MAX_QUANTITY + 1, unit_minor: 1 }], MAX_QUANTITY + 1],
    ['invalid_input', [{ ...line, qty: 0.5 }], 50],
    ['invalid_input', [], 0],
  ])('rejects a sale with %s', async (errorCode, lines, paidMinor) => {
    const result = await session.recordSale({ id: randomUUID(), lines, paidMinor, customer: null });

    expect(result).toEqual({ errorCode });
  });
});
