import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { AmountField } from '@/components/AmountField';
import {
  Button,
  ErrorMessage,
  FormScreen,
  Header,
  Screen,
  ScrollingStateMessage,
} from '@/components/ui';
import { parseTender, type PaymentMode } from '@/domain/cart';
import { calculateSaleTotal } from '@/domain/sale';
import type { Store } from '@/domain/store';

import { AmountCallout } from '../shared/AmountCallout';
import { AmountRowsSkeleton } from '../shared/AmountRowsSkeleton';
import { isCustomerDraftBlank, parseCustomerDraft } from '../shared/customerDraft';
import { CustomerPicker } from '../shared/CustomerPicker';
import { NewSaleButton } from '../shared/NewSaleButton';
import { useErrorText } from '../shared/useErrorText';
import type { SaleProps } from './cartStore';
import { CartSummary } from './CartSummary';
import { PaymentModePicker } from './PaymentModePicker';
import { ShortageDialog } from './ShortageDialog';
import { useCart } from './useCart';
import { useCheckout } from './useCheckout';

function PaymentHeader() {
  const { t } = useTranslation();
  return <Header title={t('cashier.payment.title')} />;
}

function EmptyCartMessage() {
  const { t } = useTranslation();
  return (
    <ScrollingStateMessage
      icon="basket-outline"
      title={t('cashier.payment.emptyTitle')}
      message={t('cashier.payment.emptyMessage')}
    >
      <NewSaleButton onPress={() => router.dismissTo('/sales/new')} />
    </ScrollingStateMessage>
  );
}

function PaymentForm({ store, cart }: SaleProps) {
  const { t } = useTranslation();
  const { currency } = store;
  const getErrorText = useErrorText(currency);
  const { lines, mode, amountText, customer: customerDraft } = useStore(cart);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isRecorded, setIsRecorded] = useState(false);
  const { checkOutCart, isSaving, saveError, shortagePrompt } = useCheckout(
    { store, cart },
    (href) => {
      setIsRecorded(true);
      router.replace(href);
    },
  );

  const totalMinor = calculateSaleTotal(lines);
  const tender = parseTender({ mode, amountText }, totalMinor, currency);
  const { paidMinor, changeMinor } =
    'value' in tender ? tender.value : { paidMinor: totalMinor, changeMinor: 0 };
  const customer =
    mode === 'paid' && isCustomerDraftBlank(customerDraft)
      ? { value: null }
      : parseCustomerDraft(customerDraft, store.country_code);

  function selectMode(nextMode: PaymentMode) {
    setHasSubmitted(false);
    cart.setState({ mode: nextMode });
  }

  function submitSale() {
    setHasSubmitted(true);
    if ('value' in tender && 'value' in customer) {
      checkOutCart({ ...tender.value, customer: customer.value });
    } else {
      // The fields follow the lines, so a long cart would hide their errors.
      scrollRef.current?.scrollToEnd();
    }
  }

  if (lines.length === 0) {
    return <Screen header={<PaymentHeader />}>{!isRecorded && <EmptyCartMessage />}</Screen>;
  }

  const actions = (
    <>
      {paidMinor < totalMinor && (
        <AmountCallout
          label={t('cashier.balanceDue')}
          amountMinor={totalMinor - paidMinor}
          currency={currency}
          tone="warning"
        />
      )}
      {changeMinor > 0 && (
        <AmountCallout
          label={t('cashier.changeDue')}
          amountMinor={changeMinor}
          currency={currency}
          tone="success"
        />
      )}
      {saveError && <ErrorMessage message={saveError} />}
      <Button
        label={t('cashier.payment.save')}
        variant="accent"
        isLoading={isSaving}
        onPress={submitSale}
      />
    </>
  );

  return (
    <FormScreen header={<PaymentHeader />} actions={actions} scrollRef={scrollRef}>
      <CartSummary store={store} cart={cart} />
      <PaymentModePicker selectedMode={mode} onSelect={selectMode} />
      {mode !== 'credit' && (
        <AmountField
          label={t(`cashier.payment.${mode === 'paid' ? 'amountReceived' : 'paidNow'}`)}
          currency={currency}
          value={amountText}
          onChangeText={(text) => cart.setState({ amountText: text })}
          hint={mode === 'paid' ? t('cashier.payment.amountReceivedHint') : null}
          error={hasSubmitted && 'errorCode' in tender ? getErrorText(tender.errorCode) : null}
        />
      )}
      <CustomerPicker
        store={store}
        draft={customerDraft}
        onChange={(draft) => cart.setState({ customer: draft })}
        errors={hasSubmitted && 'errors' in customer ? customer.errors : null}
        isOptional={mode === 'paid'}
      />
      {shortagePrompt && <ShortageDialog {...shortagePrompt} />}
    </FormScreen>
  );
}

export function PaymentScreen({ store }: { store: Store }) {
  const cart = useCart(store);
  if (cart) return <PaymentForm store={store} cart={cart} />;
  return (
    <Screen header={<PaymentHeader />}>
      <AmountRowsSkeleton rowCount={3} />
    </Screen>
  );
}
