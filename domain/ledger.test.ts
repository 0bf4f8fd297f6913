import fc from 'fast-check';

import { calculateDebt, compactLedger, toCashierEntry } from './ledger';

const CUSTOMER = { id: 'yao', name: 'Yao', phone: null };

/** A positive amount is a credit sale, and a negative one a payment. */
function buildEntries(amounts) {
  return amounts.map((amount, index) => ({
    id: `entry-${index}`,
    kind: amount > 0 ? 'sale' : 'payment',
    created_at: index + 1,
    business_day: '2027-03-01',
    total_minor: Math.max(0, amount),
    paid_minor: Math.max(0, -amount),
    is_cancelled: false,
  }));
}

test('an overpayment settles the next sale', () => {
  const debt = calculateDebt(CUSTOMER, buildEntries([1000, -1500, 2000]));

  expect(debt).toMatchObject({ balanceMinor: 1500, unpaidSales: [{ balanceDueMinor: 1500 }] });
});

test('a compacted ledger gives the same debt after any later sales and payments', () => {
  const amounts = fc.array(fc.integer({ min: -20, max: 20 }), { maxLength: 30 });
  fc.assert(
    fc.property(amounts, fc.nat(30), (values, splitIndex) => {
      const entries = buildEntries(values);
      const compacted = [
        ...compactLedger(entries.slice(0, splitIndex)),
        ...entries.slice(splitIndex),
      ];

      expect(calculateDebt(CUSTOMER, compacted)).toEqual(calculateDebt(CUSTOMER, entries));
    }),
  );
});

test.each([
  [[1000], null, 'credit'],
  [[1000, -1], null, 'partial'],
  [[1000, -1000], null, 'paid'],
  [[], 5, 'cancelled'],
])('the ledger %j with cancelled_at %s makes a sale %s', (amounts, cancelled_at, status) => {
  const sale = { id: 'entry-0', lines: [], total_minor: 1000, customer: CUSTOMER, cancelled_at };
  const debts = new Map([['yao', calculateDebt(CUSTOMER, buildEntries(amounts))]]);

  expect(toCashierEntry(sale, debts).status).toBe(status);
});
