import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { getEntryOverview } from '@/domain/cashierEntry';
import type { CashierEntry } from '@/domain/ledger';

import { openCustomer } from '../shared/openCustomer';
import { CancelEntryRow } from './CancelEntryRow';

/** The secondary actions under a receipt. */
export function ReceiptActions({ entry, currency }: { entry: CashierEntry; currency: string }) {
  const { t } = useTranslation();
  const { record, status } = getEntryOverview(entry);
  const { customer } = record;
  return (
    <View style={styles.actions}>
      {customer && (
        <ListRow
          icon="person-outline"
          title={t('cashier.receipt.seeCustomer')}
          onPress={() => openCustomer(customer.id)}
        />
      )}
      {status !== 'cancelled' && <CancelEntryRow entry={entry} currency={currency} />}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { marginHorizontal: -spacing.lg } });
