import Clipboard from '@react-native-clipboard/clipboard';
import * as Linking from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet, useToast } from '@/components/ui';
import { useLanguage } from '@/hooks/usePreferences';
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
  const { publicBaseUrl, supportEmail } = useServices().config;
  const language = useLanguage();
  const showToast = useToast();
  const [areCreditsOpen, setAreCreditsOpen] = useState(false);

  /** `address` is copied when the phone has no app that opens `url`. */
  function openUrl(url: string, address = url) {
    Linking.openURL(url).catch(() => {
      Clipboard.setString(address);
      showToast(t('settings.addressCopied'));
    });
  }

  return (
    <Section title={t('settings.sections.about')}>
      <ListRow
        title={t('settings.support')}
        subtitle={supportEmail}
        icon="mail-outline"
        onPress={() => openUrl(`mailto:${supportEmail}`, supportEmail)}
      />
      <ListRow
        title={t('settings.terms')}
        icon="document-text-outline"
        onPress={() => openUrl(`${publicBaseUrl}/terms?lang=${language}`)}
      />
      <ListRow
        title={t('settings.privacy')}
        icon="shield-checkmark-outline"
        onPress={() => openUrl(`${publicBaseUrl}/privacy?lang=${language}`)}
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
