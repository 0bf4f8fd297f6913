import Clipboard from '@react-native-clipboard/clipboard';
import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';

import { useToast } from './ui';

/** Opens links in other apps. When the phone has no app for one, its address is copied. */
export function useExternalLinks() {
  const { t } = useTranslation();
  const { publicBaseUrl, supportEmail } = useServices().config;
  const language = useLanguage();
  const showToast = useToast();

  function openUrl(url: string, address = url): void {
    Linking.openURL(url).catch(() => {
      Clipboard.setString(address);
      showToast(t('settings.addressCopied'));
    });
  }

  return {
    openUrl,
    openLegalPage: (page: 'terms' | 'privacy') =>
      openUrl(`${publicBaseUrl}/${page}?lang=${language}`),
    contactSupport: () => openUrl(`mailto:${supportEmail}`, supportEmail),
  };
}
