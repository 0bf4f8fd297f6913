import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, IconButton, SectionTitle, sharedStyles, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { filterByTypedText } from '@/domain/search';
import type { SearchCriteria } from '@/domain/searchRequest';

import { describePriceRange } from './criteria';
import { removeRecentSearch, type RecentSearchStore } from './recentSearches';

interface RecentSearchListProps {
  store: RecentSearchStore;
  /** The text being typed, which narrows the list. */
  text: string;
  currency: string;
  onSelect: (criteria: SearchCriteria) => void;
}

export function RecentSearchList({ store, text, currency, onSelect }: RecentSearchListProps) {
  const { t } = useTranslation();
  const searches = useStore(store, (state) => state.searches);
  const rows = filterByTypedText(
    searches.map((criteria) => ({ name: criteria.text, criteria })),
    text,
  );
  if (rows.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('search.recent')} />
      {rows.map(({ name, criteria }) => {
        const details = [
          criteria.sort !== 'newest' && t(`search.sorts.${criteria.sort}`),
          criteria.category && t(`categories.${criteria.category}`),
          describePriceRange(t, criteria, currency),
        ].filter(Boolean);
        return (
          <View key={name} style={sharedStyles.splitRow}>
            <Touchable
              accessibilityLabel={[name, ...details].join(', ')}
              onPress={() => onSelect(criteria)}
              style={[sharedStyles.splitRowContent, styles.search]}
            >
              <Icon name="time-outline" color="textSecondary" />
              <View style={styles.text}>
                <Text numberOfLines={1}>{name}</Text>
                {details.length > 0 && (
                  <Text variant="caption" color="textSecondary" numberOfLines={1}>
                    {details.join(' · ')}
                  </Text>
                )}
              </View>
            </Touchable>
            <IconButton
              icon="close"
              variant="plain"
              color="textSecondary"
              accessibilityLabel={t('search.removeRecent', { text: name })}
              onPress={() => removeRecentSearch(store, name)}
            />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  search: { minHeight: 56, paddingVertical: spacing.xs },
  text: { flex: 1 },
});
