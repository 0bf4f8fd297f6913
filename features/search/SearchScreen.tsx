import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BackButton, Banner, HeaderBar, Screen, SearchField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { City } from '@/domain/city';
import { MAX_SEARCH_TEXT_LENGTH } from '@/domain/limits';
import type { SearchCriteria } from '@/domain/searchRequest';
import { normalizeTypedText } from '@/domain/typedText';

import { NO_FILTERS } from './criteria';
import { FilterBar } from './FilterBar';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

interface SearchScreenProps {
  city: City;
  initialText: string;
}

export function SearchScreen({ city, initialText }: SearchScreenProps) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState(initialText);
  const [isEditing, setIsEditing] = useState(initialText === '');
  const [criteria, setCriteria] = useState<SearchCriteria>({
    cityId: city.id,
    text: normalizeTypedText(initialText),
    sort: 'newest',
    ...NO_FILTERS,
  });
  const text = normalizeTypedText(typedText);
  const isTooLong = text.length > MAX_SEARCH_TEXT_LENGTH;

  function editText(nextText: string) {
    setTypedText(nextText);
    setIsEditing(true);
  }

  // A search runs on submit, not on each keystroke, because every request costs the buyer data.
  function runSearch(changes: Partial<SearchCriteria> = {}) {
    const nextCriteria = { ...criteria, text, ...changes };
    setCriteria(nextCriteria);
    setTypedText(nextCriteria.text);
    setIsEditing(false);
    Keyboard.dismiss();
  }

  const header = (
    <HeaderBar>
      <View style={styles.searchRow}>
        <BackButton />
        <SearchField
          placeholder={t('catalogue.home.search', { city: city.name })}
          value={typedText}
          autoFocus={initialText === ''}
          onChangeText={editText}
          onSubmitEditing={() => runSearch()}
          style={styles.field}
        />
      </View>
      <FilterBar criteria={criteria} currency={city.currency} onChange={runSearch} />
    </HeaderBar>
  );

  function renderContent() {
    if (isTooLong) {
      const message = t('search.tooLong', { limit: MAX_SEARCH_TEXT_LENGTH });
      return <Banner tone="error" icon="alert-circle-outline" message={message} />;
    }
    if (isEditing) return <SearchSuggestions city={city} text={text} onSearch={runSearch} />;
    return (
      // The key resets the scroll position and the expanded store list for each search.
      <SearchResults
        key={JSON.stringify(criteria)}
        city={city}
        criteria={criteria}
        onSearch={runSearch}
      />
    );
  }

  return <Screen header={header}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
  field: { flex: 1 },
});
