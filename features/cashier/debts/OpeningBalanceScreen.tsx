import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/AmountField';
import {
  Button,
  ErrorMessage,
  FormScreen,
  Header,
  ListSkeleton,
  navigateBack,
  Note,
  Screen,
  useToast,
} from '@/components/ui';
import { formatAmount, parseAmount } from '@/domain/money';
import type { Store } from '@/domain/store';
import { useCustomers } from '@/hooks/seller/useCashierHistory';
import { useServices } from '@/hooks/useServices';

import {
  EMPTY_CUSTOMER_DRAFT,
  parseCustomerDraft,
  toCustomerDraft,
  type CustomerDraft,
} from '../shared/customerDraft';
import { CustomerPicker } from '../shared/CustomerPicker';
import { useErrorText } from '../shared/useErrorText';
import { useSave } from '../shared/useSave';

interface OpeningBalanceFormProps {
  store: Store;
  initialCustomer: CustomerDraft;
  onAddAnother: () => void;
}

function OpeningBalanceForm({ store, initialCustomer, onAddAnother }: OpeningBalanceFormProps) {
  const { t } = useTranslation();
  const { currency } = store;
  const { sellerSession, generateUuid } = useServices();
  const getErrorText = useErrorText(currency);
  const showToast = useToast();
  const { save, isSaving, saveError } = useSave(currency);
  const [id] = useState(generateUuid);
  const [customerDraft, setCustomerDraft] = useState(initialCustomer);
  const [amountText, setAmountText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const amount = parseAmount(amountText, currency);
  const customer = parseCustomerDraft(customerDraft, store.country_code);

  function submitBalance(onSaved: () => void) {
    setHasSubmitted(true);
    if ('errorCode' in amount || 'errors' in customer) return;
    const balance = { id, customer: customer.value, amountMinor: amount.value };
    const details = { amount: formatAmount(amount.value, currency), name: customer.value.name };
    save(
      () => sellerSession.addOpeningBalance(balance),
      () => {
        showToast(t('cashier.debts.oldSaved', details));
        onSaved();
      },
    );
  }

  const actions = (
    <>
      {saveError && <ErrorMessage message={saveError} />}
      <Button
        label={t('cashier.debts.saveOld')}
        variant="accent"
        isLoading={isSaving}
        onPress={() => submitBalance(navigateBack)}
      />
    </>
  );

  return (
    <FormScreen header={<Header title={t('cashier.kinds.opening_balance')} />} actions={actions}>
      <Note icon="book-outline" message={t('cashier.debts.oldNote')} />
      <CustomerPicker
        store={store}
        draft={customerDraft}
        onChange={setCustomerDraft}
        errors={hasSubmitted && 'errors' in customer ? customer.errors : null}
      />
      <AmountField
        label={t('cashier.debts.oldAmount')}
        currency={currency}
        value={amountText}
        onChangeText={setAmountText}
        error={hasSubmitted && 'errorCode' in amount ? getErrorText(amount.errorCode) : null}
      />
      <Button
        label={t('cashier.debts.saveAndAddAnother')}
        variant="link"
        onPress={() => submitBalance(onAddAnother)}
      />
    </FormScreen>
  );
}

/** Adds debts from before the app, the first of them for `customerId` when it is given. */
export function OpeningBalanceScreen({ store, customerId }: { store: Store; customerId?: string }) {
  const { t } = useTranslation();
  const { data: customers, isPending } = useCustomers();
  const [savedCount, setSavedCount] = useState(0);
  const customer = savedCount === 0 ? customers?.find(({ id }) => id === customerId) : undefined;

  if (customerId && isPending) {
    return (
      <Screen header={<Header title={t('cashier.kinds.opening_balance')} />}>
        <ListSkeleton />
      </Screen>
    );
  }
  return (
    <OpeningBalanceForm
      key={savedCount}
      store={store}
      initialCustomer={customer ? toCustomerDraft(customer) : EMPTY_CUSTOMER_DRAFT}
      onAddAnother={() => setSavedCount(savedCount + 1)}
    />
  );
}
