import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/theme';
import { citySchema, createCity, getBundledCities, type City } from '@/domain/city';
import { normalizeCityName, parseCityName } from '@/domain/cityName';
import type { Country } from '@/domain/country';
import { useCities } from '@/hooks/useCatalogue';
import { useLabels } from '@/hooks/useLabels';
import { useLanguage } from '@/hooks/usePreferences';

import { ListRow, RecordList, Text, Touchable } from '../ui';
import { PickerLayout, PickerMessage, type PickerFrameProps } from './PickerLayout';

interface CityListProps extends PickerFrameProps {
  country: Country;
  onChangeCountry: () => void;
  onSelect: (city: City) => void;
}

export function CityList({ country, onChangeCountry, onSelect, ...frame }: CityListProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatItemCount } = useLabels();
  const [searchText, setSearchText] = useState('');
  const countedCities = useCities(country.code).data;

  const citiesWithItems = countedCities ?? [];
  const itemCounts = new Map(citiesWithItems.map((city) => [city.id, city.item_count]));
  const knownCities: City[] = [
    ...citiesWithItems,
    ...getBundledCities(country.code).filter((city) => !itemCounts.has(city.id)),
  ];

  const typedName = parseCityName(searchText);
  const typedCity = 'value' in typedName ? createCity(country.code, typedName.value) : null;
  const searchKey = normalizeCityName(searchText);
  const cities = knownCities.filter(
    (city) => city.id === typedCity?.id || normalizeCityName(city.name).includes(searchKey),
  );
  const isTypedCityListed = cities.some((city) => city.id === typedCity?.id);

  function describeItemCount(city: City): string | undefined {
    // Without a response the count is unknown, which is not the same as zero.
    if (!countedCities) return undefined;
    const itemCount = itemCounts.get(city.id);
    return itemCount ? formatItemCount(itemCount) : t('catalogue.city.beFirst');
  }

  const overline = (
    <Touchable
      accessibilityLabel={t('catalogue.city.changeCountry')}
      onPress={onChangeCountry}
      style={styles.changeCountry}
    >
      <Text variant="smallMedium" color="accentText">
        {`${country.names[language]} · `}
        <Text variant="smallMedium" color="accentText" style={styles.link}>
          {t('catalogue.city.changeCountry')}
        </Text>
      </Text>
    </Touchable>
  );

  return (
    <PickerLayout
      {...frame}
      overline={overline}
      searchPlaceholder={t('catalogue.city.searchCity')}
      searchText={searchText}
      onSearchTextChange={setSearchText}
    >
      <RecordList
        data={cities}
        keyExtractor={(city) => city.id}
        renderItem={({ item: city }) => (
          <ListRow
            title={city.name}
            value={describeItemCount(city)}
            onPress={() => onSelect(citySchema.parse(city))}
          />
        )}
        ListEmptyComponent={
          'errorCode' in typedName ? (
            <PickerMessage message={t(`inputErrors.cityName.${typedName.errorCode}`)} />
          ) : null
        }
        ListFooterComponent={
          typedCity && !isTypedCityListed ? (
            <ListRow
              icon="add"
              color="accentText"
              title={t('catalogue.city.useTyped', { name: typedCity.name })}
              onPress={() => onSelect(typedCity)}
            />
          ) : null
        }
      />
    </PickerLayout>
  );
}

const styles = StyleSheet.create({
  changeCountry: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
