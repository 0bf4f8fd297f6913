// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance, type i18n } from 'i18next';

import { LANGUAGES, type Language } from '@/domain/language';
import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns the first of the phone's preferred languages that Etala has, else English. */
export function getDeviceLanguage(): Language {
  const languages = getLocales().map(({ languageCode }) =>
    LANGUAGES.find((language) => language === languageCode),
  );
  return languages.find(Boolean) ?? 'en';
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: getDeviceLanguage(),
    fallbackLng: 'en',
    resources: { en: { translation: en }, fr: { translation: fr } },
    // React Native renders strings as text, and WhatsApp messages must arrive unescaped.
    interpolation: { escapeValue: false },
  });
  return instance;
}
