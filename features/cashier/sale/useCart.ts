import { useLayoutEffect } from 'react';

import type { Store } from '@/domain/store';
import { usePersistedStore } from '@/hooks/usePersistedStore';
import { useServices } from '@/hooks/useServices';

import { EMPTY_CART, getCartDefinition, type CartStore } from './cartStore';

/** Returns the store's persisted cart, or undefined while it loads. */
export function useCart(store: Store): CartStore | undefined {
  const { sellerSession, generateUuid } = useServices();
  const cart = usePersistedStore(getCartDefinition(store));

  // The app can be killed after recording the sale and before emptying the cart. `sales` holds only
  // recent days, so any other cart gets a new id, which cannot be that of an older sale.
  useLayoutEffect(() => {
    if (!cart || cart.getState().lines.length === 0) return;
    const isRecorded = sellerSession.state.getState().sales.has(cart.getState().saleId);
    cart.setState(isRecorded ? EMPTY_CART : { saleId: generateUuid() });
  }, [cart, sellerSession, generateUuid]);

  return cart;
}
