import type { Customer } from '@/domain/customer';
import { filterByTypedText } from '@/domain/search';
import { normalizeTypedText } from '@/domain/typedText';

const PHONE_QUERY_PATTERN = /^\+?[\d .-]{4,}$/;

/** Returns the customers whose name, or any run of whose number's digits, matches `queryText`. */
export function filterCustomers(customers: readonly Customer[], queryText: string): Customer[] {
  const text = normalizeTypedText(queryText);
  if (!PHONE_QUERY_PATTERN.test(text)) return filterByTypedText(customers, queryText);
  // Most countries drop the leading zero of a national number in its E.164 form.
  const digits = text.replace(/\D/g, '').replace(/^0+/, '');
  return customers.filter(({ phone }) => phone?.includes(digits));
}
