import { randomUUID } from 'node:crypto';

import { addDays } from '@/domain/businessDay';
import { DAY_MS } from '@/domain/duration';
import { normalizePhoneNumber } from '@/domain/phone';

import { buildSaleInput, getValue } from '../support/sellerPhone';
import { getAmountReceived, listBalances, setUpStore } from './support';

const YAO = { name: 'Yao', phone: null };

afterEach(() => jest.restoreAllMocks());

function sellOnCredit({ session }, totalMinor, customer = YAO, paidMinor = 0) {
  const input = buildSaleInput({ unit_minor: totalMinor }, { paidMinor, customer });
  return getValue(session.recordSale(input));
}

function payDebt({ session }, sale, amountMinor) {
  return session.recordPayment({ id: randomUUID(), customerId: sale.customer.id, amountMinor });
}

test('a payment counts in the amount received of its own day', async () => {
  const { phoneA } = await setUpStore();
  await phoneA.goOffline();
  const sale = await sellOnCredit(phoneA, 15_000, YAO, 5000);

  jest.spyOn(Date, 'now').mockReturnValue(sale.created_at + 2 * DAY_MS);
  await getValue(payDebt(phoneA, sale, 10_000));

  expect(getAmountReceived(phoneA, sale.business_day)).toBe(5000);
  expect(getAmountReceived(phoneA, addDays(sale.business_day, 2))).toBe(10_000);
});

describe('one number entered in two spellings', () => {
  async function setUpDebt() {
    const { phoneA } = await setUpStore();
    const enter = (name, text) => ({ name, phone: normalizePhoneNumber(text, 'NG').value });
    await sellOnCredit(phoneA, 2000, enter('Ada', '0803 123 4567'));
    await sellOnCredit(phoneA, 3500, enter('Ada O.', '+2348031234567'));
    const newestSale = await sellOnCredit(phoneA, 1500, enter('Ada', '0803 123 4567'));
    await phoneA.session.syncNow();
    return { phoneA, newestSale };
  }

  test('is one debt', async () => {
    const { phoneA } = await setUpDebt();

    expect(listBalances(phoneA)).toEqual([7000]);
  });

  test('has a payment settle its oldest sales first', async () => {
    const { phoneA, newestSale } = await setUpDebt();

    await getValue(payDebt(phoneA, newestSale, 6000));

    expect(phoneA.getState().debts.get(newestSale.customer.id).unpaidSales).toMatchObject([
      { id: newestSale.id, balanceDueMinor: 1000 },
    ]);
  });

  test('has a payment above the remaining balance rejected', async () => {
    const { phoneA, newestSale } = await setUpDebt();
    await getValue(payDebt(phoneA, newestSale, 6000));

    expect(await payDebt(phoneA, newestSale, 1500)).toEqual({
      errorCode: 'amount_exceeds_balance',
    });
  });
});

test('two offline payments of one debt are both kept, and the customer is overpaid', async () => {
  const { phoneA, addPhone, readRecords } = await setUpStore();
  const sale = await sellOnCredit(phoneA, 10_000);
  await phoneA.goOffline();
  const phoneB = await addPhone();
  await phoneB.goOffline();
  await getValue(payDebt(phoneA, sale, 10_000));
  await getValue(payDebt(phoneB, sale, 10_000));

  for (const phone of [phoneA, phoneB, phoneA]) await phone.goOnline();

  expect(await readRecords('payments')).toHaveLength(2);
  expect([listBalances(phoneA), listBalances(phoneB)]).toEqual([[-10_000], [-10_000]]);
});

test('two offline phones that enter the same name create one customer', async () => {
  const { phoneA, addPhone, readRecords } = await setUpStore();
  const phoneB = await addPhone();
  await Promise.all([phoneA.goOffline(), phoneB.goOffline()]);
  await sellOnCredit(phoneA, 1000, { name: 'Aïcha Koné', phone: null });
  await sellOnCredit(phoneB, 2000, { name: ' aicha  kone', phone: null });

  for (const phone of [phoneA, phoneB]) await phone.goOnline();

  expect(await readRecords('customers')).toHaveLength(1);
  expect(listBalances(phoneB)).toEqual([3000]);
});

test('a later payment on a cancelled sale stays to the credit of the customer', async () => {
  const { phoneA } = await setUpStore();
  const sale = await sellOnCredit(phoneA, 15_000, YAO, 5000);
  await getValue(payDebt(phoneA, sale, 4000));

  await getValue(phoneA.session.cancelSale(sale));

  expect(listBalances(phoneA)).toEqual([-4000]);
  expect(getAmountReceived(phoneA)).toBe(4000);
});

test('cancelling an old payment offline reopens the debt that it settled', async () => {
  const { phoneA } = await setUpStore();
  const sale = await sellOnCredit(phoneA, 3000);
  const payment = await getValue(payDebt(phoneA, sale, 3000));
  await phoneA.goOffline();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30 * DAY_MS);
  await phoneA.restart();

  await getValue(phoneA.session.cancelPayment(payment));
  await phoneA.restart();

  expect(await phoneA.session.loadEntry(sale.id, sale.business_day)).toMatchObject({
    status: 'credit',
    balanceDueMinor: 3000,
  });
});

test('an opening balance adds a debt and no amount received or history', async () => {
  const { phoneA } = await setUpStore();

  const input = { id: randomUUID(), customer: YAO, amountMinor: 8000 };
  await getValue(phoneA.session.addOpeningBalance(input));
  await phoneA.session.syncNow();

  expect(phoneA.getState().pendingChanges).toEqual([]);
  expect(listBalances(phoneA)).toEqual([8000]);
  expect(getAmountReceived(phoneA)).toBe(0);
  expect(await phoneA.session.loadHistoryPage(null)).toEqual({ days: [], cursor: null });
});

test('an opening balance with an earlier day leaves a settled sale paid', async () => {
  const { phoneA } = await setUpStore();
  const sale = await sellOnCredit(phoneA, 5000);
  await getValue(payDebt(phoneA, sale, 5000));
  const businessDay = addDays(sale.business_day, -40);

  const input = { id: randomUUID(), customer: YAO, amountMinor: 8000, businessDay };
  await getValue(phoneA.session.addOpeningBalance(input));
  await phoneA.session.syncNow();

  expect(phoneA.getState().debts.get(sale.customer.id).unpaidSales).toEqual([
    { id: input.id, kind: 'opening_balance', business_day: businessDay, balanceDueMinor: 8000 },
  ]);
});

test('a statement lists confirmed and pending entries with the running balance', async () => {
  const { phoneA } = await setUpStore();
  const sale = await sellOnCredit(phoneA, 15_000, YAO, 5000);
  await phoneA.goOffline();
  await getValue(payDebt(phoneA, sale, 4000));

  expect(await phoneA.session.loadStatement(sale.customer.id)).toMatchObject({
    balanceMinor: 6000,
    entries: [
      { kind: 'payment', paid_minor: 4000, balanceAfterMinor: 6000 },
      { kind: 'sale', total_minor: 15_000, balanceAfterMinor: 10_000 },
    ],
  });
});

describe('updateCustomer', () => {
  const phone = '+2250701234567';

  test('makes the added number find the same customer', async () => {
    const { phoneA } = await setUpStore();
    const sale = await sellOnCredit(phoneA, 1000);
    await getValue(phoneA.session.updateCustomer(sale.customer.id, { phone }));

    await sellOnCredit(phoneA, 2000, { name: 'Monsieur Yao', phone });

    expect(listBalances(phoneA)).toEqual([3000]);
  });

  test('frees the previous name for another customer', async () => {
    const { phoneA } = await setUpStore();
    const sale = await sellOnCredit(phoneA, 1000);
    await getValue(phoneA.session.updateCustomer(sale.customer.id, { name: 'Yao Kouassi' }));

    await sellOnCredit(phoneA, 2000);

    expect(listBalances(phoneA).sort()).toEqual([1000, 2000]);
  });

  test("reaches the debts and past sales of the seller's other phone", async () => {
    const { phoneA, addPhone } = await setUpStore();
    const sale = await sellOnCredit(phoneA, 1000);
    await phoneA.session.syncNow();
    const phoneB = await addPhone();

    await getValue(phoneA.session.updateCustomer(sale.customer.id, { phone }));
    await phoneA.session.syncNow();
    await phoneB.session.syncNow();

    expect(phoneB.getState().debts.get(sale.customer.id).customer.phone).toBe(phone);
    const entry = await phoneB.session.loadEntry(sale.id, sale.business_day);
    expect(entry.sale.customer.phone).toBe(phone);
  });

  test("rejects another customer's number", async () => {
    const { phoneA } = await setUpStore();
    await sellOnCredit(phoneA, 1000, { name: 'Rose', phone });
    const sale = await sellOnCredit(phoneA, 1000);

    const result = await phoneA.session.updateCustomer(sale.customer.id, { phone });

    expect(result).toEqual({ errorCode: 'phone_in_use' });
  });
});
