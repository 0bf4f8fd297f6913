import { calculateOutstandingBalance, listRecentCustomers, rankBestSellers } from './salesFigures';

const TODAY = '2027-03-08';

function buildSale(item_id, qty, fields = {}) {
  const lines = [{ item_id, label: item_id ?? '', qty, unit_minor: 100 }];
  return { id: 'sale', created_at: 1, business_day: TODAY, cancelled_at: null, lines, ...fields };
}

test('best sellers are ranked by the quantity of all their sales', () => {
  const sales = [buildSale('rice', 3), buildSale('oil', 2), buildSale('oil', 2)];

  expect(rankBestSellers(sales, TODAY)).toMatchObject([
    { itemId: 'oil', quantity: 4, amountMinor: 400 },
    { itemId: 'rice', quantity: 3, amountMinor: 300 },
  ]);
});

test('best sellers leave out free amounts, cancelled sales and sales older than 7 days', () => {
  const sales = [
    buildSale(null, 9),
    buildSale('rice', 9, { cancelled_at: 2 }),
    buildSale('oil', 9, { business_day: '2027-03-01' }),
    buildSale('soap', 1, { business_day: '2027-03-02' }),
  ];

  expect(rankBestSellers(sales, TODAY).map(({ itemId }) => itemId)).toEqual(['soap']);
});

test('recent customers are the latest first, then the other debtors', () => {
  const [ada, rose, yao] = ['ada', 'rose', 'yao'].map((id) => ({ id, name: id, phone: null }));
  const sales = [ada, yao, ada].map((customer, created_at) => ({ id: '', created_at, customer }));
  const debts = new Map([rose, yao].map((customer) => [customer.id, { customer }]));

  const customers = listRecentCustomers(sales, debts);

  expect(customers).toEqual([ada, yao, rose]);
});

test("one customer's overpayment does not reduce the outstanding balance", () => {
  expect(calculateOutstandingBalance([{ balanceMinor: 700 }, { balanceMinor: -200 }])).toBe(700);
});
