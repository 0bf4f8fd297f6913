import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DataState } from '@/components/DataState';
import { ListingGrid, ListingGridSkeleton } from '@/components/listings/ListingGrid';
import { Button, SectionTitle, StateMessage, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { City } from '@/domain/city';
import { selectComparableListings } from '@/domain/comparableListings';
import type { Listing } from '@/domain/listing';
import { summarizePrices } from '@/domain/priceSummary';
import type { SearchCriteria, SearchResponse } from '@/domain/searchRequest';
import { useUnblockedListings, useUnblockedStores } from '@/hooks/useStoreBlocking';

import { NO_FILTERS, hasFilters } from './criteria';
import { PriceSummaryPanel } from './PriceSummaryPanel';
import { addRecentSearch, useRecentSearchStore } from './recentSearches';
import { StoreResults } from './StoreResults';
import { useSearchPages } from './useSearchQueries';

interface SearchResultsProps {
  city: City;
  criteria: SearchCriteria;
  onSearch: (changes: Partial<SearchCriteria>) => void;
}

function NoResultsMessage({ city, criteria, onSearch }: SearchResultsProps) {
  const { t } = useTranslation();
  if (hasFilters(criteria)) {
    return (
      <StateMessage
        icon="options-outline"
        title={t('search.empty.filteredTitle')}
        message={t('search.empty.filteredMessage')}
      >
        <Button label={t('search.empty.clearFilters')} onPress={() => onSearch(NO_FILTERS)} />
      </StateMessage>
    );
  }
  const { text } = criteria;
  return (
    <StateMessage
      icon="search-outline"
      title={t('search.empty.title')}
      message={
        text === ''
          ? t('catalogue.home.emptyCategoryMessage', { city: city.name })
          : t('search.empty.message', { text, city: city.name })
      }
    >
      {text !== '' && (
        <Button
          label={t('catalogue.home.showAll')}
          variant="outline"
          onPress={() => onSearch({ text: '' })}
        />
      )}
    </StateMessage>
  );
}

/** A listing whose price changes between two requests can be on both pages. */
function collectListings(pages: SearchResponse[]): Listing[] {
  const listings = pages.flatMap((page) => page.listings);
  return [...new Map(listings.map((listing) => [listing.id, listing])).values()];
}

export function SearchResults(props: SearchResultsProps) {
  const { criteria } = props;
  const { t } = useTranslation();
  const remote = useSearchPages(criteria);
  const [firstPage] = remote.data ?? [];
  const listings = useUnblockedListings(collectListings(remote.data ?? []));
  const stores = useUnblockedStores(firstPage?.stores ?? []);
  const matchedText = firstPage?.correctedText ?? criteria.text;
  const comparableListings =
    matchedText === '' ? [] : selectComparableListings(listings, matchedText);
  const priceSummary = summarizePrices(comparableListings);

  // Only a search with results is remembered, so that every recent search opens offline.
  const recentStore = useRecentSearchStore(criteria.cityId);
  const shouldSaveAsRecent = criteria.text !== '' && listings.length + stores.length > 0;
  useEffect(() => {
    if (recentStore && shouldSaveAsRecent) addRecentSearch(recentStore, criteria);
  }, [recentStore, shouldSaveAsRecent, criteria]);

  const header = firstPage && (
    <View>
      {firstPage.correctedText !== null && (
        <View aria-live="polite" style={styles.correction}>
          <Text variant="bodyMedium">
            {t('search.showingResultsFor', { text: firstPage.correctedText })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('search.nothingFor', { text: criteria.text })}
          </Text>
        </View>
      )}
      {stores.length > 0 && (
        <>
          <StoreResults
            stores={stores}
            isCollapsed={listings.length > 0}
            nextPagesQuery={
              firstPage.storeCursor === null
                ? null
                : {
                    cityId: criteria.cityId,
                    text: matchedText,
                    cursor: firstPage.storeCursor,
                  }
            }
          />
          {listings.length > 0 && <SectionTitle title={t('search.items')} />}
        </>
      )}
      {priceSummary && (
        <PriceSummaryPanel
          summary={priceSummary}
          currency={props.city.currency}
          coverage={remote.data?.at(-1)?.cursor === null ? 'all' : criteria.sort}
          hasOmittedResults={comparableListings.length < listings.length}
        />
      )}
    </View>
  );

  return (
    <DataState remote={remote} skeleton={<ListingGridSkeleton />}>
      {() => (
        <ListingGrid
          listings={listings}
          remote={remote}
          header={header}
          emptyState={stores.length === 0 && <NoResultsMessage {...props} />}
        />
      )}
    </DataState>
  );
}

const styles = StyleSheet.create({
  correction: { gap: 2, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
