import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeCityName } from '@/domain/cityName';
import { COUNTRIES, type Country } from '@/domain/country';
import type { Language } from '@/domain/language';
import { useLanguage } from '@/hooks/usePreferences';

import { ListRow, RecordList } from '../ui';
import { PickerLayout, PickerMessage, type PickerFrameProps } from './PickerLayout';

/** Returns every country in alphabetical order, with the phone's region first. */
function sortCountries(language: Language, regionCode: string | null | undefined): Country[] {
  return COUNTRIES.map((country) => ({
    country,
    sortKey: country.code === regionCode ? '' : normalizeCityName(country.names[language]),
  }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ country }) => country);
}

interface CountryListProps extends PickerFrameProps {
  onSelect: (country: Country) => void;
  /** Secondary text of each row, such as the calling code. */
  describeCountry?: (country: Country) => string | undefined;
}

export function CountryList({ onSelect, describeCountry, ...frame }: CountryListProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');
  const regionCode = getLocales()[0]?.regionCode;
  const searchKey = normalizeCityName(searchText);
  const countries = sortCountries(language, regionCode).filter(({ names }) =>
    Object.values(names).some((name) => normalizeCityName(name).includes(searchKey)),
  );

  return (
    <PickerLayout
      {...frame}
      searchPlaceholder={t('catalogue.city.searchCountry')}
      searchText={searchText}
      onSearchTextChange={setSearchText}
    >
      <RecordList
        data={countries}
        keyExtractor={(country) => country.code}
        renderItem={({ item: country }) => (
          <ListRow
            title={country.names[language]}
            value={describeCountry?.(country)}
            icon={country.code === regionCode ? 'location-outline' : undefined}
            onPress={() => onSelect(country)}
          />
        )}
        ListEmptyComponent={<PickerMessage message={t('catalogue.city.noCountry')} />}
      />
    </PickerLayout>
  );
}
