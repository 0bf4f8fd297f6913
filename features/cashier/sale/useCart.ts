import { useLayoutEffect } from 'react';

import { useToast } from '@/components/ui';
import { setCartLine, type CartLine } from '@/domain/cart';
import type { Item } from '@/domain/item';
import type { Store } from '@/domain/store';
import { usePersistedStore } from '@/hooks/usePersistedStore';
import { useServices } from '@/hooks/useServices';

import { useErrorText } from '../shared/useErrorText';
import { EMPTY_CART, getCartDefinition, type CartStore, type SaleProps } from './cartStore';

/** Returns the store's persisted cart, or undefined while it loads. */
export function useCart(store: Store): CartStore | undefined {
  const { sellerSession } = useServices();
  const cart = usePersistedStore(getCartDefinition(store));

  // The app can be killed after recording the sale and before emptying the cart.
  useLayoutEffect(() => {
    if (cart && cart.getState().saleId in sellerSession.state.getState().sales) {
      cart.setState(EMPTY_CART);
    }
  }, [cart, sellerSession]);

  return cart;
}

/** Returns the line that `item` has before any unit of it is added. */
export function createEmptyLine(item: Item): CartLine {
  return { id: item.id, item_id: item.id, label: item.name, qty: 0, unit_minor: item.price_minor };
}

/** The cart's mutations. They subscribe to nothing, so calling one re-renders only subscribers. */
export function useCartActions({ store, cart }: SaleProps) {
  const { generateUuid } = useServices();
  const getErrorText = useErrorText(store.currency);
  const showToast = useToast();

  /** Returns the text of the limit that `line` exceeds, or null once the cart holds it. */
  function setLine(line: CartLine): string | null {
    const result = setCartLine(cart.getState().lines, line);
    if ('errorCode' in result) return getErrorText(result.errorCode);
    const lines = result.value;
    cart.setState(lines.length === 0 ? EMPTY_CART : { lines, saleId: generateUuid() });
    return null;
  }

  /** Returns false, after showing the reason, when a limit rejects the change. */
  function changeQuantity(line: CartLine, delta: 1 | -1): boolean {
    // Reads the store rather than `line`, which is stale when taps outrun rendering.
    const currentLine = cart.getState().lines.find(({ id }) => id === line.id);
    const qty = Math.max(0, (currentLine?.qty ?? 0) + delta);
    const errorText = setLine({ ...(currentLine ?? line), qty });
    if (errorText) showToast(errorText);
    return errorText === null;
  }

  return { setLine, changeQuantity };
}
