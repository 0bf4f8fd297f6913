import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui';
import { usePreferences } from '@/hooks/usePreferences';

import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';
import { useCodeRequest } from './useCodeRequest';

/** `accountPhone` is set when the phone holds an account's data: only that number may sign in. */
export function SignIn({ accountPhone }: { accountPhone: string | null }) {
  const { t } = useTranslation();
  const cityCountryCode = usePreferences((state) => state.city?.country_code);
  const [entry, setEntry] = useState({
    countryCode: cityCountryCode ?? getLocales()[0]?.regionCode ?? '',
    text: '',
  });
  const codeRequest = useCodeRequest();
  const title = t(accountPhone ? 'seller.signIn.againHeader' : 'seller.signIn.header');

  if (codeRequest.sentCode) {
    return (
      <CodeStep
        key={codeRequest.sentCode.resendTimeMs}
        header={<Header title={title} onBack={codeRequest.resetRequest} />}
        sentCode={codeRequest.sentCode}
        codeRequest={codeRequest}
        canChangeNumber={accountPhone === null}
      />
    );
  }
  return (
    <PhoneStep
      header={<Header title={title} />}
      accountPhone={accountPhone}
      entry={entry}
      onEntryChange={setEntry}
      codeRequest={codeRequest}
    />
  );
}
