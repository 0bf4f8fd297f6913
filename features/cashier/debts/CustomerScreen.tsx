import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Footer,
  Header,
  IconButton,
  RecordList,
  Screen,
  SectionTitle,
  SkeletonBlock,
} from '@/components/ui';
import { UnavailableScreen } from '@/components/UnavailableScreen';
import { radius } from '@/constants/theme';
import type { Store } from '@/domain/store';
import { useCustomerStatement } from '@/hooks/seller/useCashierHistory';

import { AmountRowsSkeleton } from '../shared/AmountRowsSkeleton';
import { ReadFailure } from '../shared/ReadFailure';
import { CustomerSummary } from './CustomerSummary';
import { DebtPaymentSheet } from './DebtPaymentSheet';
import { EditCustomerSheet } from './EditCustomerSheet';
import { PaymentBanner } from './PaymentBanner';
import { ReminderButton } from './ReminderButton';
import { StatementRow } from './StatementRow';

export function CustomerScreen({ store, customerId }: { store: Store; customerId: string }) {
  const { t } = useTranslation();
  const { data: statement, isError, refetch } = useCustomerStatement(customerId);
  const [openSheet, setOpenSheet] = useState<'payment' | 'edit' | null>(null);
  const [paymentId, setPaymentId] = useState<string | null>(null);
  const title = t('cashier.customer.title');

  if (statement === null) {
    return (
      <UnavailableScreen
        icon="person-outline"
        title={t('cashier.customer.missingTitle')}
        message={t('cashier.customer.missingMessage')}
      />
    );
  }
  if (!statement) {
    return (
      <Screen header={<Header title={title} />}>
        {isError ? (
          <ReadFailure onRetry={() => void refetch()} />
        ) : (
          <AmountRowsSkeleton rowCount={4}>
            <SkeletonBlock width={56} height={56} borderRadius={radius.full} />
            <SkeletonBlock height={92} borderRadius={radius.panel} />
          </AmountRowsSkeleton>
        )}
      </Screen>
    );
  }

  const { customer, balanceMinor, entries } = statement;
  const sheetProps = { store, customer, onClose: () => setOpenSheet(null) };
  const editButton = (
    <IconButton
      icon="create-outline"
      accessibilityLabel={t('cashier.customer.edit')}
      onPress={() => setOpenSheet('edit')}
    />
  );
  const footer = (
    <Footer>
      <Button
        label={t('cashier.debts.takePayment')}
        variant="accent"
        onPress={() => setOpenSheet('payment')}
      />
      <ReminderButton store={store} customer={customer} />
    </Footer>
  );

  return (
    <Screen
      header={<Header title={title} actions={editButton} />}
      footer={balanceMinor > 0 && footer}
    >
      {paymentId && <PaymentBanner paymentId={paymentId} currency={store.currency} />}
      <RecordList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <StatementRow entry={item} currency={store.currency} />}
        ListHeaderComponent={
          <>
            <CustomerSummary
              customer={customer}
              balanceMinor={balanceMinor}
              currency={store.currency}
            />
            <SectionTitle title={t('cashier.customer.statement')} />
          </>
        }
        ListFooterComponent={
          <Button
            label={t('cashier.debts.addOpeningBalance')}
            variant="link"
            onPress={() => router.navigate({ pathname: '/debts/new', params: { customerId } })}
          />
        }
      />
      {openSheet === 'payment' && (
        <DebtPaymentSheet {...sheetProps} onRecorded={({ id }) => setPaymentId(id)} />
      )}
      {openSheet === 'edit' && <EditCustomerSheet {...sheetProps} />}
    </Screen>
  );
}
