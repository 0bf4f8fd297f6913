import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useToast } from '@/components/ui';
import { openWhatsApp } from '@/services/device/whatsapp';

/**
 * Returns a function that opens WhatsApp with `message` prefilled: the chat of `phone`, or the
 * chat chooser when it is null. Without WhatsApp it opens the share sheet.
 */
export function useSendMessage(): (phone: string | null, message: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();

  async function sendMessage(phone: string | null, message: string) {
    if (!(await openWhatsApp(phone, message))) await Share.share({ message });
  }

  return (phone, message) => {
    sendMessage(phone, message).catch(() => showToast(t('common.failure.title')));
  };
}
