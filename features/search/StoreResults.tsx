import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Banner, Button, ListRow, SectionTitle } from '@/components/ui';
import type { PublicStore } from '@/domain/listing';
import { useLabels } from '@/hooks/useLabels';
import { useUnblockedStores } from '@/hooks/useStoreBlocking';

import { useNextStorePages, type StoreQuery } from './useSearchQueries';

const COLLAPSED_STORE_COUNT = 2;

function StoreRows({ stores }: { stores: PublicStore[] }) {
  const { describeStoreWithCount } = useLabels();
  return stores.map((store) => (
    <ListRow
      key={store.id}
      title={store.name}
      subtitle={describeStoreWithCount(store)}
      leading={<Avatar name={store.name} logoUri={store.logo_url} />}
      onPress={() => router.push(`/s/${store.slug}`)}
    />
  ));
}

function NextStorePages({ query }: { query: StoreQuery }) {
  const { t } = useTranslation();
  const remote = useNextStorePages(query);
  const stores = useUnblockedStores(remote.data?.flatMap((page) => page.stores) ?? []);
  const isPending = remote.data === undefined;

  function renderFooter() {
    if (remote.hasLoadMoreFailed || (isPending && remote.error)) {
      return (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t('search.stores.loadFailed')}
          action={{
            label: t('common.retry'),
            onPress: isPending ? remote.refresh : remote.loadMore,
          }}
        />
      );
    }
    if (!isPending && !remote.hasMore) return null;
    return (
      <Button
        label={t('search.stores.more')}
        variant="link"
        isLoading={isPending}
        onPress={remote.loadMore}
      />
    );
  }

  return (
    <>
      <StoreRows stores={stores} />
      {renderFooter()}
    </>
  );
}

interface StoreResultsProps {
  stores: PublicStore[];
  /** True shows only the first stores at first, to keep the items below them in view. */
  isCollapsed: boolean;
  /** Null when `stores` holds every match. */
  nextPagesQuery: StoreQuery | null;
}

export function StoreResults({ stores, isCollapsed, nextPagesQuery }: StoreResultsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownStores = isCollapsed && !isExpanded ? stores.slice(0, COLLAPSED_STORE_COUNT) : stores;
  const hasMore = nextPagesQuery !== null || shownStores.length < stores.length;

  return (
    <>
      <SectionTitle title={t('search.stores.title')} />
      <StoreRows stores={shownStores} />
      {hasMore && !isExpanded && (
        <Button
          label={t('search.stores.more')}
          variant="link"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {nextPagesQuery && isExpanded && <NextStorePages query={nextPagesQuery} />}
    </>
  );
}
