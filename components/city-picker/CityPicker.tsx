import { useState } from 'react';

import type { City } from '@/domain/city';
import { findCountry } from '@/domain/country';

import { useBackButton } from '../ui';
import { CityList } from './CityList';
import { CountryList } from './CountryList';
import type { PickerFrameProps } from './PickerLayout';

interface CityPickerProps extends PickerFrameProps {
  /** Skips the country list. */
  initialCountryCode?: string;
  onSelect: (city: City) => void;
}

/** A full screen of countries, then of cities. The bundled cities need no network. */
export function CityPicker({ initialCountryCode = '', onSelect, ...frame }: CityPickerProps) {
  const [country, setCountry] = useState(findCountry(initialCountryCode));
  const showCountries = () => setCountry(undefined);
  useBackButton(showCountries, country !== undefined && initialCountryCode === '');

  if (!country) return <CountryList {...frame} onSelect={setCountry} />;
  return (
    <CityList {...frame} country={country} onChangeCountry={showCountries} onSelect={onSelect} />
  );
}
