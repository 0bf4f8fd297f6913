import { useTranslation } from 'react-i18next';

import { CityPicker } from '@/components/city-picker/CityPicker';
import { navigateBack } from '@/components/ui';
import type { City } from '@/domain/city';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';

export function CityChoiceScreen() {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const currentCity = usePreferences((state) => state.city);

  function selectCity(city: City) {
    preferences.setState({ city });
    navigateBack();
  }

  return (
    <CityPicker
      title={t('catalogue.city.title')}
      footnote={t('catalogue.city.promise')}
      initialCountryCode={currentCity?.country_code}
      onBack={currentCity ? navigateBack : undefined}
      onSelect={selectCity}
    />
  );
}
