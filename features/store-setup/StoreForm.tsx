import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { LeaveGuard } from '@/components/forms/LeaveGuard';
import type { FormSession } from '@/components/forms/ResumableForm';
import { useFormSession } from '@/components/forms/useFormSession';
import { useWhatsAppTest } from '@/components/seller/useWhatsAppTest';
import { Button, ErrorMessage, FormScreen } from '@/components/ui';
import { hasChangedFields } from '@/domain/formFields';
import type { ParseResult } from '@/domain/parseResult';
import type { StoreInput } from '@/domain/store';
import { getLinkedNumber, type StoreFormValues } from '@/domain/storeForm';

import { BusinessTypeField } from './BusinessTypeField';
import { CityField } from './CityField';
import { LogoField } from './LogoField';
import type { StoreFormState } from './storeFormState';
import { createStoreResolver } from './storeResolver';

interface StoreFormProps<State> extends PropsWithChildren {
  header: ReactNode;
  session: FormSession<State>;
  /** The values before the seller changed anything, in this run of the app or an earlier one. */
  pristineValues: StoreFormValues;
  /** The currency that the city must have, or null for a new store. */
  currency: string | null;
  /** The WhatsApp number that is accepted without a test. */
  savedNumber: string;
  submitLabel: string;
  /** Shown above the submit button. */
  termsNotice?: ReactNode;
  onSave: (input: StoreInput) => Promise<ParseResult<unknown>>;
  onSaved: () => void;
}

export function StoreForm<State extends StoreFormState>(props: StoreFormProps<State>) {
  const { header, session, pristineValues, currency, savedNumber, submitLabel, termsNotice } =
    props;
  const { t } = useTranslation();
  const testWhatsApp = useWhatsAppTest();
  const [trustedNumbers, setTrustedNumbers] = useState([savedNumber]);
  const form = useForm<StoreFormValues, unknown, StoreInput>({
    defaultValues: session.initialState.values,
    resolver: createStoreResolver(t, { currency, trustedNumbers }),
  });
  const { control, handleSubmit, getValues, setValue, trigger, clearErrors } = form;
  const { isSubmitting } = useFormState({ control });
  const { photoImport, handleSaveResult, saveError, leaveGuardProps } = useFormSession({
    form,
    session,
    isEdited: (values) => hasChangedFields(pristineValues, values),
    onPhotoImport: (reference) => setValue('logo', reference),
    onSaved: props.onSaved,
  });

  async function testWhatsAppNumber() {
    const phoneNumber = getLinkedNumber(getValues());
    if (!phoneNumber) {
      await trigger('whatsapp');
    } else if (await testWhatsApp(phoneNumber)) {
      setTrustedNumbers((numbers) => [...numbers, phoneNumber]);
      clearErrors('whatsapp');
    }
  }

  async function saveStore(input: StoreInput) {
    handleSaveResult(await props.onSave(input));
  }

  const actions = (
    <>
      {saveError ? <ErrorMessage message={saveError} /> : termsNotice}
      <Button
        label={submitLabel}
        isLoading={isSubmitting || photoImport.pendingCount > 0}
        onPress={() => void handleSubmit(saveStore)()}
      />
    </>
  );

  return (
    <FormScreen header={header} actions={actions}>
      {session.restoredBanner}
      <LogoField control={control} logoImport={photoImport} />
      <FormTextField
        control={control}
        name="name"
        label={t('seller.storeForm.name')}
        autoCapitalize="words"
      />
      <BusinessTypeField control={control} />
      <CityField
        control={control}
        showsCurrency={currency === null}
        onChanged={() => void trigger('city')}
      />
      <FormTextField
        control={control}
        name="district"
        label={t('seller.storeForm.district')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="whatsapp"
        label={t('seller.storeForm.whatsapp')}
        hint={t('seller.storeForm.whatsappHint')}
        inputMode="tel"
      />
      <Button
        label={t('seller.whatsappTest.label')}
        icon="logo-whatsapp"
        variant="outline"
        onPress={() => void testWhatsAppNumber()}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('seller.storeForm.description')}
        multiline
      />
      {props.children}
      <LeaveGuard {...leaveGuardProps} canFinishLater={currency === null} />
    </FormScreen>
  );
}
