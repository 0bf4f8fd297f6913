import { QueryClient, type InfiniteData, type QueryState } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;
const FAILED_QUERY_RETRY_MS = 30_000;

export const LISTINGS_QUERY_KEY = ['listings'] as const;

type StatefulQuery = { state: Pick<QueryState, 'data' | 'status'> };

/** A refetch requests every loaded page again, so a scrolled list is refreshed only by hand. */
export function hasAtMostOnePage({ state }: StatefulQuery): boolean {
  const { pages } = (state.data ?? {}) as Partial<InfiniteData<unknown>>;
  return !pages || pages.length <= 1;
}

function isRetryable(query: StatefulQuery): boolean {
  return query.state.status === 'error' && hasAtMostOnePage(query);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The OS's network state is only a hint, so a request is always attempted.
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        retry: false,
        refetchOnMount: hasAtMostOnePage,
        refetchOnWindowFocus: hasAtMostOnePage,
        // A topped-up data bundle raises no reconnect event.
        refetchInterval: (query) => isRetryable(query) && FAILED_QUERY_RETRY_MS,
      },
    },
  });
}

export function refetchFailedQueries(queryClient: QueryClient): void {
  void queryClient.refetchQueries({ type: 'active', predicate: isRetryable });
}
