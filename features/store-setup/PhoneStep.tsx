import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountryList } from '@/components/city-picker/CountryList';
import {
  Button,
  ErrorMessage,
  FormScreen,
  ScreenModal,
  SelectField,
  TextField,
} from '@/components/ui';
import { findCountry } from '@/domain/country';
import {
  formatNoBreakPhoneNumber,
  getCallingCode,
  normalizePhoneNumber,
  type PhoneErrorCode,
} from '@/domain/phone';
import { useLanguage } from '@/hooks/usePreferences';

import { StepIntro } from './StepIntro';
import type { CodeRequest } from './useCodeRequest';

interface PhoneEntry {
  countryCode: string;
  text: string;
}

function CountryField({ value, onChange }: { value: string; onChange: (code: string) => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const countryName = findCountry(value)?.names[language] ?? t('seller.signIn.countryTitle');

  return (
    <>
      <SelectField
        label={t('seller.signIn.country')}
        value={[countryName, getCallingCode(value)].filter(Boolean).join(' · ')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ScreenModal onClose={close}>
          <CountryList
            title={t('seller.signIn.countryTitle')}
            describeCountry={({ code }) => getCallingCode(code) ?? undefined}
            onBack={close}
            onSelect={({ code }) => {
              onChange(code);
              close();
            }}
          />
        </ScreenModal>
      )}
    </>
  );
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
    codeRequest.reset();
    onEntryChange({ ...entry, ...changes });
  }

  function submit() {
    const result = normalizePhoneNumber(accountPhone ?? entry.text, entry.countryCode);
    if ('value' in result) void codeRequest.sendCode(result.value);
    else setErrorCode(result.errorCode);
  }

  const sendButton = (
    <Button
      label={t('seller.signIn.sendCode')}
      isLoading={codeRequest.isSending}
      onPress={submit}
    />
  );

  if (accountPhone) {
    return (
      <FormScreen header={header} actions={sendButton}>
        <StepIntro title={t('seller.signIn.phoneTitle')}>
          {t('seller.signIn.againMessage', {
            phone: formatNoBreakPhoneNumber(accountPhone),
          })}
        </StepIntro>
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
        onSubmitEditing={submit}
        error={errorCode ? t(`inputErrors.phone.${errorCode}`) : codeRequest.error}
      />
    </FormScreen>
  );
}
