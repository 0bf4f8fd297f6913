import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionField } from '@/components/forms/OptionField';
import { BUSINESS_TYPES } from '@/domain/taxonomy';

import type { StoreFormControl } from './storeResolver';

export function BusinessTypeField({ control }: { control: StoreFormControl }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'business_type' }).field;
  return (
    <OptionField
      label={t('seller.storeForm.businessType')}
      values={BUSINESS_TYPES}
      value={value}
      getLabel={(type) => t(`businessTypes.${type}`)}
      onChange={onChange}
    />
  );
}
