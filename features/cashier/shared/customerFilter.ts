import type { Customer } from '@/domain/customer';
import { createTypeaheadFilter } from '@/domain/search';
import { normalizeTypedText } from '@/domain/typedText';

const PHONE_QUERY_PATTERN = /^\+?[\d .-]{4,}$/;

/** Returns a function that finds customers by name, or by any run of their number's digits. */
export function createCustomerFilter(customers: readonly Customer[]) {
  const filterByName = createTypeaheadFilter(customers);
  return (queryText: string): Customer[] => {
    const text = normalizeTypedText(queryText);
    if (!PHONE_QUERY_PATTERN.test(text)) return filterByName(queryText);
    // Most countries drop the leading zero of a national number in its E.164 form.
    const digits = text.replace(/\D/g, '').replace(/^0+/, '');
    return customers.filter(({ phone }) => phone?.includes(digits));
  };
}
