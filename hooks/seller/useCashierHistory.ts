import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { toCashierEntry } from '@/domain/ledger';
import { SELLER_QUERY_KEY } from '@/state/sellerQueries';

import { useServices } from '../useServices';

// These queries read the phone's storage. `connectSellerQueries` refreshes them after a change.
const LOCAL_QUERY_OPTIONS = { gcTime: 0, staleTime: 0 } as const;

/** Resolves to null for an unknown id. A recent sale or payment is there on the first render. */
export function useCashierEntry(id: string, businessDay: string) {
  const { sellerSession } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...SELLER_QUERY_KEY, 'entry', id, businessDay],
    queryFn: () => sellerSession.loadEntry(id, businessDay),
    initialData() {
      const { sales, payments, debts } = sellerSession.state.getState();
      const record = sales.get(id) ?? payments.get(id);
      return record && toCashierEntry(record, debts);
    },
  });
}

/** Lists the days that have a sale or a payment, newest first, back to the first one. */
export function useSalesHistory() {
  const { sellerSession } = useServices();
  return useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...SELLER_QUERY_KEY, 'history'],
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => sellerSession.loadHistoryPage(pageParam),
    getNextPageParam: (page) => page.cursor,
    select: ({ pages }) => pages.flatMap((page) => page.days),
  });
}

export function useCustomerStatement(customerId: string) {
  const { sellerSession } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...SELLER_QUERY_KEY, 'statement', customerId],
    queryFn: () => sellerSession.loadStatement(customerId),
  });
}

export function useCustomers() {
  const { sellerSession } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...SELLER_QUERY_KEY, 'customers'],
    queryFn: () => sellerSession.loadCustomers(),
  });
}
