import { useTranslation } from 'react-i18next';

import { openWhatsApp } from '@/services/device/whatsapp';

import { useToast } from '../ui';

/** Returns a function that opens the chat that buyers reach, and resolves to whether it opened. */
export function useWhatsAppTest() {
  const { t } = useTranslation();
  const showToast = useToast();
  return async (phoneNumber: string): Promise<boolean> => {
    const isOpened = await openWhatsApp(phoneNumber, t('seller.whatsappTest.message'));
    if (!isOpened) showToast(t('seller.whatsappTest.missing'));
    return isOpened;
  };
}
