import { randomUUID } from 'node:crypto';

import { addDays } from '@/domain/businessDay';
import type { Customer, CustomerRecord } from '@/domain/customer';
import type { Payment, Sale } from '@/domain/sale';

export const SALES_PER_DAY = 60;

const CREDIT_SALE_INTERVAL = 6;
const REGULAR_CUSTOMER_COUNT = 40;
const UNPAID_DAY_COUNT = 3;

interface HistoryOptions {
  today: string;
  dayCount: number;
  itemIds: string[];
}

function buildCustomer(index: number): Customer {
  return { id: `customer-${index}`, name: `Client ${index}`, phone: null };
}

/**
 * Yields the records of `dayCount` days in a UTC store, oldest first. Every sixth sale is on
 * credit: one a day to a new customer, the others to regulars. Each is paid on its day, except in
 * the last three days, so the last 7 days and the open debts do not depend on `dayCount`.
 */
export function* generateSalesHistory({ today, dayCount, itemIds }: HistoryOptions) {
  for (let age = dayCount - 1; age >= 0; age--) {
    const business_day = addDays(today, -age);
    const sales: Sale[] = [];
    const payments: Payment[] = [];
    const customers: CustomerRecord[] = [];

    for (let index = 0; index < SALES_PER_DAY; index++) {
      const created_at = Date.parse(business_day) + index * 2;
      const fields = { created_at, business_day, cancelled_at: null };
      const item_id = itemIds[(age + index) % itemIds.length] ?? null;
      const unit_minor = 500 + 25 * ((age * 7 + index) % 100);
      const customerIndex =
        index === 0 ? REGULAR_CUSTOMER_COUNT + age : (age + index) % REGULAR_CUSTOMER_COUNT;
      const customer = index % CREDIT_SALE_INTERVAL === 0 ? buildCustomer(customerIndex) : null;
      sales.push({
        ...fields,
        id: randomUUID(),
        kind: 'sale',
        lines: [{ item_id, label: 'Savon de Marseille 400 g', qty: 2, unit_minor }],
        total_minor: 2 * unit_minor,
        paid_minor: customer ? 0 : 2 * unit_minor,
        customer,
        stock_removed: item_id ? { [item_id]: 2 } : {},
        stock_removed_at: created_at,
      });
      if (!customer) continue;
      customers.push({ ...customer, field_updated_at: {}, updated_at: 0 });
      if (age < UNPAID_DAY_COUNT) continue;
      const payment = { ...fields, id: randomUUID(), customer, amount_minor: 2 * unit_minor };
      payments.push({ ...payment, created_at: created_at + 1 });
    }
    yield { sales, payments, customers };
  }
}
