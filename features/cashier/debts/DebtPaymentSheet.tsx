import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountField } from '@/components/AmountField';
import { Button, Sheet, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Customer } from '@/domain/customer';
import { formatAmount, formatAmountInput, parseAmount } from '@/domain/money';
import type { Payment } from '@/domain/sale';
import type { Store } from '@/domain/store';
import { useServices } from '@/hooks/useServices';

import { useCashierLabels } from '../shared/useCashierLabels';
import { useCustomerBalance } from '../shared/useCustomerBalance';
import { useErrorText } from '../shared/useErrorText';
import { useSave } from '../shared/useSave';

interface DebtPaymentSheetProps {
  store: Store;
  customer: Customer;
  onRecorded: (payment: Payment) => void;
  onClose: () => void;
}

function DebtPaymentForm({ store, customer, onRecorded, onClose }: DebtPaymentSheetProps) {
  const { t } = useTranslation();
  const { currency } = store;
  const { sellerSession, generateUuid } = useServices();
  const { describeBalance } = useCashierLabels();
  const getErrorText = useErrorText(currency);
  const { save, isSaving, saveError, clearSaveError } = useSave(currency);
  const balanceMinor = useCustomerBalance(customer.id);
  const [paymentId] = useState(generateUuid);
  const [amountText, setAmountText] = useState(formatAmountInput(balanceMinor, currency));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const amount = parseAmount(amountText, currency);

  function describeRemainder(): string | null {
    if ('errorCode' in amount || amount.value > balanceMinor) return null;
    if (amount.value === balanceMinor) return t('cashier.debts.settlesDebt');
    const remainder = formatAmount(balanceMinor - amount.value, currency);
    return t('cashier.debts.remainder', { amount: remainder });
  }

  function submitPayment() {
    setHasSubmitted(true);
    if ('errorCode' in amount) return;
    const payment = { id: paymentId, customerId: customer.id, amountMinor: amount.value };
    save(
      () => sellerSession.recordPayment(payment),
      (recordedPayment) => {
        onRecorded(recordedPayment);
        onClose();
      },
    );
  }

  return (
    <>
      <Text variant="small" color="textSecondary" style={styles.balance}>
        {[describeBalance(balanceMinor, currency), describeRemainder()].filter(Boolean).join(' · ')}
      </Text>
      <AmountField
        label={t('cashier.debts.payment')}
        currency={currency}
        value={amountText}
        onChangeText={(text) => {
          setAmountText(text);
          clearSaveError();
        }}
        error={hasSubmitted && 'errorCode' in amount ? getErrorText(amount.errorCode) : saveError}
      />
      <Button
        label={t('cashier.debts.recordPayment')}
        variant="accent"
        isLoading={isSaving}
        onPress={submitPayment}
      />
    </>
  );
}

/** Records a payment, by default of the whole balance. Children go under its button. */
export function DebtPaymentSheet({ children, ...props }: PropsWithChildren<DebtPaymentSheetProps>) {
  return (
    <Sheet title={props.customer.name} onClose={props.onClose}>
      <DebtPaymentForm {...props} />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ balance: { marginTop: -spacing.xs } });
