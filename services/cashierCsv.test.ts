import { createInstance } from 'i18next';
import { parse } from 'papaparse';

import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

import { buildDebtsCsv, buildSalesCsv } from './cashierCsv';

const CUSTOMER = { id: 'customer', name: 'Aïcha Koné', phone: '+2250701234567' };
const RECORD = {
  created_at: Date.parse('2027-03-01T21:30:00Z'),
  business_day: '2027-03-02',
  cancelled_at: null,
  customer: CUSTOMER,
};

async function createContext(language = 'en') {
  const resources = { en: { translation: en }, fr: { translation: fr } };
  const t = await createInstance().init({ lng: language, resources });
  return { store: { currency: 'KES', time_zone: 'Africa/Nairobi' }, language, t };
}

function buildSaleEntry(saleFields = {}, status = 'partial') {
  const lines = [{ item_id: null, label: 'Thé, "vert"', qty: 2, unit_minor: 75_025 }];
  const sale = { ...RECORD, kind: 'sale', lines, total_minor: 150_050, paid_minor: 50_000 };
  return { type: 'sale', sale: { ...sale, ...saleFields }, status, balanceDueMinor: 100_050 };
}

async function exportSales(entries, language = 'en', delimiter = ',') {
  const csv = buildSalesCsv(entries, await createContext(language));
  return parse(csv, { header: true, delimiter }).data;
}

test('a sale is one row, in the time zone of the store', async () => {
  expect(await exportSales([buildSaleEntry()])).toEqual([
    {
      Date: '2027-03-02',
      Time: '00:30',
      Type: 'Sale',
      Status: 'Partly paid',
      Customer: 'Aïcha Koné',
      Phone: '(+225) 07 01 23 45 67',
      Items: '2 × Thé, "vert"',
      Total: '1500.50',
      Takings: '500',
      'Balance due': '1000.50',
      'Cancelled amount': '0',
      Currency: 'KES',
    },
  ]);
});

test('the French file has semicolons and decimal commas', async () => {
  const [row] = await exportSales([buildSaleEntry()], 'fr', ';');

  expect(row).toMatchObject({ Total: '1500,50', 'Reste à payer': '1000,50' });
});

test('the file starts with the UTF-8 byte order mark', async () => {
  const csv = buildSalesCsv([], await createContext());

  expect([...Buffer.from(csv).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each(['=SUM(A1:A9)', '+1+1', '-2+3', '@SUM(A1)', '=1+1\n2'])(
  'a customer named %j is written as text',
  async (name) => {
    const [row] = await exportSales([buildSaleEntry({ customer: { ...CUSTOMER, name } })]);

    expect(row.Customer).toBe(`'${name}`);
  },
);

test('a cancelled sale counts in no total', async () => {
  const [row] = await exportSales([buildSaleEntry({ cancelled_at: 1 }, 'cancelled')]);

  expect(row).toMatchObject({ Total: '0', Takings: '0', 'Cancelled amount': '1500.50' });
});

test('a payment counts in the amount received and not in the total sold', async () => {
  const payment = { ...RECORD, amount_minor: 30_000 };

  const [row] = await exportSales([{ type: 'payment', payment }]);

  expect(row).toMatchObject({ Type: 'Payment', Total: '0', Takings: '300' });
});

test('an overpaid customer has a positive number in the Overpaid column', async () => {
  const debt = { customer: CUSTOMER, balanceMinor: -1_000_000, unpaidSales: [] };

  const [row] = parse(buildDebtsCsv([debt], await createContext()), { header: true }).data;

  expect(row).toMatchObject({ 'Balance due': '0', Overpaid: '10000' });
});

test('an opening balance dates the debt without counting as an unpaid sale', async () => {
  const unpaidSales = [
    { kind: 'sale', business_day: '2027-03-02' },
    { kind: 'opening_balance', business_day: '2026-12-15' },
  ];
  const debt = { customer: CUSTOMER, balanceMinor: 1000, unpaidSales };

  const [row] = parse(buildDebtsCsv([debt], await createContext()), { header: true }).data;

  expect(row).toMatchObject({ 'Unpaid sales': '1', 'Owed since': '2026-12-15' });
});
