import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryChips } from '@/components/CategoryChips';
import { PendingState, SavedResultsBanner } from '@/components/DataState';
import { ListingGrid, ListingGridSkeleton } from '@/components/listings/ListingGrid';
import { StateMessage } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { PublicStore } from '@/domain/listing';
import type { Category } from '@/domain/taxonomy';
import { useListings } from '@/hooks/useCatalogue';
import { useStoreBlocking } from '@/hooks/useStoreBlocking';

interface StoreCatalogueProps {
  store: PublicStore;
  /** Scrolls with the items. */
  profile: ReactNode;
  onRefresh: () => void;
}

export function StoreCatalogue({ store, profile, onRefresh }: StoreCatalogueProps) {
  const { t } = useTranslation();
  const [category, setCategory] = useState<Category | null>(null);
  const remote = useListings({ storeId: store.id, category });
  const isBlocked = useStoreBlocking().isBlocked(store.id);

  function refresh() {
    onRefresh();
    remote.refresh();
  }

  const header = (
    <>
      {profile}
      {remote.isShowingSaved && remote.data && <SavedResultsBanner />}
      {store.categories.length > 1 && !isBlocked && (
        <View style={styles.chips}>
          <CategoryChips
            categories={store.categories}
            selectedCategory={category}
            onSelect={setCategory}
          />
        </View>
      )}
      {!remote.data && <PendingState remote={remote} skeleton={<ListingGridSkeleton />} />}
    </>
  );

  const emptyCause = isBlocked ? 'blocked' : 'empty';
  return (
    <ListingGrid
      listings={remote.data ?? []}
      remote={{ ...remote, refresh, hasMore: remote.hasMore && !isBlocked }}
      header={header}
      showsStore={false}
      emptyState={
        remote.data && (
          <StateMessage
            icon={isBlocked ? 'ban-outline' : undefined}
            title={t(`catalogue.store.${emptyCause}Title`)}
            message={t(`catalogue.store.${emptyCause}Message`)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: spacing.sm, marginBottom: -spacing.sm },
});
