import { z } from 'zod';

import type { Customer, CustomerInput } from '@/domain/customer';
import { parseRequiredLine } from '@/domain/formFields';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { formatPhoneNumber, normalizePhoneNumber, type PhoneErrorCode } from '@/domain/phone';
import { normalizeTypedText } from '@/domain/typedText';

/** A customer as a form holds it. `id` is set only when the customer was picked from a list. */
export const customerDraftSchema = z.object({
  id: z.string().nullable(),
  name: z.string(),
  phoneText: z.string(),
});
export type CustomerDraft = z.infer<typeof customerDraftSchema>;

export const EMPTY_CUSTOMER_DRAFT: CustomerDraft = { id: null, name: '', phoneText: '' };

export interface CustomerErrors {
  isNameMissing: boolean;
  phoneErrorCode: PhoneErrorCode | null;
}

export function toCustomerDraft({ id, name, phone }: Customer): CustomerDraft {
  return { id, name, phoneText: phone ? formatPhoneNumber(phone) : '' };
}

export function isCustomerDraftBlank({ name, phoneText }: CustomerDraft): boolean {
  return normalizeTypedText(name + phoneText) === '';
}

/** Requires a name. The number may be blank, and is otherwise read as one of `countryCode`. */
export function parseCustomerDraft(
  draft: CustomerDraft,
  countryCode: string,
): { value: CustomerInput } | { errors: CustomerErrors } {
  const name = parseRequiredLine(draft.name, 1, MAX_NAME_LENGTH);
  const phone = normalizePhoneNumber(draft.phoneText, countryCode);
  const isNameMissing = 'errorCode' in name;
  const phoneErrorCode =
    'errorCode' in phone && phone.errorCode !== 'empty' ? phone.errorCode : null;
  if (isNameMissing || phoneErrorCode) return { errors: { isNameMissing, phoneErrorCode } };
  return {
    value: {
      id: draft.id ?? undefined,
      name: name.value,
      phone: 'value' in phone ? phone.value : null,
    },
  };
}
