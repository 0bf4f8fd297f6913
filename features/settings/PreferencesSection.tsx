import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet } from '@/components/ui';
import { LANGUAGES } from '@/domain/language';
import { useLanguage, usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';

import { AlertSwitchRow } from './AlertSwitchRow';
import { Section } from './Section';

function LanguageRow() {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const displayedLanguage = useLanguage();
  const chosenLanguage = usePreferences((state) => state.language);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [
    { value: null, label: t('settings.language.automatic') },
    ...LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) })),
  ];

  return (
    <>
      <ListRow
        title={t('settings.language.title')}
        icon="language-outline"
        value={t(`settings.language.${displayedLanguage}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('settings.language.title')}
          options={options}
          selectedValue={chosenLanguage}
          onSelect={(language) => preferences.setState({ language })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function PreferencesSection() {
  const { t } = useTranslation();
  const cityName = usePreferences((state) => state.city?.name);
  const blockedStoreCount = usePreferences((state) => state.blockedStores.length);

  return (
    <Section title={t('settings.sections.preferences')}>
      <ListRow
        title={t('settings.city')}
        icon="location-outline"
        value={cityName}
        onPress={() => router.push('/city')}
      />
      <LanguageRow />
      <AlertSwitchRow />
      <ListRow
        title={t('favourites.block.listTitle')}
        icon="ban-outline"
        value={blockedStoreCount > 0 ? String(blockedStoreCount) : undefined}
        onPress={() => router.push('/settings/blocked-stores')}
      />
    </Section>
  );
}
