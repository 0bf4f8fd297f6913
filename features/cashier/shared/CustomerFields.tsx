import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/domain/limits';

import type { CustomerDraft, CustomerErrors } from './customerDraft';

export interface CustomerFieldsProps {
  draft: CustomerDraft;
  onChange: (draft: CustomerDraft) => void;
  errors: CustomerErrors | null;
  isOptional?: boolean;
}

/** The name and phone fields. Children go between them. */
export function CustomerFields({
  draft,
  onChange,
  errors,
  isOptional = false,
  phoneHint,
  children,
}: PropsWithChildren<CustomerFieldsProps & { phoneHint?: string }>) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t(`cashier.customer.${isOptional ? 'optionalName' : 'name'}`)}
        value={draft.name}
        onChangeText={(name) => onChange({ ...draft, name })}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        error={errors?.isNameMissing ? t('cashier.errors.customer_required') : null}
      />
      {children}
      <TextField
        label={t('cashier.customer.phone')}
        value={draft.phoneText}
        onChangeText={(phoneText) => onChange({ ...draft, phoneText })}
        inputMode="tel"
        hint={phoneHint ?? t('cashier.customer.phoneHint')}
        error={errors?.phoneErrorCode && t(`inputErrors.phone.${errors.phoneErrorCode}`)}
      />
    </>
  );
}
