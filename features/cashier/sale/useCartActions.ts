import { useToast } from '@/components/ui';
import { setCartLine, type CartLine } from '@/domain/cart';
import { useServices } from '@/hooks/useServices';

import { useErrorText } from '../shared/useErrorText';
import { EMPTY_CART, type SaleProps } from './cartStore';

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
