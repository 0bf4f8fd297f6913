import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import { getLocalTime } from '@/domain/businessDay';
import { getEntryOverview, type EntryOverview } from '@/domain/cashierEntry';
import type { CashierEntry } from '@/domain/ledger';
import type { Store } from '@/domain/store';

import { EntryRow } from '../shared/EntryRow';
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
  const { describeLine, getLineName } = useCashierLabels();
  const { record, kind, status, amountMinor } = getEntryOverview(entry);
  const time = getLocalTime(record.created_at, store.time_zone);
  const customerName = kind === 'payment' ? null : record.customer?.name;

  function getTitle(): string {
    if (entry.type === 'payment') {
      return t('cashier.history.paymentFrom', { name: entry.payment.customer.name });
    }
    const [firstLine, ...otherLines] = entry.sale.lines;
    if (!firstLine) return t('cashier.kinds.opening_balance');
    const name = firstLine.qty > 1 ? describeLine(firstLine) : getLineName(firstLine);
    return otherLines.length > 0 ? `${name},\u00a0+${otherLines.length}` : name;
  }

  return (
    <EntryRow
      record={record}
      title={getTitle()}
      subtitle={customerName ? `${time} · ${customerName}` : time}
      amountMinor={amountMinor}
      currency={store.currency}
      isCancelled={status === 'cancelled'}
      note={{ label: t(`cashier.statuses.${status}`), tone: STATUS_TONES[status] }}
    />
  );
}
