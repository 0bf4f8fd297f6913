import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';
import type { Listing } from '@/domain/listing';
import type { Paging, RemoteData } from '@/hooks/useRemoteData';
import { useUnblockedListings } from '@/hooks/useStoreBlocking';

import { Button, RecordList, Skeleton, Text } from '../ui';
import { ListingCard } from './ListingCard';
import { ListingCardSkeleton } from './ListingCardSkeleton';

/** An empty state fills a window of this height, and moves down on a taller one. */
const SMALL_WINDOW_HEIGHT = 640;

interface ListingGridProps {
  listings: readonly Listing[];
  remote: Paging & Pick<RemoteData<unknown>, 'isRefreshing' | 'refresh'>;
  /** Scrolls with the grid, and supplies its own screen gutter. */
  header?: ReactElement;
  /** Shown in place of the cards when there is none. */
  emptyState: ReactNode;
  showsStore?: boolean;
}

function PagingFooter({ paging }: { paging: Paging }) {
  const { t } = useTranslation();
  if (paging.hasLoadMoreFailed) {
    return (
      <View style={styles.footer}>
        <Text variant="small" color="textSecondary" align="center">
          {t('common.loadMoreFailed')}
        </Text>
        <Button label={t('common.retry')} variant="outline" onPress={paging.loadMore} />
      </View>
    );
  }
  if (!paging.hasMore) return null;
  return (
    <View style={styles.footer}>
      <ActivityIndicator color={colors.accentFill} accessibilityLabel={t('common.loading')} />
    </View>
  );
}

/** Two columns of cards with paging and pull-to-refresh, without the blocked stores' items. */
export function ListingGrid({
  listings,
  remote,
  header,
  emptyState,
  showsStore,
}: ListingGridProps) {
  const insets = useSafeAreaInsets();
  const emptyStateOffset = Math.max(0, useWindowDimensions().height - SMALL_WINDOW_HEIGHT) / 3;
  const visibleListings = useUnblockedListings(listings);

  return (
    <RecordList
      testID="listing-grid"
      data={visibleListings}
      numColumns={2}
      keyExtractor={(listing) => listing.id}
      renderItem={({ item, index }) => (
        <View style={index % 2 === 0 ? styles.leftCell : styles.rightCell}>
          <ListingCard listing={item} showsStore={showsStore} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        remote.hasMore ? null : <View style={{ paddingTop: emptyStateOffset }}>{emptyState}</View>
      }
      ListFooterComponent={<PagingFooter paging={remote} />}
      onEndReached={remote.hasMore && !remote.hasLoadMoreFailed ? remote.loadMore : undefined}
      refreshing={remote.isRefreshing}
      onRefresh={remote.refresh}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
    />
  );
}

export function ListingGridSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: 6 }, (_value, index) => (
        <ListingCardSkeleton
          key={index}
          style={[styles.skeletonCell, index % 2 === 0 ? styles.leftCell : styles.rightCell]}
        />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  leftCell: { paddingTop: spacing.lg, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  rightCell: { paddingTop: spacing.lg, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  footer: { gap: spacing.md, padding: spacing.xl },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '50%' },
});
