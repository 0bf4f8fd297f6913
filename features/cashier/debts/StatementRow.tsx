import { useTranslation } from 'react-i18next';

import { formatBusinessDay } from '@/domain/dayFormat';
import type { StatementEntry } from '@/domain/ledger';
import { formatAmount } from '@/domain/money';
import { useLanguage } from '@/hooks/usePreferences';

import { openReceipt } from '../shared/openReceipt';
import { RecordRow } from '../shared/RecordRow';
import { useCashierLabels } from '../shared/useCashierLabels';

export function StatementRow({ entry, currency }: { entry: StatementEntry; currency: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { describeBalance, describeLines } = useCashierLabels();
  const { kind, total_minor, paid_minor, is_cancelled, line_summary } = entry;
  const isPayment = kind === 'payment';

  const day = formatBusinessDay(entry.business_day, language, 'full');
  const paidAtSale = t('cashier.customer.paidAtSale', {
    amount: formatAmount(paid_minor, currency),
  });

  return (
    <RecordRow
      onPress={() => openReceipt(entry)}
      title={
        line_summary
          ? describeLines(line_summary, line_summary.line_count)
          : t(`cashier.kinds.${kind}`)
      }
      detail={!isPayment && paid_minor > 0 ? paidAtSale : undefined}
      subtitle={day}
      amountMinor={isPayment ? -paid_minor : total_minor}
      currency={currency}
      amountColor={isPayment ? 'successText' : 'textPrimary'}
      isCancelled={is_cancelled}
      note={
        is_cancelled
          ? { label: t('cashier.statuses.cancelled'), tone: 'neutral' }
          : { label: describeBalance(entry.balanceAfterMinor, currency) }
      }
    />
  );
}
