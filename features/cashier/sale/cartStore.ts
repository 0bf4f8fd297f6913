import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { PAYMENT_MODES } from '@/domain/cart';
import { saleSchema } from '@/domain/sale';
import type { Store } from '@/domain/store';
import { getAccountKeyPrefix } from '@/services/storageKeys';
import type { PersistedStoreDefinition } from '@/state/persistedStore';

import {
  customerDraftSchema,
  EMPTY_CUSTOMER_DRAFT,
  isCustomerDraftBlank,
} from '../shared/customerDraft';

const cartSchema = z.object({
  /** The sale's idempotency key. It changes with `lines`, and when a screen opens the cart. */
  saleId: z.string(),
  lines: z.array(saleSchema.shape.lines.element.extend({ id: z.string() })),
  mode: z.enum(PAYMENT_MODES),
  amountText: z.string(),
  customer: customerDraftSchema,
});
type Cart = z.infer<typeof cartSchema>;

export type CartStore = StoreApi<Cart>;

/** What every part of the sale screens receives. */
export interface SaleProps {
  store: Store;
  cart: CartStore;
}

export const EMPTY_CART: Cart = {
  saleId: '',
  lines: [],
  mode: 'paid',
  amountText: '',
  customer: EMPTY_CUSTOMER_DRAFT,
};

/** Whether the seller has chosen a deposit or credit, or entered a customer. */
export function hasPaymentDetails({ mode, customer }: Cart): boolean {
  return mode !== 'paid' || !isCustomerDraftBlank(customer);
}

export function getCartDefinition(store: Store): PersistedStoreDefinition<Cart> {
  const key = `${getAccountKeyPrefix(store.owner_id)}cart/${store.id}`;
  return { key, schema: cartSchema, initialState: EMPTY_CART };
}
