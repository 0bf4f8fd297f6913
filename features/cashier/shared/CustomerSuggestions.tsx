import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Customer } from '@/domain/customer';
import { useRecentCustomers } from '@/hooks/seller/useCashierFigures';
import { useCustomers } from '@/hooks/seller/useCashierHistory';

import { filterCustomers } from './filterCustomers';

const MAX_SUGGESTION_COUNT = 8;

interface CustomerSuggestionsProps {
  queryText: string;
  onSelect: (customer: Customer) => void;
}

/** Customers with the same name are told apart by the end of their number. */
function getChipLabel(customer: Customer, suggestions: readonly Customer[]): string {
  const isAmbiguous = suggestions.some(
    ({ id, name }) => id !== customer.id && name === customer.name,
  );
  return isAmbiguous && customer.phone
    ? `${customer.name} · ${customer.phone.slice(-4)}`
    : customer.name;
}

/** The customers that match `queryText`, or the recent ones while it is blank. */
export function CustomerSuggestions({ queryText, onSelect }: CustomerSuggestionsProps) {
  const recentCustomers = useRecentCustomers();
  const { data: customers = recentCustomers } = useCustomers();
  const candidates =
    queryText.trim() === '' ? recentCustomers : filterCustomers(customers, queryText);
  const suggestions = candidates.slice(0, MAX_SUGGESTION_COUNT);

  if (suggestions.length === 0) return null;
  return (
    <View style={styles.suggestions}>
      <ChipRow>
        {suggestions.map((customer) => (
          <Chip
            key={customer.id}
            label={getChipLabel(customer, suggestions)}
            onPress={() => onSelect(customer)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
