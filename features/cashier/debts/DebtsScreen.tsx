import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Amount,
  Button,
  Footer,
  Header,
  IconButton,
  RecordList,
  Screen,
  ScrollingStateMessage,
  Text,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Customer } from '@/domain/customer';
import type { Debt } from '@/domain/ledger';
import type { Store } from '@/domain/store';
import { useDebts, useDebtTotals } from '@/hooks/seller/useCashierFigures';

import { ExportButton } from '../shared/ExportButton';
import { openCustomer } from '../shared/openCustomer';
import { DebtPaymentSheet } from './DebtPaymentSheet';
import { DebtRow } from './DebtRow';
import { PaymentBanner } from './PaymentBanner';
import { ReminderButton } from './ReminderButton';

export function DebtsScreen({ store }: { store: Store }) {
  const { t } = useTranslation();
  const debts = useDebts();
  const { debtorCount, outstandingBalanceMinor } = useDebtTotals();
  const [selectedCustomer, setSelectedCustomer] = useState<Customer | null>(null);
  const [paymentId, setPaymentId] = useState<string | null>(null);

  function selectDebt({ customer, balanceMinor }: Debt) {
    if (balanceMinor > 0) setSelectedCustomer(customer);
    else openCustomer(customer.id);
  }

  function openStatement(customerId: string) {
    setSelectedCustomer(null);
    openCustomer(customerId);
  }

  const headerActions = (
    <>
      <IconButton
        icon="search-outline"
        accessibilityLabel={t('cashier.customer.find')}
        onPress={() => router.navigate('/customers')}
      />
      <ExportButton />
    </>
  );
  const footer = (
    <Footer>
      <Button
        label={t('cashier.debts.addOpeningBalance')}
        icon="add"
        variant="outline"
        onPress={() => router.navigate('/debts/new')}
      />
    </Footer>
  );
  const total = (
    <View accessible style={styles.total}>
      <Text variant="small" color="textSecondary">
        {debtorCount > 0
          ? t('cashier.debts.owedBy', { count: debtorCount })
          : t('cashier.debts.emptyTitle')}
      </Text>
      <Amount
        amountMinor={outstandingBalanceMinor}
        currency={store.currency}
        variant="figureLarge"
      />
    </View>
  );

  return (
    <Screen
      header={<Header title={t('cashier.debts.title')} actions={headerActions} />}
      footer={footer}
    >
      {paymentId && <PaymentBanner paymentId={paymentId} currency={store.currency} />}
      {debts.length === 0 ? (
        <ScrollingStateMessage
          icon="wallet-outline"
          title={t('cashier.debts.emptyTitle')}
          message={t('cashier.debts.emptyMessage')}
        />
      ) : (
        <RecordList
          data={debts}
          keyExtractor={(debt) => debt.customer.id}
          renderItem={({ item: debt }) => (
            <DebtRow debt={debt} currency={store.currency} onPress={() => selectDebt(debt)} />
          )}
          ListHeaderComponent={total}
        />
      )}
      {selectedCustomer && (
        <DebtPaymentSheet
          store={store}
          customer={selectedCustomer}
          onRecorded={({ id }) => setPaymentId(id)}
          onClose={() => setSelectedCustomer(null)}
        >
          <ReminderButton store={store} customer={selectedCustomer} />
          <Button
            label={t('cashier.debts.seeStatement')}
            variant="link"
            onPress={() => openStatement(selectedCustomer.id)}
          />
        </DebtPaymentSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ total: { padding: spacing.lg, paddingBottom: spacing.sm } });
