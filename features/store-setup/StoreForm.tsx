import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeSaveError } from '@/components/forms/formErrors';
import { FormTextField } from '@/components/forms/FormTextField';
import { LeaveGuard } from '@/components/forms/LeaveGuard';
import { useWhatsAppTest } from '@/components/seller/useWhatsAppTest';
import { Button, ErrorMessage, FormScreen } from '@/components/ui';
import { hasChangedFields } from '@/domain/formFields';
import type { ParseResult } from '@/domain/parseResult';
import type { StoreInput } from '@/domain/store';
import { getLinkedNumber, type StoreFormValues } from '@/domain/storeForm';
import { usePhotoImport } from '@/hooks/seller/usePhotoImport';

import { BusinessTypeField } from './BusinessTypeField';
import { CityField } from './CityField';
import { LogoField } from './LogoField';
import { createStoreResolver } from './storeResolver';

interface StoreFormProps extends PropsWithChildren {
  header: ReactNode;
  initialValues: StoreFormValues;
  /** The currency that the city must have, or null for a new store. */
  currency: string | null;
  /** The WhatsApp number that is accepted without a test. */
  savedNumber: string;
  submitLabel: string;
  /** Shown above the submit button. */
  notice?: ReactNode;
  onSave: (input: StoreInput) => Promise<ParseResult<unknown>>;
  onSaved: () => void;
}

export function StoreForm(props: StoreFormProps) {
  const { header, initialValues, currency, savedNumber, submitLabel, notice, children } = props;
  const { t } = useTranslation();
  const testWhatsApp = useWhatsAppTest();
  const [trustedNumbers, setTrustedNumbers] = useState([savedNumber]);
  const [saveError, setSaveError] = useState<string | null>(null);
  const isSavedRef = useRef(false);
  const { control, handleSubmit, getValues, setValue, trigger, clearErrors } = useForm({
    defaultValues: initialValues,
    resolver: createStoreResolver(t, { currency, trustedNumbers }),
  });
  const { isSubmitting } = useFormState({ control });
  const hasChanges = useWatch({
    control,
    compute: (values) => hasChangedFields(initialValues, values),
  });
  const logoImport = usePhotoImport((reference) => setValue('logo', reference));

  async function testNumber() {
    const phoneNumber = getLinkedNumber(getValues());
    if (!phoneNumber) {
      await trigger('whatsapp');
    } else if (await testWhatsApp(phoneNumber)) {
      setTrustedNumbers((numbers) => [...numbers, phoneNumber]);
      clearErrors('whatsapp');
    }
  }

  async function save(input: StoreInput) {
    const result = await props.onSave(input);
    if ('errorCode' in result) return setSaveError(describeSaveError(t, result.errorCode));
    isSavedRef.current = true;
    props.onSaved();
  }

  const actions = (
    <>
      {saveError ? <ErrorMessage message={saveError} /> : notice}
      <Button
        label={submitLabel}
        isLoading={isSubmitting || logoImport.pendingCount > 0}
        onPress={() => void handleSubmit(save)()}
      />
    </>
  );

  return (
    <FormScreen header={header} actions={actions}>
      <LogoField control={control} logoImport={logoImport} />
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
        onPress={() => void testNumber()}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('seller.storeForm.description')}
        multiline
      />
      {children}
      <LeaveGuard hasChanges={hasChanges} isSavedRef={isSavedRef} />
    </FormScreen>
  );
}
