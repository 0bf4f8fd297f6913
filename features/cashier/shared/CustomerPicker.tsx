import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, IconButton, sharedStyles, Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { normalizePhoneNumber } from '@/domain/phone';
import type { Store } from '@/domain/store';
import { useCustomers } from '@/hooks/seller/useCashierHistory';

import { EMPTY_CUSTOMER_DRAFT, toCustomerDraft } from './customerDraft';
import { CustomerFields, type CustomerFieldsProps } from './CustomerFields';
import { CustomerSuggestions } from './CustomerSuggestions';
import { useCashierLabels } from './useCashierLabels';
import { useCustomerBalance } from './useCustomerBalance';

type CustomerPickerProps = CustomerFieldsProps & { store: Store };

function PickedCustomer({ store, draft, onChange }: CustomerPickerProps) {
  const { t } = useTranslation();
  const { describeBalance } = useCashierLabels();
  const balanceMinor = useCustomerBalance(draft.id);

  return (
    <View style={[sharedStyles.outlinedCard, styles.card]}>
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
  const { data: customers } = useCustomers();
  const queryText = useDeferredValue(draft.name);
  const typedPhone = normalizePhoneNumber(draft.phoneText, store.country_code);
  const phoneOwner =
    'value' in typedPhone ? customers?.find(({ phone }) => phone === typedPhone.value) : undefined;

  return (
    <CustomerFields
      {...fieldProps}
      phoneHint={phoneOwner && t('cashier.customer.phoneOwner', { name: phoneOwner.name })}
    >
      <CustomerSuggestions
        queryText={queryText}
        onSelect={(customer) => onChange(toCustomerDraft(customer))}
      />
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
    borderColor: colors.inputBorder,
  },
  identity: { flex: 1 },
});
