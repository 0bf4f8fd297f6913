import { useTranslation } from 'react-i18next';

import { Header, RecordList, Screen, ScrollingStateMessage } from '@/components/ui';
import { getEntryOverview } from '@/domain/cashierEntry';
import type { CashierEntry } from '@/domain/ledger';
import type { DayTotal } from '@/domain/salesFigures';
import type { Store } from '@/domain/store';
import { useToday } from '@/hooks/seller/useCashierFigures';
import { useSalesHistory } from '@/hooks/seller/useCashierHistory';

import { AmountRowsSkeleton } from '../shared/AmountRowsSkeleton';
import { ExportButton } from '../shared/ExportButton';
import { NewSaleButton } from '../shared/NewSaleButton';
import { ReadFailure } from '../shared/ReadFailure';
import { DayHeader } from './DayHeader';
import { HistoryRow } from './HistoryRow';

type HistoryListRow = CashierEntry | { type: 'day'; dayTotal: DayTotal };

function getRowKey(row: HistoryListRow): string {
  return row.type === 'day' ? row.dayTotal.businessDay : getEntryOverview(row).record.id;
}

function SalesHistoryList({ store }: { store: Store }) {
  const { t } = useTranslation();
  const today = useToday();
  const { data: days, isError, refetch, hasNextPage, fetchNextPage } = useSalesHistory();
  const failure = isError ? <ReadFailure onRetry={() => void refetch()} /> : null;

  if (!days) return failure ?? <AmountRowsSkeleton rowCount={8} />;
  if (days.length === 0 && !hasNextPage) {
    return (
      <ScrollingStateMessage
        icon="receipt-outline"
        title={t('cashier.history.emptyTitle')}
        message={t('cashier.history.emptyMessage')}
      >
        <NewSaleButton />
      </ScrollingStateMessage>
    );
  }

  const rows = days.flatMap((day): HistoryListRow[] => [
    { type: 'day', dayTotal: day },
    ...day.entries,
  ]);
  return (
    <RecordList
      testID="sales-history"
      data={rows}
      keyExtractor={getRowKey}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === 'day' ? (
          <DayHeader dayTotal={row.dayTotal} today={today} currency={store.currency} />
        ) : (
          <HistoryRow entry={row} store={store} />
        )
      }
      onEndReached={() => {
        if (hasNextPage) void fetchNextPage();
      }}
      ListFooterComponent={failure}
    />
  );
}

export function SalesHistoryScreen({ store }: { store: Store }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('cashier.history.title')} actions={<ExportButton />} />}>
      <SalesHistoryList store={store} />
    </Screen>
  );
}
