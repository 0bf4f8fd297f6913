import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorMessage, FormScreen, StateMessage, TextField } from '@/components/ui';
import {
  formatNoBreakPhoneNumber,
  normalizePhoneNumber,
  type PhoneErrorCode,
} from '@/domain/phone';

import { CountryField } from './CountryField';
import { StepIntro } from './StepIntro';
import type { CodeRequest } from './useCodeRequest';

interface PhoneEntry {
  countryCode: string;
  text: string;
}

interface PhoneStepProps {
  header: ReactNode;
  /** Replaces the fields when the number is already known. */
  accountPhone: string | null;
  entry: PhoneEntry;
  onEntryChange: (entry: PhoneEntry) => void;
  codeRequest: CodeRequest;
}

export function PhoneStep({
  header,
  accountPhone,
  entry,
  onEntryChange,
  codeRequest,
}: PhoneStepProps) {
  const { t } = useTranslation();
  const [errorCode, setErrorCode] = useState<PhoneErrorCode | null>(null);

  function changeEntry(changes: Partial<PhoneEntry>) {
    setErrorCode(null);
    codeRequest.resetRequest();
    onEntryChange({ ...entry, ...changes });
  }

  function submitNumber() {
    const result = normalizePhoneNumber(accountPhone ?? entry.text, entry.countryCode);
    if ('value' in result) void codeRequest.sendCode(result.value);
    else setErrorCode(result.errorCode);
  }

  const sendButton = (
    <Button
      label={t('seller.signIn.sendCode')}
      isLoading={codeRequest.isSending}
      onPress={submitNumber}
    />
  );

  if (accountPhone) {
    return (
      <FormScreen header={header} actions={sendButton}>
        <StateMessage
          icon="key-outline"
          title={t('seller.signIn.againTitle')}
          message={t('seller.signIn.againMessage', {
            phone: formatNoBreakPhoneNumber(accountPhone),
          })}
        />
        {codeRequest.error && <ErrorMessage message={codeRequest.error} />}
      </FormScreen>
    );
  }
  return (
    <FormScreen header={header} actions={sendButton}>
      <StepIntro title={t('seller.signIn.phoneTitle')}>{t('seller.signIn.phoneMessage')}</StepIntro>
      <CountryField
        value={entry.countryCode}
        onChange={(countryCode) => changeEntry({ countryCode })}
      />
      <TextField
        label={t('seller.signIn.phoneNumber')}
        variant="title"
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        value={entry.text}
        onChangeText={(text) => changeEntry({ text })}
        onSubmitEditing={submitNumber}
        error={errorCode ? t(`inputErrors.phone.${errorCode}`) : codeRequest.error}
      />
    </FormScreen>
  );
}
