import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import { getLocalTime } from '@/domain/businessDay';
import { getEntryOverview, type EntryOverview } from '@/domain/cashierEntry';
import type { CashierEntry } from '@/domain/ledger';
import type { Store } from '@/domain/store';

import { openReceipt } from '../shared/openReceipt';
import { RecordRow } from '../shared/RecordRow';
import { useCashierLabels } from '../shared/useCashierLabels';

const STATUS_TONES: Record<EntryOverview['status'], Tone> = {
  paid: 'success',
  received: 'success',
  partial: 'warning',
  credit: 'accent',
  cancelled: 'neutral',
};

export function HistoryRow({ entry, store }: { entry: CashierEntry; store: Store }) {
  const { t } = useTranslation();
  const { describeLines } = useCashierLabels();
  const { record, kind, status, amountMinor } = getEntryOverview(entry);
  const time = getLocalTime(record.created_at, store.time_zone);
  const customerName = kind === 'payment' ? null : record.customer?.name;

  function describeEntry(): string {
    if (entry.type === 'payment') {
      return t('cashier.history.paymentFrom', { name: entry.payment.customer.name });
    }
    const { lines } = entry.sale;
    return lines[0] ? describeLines(lines[0], lines.length) : t('cashier.kinds.opening_balance');
  }

  return (
    <RecordRow
      onPress={() => openReceipt(record)}
      title={describeEntry()}
      subtitle={customerName ? `${time} · ${customerName}` : time}
      amountMinor={amountMinor}
      currency={store.currency}
      isCancelled={status === 'cancelled'}
      note={{ label: t(`cashier.statuses.${status}`), tone: STATUS_TONES[status] }}
    />
  );
}
