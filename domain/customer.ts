import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';

import { MAX_NAME_LENGTH } from './limits';
import { foldCaseAndAccents, normalizeTypedText } from './typedText';

const CUSTOMER_ID_NAMESPACE = '5d0b7c1e-93a4-4f0b-b6f2-7a1c48e2d935';

export const customerSchema = z.object({
  id: z.string(),
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  phone: z.e164().nullable(),
});
export type Customer = z.infer<typeof customerSchema>;

/** A customer as picked from a list, or as typed, without `id`. */
export type CustomerInput = Omit<Customer, 'id'> & { id?: string };

/** `stores/{store id}/customers/{id}`. */
export const customerRecordSchema = customerSchema.extend({
  field_updated_at: z.record(z.string(), z.number()),
  updated_at: z.number(),
});
export type CustomerRecord = z.infer<typeof customerRecordSchema>;

/**
 * The number identifies a customer. Without one the name does, ignoring case, accents, hyphens and
 * the kind of apostrophe. Stored customer ids are derived from the result, so it must never change.
 */
export function getCustomerIdentity({ name, phone }: CustomerInput): string {
  if (phone !== null) return phone;
  const plainName = name.replace(/[‘’ʼ`´]/g, "'").replace(/-/g, ' ');
  return `name:${foldCaseAndAccents(normalizeTypedText(plainName))}`;
}

/** Derives the id from the identity, so that two offline phones create the same customer. */
export function deriveCustomerId(ownerId: string, customer: CustomerInput): string {
  return createUuidV5(`${ownerId}/${getCustomerIdentity(customer)}`, CUSTOMER_ID_NAMESPACE);
}
