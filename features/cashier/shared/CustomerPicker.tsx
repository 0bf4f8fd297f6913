import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Chip, ChipRow, IconButton, Text } from '@/components/ui';
import { colors, radius, spacing } from '@/constants/theme';
import type { Customer } from '@/domain/customer';
import { normalizePhoneNumber } from '@/domain/phone';
import type { Store } from '@/domain/store';
import { useRecentCustomers } from '@/hooks/seller/useCashierFigures';
import { useCustomers } from '@/hooks/seller/useCashierHistory';

import { EMPTY_CUSTOMER_DRAFT, toCustomerDraft } from './customerDraft';
import { CustomerFields, type CustomerFieldsProps } from './CustomerFields';
import { createCustomerFilter } from './customerFilter';
import { useCashierLabels } from './useCashierLabels';
import { useCustomerBalance } from './useCustomerBalance';

const MAX_SUGGESTION_COUNT = 8;

type CustomerPickerProps = CustomerFieldsProps & { store: Store };

/** Customers with the same name are told apart by the end of their number. */
function getChipLabel(customer: Customer, suggestions: readonly Customer[]): string {
  const isAmbiguous = suggestions.some(
    ({ id, name }) => id !== customer.id && name === customer.name,
  );
  return isAmbiguous && customer.phone
    ? `${customer.name} · ${customer.phone.slice(-4)}`
    : customer.name;
}

function PickedCustomer({ store, draft, onChange }: CustomerPickerProps) {
  const { t } = useTranslation();
  const { describeBalance } = useCashierLabels();
  const balanceMinor = useCustomerBalance(draft.id);

  return (
    <View style={styles.card}>
      <Avatar name={draft.name} />
      <View accessible style={styles.identity}>
        <Text variant="bodyMedium">{draft.name}</Text>
        {draft.phoneText !== '' && (
          <Text variant="caption" color="textSecondary">
            {draft.phoneText}
          </Text>
        )}
        <Text variant="captionMedium" color={balanceMinor > 0 ? 'accentText' : 'textSecondary'}>
          {describeBalance(balanceMinor, store.currency)}
        </Text>
      </View>
      <IconButton
        icon="close"
        variant="plain"
        accessibilityLabel={t('cashier.customer.change')}
        onPress={() => onChange(EMPTY_CUSTOMER_DRAFT)}
      />
    </View>
  );
}

function TypedCustomer({ store, ...fieldProps }: CustomerPickerProps) {
  const { t } = useTranslation();
  const { draft, onChange } = fieldProps;
  const recentCustomers = useRecentCustomers();
  const customers = useCustomers().data ?? recentCustomers;

  const filterCustomers = useMemo(() => createCustomerFilter(customers), [customers]);
  const matches = draft.name.trim() === '' ? recentCustomers : filterCustomers(draft.name);
  const suggestions = matches.slice(0, MAX_SUGGESTION_COUNT);

  const typedPhone = normalizePhoneNumber(draft.phoneText, store.country_code);
  const phoneOwner =
    'value' in typedPhone ? customers.find(({ phone }) => phone === typedPhone.value) : undefined;

  return (
    <CustomerFields
      {...fieldProps}
      phoneHint={phoneOwner && t('cashier.customer.phoneOwner', { name: phoneOwner.name })}
    >
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          <ChipRow>
            {suggestions.map((customer) => (
              <Chip
                key={customer.id}
                label={getChipLabel(customer, suggestions)}
                onPress={() => onChange(toCustomerDraft(customer))}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </CustomerFields>
  );
}

/** Takes a new customer's name and number, or a known customer from suggestions. */
export function CustomerPicker(props: CustomerPickerProps) {
  return props.draft.id === null ? <TypedCustomer {...props} /> : <PickedCustomer {...props} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.field,
    backgroundColor: colors.inputBackground,
  },
  identity: { flex: 1 },
  suggestions: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
