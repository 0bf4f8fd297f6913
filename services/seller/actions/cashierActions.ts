import { getBusinessDay } from '@/domain/businessDay';
import type { CustomerInput } from '@/domain/customer';
import { MAX_AMOUNT_MINOR, MAX_SALE_LINE_COUNT } from '@/domain/limits';
import { getStore } from '@/domain/operations/records';
import { calculateSaleTotal, type Payment, type Sale, type SaleLine } from '@/domain/sale';

import type { AccountSession } from '../accountSession';
import { submitAction, type ActionResult } from './actionResult';
import { resolveCustomer } from './customerActions';

export interface SaleInput {
  /** Made when the cart starts. It is the idempotency key of the sale. */
  id: string;
  lines: SaleLine[];
  paidMinor: number;
  customer: CustomerInput | null;
}

export interface OpeningBalanceInput {
  id: string;
  customer: CustomerInput;
  amountMinor: number;
  /** The day the debt began, by default today. It does not reallocate earlier payments. */
  businessDay?: string;
}

type SaleErrorCode =
  'customer_required' | 'amount_exceeds_total' | 'total_too_large' | 'too_many_lines';

/** Returns undefined when the account has no store. */
function createRecordFields(session: AccountSession, id: string) {
  const store = getStore(session.getView().records);
  if (!store) return undefined;
  const created_at = session.clock.createTimestamp();
  const business_day = getBusinessDay(created_at, store.time_zone);
  return { id, created_at, business_day, cancelled_at: null };
}

async function submitSale(
  session: AccountSession,
  id: string,
  customerInput: CustomerInput | null,
  amounts: Pick<Sale, 'kind' | 'lines' | 'total_minor' | 'paid_minor'>,
  businessDay?: string,
): Promise<ActionResult<Sale>> {
  const existingSale = session.getView().records.sales.get(id);
  if (existingSale) return { value: existingSale };
  const customer = customerInput && (await resolveCustomer(session, customerInput));
  if (customer === undefined) return { errorCode: 'invalid_input' };
  const fields = createRecordFields(session, id);
  if (!fields) return { errorCode: 'no_store' };

  const sale = {
    ...fields,
    ...amounts,
    business_day: businessDay ?? fields.business_day,
    customer,
    stock_removed: {},
    stock_removed_at: 0,
  };
  const result = await submitAction(session, { type: 'record_sale', sale }, id);
  return 'errorCode' in result
    ? result
    : { value: session.getView().records.sales.get(id) ?? sale };
}

export async function recordSale(
  session: AccountSession,
  { id, lines, paidMinor, customer }: SaleInput,
): Promise<ActionResult<Sale, SaleErrorCode>> {
  const totalMinor = calculateSaleTotal(lines);
  if (lines.length > MAX_SALE_LINE_COUNT) return { errorCode: 'too_many_lines' };
  if (totalMinor > MAX_AMOUNT_MINOR) return { errorCode: 'total_too_large' };
  if (paidMinor > totalMinor) return { errorCode: 'amount_exceeds_total' };
  if (paidMinor < totalMinor && !customer) return { errorCode: 'customer_required' };
  const amounts = { lines, total_minor: totalMinor, paid_minor: paidMinor };
  return submitSale(session, id, customer, { ...amounts, kind: 'sale' });
}

export function addOpeningBalance(
  session: AccountSession,
  { id, customer, amountMinor, businessDay }: OpeningBalanceInput,
): Promise<ActionResult<Sale>> {
  const amounts = { lines: [], total_minor: amountMinor, paid_minor: 0 };
  return submitSale(session, id, customer, { ...amounts, kind: 'opening_balance' }, businessDay);
}

export async function recordPayment(
  session: AccountSession,
  { id, customerId, amountMinor }: { id: string; customerId: string; amountMinor: number },
): Promise<ActionResult<Payment, 'amount_exceeds_balance'>> {
  const { records, getDisplayedRecords } = session.getView();
  const existingPayment = records.payments.get(id);
  if (existingPayment) return { value: existingPayment };
  const fields = createRecordFields(session, id);
  if (!fields) return { errorCode: 'no_store' };
  const debt = getDisplayedRecords().debts.get(customerId);
  if (!debt || amountMinor > debt.balanceMinor) return { errorCode: 'amount_exceeds_balance' };

  const payment = { ...fields, customer: debt.customer, amount_minor: amountMinor };
  const result = await submitAction(session, { type: 'record_payment', payment }, id);
  return 'errorCode' in result ? result : { value: payment };
}

/** `record` can be a stale copy, so the current one decides whether it is already cancelled. */
async function loadCurrentRecord<Current extends Sale | Payment>(
  session: AccountSession,
  record: Current,
): Promise<Current> {
  const dayRecords = await session.replica.loadDay(record.business_day);
  const { sales, payments } = session.getView().records;
  const currentRecord =
    sales.get(record.id) ??
    payments.get(record.id) ??
    dayRecords.find(({ id }) => id === record.id);
  return (currentRecord as Current | undefined) ?? record;
}

export async function cancelSale(session: AccountSession, record: Sale): Promise<ActionResult> {
  const sale = await loadCurrentRecord(session, record);
  if (sale.cancelled_at !== null) return { value: null };
  return submitAction(session, { type: 'cancel_sale', sale });
}

export async function cancelPayment(
  session: AccountSession,
  record: Payment,
): Promise<ActionResult> {
  const payment = await loadCurrentRecord(session, record);
  if (payment.cancelled_at !== null) return { value: null };
  return submitAction(session, { type: 'cancel_payment', payment });
}
