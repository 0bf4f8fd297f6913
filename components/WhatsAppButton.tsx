import Clipboard from '@react-native-clipboard/clipboard';
import * as Linking from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatPhoneNumber } from '@/domain/phone';
import { openWhatsApp } from '@/services/device/whatsapp';

import { Button, Sheet, Text, useToast } from './ui';

function ContactSheet({ phoneNumber, onClose }: { phoneNumber: string; onClose: () => void }) {
  const { t } = useTranslation();
  const showToast = useToast();

  function callNumber() {
    Linking.openURL(`tel:${phoneNumber}`).then(onClose, () =>
      showToast(t('common.whatsapp.callFailed')),
    );
  }

  function copyNumber() {
    Clipboard.setString(phoneNumber);
    showToast(t('common.whatsapp.numberCopied'));
    onClose();
  }

  return (
    <Sheet title={t('common.whatsapp.missingTitle')} onClose={onClose}>
      <Text color="textSecondary">{t('common.whatsapp.missingMessage')}</Text>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {formatPhoneNumber(phoneNumber)}
      </Text>
      <Button label={t('common.whatsapp.call')} icon="call-outline" onPress={callNumber} />
      <Button
        label={t('common.whatsapp.copyNumber')}
        icon="copy-outline"
        variant="outline"
        onPress={copyNumber}
      />
    </Sheet>
  );
}

interface WhatsAppButtonProps {
  label: string;
  phoneNumber: string;
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Opens the chat with `message` prefilled. Without WhatsApp it offers Call and Copy number. */
export function WhatsAppButton({ label, phoneNumber, message, style }: WhatsAppButtonProps) {
  const [isWhatsAppMissing, setIsWhatsAppMissing] = useState(false);

  async function openChat() {
    setIsWhatsAppMissing(!(await openWhatsApp(phoneNumber, message)));
  }

  return (
    <>
      <Button label={label} icon="logo-whatsapp" onPress={() => void openChat()} style={style} />
      {isWhatsAppMissing && (
        <ContactSheet phoneNumber={phoneNumber} onClose={() => setIsWhatsAppMissing(false)} />
      )}
    </>
  );
}
