import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Language } from '@/domain/language';
import type { Preferences } from '@/state/preferences';

import { useServices } from './useServices';

export function usePreferences<Selection>(selector: (state: Preferences) => Selection): Selection {
  return useStore(useServices().preferences, selector);
}

/** Returns the language on screen, whether chosen in Settings or taken from the phone. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'fr' ? 'fr' : 'en';
}
