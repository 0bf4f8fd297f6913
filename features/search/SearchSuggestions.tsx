import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip, ListRow, SectionTitle, type IconName } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { City } from '@/domain/city';
import type { SearchCriteria } from '@/domain/searchRequest';
import { CATEGORIES, type Category } from '@/domain/taxonomy';

import { useRecentSearchStore } from './recentSearches';
import { RecentSearchList } from './RecentSearchList';

const ICONS_BY_CATEGORY: Record<Category, IconName> = {
  phones: 'phone-portrait-outline',
  fashion: 'shirt-outline',
  food: 'restaurant-outline',
  shoes: 'footsteps-outline',
  beauty: 'sparkles-outline',
  computers: 'laptop-outline',
  appliances: 'tv-outline',
  furniture: 'bed-outline',
  spare_parts: 'car-outline',
  building_materials: 'hammer-outline',
  real_estate: 'home-outline',
  services: 'construct-outline',
  other: 'pricetags-outline',
};

interface SearchSuggestionsProps {
  city: City;
  text: string;
  onSearch: (changes?: Partial<SearchCriteria>) => void;
}

/** What the search screen offers before a search is submitted. */
export function SearchSuggestions({ city, text, onSearch }: SearchSuggestionsProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const recentStore = useRecentSearchStore(city.id);

  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
    >
      {text !== '' && (
        <ListRow
          icon="search-outline"
          title={t('search.searchFor', { text })}
          onPress={() => onSearch()}
        />
      )}
      {recentStore && (
        <RecentSearchList
          store={recentStore}
          text={text}
          currency={city.currency}
          onSelect={onSearch}
        />
      )}
      {recentStore && text === '' && (
        <>
          <SectionTitle title={t('search.browse')} />
          <View style={styles.categories}>
            {CATEGORIES.map((category) => (
              <Chip
                key={category}
                icon={ICONS_BY_CATEGORY[category]}
                label={t(`categories.${category}`)}
                onPress={() => onSearch({ category })}
              />
            ))}
          </View>
        </>
      )}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  categories: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
