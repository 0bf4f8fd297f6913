import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AmountField } from '@/components/AmountField';
import { LeaveGuard } from '@/components/forms/LeaveGuard';
import {
  Button,
  ErrorMessage,
  FormScreen,
  Header,
  ListSkeleton,
  navigateBack,
  Note,
  Screen,
  TextField,
  useToast,
} from '@/components/ui';
import { formatBusinessDay } from '@/domain/dayFormat';
import { hasChangedFields } from '@/domain/formFields';
import { formatAmount, parseAmount } from '@/domain/money';
import { parsePastDay } from '@/domain/pastDay';
import type { Store } from '@/domain/store';
import { useToday } from '@/hooks/seller/useCashierFigures';
import { useCustomers } from '@/hooks/seller/useCashierHistory';
import { useLanguage } from '@/hooks/usePreferences';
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
  const language = useLanguage();
  const today = useToday();
  const { currency } = store;
  const { sellerSession, generateUuid } = useServices();
  const getErrorText = useErrorText(currency);
  const showToast = useToast();
  const { save, isSaving, saveError } = useSave(currency);
  const [id] = useState(generateUuid);
  const [customerDraft, setCustomerDraft] = useState(initialCustomer);
  const [amountText, setAmountText] = useState('');
  const [dayText, setDayText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isSavedRef = useRef(false);
  const amount = parseAmount(amountText, currency);
  const day = parsePastDay(dayText, today);
  const customer = parseCustomerDraft(customerDraft, store.country_code);
  const hasChanges =
    amountText !== '' || dayText !== '' || hasChangedFields(initialCustomer, customerDraft);

  function submitBalance(onSaved: () => void) {
    setHasSubmitted(true);
    // A small screen cannot show all fields, so it scrolls to the first one with an error.
    if ('errors' in customer) return scrollRef.current?.scrollTo({ y: 0 });
    if ('errorCode' in amount || 'errorCode' in day) return scrollRef.current?.scrollToEnd();
    const balance = {
      id,
      customer: customer.value,
      amountMinor: amount.value,
      businessDay: day.value,
    };
    const details = { amount: formatAmount(amount.value, currency), name: customer.value.name };
    save(
      () => sellerSession.addOpeningBalance(balance),
      () => {
        isSavedRef.current = true;
        showToast(t('cashier.debts.openingBalanceSaved', details));
        onSaved();
      },
    );
  }

  const actions = (
    <>
      {saveError && <ErrorMessage message={saveError} />}
      <Button
        label={t('cashier.debts.saveOpeningBalance')}
        variant="accent"
        isLoading={isSaving}
        onPress={() => submitBalance(navigateBack)}
      />
    </>
  );

  return (
    <FormScreen
      header={<Header title={t('cashier.kinds.opening_balance')} />}
      actions={actions}
      scrollRef={scrollRef}
    >
      <Note icon="book-outline" message={t('cashier.debts.openingBalanceNote')} />
      <CustomerPicker
        store={store}
        draft={customerDraft}
        onChange={setCustomerDraft}
        errors={hasSubmitted && 'errors' in customer ? customer.errors : null}
      />
      <AmountField
        label={t('cashier.debts.openingBalanceAmount')}
        currency={currency}
        value={amountText}
        onChangeText={setAmountText}
        error={hasSubmitted && 'errorCode' in amount ? getErrorText(amount.errorCode) : null}
      />
      <TextField
        label={t('cashier.debts.openingBalanceDay')}
        value={dayText}
        onChangeText={setDayText}
        inputMode="decimal"
        hint={
          dayText !== '' && 'value' in day
            ? `= ${formatBusinessDay(day.value, language, 'full')}`
            : t('cashier.debts.openingBalanceDayHint')
        }
        error={hasSubmitted && 'errorCode' in day ? getErrorText(day.errorCode) : null}
      />
      <Button
        label={t('cashier.debts.saveAndAddAnother')}
        variant="link"
        onPress={() => submitBalance(onAddAnother)}
      />
      <LeaveGuard hasChanges={hasChanges} isSavedRef={isSavedRef} />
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
