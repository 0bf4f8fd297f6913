import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { openWhatsApp } from '@/services/device/whatsapp';

import { useToast } from './ui';

/** A link goes inside `message`, since Android's share sheet has no URL field. */
export function useShareMessage() {
  const { t } = useTranslation();
  const showToast = useToast();

  function openShareSheet(message: string): void {
    Share.share({ message }).catch(() => showToast(t('common.failure.title')));
  }

  /**
   * Opens the chat of `phoneNumber`, or the chat chooser when it is null. Without WhatsApp it opens
   * the share sheet.
   */
  function shareOnWhatsApp(phoneNumber: string | null, message: string): void {
    void openWhatsApp(phoneNumber, message).then((isOpened) => isOpened || openShareSheet(message));
  }

  return { openShareSheet, shareOnWhatsApp };
}
