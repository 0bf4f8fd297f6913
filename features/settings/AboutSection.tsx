import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet } from '@/components/ui';
import { useExternalLinks } from '@/components/useExternalLinks';
import { useServices } from '@/hooks/useServices';

import { Section } from './Section';

const CREDITS = [
  { key: 'cities', url: 'https://www.geonames.org' },
  { key: 'countries', url: 'https://cldr.unicode.org' },
  { key: 'fonts', url: 'https://openfontlicense.org' },
  { key: 'icons', url: 'https://ionic.io/ionicons' },
] as const;

export function AboutSection() {
  const { t } = useTranslation();
  const { supportEmail } = useServices().config;
  const { openUrl, openLegalPage, contactSupport } = useExternalLinks();
  const [areCreditsOpen, setAreCreditsOpen] = useState(false);

  return (
    <Section title={t('settings.sections.about')}>
      <ListRow
        title={t('settings.support')}
        subtitle={supportEmail}
        icon="mail-outline"
        onPress={contactSupport}
      />
      <ListRow
        title={t('settings.terms')}
        icon="document-text-outline"
        onPress={() => openLegalPage('terms')}
      />
      <ListRow
        title={t('settings.privacy')}
        icon="shield-checkmark-outline"
        onPress={() => openLegalPage('privacy')}
      />
      <ListRow
        title={t('settings.credits.title')}
        icon="library-outline"
        onPress={() => setAreCreditsOpen(true)}
      />
      {areCreditsOpen && (
        <Sheet
          title={t('settings.credits.title')}
          isPadded={false}
          onClose={() => setAreCreditsOpen(false)}
        >
          {CREDITS.map(({ key, url }) => (
            <ListRow
              key={key}
              title={t(`settings.credits.${key}.title`)}
              subtitle={t(`settings.credits.${key}.source`)}
              onPress={() => openUrl(url)}
            />
          ))}
        </Sheet>
      )}
    </Section>
  );
}
