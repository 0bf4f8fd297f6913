import {
  hashKey,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { z } from 'zod';

import { hasAtMostOnePage } from '@/state/queryClient';

import { useRefresh } from './useRefresh';
import { useServices } from './useServices';

export interface RemoteData<Data> {
  /** The server's response, else the copy saved on the phone, else undefined. */
  data: Data | undefined;
  /** Why there is no current response, or null while the first one is awaited. */
  error: Error | null;
  /** True while `data` is not confirmed by the latest request. */
  isShowingSaved: boolean;
  /** True only during `refresh`. */
  isRefreshing: boolean;
  refresh: () => void;
}

export interface Paging {
  hasMore: boolean;
  hasLoadMoreFailed: boolean;
  loadMore: () => void;
}

/** Reads the saved copy of `queryKey`, and returns it with the function that replaces it. */
function useSavedCopy<Data>(queryKey: QueryKey, schema: z.ZodType<Data>) {
  const { savedResults } = useServices();
  const key = { group: String(queryKey[0]), name: hashKey(queryKey) };
  const { data, isPending } = useQuery({
    queryKey: ['savedCopy', key],
    queryFn: () => savedResults.read(key, z.object({ data: schema })),
    staleTime: 'static',
    gcTime: 0,
  });
  return {
    savedData: data?.data,
    isReading: isPending,
    save: (value: Data) => void savedResults.write(key, { data: value }),
  };
}

function useRefetchOnScreenFocus(queryKey: QueryKey): void {
  const { queryClient } = useServices();
  const queryHash = hashKey(queryKey);
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        {
          type: 'active',
          stale: true,
          predicate: (query) => query.queryHash === queryHash && hasAtMostOnePage(query),
        },
        { cancelRefetch: false },
      );
    }, [queryClient, queryHash]),
  );
}

interface RemoteDataOptions<Data> {
  queryKey: QueryKey;
  schema: z.ZodType<Data>;
  fetchData: () => Promise<Data>;
}

/** A public read that shows its saved copy until the server responds, and after a failure. */
export function useRemoteData<Data>({
  queryKey,
  schema,
  fetchData,
}: RemoteDataOptions<Data>): RemoteData<Data> {
  const { savedData, isReading, save } = useSavedCopy(queryKey, schema);
  const query = useQuery({
    queryKey,
    queryFn: async () => {
      const response = await fetchData();
      save(response);
      return response;
    },
  });
  useRefetchOnScreenFocus(queryKey);

  const hasResponse = query.data !== undefined;
  return {
    data: hasResponse ? query.data : savedData,
    error: isReading ? null : query.error,
    isShowingSaved: hasResponse ? query.isError : savedData !== undefined,
    ...useRefresh(query.refetch),
  };
}

interface RemotePagesOptions<Page extends { cursor: unknown }> {
  queryKey: QueryKey;
  pageSchema: z.ZodType<Page>;
  /** `cursor` is null for the first page. The last page's own cursor is null. */
  fetchPage: (cursor: Page['cursor'] | null) => Promise<Page>;
}

/** The paged form of useRemoteData. Only the first page is saved. */
export function useRemotePages<Page extends { cursor: unknown }>({
  queryKey,
  pageSchema,
  fetchPage,
}: RemotePagesOptions<Page>): RemoteData<Page[]> & Paging {
  const { queryClient } = useServices();
  const { savedData, isReading, save } = useSavedCopy(queryKey, pageSchema);
  const query = useInfiniteQuery({
    queryKey,
    initialPageParam: null as unknown,
    queryFn: async ({ pageParam }) => {
      const page = await fetchPage(pageParam);
      if (pageParam === null) save(page);
      return page;
    },
    getNextPageParam: (page) => page.cursor,
  });
  useRefetchOnScreenFocus(queryKey);

  function refetchFirstPage() {
    queryClient.setQueryData<InfiniteData<Page>>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    return query.refetch();
  }

  return {
    data: query.data?.pages ?? (savedData && [savedData]),
    error: isReading ? null : query.error,
    isShowingSaved: query.data ? query.isRefetchError : savedData !== undefined,
    hasMore: query.hasNextPage,
    hasLoadMoreFailed: query.isFetchNextPageError && !query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
    ...useRefresh(refetchFirstPage),
  };
}
