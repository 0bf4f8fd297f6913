import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Amount, Button, ErrorMessage, Footer } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatAmount } from '@/domain/money';
import { calculateSaleTotal } from '@/domain/sale';

import { hasPaymentDetails, type SaleProps } from './cartStore';
import { ShortageDialog } from './ShortageDialog';
import { useCheckout } from './useCheckout';

function openPayment(): void {
  Keyboard.dismiss();
  router.navigate('/sales/payment');
}

/** The total, on the button that records a cash sale or returns to a payment already begun. */
export function SaleFooter({ store, cart }: SaleProps) {
  const { t } = useTranslation();
  const totalMinor = useStore(cart, (state) => calculateSaleTotal(state.lines));
  const isPaymentBegun = useStore(cart, hasPaymentDetails);
  const { checkOutCart, isSaving, saveError, shortagePrompt } = useCheckout(
    { store, cart },
    router.push,
  );
  const paidLabel = t('cashier.sale.paid');
  const continueLabel = t('cashier.sale.continue');
  const totalText = formatAmount(totalMinor, store.currency);
  const total = <Amount amountMinor={totalMinor} currency={store.currency} color="textOnFill" />;

  // Paid would drop the customer and record their debt as cash.
  if (isPaymentBegun) {
    return (
      <Footer>
        <Button
          label={continueLabel}
          accessibilityLabel={`${continueLabel}, ${totalText}`}
          variant="accent"
          onPress={openPayment}
          trailing={total}
        />
      </Footer>
    );
  }

  return (
    <Footer>
      {saveError && <ErrorMessage message={saveError} />}
      <View style={styles.buttons}>
        <Button
          label={t('cashier.sale.creditOrEdit')}
          variant="outline"
          isDisabled={totalMinor === 0}
          onPress={openPayment}
          style={styles.secondary}
        />
        <Button
          label={paidLabel}
          accessibilityLabel={`${paidLabel}, ${totalText}`}
          variant="accent"
          isDisabled={totalMinor === 0 || isSaving}
          onPress={() => checkOutCart({ paidMinor: totalMinor, changeMinor: 0, customer: null })}
          trailing={total}
          style={styles.primary}
        />
      </View>
      {shortagePrompt && <ShortageDialog {...shortagePrompt} />}
    </Footer>
  );
}

const styles = StyleSheet.create({
  // A long total or large text moves the Paid button to a row of its own.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexBasis: 104, flexGrow: 3, paddingHorizontal: spacing.xs },
  primary: { flexGrow: 1, minWidth: '52%' },
});
