import * as Linking from 'expo-linking';

import { buildWhatsAppUrl } from '@/domain/whatsapp';

/**
 * Opens the chat with `phoneNumber`, or the chat chooser when it is null, with `text` prefilled.
 * Resolves to false when WhatsApp is missing or could not be opened.
 */
export async function openWhatsApp(phoneNumber: string | null, text: string): Promise<boolean> {
  try {
    // A browser opens any wa.me URL, so only the custom scheme shows whether the app is installed.
    if (!(await Linking.canOpenURL('whatsapp://send'))) return false;
    await Linking.openURL(buildWhatsAppUrl(phoneNumber, text));
    return true;
  } catch {
    return false;
  }
}
