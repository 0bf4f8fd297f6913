import type { Href } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { findStockShortages, type StockShortage } from '@/domain/cart';
import type { CustomerInput } from '@/domain/customer';
import { useServices } from '@/hooks/useServices';

import { useSave } from '../shared/useSave';
import { EMPTY_CART, type SaleProps } from './cartStore';

interface PaymentTerms {
  paidMinor: number;
  changeMinor: number;
  customer: CustomerInput | null;
}

export interface ShortagePrompt {
  shortages: StockShortage[];
  onConfirm: () => void;
  onCancel: () => void;
}

/** Records the cart as a sale, after a confirmation when a quantity exceeds the stock. */
export function useCheckout({ store, cart }: SaleProps, navigateToReceipt: (href: Href) => void) {
  const { sellerSession } = useServices();
  const { save, isSaving, saveError } = useSave(store.currency);
  const [shortagePrompt, setShortagePrompt] = useState<ShortagePrompt | null>(null);

  function recordSale({ paidMinor, changeMinor, customer }: PaymentTerms) {
    setShortagePrompt(null);
    const { saleId, lines } = cart.getState();
    if (lines.length === 0) return;
    const saleLines = lines.map(({ id: _lineId, ...line }) => line);
    save(
      () => sellerSession.recordSale({ id: saleId, lines: saleLines, paidMinor, customer }),
      (sale) => {
        cart.setState(EMPTY_CART);
        const params = { id: sale.id, day: sale.business_day, change: changeMinor };
        navigateToReceipt({ pathname: '/receipts/[id]', params });
      },
    );
  }

  function checkOutCart(terms: PaymentTerms) {
    Keyboard.dismiss();
    const { items } = sellerSession.state.getState();
    const shortages = findStockShortages(cart.getState().lines, items);
    if (shortages.length === 0) return recordSale(terms);
    setShortagePrompt({
      shortages,
      onConfirm: () => recordSale(terms),
      onCancel: () => setShortagePrompt(null),
    });
  }

  return { checkOutCart, isSaving, saveError, shortagePrompt };
}
