import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CityPicker } from '@/components/city-picker/CityPicker';
import { ScreenModal, SelectField } from '@/components/ui';
import type { City } from '@/domain/city';
import { getCurrency } from '@/domain/currency';

import type { StoreFormControl } from './storeResolver';

interface CityFieldProps {
  control: StoreFormControl;
  /** Warns that the city fixes the currency. */
  showsCurrency: boolean;
  onChanged: () => void;
}

export function CityField({ control, showsCurrency, onChanged }: CityFieldProps) {
  const { t } = useTranslation();
  const {
    field: { value: city, onChange },
    fieldState: { error },
  } = useController({ control, name: 'city' });
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);
  const currency = showsCurrency && city ? getCurrency(city.currency).label : null;

  function selectCity(selectedCity: City) {
    onChange(selectedCity);
    onChanged();
    closePicker();
  }

  return (
    <>
      <SelectField
        label={t('seller.storeForm.city')}
        value={city?.name ?? t('seller.storeForm.chooseCity')}
        hint={currency && t('seller.storeForm.currencyHint', { currency })}
        error={error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ScreenModal onClose={closePicker}>
          <CityPicker
            title={t('seller.storeForm.cityTitle')}
            initialCountryCode={city?.country_code}
            onBack={closePicker}
            onSelect={selectCity}
          />
        </ScreenModal>
      )}
    </>
  );
}
