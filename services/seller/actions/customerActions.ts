import {
  customerSchema,
  deriveCustomerId,
  getCustomerIdentity,
  type Customer,
  type CustomerInput,
} from '@/domain/customer';

import type { AccountSession } from '../accountSession';
import { isEmpty, omitUnchanged, submitAction, type ActionResult } from './actionResult';

export async function loadCustomers(session: AccountSession): Promise<Customer[]> {
  const confirmedCustomers = await session.replica.loadCustomers();
  const customers = new Map(confirmedCustomers.map((customer) => [customer.id, customer]));
  for (const [id, customer] of session.getView().records.customers) {
    if (customer.updated_at >= (customers.get(id)?.updated_at ?? 0)) customers.set(id, customer);
  }
  return [...customers.values()].map(({ id, name, phone }) => ({ id, name, phone }));
}

/** Returns the known customer that `input` denotes, or a new one. Undefined if it is invalid. */
export async function resolveCustomer(
  session: AccountSession,
  input: CustomerInput,
): Promise<Customer | undefined> {
  if (input.id !== undefined) {
    const knownCustomer = session.getView().getDisplayedRecords().debts.get(input.id)?.customer;
    return knownCustomer ?? customerSchema.safeParse(input).data;
  }
  const customers = await loadCustomers(session);
  const identity = getCustomerIdentity(input);
  const derivedId = deriveCustomerId(session.account.id, input);
  const holder = customers.find(({ id }) => id === derivedId);
  // A customer first entered by name alone is still found by that name after getting a number.
  if (holder && getCustomerIdentity({ ...holder, phone: null }) === identity) return holder;
  const match = customers.find((customer) => getCustomerIdentity(customer) === identity);
  const id = holder ? session.context.generateUuid() : derivedId;
  return match ?? customerSchema.safeParse({ ...input, id }).data;
}

export async function updateCustomer(
  session: AccountSession,
  id: string,
  input: Partial<Omit<Customer, 'id'>>,
): Promise<ActionResult<null, 'phone_in_use'>> {
  const customers = await loadCustomers(session);
  const customer = customers.find((candidate) => candidate.id === id);
  if (!customer) return { errorCode: 'invalid_input' };
  const changes = omitUnchanged<Omit<Customer, 'id'>>(input, customer);
  if (isEmpty(changes)) return { value: null };
  if (changes.phone && customers.some(({ phone }) => phone === changes.phone)) {
    return { errorCode: 'phone_in_use' };
  }
  return submitAction(session, { type: 'update_customer', customer, changes });
}
