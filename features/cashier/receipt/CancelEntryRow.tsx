import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ErrorMessage, ListRow } from '@/components/ui';
import { getEntryOverview } from '@/domain/cashierEntry';
import type { CashierEntry } from '@/domain/ledger';
import { useServices } from '@/hooks/useServices';

import { useSave } from '../shared/useSave';

function hasLaterPayments(entry: CashierEntry): boolean {
  if (entry.type !== 'sale') return false;
  return entry.balanceDueMinor < entry.sale.total_minor - entry.sale.paid_minor;
}

export function CancelEntryRow({ entry, currency }: { entry: CashierEntry; currency: string }) {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const { save, isSaving, saveError } = useSave(currency);
  const [isConfirming, setIsConfirming] = useState(false);
  const { kind } = getEntryOverview(entry);
  const messageParts = [
    t(`cashier.receipt.cancel.${kind}.message`),
    hasLaterPayments(entry) && t('cashier.receipt.laterPaymentsNote'),
  ];

  function cancelEntry() {
    save(
      () =>
        entry.type === 'sale'
          ? sellerSession.cancelSale(entry.sale)
          : sellerSession.cancelPayment(entry.payment),
      () => setIsConfirming(false),
    );
  }

  return (
    <>
      <ListRow
        icon="ban-outline"
        title={t(`cashier.receipt.cancel.${kind}.action`)}
        color="errorText"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t(`cashier.receipt.cancel.${kind}.title`)}
          message={messageParts.filter(Boolean).join(' ')}
          confirmLabel={t(`cashier.receipt.cancel.${kind}.confirm`)}
          cancelLabel={t('cashier.receipt.keep')}
          isLoading={isSaving}
          onConfirm={cancelEntry}
          onCancel={() => setIsConfirming(false)}
        >
          {saveError && <ErrorMessage message={saveError} />}
        </ConfirmDialog>
      )}
    </>
  );
}
