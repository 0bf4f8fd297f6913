import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Footer, Header, Screen } from '@/components/ui';
import { UnavailableScreen } from '@/components/UnavailableScreen';
import { useShareMessage } from '@/components/useShareMessage';
import { colors, spacing } from '@/constants/theme';
import { getEntryOverview } from '@/domain/cashierEntry';
import type { CashierEntry } from '@/domain/ledger';
import { buildStoreUrl } from '@/domain/links';
import type { Store } from '@/domain/store';
import { useCashierEntry } from '@/hooks/seller/useCashierHistory';
import { useSellerState } from '@/hooks/seller/useSellerState';
import { useLanguage } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';

import { AmountCallout } from '../shared/AmountCallout';
import { AmountRowsSkeleton } from '../shared/AmountRowsSkeleton';
import { ReadFailure } from '../shared/ReadFailure';
import { useCustomerBalance } from '../shared/useCustomerBalance';
import { ReceiptActions } from './ReceiptActions';
import { buildReceiptContent } from './receiptContent';
import { formatReceiptMessage } from './receiptMessage';
import { ReceiptPaper } from './ReceiptPaper';
import { SavedHeader } from './SavedHeader';

interface ReceiptProps {
  store: Store;
  /** The change to hand back for a sale just recorded, or null when the receipt is reopened. */
  changeMinor: number | null;
}

function Receipt({ store, changeMinor, entry }: ReceiptProps & { entry: CashierEntry }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { config } = useServices();
  const { shareOnWhatsApp } = useShareMessage();
  const { id, customer } = getEntryOverview(entry).record;
  const customerBalanceMinor = useCustomerBalance(customer?.id ?? null);
  // The slug can still change until the server has accepted the store.
  const isSlugFinal = useSellerState((state) => state.isStoreSynced);

  const storeUrl = isSlugFinal ? buildStoreUrl(config.publicBaseUrl, store.slug) : null;
  const context = { store, storeUrl, customerBalanceMinor, language, t };
  const content = buildReceiptContent(entry, context);
  const isJustRecorded = changeMinor !== null;
  const isConfirmation = isJustRecorded && !content.isCancelled;

  const footer = (
    <Footer>
      <Button
        label={t('cashier.receipt.share')}
        icon="logo-whatsapp"
        onPress={() => shareOnWhatsApp(customer?.phone ?? null, formatReceiptMessage(content, t))}
      />
      {isJustRecorded && (
        <Button
          label={t('cashier.sale.title')}
          variant="outline"
          onPress={() => router.dismissTo({ pathname: '/sales/new', params: { after: id } })}
        />
      )}
    </Footer>
  );

  return (
    <Screen
      background="barBackground"
      header={isConfirmation ? <SavedHeader /> : <Header title={t('cashier.receipt.title')} />}
      footer={footer}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {isConfirmation && changeMinor > 0 && (
          <AmountCallout
            label={t('cashier.changeDue')}
            amountMinor={changeMinor}
            currency={store.currency}
            tone="success"
          />
        )}
        <ReceiptPaper content={content} />
        <ReceiptActions entry={entry} currency={store.currency} />
      </ScrollView>
    </Screen>
  );
}

/** The receipt of a sale, an opening balance or a payment. */
export function ReceiptScreen({
  entryId,
  businessDay,
  ...props
}: ReceiptProps & { entryId: string; businessDay: string }) {
  const { t } = useTranslation();
  const { data: entry, isError, refetch } = useCashierEntry(entryId, businessDay);

  if (entry) return <Receipt {...props} entry={entry} />;
  if (entry === null) {
    return (
      <UnavailableScreen
        icon="receipt-outline"
        title={t('cashier.receipt.missingTitle')}
        message={t('cashier.receipt.missingMessage')}
      />
    );
  }
  return (
    <Screen background="barBackground" header={<Header title={t('cashier.receipt.title')} />}>
      {isError ? (
        <ReadFailure onRetry={() => void refetch()} />
      ) : (
        <AmountRowsSkeleton rowCount={4} style={styles.skeleton} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  skeleton: { margin: spacing.lg, backgroundColor: colors.inputBackground },
});
