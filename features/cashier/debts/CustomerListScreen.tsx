import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Header,
  ListRow,
  ListSkeleton,
  RecordList,
  Screen,
  ScrollingStateMessage,
  SearchField,
  StateMessage,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Customer } from '@/domain/customer';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { Store } from '@/domain/store';
import { foldCaseAndAccents } from '@/domain/typedText';
import { useCustomers } from '@/hooks/seller/useCashierHistory';

import { filterCustomers } from '../shared/filterCustomers';
import { openCustomer } from '../shared/openCustomer';
import { ReadFailure } from '../shared/ReadFailure';
import { useCashierLabels } from '../shared/useCashierLabels';
import { useCustomerBalance } from '../shared/useCustomerBalance';

/** Compares folded names, because each `localeCompare` is a slow native call on Hermes. */
function sortByName(customers: readonly Customer[]): Customer[] {
  return customers
    .map((customer) => ({ customer, sortKey: foldCaseAndAccents(customer.name) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ customer }) => customer);
}

function CustomerRow({ customer, currency }: { customer: Customer; currency: string }) {
  const { describeBalance } = useCashierLabels();
  const balanceMinor = useCustomerBalance(customer.id);
  return (
    <ListRow
      title={customer.name}
      subtitle={describeBalance(balanceMinor, currency)}
      leading={<Avatar name={customer.name} />}
      onPress={() => openCustomer(customer.id)}
    />
  );
}

function MatchingCustomers({ queryText, currency }: { queryText: string; currency: string }) {
  const { t } = useTranslation();
  const { data: customers, isError, refetch } = useCustomers();
  // The sort must outlive each keystroke.
  const sortedCustomers = useMemo(() => sortByName(customers ?? []), [customers]);

  if (isError) return <ReadFailure onRetry={() => void refetch()} />;
  if (!customers) return <ListSkeleton photoSize={44} />;
  if (customers.length === 0) {
    return (
      <ScrollingStateMessage
        icon="people-outline"
        title={t('cashier.customer.emptyTitle')}
        message={t('cashier.customer.emptyMessage')}
      />
    );
  }
  return (
    <RecordList
      data={filterCustomers(sortedCustomers, queryText)}
      keyExtractor={(customer) => customer.id}
      renderItem={({ item }) => <CustomerRow customer={item} currency={currency} />}
      ListEmptyComponent={
        <StateMessage
          icon="search-outline"
          title={t('cashier.customer.noMatchTitle')}
          message={t('cashier.customer.noMatchMessage')}
        />
      }
    />
  );
}

/** Every customer by name, including those who owe nothing. */
export function CustomerListScreen({ store }: { store: Store }) {
  const { t } = useTranslation();
  const [queryText, setQueryText] = useState('');
  const deferredQueryText = useDeferredValue(queryText);
  return (
    <Screen header={<Header title={t('cashier.customer.listTitle')} />}>
      <SearchField
        placeholder={t('cashier.customer.find')}
        value={queryText}
        onChangeText={setQueryText}
        maxLength={MAX_NAME_LENGTH}
        style={styles.searchField}
      />
      <MatchingCustomers queryText={deferredQueryText} currency={store.currency} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.sm },
});
