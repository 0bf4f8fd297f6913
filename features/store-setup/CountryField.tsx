import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountryList } from '@/components/city-picker/CountryList';
import { ScreenModal, SelectField } from '@/components/ui';
import { findCountry } from '@/domain/country';
import { getCallingCode } from '@/domain/phone';
import { useLanguage } from '@/hooks/usePreferences';

export function CountryField({
  value,
  onChange,
}: {
  value: string;
  onChange: (code: string) => void;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);
  const countryName = findCountry(value)?.names[language] ?? t('seller.signIn.countryTitle');

  return (
    <>
      <SelectField
        label={t('seller.signIn.country')}
        value={[countryName, getCallingCode(value)].filter(Boolean).join(' · ')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ScreenModal onClose={closePicker}>
          <CountryList
            title={t('seller.signIn.countryTitle')}
            describeCountry={({ code }) => getCallingCode(code) ?? undefined}
            onBack={closePicker}
            onSelect={({ code }) => {
              onChange(code);
              closePicker();
            }}
          />
        </ScreenModal>
      )}
    </>
  );
}
