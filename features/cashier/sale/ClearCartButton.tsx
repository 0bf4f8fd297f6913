import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmDialog, IconButton } from '@/components/ui';

import { EMPTY_CART, type CartStore } from './cartStore';

export function ClearCartButton({ cart }: { cart: CartStore }) {
  const { t } = useTranslation();
  const hasLines = useStore(cart, (state) => state.lines.length > 0);
  const [isConfirming, setIsConfirming] = useState(false);

  function clearCart() {
    setIsConfirming(false);
    cart.setState(EMPTY_CART);
  }

  if (!hasLines) return null;
  return (
    <>
      <IconButton
        icon="trash-outline"
        accessibilityLabel={t('cashier.sale.clear')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('cashier.sale.clearTitle')}
          message={t('cashier.sale.clearMessage')}
          confirmLabel={t('cashier.sale.clear')}
          cancelLabel={t('cashier.sale.keep')}
          onConfirm={clearCart}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
